import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import type { Speech } from '../speech';

export const deviceSpeech: Speech = {
  voices: getAvailableVoicesAsync,
  async speak(text, { identifier }) {
    await stop();
    speak(text, { voice: identifier });
  },
};
