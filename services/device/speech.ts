import * as engine from 'expo-speech';
import type { Speech } from '../speech';

const VOICE_LIST_WAIT_MS = 2500;
const START_WAIT_MS = 6000;

/** A network voice would send the text away, and is silent in flight. */
const isOnDevice = ({ identifier, localService }: engine.Voice & { localService?: boolean }) =>
  localService !== false && !identifier.endsWith('-network');

function merit({ identifier, quality }: engine.Voice): number {
  // Apple's Eloquence voices are robotic, and come early in its list.
  if (identifier.includes('.eloquence.')) return -1;
  return 2 * Number(identifier.endsWith('-local')) + Number(quality === engine.VoiceQuality.Enhanced);
}

let endCurrent: (() => void) | undefined;

function stop(): Promise<void> {
  // Settled here, because a browser reports an interruption as an error.
  endCurrent?.();
  return engine.stop();
}

export const deviceSpeech: Speech = {
  stop,

  // Never cached: the list can be empty at first, and the user may add a voice at any time.
  async voices() {
    const noAnswer = new Promise<engine.Voice[]>((resolve) => setTimeout(() => resolve([]), VOICE_LIST_WAIT_MS));
    // Android throws when its engine has no list yet.
    const voices = await Promise.race([engine.getAvailableVoicesAsync().catch(() => []), noAnswer]);
    return voices.filter(isOnDevice).sort((a, b) => merit(b) - merit(a));
  },

  async speak(text, languageTag, voice) {
    await stop();
    let watchdog: ReturnType<typeof setTimeout>;
    await new Promise<void>((resolve, reject) => {
      endCurrent = resolve;
      // Neither phone reports a voice that it lists but cannot load.
      watchdog = setTimeout(() => {
        reject(new Error('The voice did not start.'));
        void stop();
      }, START_WAIT_MS);
      engine.speak(text, {
        voice: voice.identifier,
        // Android falls back on this if it refuses the voice, and takes "pt-BR" for an unknown language.
        language: languageTag.split('-')[0],
        onStart: () => clearTimeout(watchdog),
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }).finally(() => clearTimeout(watchdog));
  },
};
