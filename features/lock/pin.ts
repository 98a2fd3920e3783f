import { z } from 'zod';
import { HOUR, lengthText, MINUTE, SECOND, twoDigits, type Instant } from '@/lib/time';

export const PIN_LENGTH = 4;
const TRIES = 5;
const FIRST_LOCKOUT = 60 * SECOND;

/** Kept as one secure-store item, so that no part of it can be reset without the PIN going too. */
export const pinRecordSchema = z.object({
  pinHash: z.string(),
  pinSalt: z.string(),
  lockEnabled: z.boolean(),
  faceEnabled: z.boolean(),
  /** Wrong PINs since the owner was last let in. */
  failedPinCount: z.int().min(0),
  lockoutUntil: z.number().nullable(),
});

export type PinRecord = z.infer<typeof pinRecordSchema>;
type Failures = Pick<PinRecord, 'failedPinCount' | 'lockoutUntil'>;

export const NO_FAILURES: Failures = { failedPinCount: 0, lockoutUntil: null };

/** Every fifth wrong PIN starts a lockout twice as long as the one before. */
export function afterWrongPin(failures: Failures, now: Instant): Failures {
  const failedPinCount = failures.failedPinCount + 1;
  const lockouts = failedPinCount / TRIES;
  return {
    failedPinCount,
    lockoutUntil: Number.isInteger(lockouts) ? now + FIRST_LOCKOUT * 2 ** (lockouts - 1) : null,
  };
}

/** The end is a fixed instant, so a clock set backwards only lengthens the wait. */
export const waitLeft = (lockoutUntil: Instant | null, now: Instant): number =>
  lockoutUntil === null ? 0 : Math.max(0, lockoutUntil - now);

export const triesLeft = (failedPinCount: number): number => TRIES - (failedPinCount % TRIES);

/** "60 s", "1 min 59 s" or "2 h 08". */
export function waitText(wait: number): string {
  const seconds = Math.ceil(wait / SECOND);
  if (wait <= MINUTE) return `${seconds} s`;
  return wait < HOUR ? `${Math.floor(seconds / 60)} min ${twoDigits(seconds % 60)} s` : lengthText(wait);
}
