import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/hooks/useServices';
import type { PhraseLanguage } from './languages';
import type { Phrase } from './packs';
import { voiceFor } from './voices';

const ADD_A_VOICE = Platform.select({
  ios: 'Voices are added in Settings, under Accessibility.',
  default: 'Voices are added in the phone’s text-to-speech settings.',
});

export interface Speaker {
  /** The phrase that was last asked for: being spoken, unless there is a problem. */
  current?: { id: string; problem?: string };
  play(phrase: Phrase): void;
  stop(): void;
}

/** Speaks one phrase at a time, and falls silent when the screen is left. */
export function useSpeaker({ tag, name }: PhraseLanguage): Speaker {
  const { speech } = useServices();
  const [current, setCurrent] = useState<Speaker['current']>();
  const newest = useRef(0);

  const stop = useCallback(() => {
    newest.current++;
    setCurrent(undefined);
    void speech.stop();
  }, [speech]);
  useFocusEffect(useCallback(() => stop, [stop]));

  async function play({ id, text }: Phrase) {
    const request = ++newest.current;
    setCurrent({ id });
    const voice = voiceFor(tag, await speech.voices());
    if (request !== newest.current) return;
    const fault = voice
      ? await speech.speak(text, tag, voice).catch(() => `The ${name} voice didn’t play. It may not be downloaded.`)
      : `No ${name} voice is installed on this phone.`;
    if (request === newest.current)
      setCurrent(fault ? { id, problem: `${fault} Show the phrase instead. ${ADD_A_VOICE}` } : undefined);
  }

  return { current, stop, play: (phrase) => void play(phrase) };
}
