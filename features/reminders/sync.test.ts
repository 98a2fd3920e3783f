import { afterEach, expect, test, vi } from 'vitest';
import { sampleDuties } from '@/dev/sampleDuties';
import { freshDatabase } from '@/test/support/database';
import { storeDuties } from '@/test/support/duties';
import { reportAlerts } from './plan';
import { createReminderSync, useReminderState } from './sync';

afterEach(() => vi.useRealTimers());

async function setUp(now, days, overrides = {}) {
  vi.setSystemTime(now);
  const database = await freshDatabase();
  await storeDuties(database, sampleDuties('2027-03-01', days));
  let held = [];
  const reminders = {
    permission: async () => 'granted',
    schedule: vi.fn(async (dutyId, times, text) => held.push(...times.map((fireAt) => ({ dutyId, fireAt, ...text })))),
    cancelAll: async () => (held = []),
    scheduled: async () => held,
    ...overrides,
  };
  return { reminders, sync: createReminderSync({ database, reminders }, [reportAlerts]) };
}

const heldTimes = () =>
  useReminderState.getState().scheduled.map(({ fireAt }) => new Date(fireAt).toISOString().slice(5, 16));

test('a four-sector day has two reminders, even when reschedules overlap', async () => {
  const { sync } = await setUp('2027-03-01T00:00Z', 2);
  await Promise.all([sync(), sync({ evenIfUnchanged: true })]);
  expect(heldTimes()).toEqual(['03-02T05:00', '03-02T06:30']);
  expect(useReminderState.getState().scheduled[0]).toMatchObject({ title: 'Report at 07:00 LHR time' });
});

test('only the soonest 60 are scheduled, and none that has passed', async () => {
  await (await setUp('2027-03-02T06:00Z', 200)).sync();
  expect(heldTimes()).toHaveLength(60);
  expect(heldTimes().slice(0, 2)).toEqual(['03-02T06:30', '03-03T10:00']);
});

test('one refused alert is reported, spares the others and is tried again', async () => {
  const { sync, reminders } = await setUp('2027-03-01T00:00Z', 2);
  reminders.schedule.mockRejectedValueOnce(new Error('refused'));
  await sync();
  expect([useReminderState.getState().problem, heldTimes().length]).toEqual(['failed', 1]);
  await sync();
  expect([useReminderState.getState().problem, heldTimes().length]).toEqual([undefined, 2]);
});

test('a dismissed permission prompt is not repeated, and counts as denied', async () => {
  const askPermission = vi.fn(async () => 'unasked');
  const { sync } = await setUp('2027-03-01T00:00Z', 2, { permission: async () => 'unasked', askPermission });
  await sync();
  await sync({ evenIfUnchanged: true });
  expect(askPermission).toHaveBeenCalledOnce();
  expect(useReminderState.getState()).toEqual({ problem: 'denied', scheduled: [] });
});
