import type { Security } from '@/services/security';

const stored = (key: string) => `dev.secret.${key}`;

export const browserSecurity: Security = {
  secrets: {
    getItem: async (key) => localStorage.getItem(stored(key)),
    setItem: async (key, value) => localStorage.setItem(stored(key), value),
    removeItem: async (key) => localStorage.removeItem(stored(key)),
  },
};
