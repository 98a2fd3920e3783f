import { expect, test, vi } from 'vitest';
import { applyStagedSettings, exportBackup, restoreBackup, undoRestore } from '@/features/backup/store';
import { importRoster } from '@/features/rosterImport/store';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { createDatabase, migrate } from '@/services/db';
import { MIGRATIONS } from '@/services/db/migrations';
import { loadSettings, saveSettings } from '@/stores/settings';
import { openSqlite } from './support/database';
import { fillEveryTable } from './support/everyTable';
import { dump, memoryStore, newPhone } from './support/phone';
import { readFixture } from './support/rosters';

// SQLite logs each statement that fails, and these tests fail many on purpose.
vi.hoisted(() => vi.stubGlobal('sqlite3ApiConfig', { warn() {} }));

const STAMP = { now: 1, appVersion: '1.0.0' };

/** Real SQLite, whose Nth statement after `failAt(N)` fails. Its ids are the same in every run. */
async function faultyPhone(prepare) {
  const sqlite = await openSqlite();
  let [untilFault, ids] = [0, 0];
  const faulty =
    (run) =>
    (...args) =>
      --untilFault === 0 ? Promise.reject(new Error('disk I/O error')) : run(...args);
  const connection = { query: faulty(sqlite.query), script: faulty(sqlite.script) };
  const database = createDatabase(
    async () => connection,
    () => `id-${++ids}`,
  );
  const phone = { database, storage: memoryStore() };
  await saveSettings(phone.storage, { ...DEFAULT_SETTINGS, baseIata: 'LGW' });
  await prepare(phone);
  const preparedIds = ids;
  return { ...phone, failAt: (n) => ([untilFault, ids] = [n, preparedIds]), hasFailed: () => untilFault <= 0 };
}

const stateOf = async ({ database, storage }) => ({ ...(await dump(database)), stored: [...storage.items] });

/** Fails each statement of the action in turn, and gives how many runs ended wholly old and wholly new. */
async function failEachStatement({ prepare, act, relaunch = async (_phone) => {} }) {
  const unharmed = await faultyPhone(prepare);
  const before = JSON.stringify(await stateOf(unharmed));
  await act(unharmed);
  const after = await stateOf(unharmed);
  expect(JSON.stringify(after)).not.toBe(before);

  const endings = { old: 0, new: 0 };
  for (let n = 1; ; n++) {
    const phone = await faultyPhone(prepare);
    phone.failAt(n);
    const [{ status }] = await Promise.allSettled([act(phone)]);
    if (!phone.hasFailed()) return endings;
    expect(status, `statement ${n} is reported`).toBe('rejected');

    await relaunch(phone);
    const isOld = JSON.stringify(await stateOf(phone)) === before;
    endings[isOld ? 'old' : 'new']++;
    // From the old data, trying again must work.
    phone.failAt(0);
    if (isOld) await act(phone);
    expect(await stateOf(phone), `after statement ${n}`).toEqual(after);
  }
}

const [firstRoster, revisedRoster] = [await readFixture('revision-1'), await readFixture('revision-2')];

const withRoster =
  (migrations) =>
  async ({ database }) => {
    await migrate(database, migrations);
    await importRoster(database, firstRoster, 'replace', 'june.pdf', 1);
  };

async function fullBackup() {
  const phone = await newPhone();
  await fillEveryTable(phone.database);
  await saveSettings(phone.storage, { baseIata: 'DXB' });
  await exportBackup(phone, STAMP, '2027-03-01');
  return JSON.parse(phone.shared[0].text);
}

async function relaunch(phone) {
  await loadSettings(phone.storage);
  await applyStagedSettings(phone);
}

test('a roster import that fails at any statement leaves the old schedule', async () => {
  const endings = await failEachStatement({
    prepare: withRoster(MIGRATIONS),
    act: ({ database }) => importRoster(database, revisedRoster, 'replace', 'revised.pdf', 2),
  });
  expect(endings.old).toBeGreaterThan(5);
  expect(endings.new).toBe(0);
});

test('a migration that fails at any statement leaves the old schema and its rows', async () => {
  // One step for each statement, so that a fault can also fall inside a migration.
  const later = MIGRATIONS.slice(1).flatMap((script) => script.split(/^(?=CREATE |ALTER |DROP |INSERT |UPDATE )/m));
  const endings = await failEachStatement({
    prepare: withRoster(MIGRATIONS.slice(0, 1)),
    act: ({ database }) => migrate(database, [MIGRATIONS[0], ...later]),
  });
  expect(endings.old).toBeGreaterThan(later.length);
  expect(endings.new).toBe(0);
});

test.each(['a restore', 'its undo'])(
  '%s that fails at any statement leaves data and settings wholly old or wholly new',
  async (step) => {
    const backup = await fullBackup();
    const restore = (phone) => restoreBackup(phone, backup, STAMP);
    const isUndo = step === 'its undo';
    const endings = await failEachStatement({
      prepare: (phone) => withRoster(MIGRATIONS)(phone).then(() => isUndo && restore(phone)),
      act: isUndo ? (phone) => undoRestore(phone, STAMP) : restore,
      relaunch,
    });
    expect(endings.old).toBeGreaterThan(Object.keys(backup.tables).length);
    expect(endings.new).toBeGreaterThan(0);
  },
);

test('a disk that really fills up during a restore leaves the old data', async () => {
  const backup = await fullBackup();
  backup.tables.duties[0].notes = 'long '.repeat(200_000);
  const phone = await faultyPhone(withRoster(MIGRATIONS));
  const before = await stateOf(phone);
  const [{ page_count }] = await phone.database.query('PRAGMA page_count');
  await phone.database.query(`PRAGMA max_page_count = ${page_count + 20}`);
  await expect(restoreBackup(phone, backup, STAMP)).rejects.toThrow('disk is full');
  expect(await stateOf(phone)).toEqual(before);
});
