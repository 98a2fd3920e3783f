import { GRANT_DAYS, type EntitlementReply, type RedeemReply } from '@crosscheck/shared';
import { accountOf } from './accounts';
import type { Caller, Context } from './context';
import { transaction, type Queryable } from './database';
import { Refusal } from './refusal';
import { hashToken, newInviteCode } from './secrets';

const DAY_MS = 86_400_000;

/** A reply, and the database's time when it was true. */
export interface Dated<Reply> {
  reply: Reply;
  now: Date;
}

/** Always in the same order, so that two users redeeming each other's codes cannot deadlock. */
const lockAccounts = (db: Queryable, ...uids: string[]) =>
  db.query('SELECT FROM accounts WHERE uid = ANY($1) ORDER BY uid FOR NO KEY UPDATE', [uids]);

/** The same code each time. */
export function inviteCodeOf({ pool, hash }: Context, { token, installation }: Caller): Promise<string> {
  return transaction(pool, 'together', async (db) => {
    const uid = await accountOf(db, token);
    await lockAccounts(db, uid);
    let { rows } = await db.query('SELECT code FROM referrals WHERE owner_uid = $1 ORDER BY created_at LIMIT 1', [uid]);
    while (!rows[0])
      ({ rows } = await db.query(
        `INSERT INTO referrals (code, owner_uid, installation_hash) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING RETURNING code`,
        [newInviteCode(), uid, installation && hash('installation', installation)],
      ));
    return rows[0].code;
  });
}

async function grant(db: Queryable, uid: string, reason: 'inviter' | 'invitee'): Promise<Dated<RedeemReply>> {
  // In hours, because PostgreSQL's days stretch over a clock change.
  const { rows } = await db.query(
    `INSERT INTO grants (uid, reason, days, expires_at)
     SELECT $1, $2, $3::integer, greatest(max(expires_at), now()) + make_interval(hours => 24 * $3::integer)
     FROM grants WHERE uid = $1
     RETURNING expires_at, granted_at`,
    [uid, reason, GRANT_DAYS],
  );
  return { reply: { days: GRANT_DAYS, expiresAt: rows[0].expires_at.toISOString() }, now: rows[0].granted_at };
}

async function grantBoth(db: Queryable, uid: string, code: string, installationHash: Buffer | null) {
  const { rows } = await db.query(
    'SELECT owner_uid, installation_hash = $2 AS made_here FROM referrals WHERE code = $1',
    [code, installationHash],
  );
  const [referral] = rows;
  if (!referral) throw new Refusal('not_found');
  if (referral.owner_uid === uid || referral.made_here) throw new Refusal('own_code');

  await lockAccounts(db, uid, referral.owner_uid);
  const recorded = await db.query(
    `INSERT INTO redemptions (code, uid, installation_hash)
     SELECT $1, $2, $3 WHERE NOT EXISTS (SELECT FROM redemptions WHERE uid = $2)
     ON CONFLICT (installation_hash) DO NOTHING`,
    [code, uid, installationHash],
  );
  if (!recorded.rowCount) throw new Refusal('already_redeemed');
  await grant(db, referral.owner_uid, 'inviter');
  return grant(db, uid, 'invitee');
}

export async function redeem({ pool, limits, hash }: Context, { token, network, installation }: Caller, code: string) {
  return limits.guess({ wrongCodesByAccount: await accountOf(pool, token), wrongCodesByNetwork: network }, () =>
    transaction(pool, 'together', async (db) =>
      grantBoth(db, await accountOf(db, token), code, installation ? hash('installation', installation) : null),
    ),
  );
}

/** Knows only of referrals: the server never takes a client's word for a purchase. */
export async function entitlementOf(db: Queryable, token: string): Promise<Dated<EntitlementReply>> {
  // Every signed-in phone asks at each launch, so this is one prepared statement.
  const { rows } = await db.query<{ now: Date; until: Date | null }>({
    name: 'entitlement',
    text: `SELECT now(), (SELECT max(expires_at) FROM grants WHERE uid = tokens.uid AND expires_at > now()) AS until
           FROM tokens WHERE token_hash = $1`,
    values: [hashToken(token)],
  });
  if (!rows[0]) throw new Refusal('unauthorized');
  const { now, until } = rows[0];
  if (!until) return { now, reply: { proActive: false, source: 'none', expiresAt: null, freeDaysLeft: 0 } };
  const freeDaysLeft = Math.ceil((until.getTime() - now.getTime()) / DAY_MS);
  return { now, reply: { proActive: true, source: 'referral', expiresAt: until.toISOString(), freeDaysLeft } };
}
