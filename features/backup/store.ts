import type { Settings } from '@/lib/settings';
import type { DateKey, Instant } from '@/lib/time';
import type { Services } from '@/services';
import { schemaVersionOf, upsertRows, type Database, type Reader, type Transaction } from '@/services/db';
import type { IncomingFile } from '@/services/files';
import { saveSettings, useSettings } from '@/stores/settings';
import { BACKUP_FORMAT, checkBackup, readBackup, refuseOversize, writeBackup, type Backup } from './format';
import { countRows, loadTables, readTables, type RowCounts } from './tables';

type DataServices = Pick<Services, 'database' | 'storage'>;

/** When, and by which version of the app, a backup is made. */
export interface Stamp {
  now: Instant;
  appVersion: string;
}

/** The rows of the backupState table. */
interface BackupState {
  lastExportAt: Instant;
  lastRestore: { at: Instant; undone: boolean };
  /** Kept as a backup, so that it can still be put back after later migrations. */
  replacedData: { backup: Backup; lastExportAt?: Instant };
  /** Preferences live outside SQLite, so a restore commits them here and applies them afterwards. */
  stagedSettings: Settings;
}

async function readState<Name extends keyof BackupState>(db: Reader, name: Name) {
  const [row] = await db.query<{ value: string }>('SELECT value FROM backupState WHERE name = ?', [name]);
  return row && (JSON.parse(row.value) as BackupState[Name]);
}

function writeState(tx: Transaction, state: Partial<BackupState>): Promise<void> {
  const rows = Object.entries(state).flatMap(([name, value]) =>
    value === undefined ? [] : { name, value: JSON.stringify(value) },
  );
  return upsertRows(tx, 'backupState', rows);
}

export async function loadBackupStatus(db: Reader) {
  return { lastExportAt: await readState(db, 'lastExportAt'), lastRestore: await readState(db, 'lastRestore') };
}

async function takeBackup(tx: Transaction, { now, appVersion }: Stamp): Promise<Backup> {
  return {
    format: BACKUP_FORMAT,
    schemaVersion: await schemaVersionOf(tx),
    appVersion,
    exportedAt: new Date(now).toISOString(),
    settings: (await readState(tx, 'stagedSettings')) ?? useSettings.getState(),
    tables: await readTables(tx),
  };
}

export async function exportBackup(
  { database, files }: Pick<Services, 'database' | 'files'>,
  stamp: Stamp,
  today: DateKey,
): Promise<void> {
  const text = writeBackup(await database.rehearse((tx) => takeBackup(tx, stamp)));
  await files.share({ name: `${BACKUP_FORMAT}-${today}.json`, mimeType: 'application/json', text });
  await database.transaction((tx) => writeState(tx, { lastExportAt: stamp.now }));
}

export interface RestorePlan {
  fileName: string;
  backup: Backup;
  before: RowCounts;
  after: RowCounts;
}

/** Reads a file and rehearses the whole restore, so that every row has been accepted before the user is asked. */
export async function planRestore(database: Database, file: IncomingFile): Promise<RestorePlan> {
  try {
    refuseOversize(file.size);
    const backup = readBackup(await file.read(), await schemaVersionOf(database));
    return await database.rehearse(async (tx) => {
      const before = await countRows(tx);
      await loadTables(tx, backup);
      return { fileName: file.name, backup, before, after: await countRows(tx) };
    });
  } finally {
    file.discard();
  }
}

/** Also runs at each launch, in case the app stopped between a restore's commit and this. */
export async function applyStagedSettings({ database, storage }: DataServices): Promise<void> {
  const staged = await readState(database, 'stagedSettings');
  if (!staged) return;
  await saveSettings(storage, staged);
  await database.transaction((tx) => tx.query("DELETE FROM backupState WHERE name = 'stagedSettings'"));
}

async function swapIn(services: DataServices, incoming: BackupState['replacedData'], stamp: Stamp, undone: boolean) {
  await services.database.transaction(async (tx) => {
    const replacedData = { backup: await takeBackup(tx, stamp), lastExportAt: await readState(tx, 'lastExportAt') };
    await loadTables(tx, incoming.backup);
    await writeState(tx, {
      replacedData,
      lastRestore: { at: stamp.now, undone },
      lastExportAt: incoming.lastExportAt,
      stagedSettings: incoming.backup.settings,
    });
  });
  await applyStagedSettings(services).catch((cause: unknown) => {
    throw new Error('Your data is restored, but not yet your settings. Close and reopen Crosscheck to finish.', {
      cause,
    });
  });
}

export function restoreBackup(services: DataServices, backup: Backup, stamp: Stamp): Promise<void> {
  return swapIn(services, { backup, lastExportAt: Date.parse(backup.exportedAt) }, stamp, false);
}

/** Swaps the data with what the last restore replaced. Nothing is lost: doing it again swaps them back. */
export async function undoRestore(services: DataServices, stamp: Stamp): Promise<void> {
  const { database } = services;
  const [replaced, last] = [await readState(database, 'replacedData'), await readState(database, 'lastRestore')];
  if (!replaced || !last) return;
  const backup = checkBackup(replaced.backup, await schemaVersionOf(database));
  await swapIn(services, { ...replaced, backup }, stamp, !last.undone);
}

export async function deleteReplacedData(database: Database): Promise<void> {
  await database.transaction((tx) => tx.query("DELETE FROM backupState WHERE name IN ('lastRestore', 'replacedData')"));
}
