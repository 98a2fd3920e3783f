import * as fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { useFeedback } from '@/stores/feedback';
import { memorySecurity, memoryStore } from '@/test/support/phone';
import { waitText } from './pin';
import { atLaunch, nextPresence } from './presence';
import { checkFace, checkPin, loadLock, removePin, saveLockOptions, savePin, useLock } from './store';

describe('the PIN', () => {
  let phone;
  beforeEach(async () => {
    vi.setSystemTime('2027-03-01T08:00Z');
    phone = { security: memorySecurity(), storage: memoryStore() };
    await loadLock(phone);
    await savePin(phone, '1234');
  });
  afterEach(() => vi.useRealTimers());

  const guess = (times) => Promise.all(Array.from({ length: times }, () => checkPin(phone, '0000')));
  const pass = (seconds) => vi.setSystemTime(Date.now() + seconds * 1000);
  const refuse = () => Promise.reject(new Error('The keystore is busy'));

  test('is stored only as a hash with a new salt each time', async () => {
    const stored = () => JSON.parse(phone.security.secrets.items.get('lock'));
    const first = stored();
    await savePin(phone, '1234');
    expect(stored().pinHash).not.toBe(first.pinHash);
    expect(first.pinHash).toBe(await phone.security.digest(`${first.pinSalt}1234`));
    expect(Object.values(first)).not.toContain('1234');
  });

  test.each(['123', '12345', '12a4', '١٢٣٤'])('cannot be %s', async (pin) => {
    await expect(savePin(phone, pin)).rejects.toThrow('exactly 4 digits');
  });

  test('lockouts double, survive a restart, and bar even the right PIN and face', async () => {
    await saveLockOptions(phone, { faceEnabled: true });
    for (const seconds of [60, 120, 240, 480]) {
      await guess(5);
      await loadLock(phone);
      pass(seconds - 1);
      expect([await checkPin(phone, '1234'), await checkFace(phone, '')]).toEqual([false, false]);
      pass(1);
    }
    expect(await checkPin(phone, '1234')).toBe(true);
    await guess(5);
    pass(60);
    expect(await checkFace(phone, '')).toBe(true);
  });

  test('guesses made at once, or between restarts, get no extra tries', async () => {
    await guess(3);
    await loadLock(phone);
    await guess(20);
    expect(useLock.getState().record).toMatchObject({ failedPinCount: 5, lockoutUntil: Date.now() + 60_000 });
  });

  test('a clock set backwards, and put right again, does not shorten a lockout', async () => {
    await guess(5);
    for (const seconds of [-86_400, 61, 86_400 - 2]) {
      pass(seconds);
      expect(await checkPin(phone, '1234')).toBe(false);
    }
  });

  test('a keystore that cannot be written still counts guesses, and still lets the owner in', async () => {
    phone.security.secrets.setItem = refuse;
    await guess(5);
    expect(await checkPin(phone, '1234')).toBe(false);
    pass(60);
    await expect(savePin(phone, '5678')).rejects.toThrow('busy');
    expect(await checkPin(phone, '1234')).toBe(true);
  });

  test('a keystore that cannot be read is not taken for no PIN', async () => {
    phone.security.secrets.getItem = refuse;
    await loadLock(phone);
    expect(useLock.getState()).toMatchObject({ locked: true, unreadable: true });
  });

  test('one that outlived a reinstall in the keychain does not lock the new installation', async () => {
    await loadLock({ ...phone, storage: memoryStore() });
    expect(useLock.getState()).toMatchObject({ locked: false, record: null });
  });

  test('one that did not move to a new phone leaves the app open, and the user is told', async () => {
    await loadLock({ ...phone, security: memorySecurity() });
    expect(useLock.getState().locked).toBe(false);
    expect(useFeedback.getState().dialog.title).toBe('The app lock is off');
  });

  test('face recognition counts only once turned on, and cannot be turned on without one', async () => {
    expect(await checkFace(phone, '')).toBe(false);
    await removePin(phone);
    await expect(saveLockOptions(phone, { faceEnabled: true })).rejects.toThrow('Set a PIN first');
    expect(phone.security.secrets.items.size).toBe(0);
  });
});

describe('leaving the app', () => {
  const at = (type, wall, uptime = wall) => ({ type, at: { wall, uptime } });
  const after = (events, lockEnabled = true, start = atLaunch(false)) =>
    events.reduce((state, event) => nextPresence(state, event, lockEnabled), start);

  test.each([
    ['just under 60 s', [at('background', 0), at('active', 59_999)], false],
    ['60 s', [at('background', 0), at('active', 60_000)], true],
    [
      '60 s, back through the switcher',
      [at('background', 0), at('inactive', 59_000), at('background', 59_500), at('active', 60_000)],
      true,
    ],
    [
      'two short absences',
      [at('background', 0), at('active', 40_000), at('background', 50_000), at('active', 90_000)],
      false,
    ],
    ['a long system prompt', [at('inactive', 0), at('active', 600_000)], false],
    ['a sleeping phone', [at('background', 0), at('active', 600_000, 10)], true],
    ['a clock set backwards', [at('background', 5000), at('active', 0, 5010)], true],
    ['a clock set back by the absence', [at('background', 0), at('active', 10, 600_000)], true],
  ])('%s', (_name, events, locked) => {
    expect(after(events)).toMatchObject({ locked, away: false });
    expect(after(events, false).locked).toBe(false);
  });

  test('covers it at once', () => {
    expect([after([at('inactive', 0)]).away, after([at('background', 0)]).away]).toEqual([true, true]);
  });

  test('never opens a closed lock', () => {
    const event = fc.tuple(fc.constantFrom('active', 'inactive', 'background'), fc.nat(200_000), fc.nat(200_000));
    fc.assert(
      fc.property(fc.array(event.map((parts) => at(...parts))), (events) => after(events, true, atLaunch(true)).locked),
    );
  });
});

test('a wait is rounded up to the second', () => {
  expect([1, 60_000, 60_001, 7_680_000].map(waitText)).toEqual(['1 s', '60 s', '1 min 01 s', '2 h 08']);
});
