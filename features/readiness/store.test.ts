import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '@/lib/time';
import { dutiesWrittenOn, removeDuties, undoRemoval } from '@/services/duties';
import { freshDatabase } from '@/test/support/database';
import { storeDuties } from '@/test/support/duties';
import { flight, under } from '@/test/support/work';
import { loadBriefing, saveBriefing } from './briefings';
import { expiryText, isDue } from './documents';
import { loadChecklists, removeKept, saveKept, saveTick } from './store';

const evening = flight('LHR-LHR', '03-01 14:00', '03-01 22:00', { id: 'evening' });
const first = flight('LHR-AMS', '03-02 10:00', '03-02 18:00', { id: 'first' });
const second = { ...first, id: 'second', depIata: 'AMS', arrIata: 'GVA', depAt: first.depAt + 3 * HOUR };
const home = flight('GVA-LHR', '03-04 22:00', '03-05 00:45', { id: 'home' });
const later = flight('LHR-LHR', '03-07 08:00', '03-07 14:00', { id: 'later' });

async function onTrip() {
  const database = await freshDatabase();
  await storeDuties(database, [evening, first, second, home, later]);
  const checklist = async (date = '2027-03-02') =>
    (await loadChecklists(database, { from: date, to: date }, under('hours')))[0];
  return {
    database,
    checklist,
    open: async (date = undefined) => (await checklist(date)).items.filter(({ done }) => !done).map(({ id }) => id),
    async tick(only = undefined, done = true) {
      const { period, items } = await checklist();
      for (const item of items) if (only ? item.id === only : !item.done) await saveTick(database, period, item, done);
    },
  };
}

describe('a checklist', () => {
  test('is Ready when every required item is done, and stores nothing until it is ticked', async () => {
    const { database, checklist, open, tick } = await onTrip();
    expect(await open()).toEqual(['passport', 'licence', 'uniform', 'torch', 'manuals']);
    expect(await open('2027-03-01')).toContain('rest');
    expect(await database.query('SELECT * FROM checklistTicks')).toEqual([]);
    await tick();
    await saveKept(database, 'checklistItems', { id: 'snacks', label: 'Snacks', required: false });
    expect((await checklist()).left).toBe(0);
    await saveKept(database, 'checklistItems', { id: 'badge', label: 'Crew ID', required: true });
    expect([(await checklist()).left, (await checklist('2027-03-04')).left]).toEqual([1, 6]);
  });

  test('gets a deleted item back with its ticks', async () => {
    const { database, checklist, tick } = await onTrip();
    await saveKept(database, 'checklistItems', { id: 'badge', label: 'Crew ID', required: true });
    await tick('badge');
    const undo = await removeKept(database, 'checklistItems', 'badge');
    expect((await checklist()).items).toHaveLength(6);
    await undo();
    expect((await checklist()).items.at(-1)).toMatchObject({ label: 'Crew ID', done: true });
  });

  test('survives losing its first sector and gaining another', async () => {
    const { database, open, tick } = await onTrip();
    await tick();
    await saveBriefing(database, 'second', 'crew', 'Four');
    expect(await dutiesWrittenOn(database, ['first', 'second'])).toEqual(new Set(['second']));
    const removal = await database.transaction((tx) => removeDuties(tx, ['first']));
    expect(await open()).toEqual([]);
    await storeDuties(database, [{ ...first, id: 'new' }]);
    expect(await open()).toEqual([]);
    await tick('torch', false);
    await database.transaction((tx) => undoRemoval(tx, removal));
    expect(await open()).toEqual(['torch']);
  });

  test('needs a short rest acknowledged, and again after a change of times', async () => {
    const { database, checklist, open, tick } = await onTrip();
    await tick();
    await storeDuties(database, [{ ...evening, releaseAt: evening.releaseAt + 45 * MINUTE }]);
    expect((await checklist()).items[5].flag.text).toBe('11 h 15 rest, 12 h needed · Your set hours.');
    expect(await open()).toEqual(['rest']);
    await tick('rest');
    expect(await open()).toEqual([]);
    await storeDuties(
      database,
      [first, second].map((duty) => ({ ...duty, reportAt: duty.reportAt + 5 * MINUTE })),
    );
    expect(await open()).toEqual(['rest']);
  });

  test('flags a document that expires before the trip is back at base', async () => {
    const { database, open, tick } = await onTrip();
    const expire = (expiresOn) => saveKept(database, 'crewDocuments', { id: 'us', kind: 'visa', name: '', expiresOn });
    await tick();
    await expire('2027-03-05');
    expect(await open()).toEqual([]);
    await expire('2027-03-04');
    expect(await open()).toEqual(['us']);
    expect(await open('2027-03-01')).not.toContain('us');
    await tick('us');
    expect(await open()).toEqual([]);
    await expire('2027-03-03');
    expect(await open()).toEqual(['us']);
  });

  test('goes by the local date across the date line', async () => {
    const { database, open } = await onTrip();
    await storeDuties(database, [flight('LAX-SYD', '03-20 21:00', '03-22 08:30')]);
    await saveKept(database, 'crewDocuments', { id: 'mine', kind: 'passport', name: '', expiresOn: '2027-03-21' });
    expect(await open('2027-03-20')).toContain('mine');
  });
});

test.each([
  ['medical', '2027-05-01', false, 'expires in 61 days'],
  ['medical', '2027-04-30', true, 'expires in 60 days'],
  ['passport', '2027-09-01', true, 'expires in 184 days'],
  ['visa', '2027-03-01', true, 'expires today'],
  ['licence', '2027-02-28', true, 'expired on 28 Feb 2027'],
])('on 1 March, a %s valid until %s is due: %s', (kind, expiresOn, due, text) => {
  const document = { id: '', name: '', kind, expiresOn };
  expect([isDue(document, '2027-03-01'), expiryText(document, '2027-03-01')]).toEqual([due, text]);
});

describe('a briefing', () => {
  const read = async (database, { id, date }) =>
    Object.values(await loadBriefing(database, id, date, 'LHR')).map(({ text }) => text);

  test('carries position and crew through the trip and no further', async () => {
    const { database } = await onTrip();
    const notes = { position: '2L', crew: 'Purser at 1L', paxLoad: '0', specials: 'WCHR', service: 'Bar' };
    for (const [field, text] of Object.entries(notes)) await saveBriefing(database, 'first', field, text);
    expect(await read(database, second)).toEqual(['2L', 'Purser at 1L', '', '', '']);
    await saveBriefing(database, 'second', 'position', '4R');
    expect(await read(database, first)).toEqual(Object.values(notes));
    expect(await read(database, home)).toEqual(['4R', 'Purser at 1L', '', '', '']);
    await saveBriefing(database, 'home', 'crew', '');
    expect(await read(database, home)).toEqual(['4R', '', '', '', '']);
    expect(await read(database, later)).toEqual(['', '', '', '', '']);
  });

  test.each(['12.5', '-1', '1000', 'full'])('refuses a pax load of %s and keeps the last one', async (text) => {
    const { database } = await onTrip();
    await saveBriefing(database, 'first', 'paxLoad', ' 180');
    await expect(saveBriefing(database, 'first', 'paxLoad', text)).rejects.toThrow('whole number');
    expect(await read(database, first)).toContain('180');
  });
});
