import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForeground } from '@/hooks/useForeground';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/stores/settings';
import type { AlertSource } from './plan';
import { createReminderSync } from './sync';

/** Keeps the alerts right after every write, change of settings and return to the app, and opens a tapped one's duty. */
export function useReminderSync(sources: AlertSource[]): void {
  const services = useServices();
  const [sync] = useState(() => createReminderSync(services, sources));
  useForeground(() => void sync({ evenIfUnchanged: true }));
  useEffect(() => services.database.onCommit(() => void sync()), [services, sync]);
  useEffect(() => useSettings.subscribe(() => void sync()), [sync]);
  useEffect(() => services.reminders.onTap((dutyId) => router.push(`/duty/${dutyId}`)), [services]);
}
