import { LOGIN_CODE_MINUTES } from '@crosscheck/shared';
import { enterEmailAccount } from './accounts';
import type { Caller, Context } from './context';
import { transaction } from './database';
import { Refusal } from './refusal';
import { newLoginCode } from './secrets';

const GUESSES = 5;

/** Answers alike whether or not the address has an account. A new code replaces the one before. */
export async function mailLoginCode({ pool, limits, hash, mailer }: Context, { network }: Caller, email: string) {
  await limits.spend({ mailsByNetwork: network, mailsByAddress: email });
  const code = newLoginCode();
  await pool.query(
    `INSERT INTO login_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, guesses = 0, expires_at = excluded.expires_at`,
    [hash('email', email), hash('login', `${email} ${code}`), LOGIN_CODE_MINUTES],
  );
  await mailer.send({
    to: email,
    subject: 'Your Crosscheck sign-in code',
    text: [
      `Your sign-in code is ${code}.`,
      `It works once, within ${LOGIN_CODE_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  });
}

/** Resolves to a token. */
export function logIn({ pool, limits, hash }: Context, { network, token }: Caller, email: string, code: string) {
  const [emailHash, codeHash] = [hash('email', email), hash('login', `${email} ${code}`)];
  return limits.guess({ wrongCodesByNetwork: network }, async () => {
    // Outside the transaction, so that a wrong guess stays counted.
    const { rows } = await pool.query(
      `UPDATE login_codes SET guesses = guesses + 1 WHERE email_hash = $1 AND guesses < $3 AND expires_at > now()
       RETURNING code_hash = $2 AS matches`,
      [emailHash, codeHash, GUESSES],
    );
    if (!rows[0]?.matches) throw new Refusal(rows[0] ? 'wrong_code' : 'expired_code');

    return transaction(pool, 'alone', async (db) => {
      const used = await db.query('DELETE FROM login_codes WHERE email_hash = $1 AND code_hash = $2', [
        emailHash,
        codeHash,
      ]);
      if (!used.rowCount) throw new Refusal('expired_code');
      return enterEmailAccount(db, emailHash, token);
    });
  });
}
