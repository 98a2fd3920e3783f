import type { RefusalReason } from '@crosscheck/shared';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './refusal';
import type { KeyedHash } from './secrets';

/** A whole crew room or hotel can share one network address. */
export const HOURLY_LIMITS = {
  accountsByNetwork: 200,
  mailsByNetwork: 120,
  mailsByAddress: 5,
  wrongCodesByNetwork: 300,
  wrongCodesByAccount: 30,
};
const WRONG_GUESSES: RefusalReason[] = ['not_found', 'wrong_code', 'expired_code'];

type LimitName = keyof typeof HOURLY_LIMITS;
/** Whose allowance to draw on for each limit, in order. */
type Payers = Partial<Record<LimitName, string>>;
export type Limits = ReturnType<typeof createLimits>;

/** An IPv6 subscriber holds a whole /64, so that counts as one address. All that are no address count as one too. */
export function networkOf(address = ''): string {
  return ipaddr.isValid(address) ? ipaddr.process(address).toByteArray().slice(0, 8).join('.') : 'unknown';
}

export function createLimits(pool: Pool, hash: KeyedHash) {
  const allowances = (payers: Payers) =>
    Object.entries(payers).map(([name, payer]) => ({
      key: hash('limit', payer).toString('base64url'),
      limiter: new RateLimiterPostgres({
        storeClient: pool,
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: HOURLY_LIMITS[name as LimitName],
        duration: 3600,
      }),
    }));

  async function spend(payers: Payers): Promise<void> {
    try {
      for (const { limiter, key } of allowances(payers)) await limiter.consume(key);
    } catch (error) {
      throw error instanceof RateLimiterRes ? new Refusal('rate_limited', Math.ceil(error.msBeforeNext / 1000)) : error;
    }
  }

  /** Counts only a wrong guess. It charges first and refunds after, so that guesses sent at once cannot slip past. */
  async function guess<Result>(payers: Payers, attempt: () => Promise<Result>): Promise<Result> {
    await spend(payers);
    const outcome = attempt();
    const wrong = await outcome.then(
      () => false,
      (error: unknown) => error instanceof Refusal && WRONG_GUESSES.includes(error.reason),
    );
    if (!wrong) await Promise.allSettled(allowances(payers).map(({ limiter, key }) => limiter.reward(key)));
    return outcome;
  }

  return { spend, guess };
}
