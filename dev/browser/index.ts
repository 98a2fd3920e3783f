import type { Services } from '@/services';
import { createDatabase } from '@/services/db';
import { deviceServices } from '@/services/device';
import { browserFiles, openDroppedFiles } from './files';
import { browserReminders } from './reminders';
import { browserSecurity } from './security';
import { openBrowserSqlite } from './sqlite';
import { browserWallClockPicker } from './wallClockPicker';

/** The phone's services, with a stand-in for each one that a browser lacks. */
export function browserServices(): Omit<Services, 'api'> {
  openDroppedFiles();
  return {
    ...deviceServices(),
    database: createDatabase(openBrowserSqlite, () => crypto.randomUUID()),
    files: browserFiles,
    security: browserSecurity,
    shareText: (text) => browserFiles.share({ name: 'shared.txt', mimeType: 'text/plain', text }),
    reminders: browserReminders,
    wallClockPicker: browserWallClockPicker,
    haptic() {},
  };
}
