import { z } from 'zod';
import { settingsSchema } from '@/lib/settings';

export const BACKUP_FORMAT = 'crosscheck-backup';
const MOST_MEGABYTES = 200;
const MOST_BYTES = MOST_MEGABYTES * 1_000_000;

/** The file is at fault, and not the phone. The message names the cause. */
export class BackupRefusal extends Error {}

const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  /** How many migrations the database had run. */
  schemaVersion: z.int().min(1),
  appVersion: z.string().max(40),
  exportedAt: z.iso.datetime(),
  /** Unknown keys are dropped, so an edited file can set nothing but preferences. */
  settings: settingsSchema,
  /** The rows are checked against the database's own schema as they are loaded. */
  tables: z.record(z.string(), z.array(z.unknown())),
});

export type Backup = z.infer<typeof backupSchema>;

export function refuseOversize(bytes: number): void {
  if (bytes > MOST_BYTES)
    throw new BackupRefusal(`This file is over ${MOST_MEGABYTES} MB, which is larger than a backup can be.`);
}

/** Refuses to write what could not be restored. */
export function writeBackup(backup: Backup): string {
  const text = JSON.stringify(backup);
  // A character takes at most three bytes, so most backups need no measuring.
  if (text.length * 3 > MOST_BYTES && new TextEncoder().encode(text).length > MOST_BYTES)
    throw new Error(
      `Your data is over ${MOST_MEGABYTES} MB, the most that a backup can hold. Delete some imported manuals and try again.`,
    );
  return text;
}

const FOREIGN = 'This isn’t a Crosscheck backup. Look for a file whose name starts with “crosscheck-backup”.';

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupRefusal('This isn’t a Crosscheck backup, or it was saved again in an encoding other than UTF-8.');
  }
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (text.trim() === '') throw new BackupRefusal('This file is empty. It may not have finished downloading.');
    if (!text.includes(`"${BACKUP_FORMAT}"`)) throw new BackupRefusal(FOREIGN);
    throw new BackupRefusal('This backup is cut short or damaged. Copy it to this phone again, or use another.');
  }
}

/** Checks everything but the rows. */
export function checkBackup(content: unknown, newestVersion: number): Backup {
  const head = z.object({ format: z.literal(BACKUP_FORMAT), schemaVersion: z.int().catch(0) }).safeParse(content);
  if (!head.success) throw new BackupRefusal(FOREIGN);
  // Before the rest, since a newer version may have changed any of it.
  if (head.data.schemaVersion > newestVersion)
    throw new BackupRefusal('This backup is from a newer version of Crosscheck. Update the app, then try again.');
  const { data, error } = backupSchema.safeParse(content);
  if (data) return data;
  throw new BackupRefusal(`This backup is damaged: “${error.issues[0]?.path.join('.')}” is missing or not valid.`);
}

export const readBackup = (bytes: Uint8Array, newestVersion: number): Backup =>
  checkBackup(parse(decode(bytes)), newestVersion);
