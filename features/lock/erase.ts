import { forgetEntitlement } from '@/features/pro';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import type { Services } from '@/services';
import { eraseDatabase } from '@/services/db';
import { attempt, dismissFeedback } from '@/stores/feedback';
import { saveSettings } from '@/stores/settings';
import { removePin } from './store';

/** Leaves the app as newly installed. The PIN goes last, so that an erase which stops half-way opens nothing. */
export async function eraseEverything(services: Services): Promise<void> {
  await eraseDatabase(services.database);
  // A toast that waited behind the lock may hold an undo, with the old data in it.
  dismissFeedback();
  // A failure here is shown but does not stop the erase, which is the only way in when the keystore is broken.
  await attempt(() => services.reminders.cancelAll());
  await attempt(() => services.files.deleteCopies());
  await attempt(() => forgetEntitlement(services));
  await saveSettings(services.storage, DEFAULT_SETTINGS);
  await removePin(services);
}
