import type { Pool } from 'pg';
import { transaction, type Queryable } from './database';
import { Refusal } from './refusal';
import { hashToken, newToken } from './secrets';

export async function accountOf(db: Queryable, token: string): Promise<string> {
  const { rows } = await db.query('SELECT uid FROM tokens WHERE token_hash = $1', [hashToken(token)]);
  if (!rows[0]) throw new Refusal('unauthorized');
  return rows[0].uid;
}

async function issueToken(db: Queryable, uid: string): Promise<string> {
  const token = newToken();
  await db.query('INSERT INTO tokens (token_hash, uid) VALUES ($1, $2)', [hashToken(token), uid]);
  return token;
}

export const openAnonymousAccount = (pool: Pool): Promise<string> =>
  transaction(pool, 'together', async (db) => {
    const { rows } = await db.query('INSERT INTO accounts DEFAULT VALUES RETURNING uid');
    return issueToken(db, rows[0].uid);
  });

async function merge(db: Queryable, from: string, into: string): Promise<void> {
  // Running grants queue up behind the days that the other account has left.
  await db.query(
    `UPDATE grants
     SET expires_at = expires_at + (
       SELECT make_interval(secs => extract(epoch FROM greatest(max(expires_at), now()) - now()))
       FROM grants WHERE uid = $2)
     WHERE uid = $1 AND expires_at > now()`,
    [from, into],
  );
  await db.query('UPDATE grants SET uid = $2 WHERE uid = $1', [from, into]);
  await db.query('UPDATE referrals SET owner_uid = $2 WHERE owner_uid = $1', [from, into]);
  await db.query('UPDATE redemptions SET uid = $2 WHERE uid = $1', [from, into]);
  // If the reply is lost, the phone's old token must still lead to its days.
  await db.query('UPDATE tokens SET uid = $2 WHERE uid = $1', [from, into]);
  await db.query('DELETE FROM accounts WHERE uid = $1', [from]);
}

/** Gives a token for the address's account, which takes in the caller's if that is anonymous. Run it `alone`. */
export async function enterEmailAccount(db: Queryable, emailHash: Buffer, callerToken: string): Promise<string> {
  await db.query('INSERT INTO accounts (email_hash) VALUES ($1) ON CONFLICT DO NOTHING', [emailHash]);
  const { uid } = (await db.query('SELECT uid FROM accounts WHERE email_hash = $1', [emailHash])).rows[0];
  const anonymous = await db.query(
    'SELECT uid FROM tokens JOIN accounts USING (uid) WHERE token_hash = $1 AND email_hash IS NULL',
    [hashToken(callerToken)],
  );
  if (anonymous.rows[0]) await merge(db, anonymous.rows[0].uid, uid);
  return issueToken(db, uid);
}

export async function revokeToken(pool: Pool, token: string): Promise<void> {
  await pool.query('DELETE FROM tokens WHERE token_hash = $1', [hashToken(token)]);
}

export async function eraseAccount(pool: Pool, token: string): Promise<void> {
  // Checked first too, so that a caller with no account cannot hold up everyone else.
  await accountOf(pool, token);
  await transaction(pool, 'alone', async (db) =>
    db.query(
      `WITH erased AS (DELETE FROM accounts WHERE uid = $1 RETURNING email_hash)
       DELETE FROM login_codes WHERE email_hash IN (SELECT email_hash FROM erased)`,
      [await accountOf(db, token)],
    ),
  );
}
