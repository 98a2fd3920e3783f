import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { applyStagedSettings } from '@/features/backup';
import { loadLock } from '@/features/lock';
import { loadEntitlement } from '@/features/pro';
import { useServices } from '@/hooks/useServices';
import type { Services } from '@/services';
import { migrate } from '@/services/db';
import { attempt } from '@/stores/feedback';
import { loadSettings } from '@/stores/settings';
import { FONT_FILES } from '@/theme';

void preventAutoHideAsync();

async function startUp(services: Services): Promise<void> {
  await Promise.all([
    migrate(services.database),
    loadSettings(services.storage),
    loadLock(services),
    loadEntitlement(services),
    loadAsync(FONT_FILES),
  ]);
  // A phone too full to store them must still show the schedule.
  await attempt(() => applyStagedSettings(services));
}

/** True once the data and fonts are ready; the splash screen stays until then. A failure goes to the error screen. */
export function useStartUp(): boolean {
  const services = useServices();
  const [outcome, setOutcome] = useState<{ error?: unknown }>();
  useEffect(() => {
    startUp(services).then(
      () => setOutcome({}),
      (error: unknown) => setOutcome({ error }),
    );
  }, [services]);
  useEffect(() => {
    if (outcome) hide();
  }, [outcome]);
  if (outcome?.error) throw outcome.error;
  return outcome !== undefined;
}
