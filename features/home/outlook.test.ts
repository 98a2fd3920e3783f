import { expect, test } from 'vitest';
import { freshDatabase } from '@/test/support/database';
import { allPeriods, storeDuties } from '@/test/support/duties';
import { flight, ground, under } from '@/test/support/work';
import { outlookAt } from './outlook';

const standby = ground('standby', '03-01 06:00', '03-01 18:00');
const callOut = flight('LHR-LHR', '03-01 09:00', '03-01 14:00');

async function typesAt(clock, duties) {
  const database = await freshDatabase();
  await storeDuties(database, duties);
  const now = Date.parse(`2027-03-01T${clock}Z`);
  const outlook = outlookAt(await allPeriods(database), now, '2027-03-01', under('hours'));
  return Object.entries(outlook).flatMap(([part, periods]) =>
    [periods ?? []].flat().map(({ first }) => `${part}: ${first.type}`),
  );
}

test('a standby waits for a call until it ends', async () => {
  expect(await typesAt('07:00', [standby])).toEqual(['inProgress: standby', 'awaitingCall: standby']);
  expect(await typesAt('18:00', [standby])).toEqual(['finished: standby']);
});

test('a standby with no end is never taken to be finished', async () => {
  expect(await typesAt('20:00', [{ ...standby, releaseAt: null }])).toEqual([
    'awaitingCall: standby',
    'todays: standby',
  ]);
});

test('a call-out ends a standby whose full hours are still printed', async () => {
  const duties = [standby, callOut];
  expect(await typesAt('07:00', duties)).toEqual(['next: flight', 'inProgress: standby', 'todays: flight']);
  expect(await typesAt('15:00', duties)).toEqual(['finished: standby', 'finished: flight']);
});
