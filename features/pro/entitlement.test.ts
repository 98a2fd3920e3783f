import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY } from '@/lib/time';
import { advance, EMPTY_CACHE, entitlementOf } from './entitlement';

const START = Date.UTC(2027, 2, 1);
const granted = (source, days) => advance(EMPTY_CACHE, START, { source, expiresAt: START + days * DAY });
const after = (cache, elapsed) => entitlementOf(advance(cache, START + elapsed));

test.each(['purchase', 'referral'])('a %s holds offline until its expiry or for seven days', (source) => {
  expect(after(granted(source, 30), 7 * DAY - 1)).toMatchObject({ proActive: true, source });
  expect(after(granted(source, 30), 7 * DAY)).toMatchObject({ proActive: false, awaitsCheck: true });
  expect(after(granted(source, 3), 3 * DAY)).toMatchObject({ proActive: false, awaitsCheck: false });
});

test('free days round up and are never negative', () => {
  const left = [0, 1, DAY, 7 * DAY - 1, 7 * DAY, 99 * DAY].map(
    (time) => after(granted('referral', 7), time).freeDaysLeft,
  );
  expect(left).toEqual([7, 7, 6, 1, 0, 0]);
});

test.each([
  ['purchase', 'referral'],
  ['referral', 'purchase'],
])('a %s outlasts the answer that there is no %s', (source, other) => {
  expect(entitlementOf(advance(granted(source, 7), START, { source: other, expiresAt: null })).source).toBe(source);
});

test('however the clock is moved, only its forward steps use up days, and nothing gives them back', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -20, max: 3 })), (steps) => {
      let cache = granted('referral', 14);
      let used = 0;
      for (const step of steps) {
        cache = advance(cache, cache.seenAt + step * DAY);
        used += Math.max(0, step);
        expect(entitlementOf(cache)).toMatchObject({ freeDaysLeft: Math.max(0, 14 - used), proActive: used < 7 });
      }
    }),
  );
});
