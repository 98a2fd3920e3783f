import * as fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { installLibrary } from '@/features/manuals/library';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { eraseDatabase, listTables, migrate } from '@/services/db';
import { MIGRATIONS } from '@/services/db/migrations';
import { saveNotes } from '@/services/duties';
import { loadSettings, saveSettings, useSettings } from '@/stores/settings';
import { fillEveryTable } from '@/test/support/everyTable';
import { dump, newPhone } from '@/test/support/phone';
import { BackupRefusal, writeBackup } from './format';
import { applyStagedSettings, exportBackup, loadBackupStatus, planRestore, restoreBackup, undoRestore } from './store';
import { compareCounts, TABLE_LABELS } from './summary';
import { loadTables } from './tables';

// SQLite logs each statement that fails, and these tests fail many on purpose.
vi.hoisted(() => vi.stubGlobal('sqlite3ApiConfig', { warn() {} }));

const STAMP = { now: Date.parse('2027-03-01T08:00Z'), appVersion: '1.0.0' };
const SETTINGS = { ...DEFAULT_SETTINGS, baseIata: 'LHR', tz: 'utc', dutyCodes: { XQZ: 'standby' } };

let phone, text;
beforeEach(async () => {
  phone = await newPhone();
  await fillEveryTable(phone.database);
  await saveSettings(phone.storage, SETTINGS);
  text = await exported(phone);
});

async function exported(from) {
  await exportBackup(from, STAMP, '2027-03-01');
  return from.shared.at(-1).text;
}

function fileOf(content) {
  const bytes = Buffer.from(content);
  return { name: 'backup.json', size: bytes.length, read: vi.fn(async () => bytes), discard: vi.fn() };
}

const restore = async (onto, content) =>
  restoreBackup(onto, (await planRestore(onto.database, fileOf(content))).backup, STAMP);

async function userData({ database }) {
  const { tables, ...rest } = await dump(database);
  delete tables.backupState;
  return { tables, ...rest };
}

async function restoredOnNewPhone(content) {
  const other = await newPhone();
  await loadSettings(other.storage);
  await restore(other, content);
  return other;
}

const edited = (edit) => () => {
  const backup = JSON.parse(text);
  edit(backup.tables, backup);
  return JSON.stringify(backup);
};

test('every table and the preferences make the round trip', async () => {
  const original = await userData(phone);
  const lacking = Object.keys(original.tables).filter((name) => original.tables[name].length === 0);
  expect(lacking, 'Give each of these a row in test/support/everyTable.ts').toEqual([]);

  const other = await restoredOnNewPhone(text);
  expect(await userData(other)).toEqual(original);
  expect(JSON.parse(other.storage.items.get('settings'))).toEqual(SETTINGS);
  expect(Object.keys(original.tables)).toEqual(expect.arrayContaining(Object.keys(TABLE_LABELS)));
});

test('search indexes stay out of the file, and match the data after a restore', async () => {
  const indexes = await phone.database.query("SELECT name FROM pragma_table_list WHERE type = 'virtual'");
  expect(indexes).not.toEqual([]);
  await restore(phone, text.replaceAll('halon', 'water'));
  for (const { name } of indexes) {
    expect(text).not.toContain(`"${name}`);
    const hits = async (word) => (await phone.database.query(`SELECT rowid FROM ${name}(?)`, [word])).length;
    expect([await hits('halon'), await hits('water')]).toEqual([0, 1]);
    await phone.database.query(`INSERT INTO ${name} (${name}, rank) VALUES ('integrity-check', 1)`);
  }
});

test('the preview counts what the user made, and changes nothing', async () => {
  await installLibrary(phone.database, false, 1);
  const before = await dump(phone.database);
  const plan = await planRestore(phone.database, fileOf(edited((tables) => (tables.cards = []))()));
  expect(compareCounts(plan.before, plan.after).filter((line) => line.before !== line.after)).toEqual([
    { label: 'Flashcards', before: 1, after: 0 },
  ]);
  expect(await dump(phone.database)).toEqual(before);
});

