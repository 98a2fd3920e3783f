import { create } from 'zustand';
import { createQueue } from '@/lib/queue';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/lib/settings';
import type { KeyValueStore } from '@/services/storage';

const STORAGE_KEY = 'settings';
const enqueue = createQueue();

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export async function loadSettings(storage: KeyValueStore): Promise<void> {
  useSettings.setState(settingsSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}')));
}

/** Screens see the change only once it is stored. */
export function saveSettings(storage: KeyValueStore, changes: Partial<Settings>): Promise<void> {
  return enqueue(async () => {
    const settings = settingsSchema.parse({ ...useSettings.getState(), ...changes });
    await storage.setItem(STORAGE_KEY, JSON.stringify(settings));
    useSettings.setState(settings);
  });
}
