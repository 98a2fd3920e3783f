import type { RefusalReason } from '@crosscheck/shared';

export const NEEDS_CONNECTION = 'Needs a connection';

/** The refusals that the user can do something about. */
const MESSAGES: Partial<Record<RefusalReason, string>> = {
  not_found: 'Code not found',
  own_code: 'That’s your own code. Share it with a colleague instead.',
  already_redeemed: 'You’ve already redeemed a code. Invite a colleague to earn more days.',
  wrong_code: 'That code isn’t right. Check the newest e-mail.',
  expired_code: 'That code no longer works. Send a new one.',
  rate_limited: 'Too many tries. Try again in an hour.',
  unauthorized: 'You’ve been signed out. Sign in again to go on.',
};

export class ApiFailure extends Error {
  /** Absent when the server was slow, out of reach or refusing for a reason of its own. */
  readonly reason?: RefusalReason;

  constructor(reason?: RefusalReason) {
    const message = reason && MESSAGES[reason];
    super(message ?? NEEDS_CONNECTION);
    this.reason = message ? reason : undefined;
  }
}

export const isOutage = (error: unknown): boolean => error instanceof ApiFailure && !error.reason;