test('tables come after those that they refer to', async () => {
  const names = (await listTables(phone.database)).map(({ name }) => name);
  for (const [index, name] of names.entries()) {
    const parents = await phone.database.query('SELECT "table" FROM pragma_foreign_key_list(?)', [name]);
    expect(names.slice(0, index + 1)).toEqual(expect.arrayContaining(parents.map(({ table }) => table)));
  }
});

test('any note that can be stored comes back the same', async () => {
  const [{ id }] = JSON.parse(text).tables.duties;
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (notes) => {
      await saveNotes(phone.database, id, notes);
      expect(await userData(await restoredOnNewPhone(await exported(phone)))).toEqual(await userData(phone));
    }),
    { numRuns: 15, examples: [['12'], ['\'); DROP TABLE duties; --\r\n"\\']] },
  );
});

const reversedKeys = (_key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['a byte order mark', () => `\ufeff${text}`],
  ['tabs and CRLF', () => `${JSON.stringify(JSON.parse(text), null, '\t')}\n`.replaceAll('\n', '\r\n')],
  ['keys in another order', () => JSON.stringify(JSON.parse(text), reversedKeys, 4)],
])('a backup saved again with %s restores alike', async (_name, content) => {
  expect(await userData(await restoredOnNewPhone(content()))).toEqual(await userData(phone));
});

test.each([
  ['from a newer version', edited((_, backup) => Object.assign(backup, { schemaVersion: 999, tables: 'changed' }))],
  ['“schemaVersion” is missing', edited((_, backup) => delete backup.schemaVersion)],
  ['cut short', () => text.slice(0, text.length / 2)],
  ['is empty', () => ''],
  ['isn’t a Crosscheck backup', () => 'Date,Flight\n1 Mar,ZQ1'],
  ['isn’t a Crosscheck backup', () => 'null'],
  ['other than UTF-8', () => Buffer.from(text.replace('halon', 'café'), 'latin1')],
  ['“settings.reportOffsetMin” is missing or not valid', edited((_, { settings }) => (settings.reportOffsetMin = -5))],
  ['table “duties” is missing', edited((tables) => delete tables.duties)],
  ['unknown table, “entitlement”', edited((tables) => (tables.entitlement = [{ proActive: 1 }]))],
  ['unknown table, “backupState”', edited((tables) => (tables.backupState = []))],
  ['row 2 of “duties” is not a record', edited(({ duties }) => (duties[1] = null))],
  ['row 2 of “duties” has no “reportAt”', edited(({ duties }) => delete duties[1].reportAt)],
  ['row 2 of “duties” has an unknown field, “x") --”', edited(({ duties }) => (duties[1]['x") --'] = 1))],
  ['row 2 of “duties” needs text in “notes”', edited(({ duties }) => (duties[1].notes = 12))],
  ['row 2 of “duties” needs a time in “depAt”', edited(({ duties }) => (duties[1].depAt = 9e15))],
  ['row 2 of “duties” has an invalid “date”', edited(({ duties }) => (duties[1].date = '2027-02-30'))],
  ['row 2 of “duties” has an invalid “notes”', edited(({ duties }) => (duties[1].notes = null))],
  ['row 2 of “duties” repeats another row’s “id”', edited(({ duties }) => (duties[1].id = duties[0].id))],
  ['“duties” refers to a row of “importBatches”', edited((tables) => (tables.importBatches = []))],
  [
    'row 1500 of “duties” has an invalid “type”',
    edited(({ duties }) => {
      while (duties.length < 2000) duties.push({ ...duties[0], id: `copy-${duties.length}` });
      duties[1499].type = 'holiday';
    }),
  ],
])('a file is refused, and nothing changes: %s', async (cause, content) => {
  const before = await dump(phone.database);
  const file = fileOf(content());
  const refusal = await planRestore(phone.database, file).catch((error) => error);
  expect(refusal).toBeInstanceOf(BackupRefusal);
  expect(refusal.message).toContain(cause);
  expect(file.discard).toHaveBeenCalled();
  expect(await dump(phone.database)).toEqual(before);
});

