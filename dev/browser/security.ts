import { deviceSecurity } from '@/services/device/security';
import type { Security } from '@/services/security';

/** Set this in the browser's local storage to "owner", "stranger" or "unavailable". Without it, the page asks. */
const FACE_KEY = 'dev.face';

const stored = (key: string) => `dev.secret.${key}`;

export const browserSecurity: Security = {
  ...deviceSecurity,
  secrets: {
    getItem: async (key) => localStorage.getItem(stored(key)),
    setItem: async (key, value) => localStorage.setItem(stored(key), value),
    removeItem: async (key) => localStorage.removeItem(stored(key)),
  },
  canRecognise: async () => localStorage.getItem(FACE_KEY) !== 'unavailable',
  async recognise(prompt) {
    const face = localStorage.getItem(FACE_KEY);
    return face ? face === 'owner' : window.confirm(`${prompt}\n\nThis stands in for face recognition. OK is a match.`);
  },
};
