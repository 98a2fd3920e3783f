import type { RefusalReason } from '@crosscheck/shared';

/** Ends a request with `{error: reason}`, and rolls back its transaction. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly retryAfterSeconds?: number,
  ) {
    super(reason);
  }
}