test('any value in any field is either restored as it is or refused', async () => {
  const fields = Object.entries(JSON.parse(text).tables).flatMap(([table, [row]]) =>
    Object.keys(row).map((field) => [table, field]),
  );
  const values = fc.oneof(fc.string(), fc.integer(), fc.jsonValue({ maxDepth: 1 }));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fields), values, async ([table, field], value) => {
      const content = edited((tables) => (tables[table][0][field] = value))();
      const refusal = await restore(phone, content).catch((error) => error);
      if (refusal) expect(refusal).toBeInstanceOf(BackupRefusal);
      else expect((await dump(phone.database)).tables[table]).toContainEqual(JSON.parse(content).tables[table][0]);
    }),
  );
});

test('a file over 200 MB is refused unread, and none is ever written', async () => {
  const file = { ...fileOf(text), size: 200_000_001 };
  await expect(planRestore(phone.database, file)).rejects.toThrow('over 200 MB');
  expect(file.read).not.toHaveBeenCalled();
  const notes = '安'.repeat(67_000_000);
  expect(() => writeBackup({ ...JSON.parse(text), tables: { duties: [{ notes }] } })).toThrow('over 200 MB');
});

test('a backup of the first schema restores into today’s', async () => {
  const { duties, importBatches } = JSON.parse(text).tables;
  await restore(phone, JSON.stringify({ ...JSON.parse(text), schemaVersion: 1, tables: { duties, importBatches } }));
  const fresh = await userData(await newPhone());
  expect(await userData(phone)).toEqual({ ...fresh, tables: { ...fresh.tables, duties, importBatches } });
});

test('an older backup ends as its database would have after the later migrations', async () => {
  const later = [
    ...MIGRATIONS,
    "ALTER TABLE duties RENAME notes TO remarks; UPDATE duties SET remarks = 'Was: ' || remarks",
  ];
  const other = await newPhone();
  for (const { database } of [phone, other]) await migrate(database, later);
  await other.database.transaction((tx) => loadTables(tx, JSON.parse(text), later));
  expect(await userData(other)).toEqual(await userData(phone));
});

test('undoing a restore brings back the data and settings, and loses nothing written since', async () => {
  const original = await userData(phone);
  await restore(phone, edited(({ duties }, { settings }) => ([duties[0].notes, settings.baseIata] = ['Old', 'DXB']))());
  await saveNotes(phone.database, original.tables.duties[1].id, 'Written after the restore');
  const restored = await userData(phone);

  await undoRestore(phone, STAMP);
  expect([await userData(phone), useSettings.getState().baseIata]).toEqual([original, 'LHR']);
  expect(await exported(phone)).toBe(text);
  await undoRestore(phone, STAMP);
  expect([await userData(phone), useSettings.getState().baseIata]).toEqual([restored, 'DXB']);
});

test('preferences that could not be stored are applied at the next launch, once', async () => {
  const full = { ...phone, storage: { setItem: () => Promise.reject(new Error('disk full')) } };
  const moved = edited((_, { settings }) => (settings.baseIata = 'DXB'))();
  await expect(restore(full, moved)).rejects.toThrow('not yet your settings');
  await applyStagedSettings(phone);
  expect(useSettings.getState().baseIata).toBe('DXB');
  await saveSettings(phone.storage, { baseIata: 'AMS' });
  await applyStagedSettings(phone);
  expect(useSettings.getState().baseIata).toBe('AMS');
});

test('an export that could not be written does not count as one', async () => {
  const full = { ...(await newPhone()), files: { share: () => Promise.reject(new Error('disk full')) } };
  await expect(exported(full)).rejects.toThrow('disk full');
  expect((await loadBackupStatus(full.database)).lastExportAt).toBeUndefined();
  expect((await loadBackupStatus(phone.database)).lastExportAt).toBe(STAMP.now);
});

test('erasing leaves a new database, with no freed pages to read', async () => {
  await restore(phone, text.replace('Ramen', 'Ramen '.repeat(10_000)));
  await eraseDatabase(phone.database);
  expect(await dump(phone.database)).toEqual(await dump((await newPhone()).database));
  expect(await phone.database.query('PRAGMA freelist_count')).toEqual([{ freelist_count: 0 }]);
});
