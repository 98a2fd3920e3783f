import { z } from 'zod';
import { create } from 'zustand';
import type { Services } from '@/services';
import { ApiFailure } from '@/services/api';
import { checkSource, isPro, recordAnswer } from './entitlementStore';

const ACCOUNT_KEY = 'account';
const INSTALLATION_KEY = 'installation';

/** An anonymous account has no address. */
const accountSchema = z.object({ token: z.string(), email: z.string().optional() }).nullable();
type Account = z.infer<typeof accountSchema>;

export const useAccount = create<{ account: Account }>(() => ({ account: null }));

/** Read afresh for each call: the keychain can refuse for a while, and that must not pass for being signed out. */
export async function readAccount({ security }: Services): Promise<Account> {
  const account = accountSchema.parse(JSON.parse((await security.secrets.getItem(ACCOUNT_KEY)) ?? 'null'));
  useAccount.setState({ account });
  return account;
}

async function keepAccount({ security: { secrets } }: Services, account: Account): Promise<void> {
  await (account ? secrets.setItem(ACCOUNT_KEY, JSON.stringify(account)) : secrets.removeItem(ACCOUNT_KEY));
  useAccount.setState({ account });
}

/** A token that the server no longer knows is dropped, so that the user can sign in again. The days stay cached. */
async function withToken<Result>(services: Services, call: (token: string) => Promise<Result>): Promise<Result> {
  const token = (await readAccount(services))?.token;
  if (!token) throw new ApiFailure('unauthorized');
  try {
    return await call(token);
  } catch (error) {
    const refused = error instanceof ApiFailure && error.reason === 'unauthorized';
    if (refused && (await readAccount(services))?.token === token) await keepAccount(services, null);
    throw error;
  }
}

async function installationId({ security: { secrets } }: Services): Promise<string> {
  const stored = await secrets.getItem(INSTALLATION_KEY);
  if (stored) return stored;
  const made = crypto.randomUUID();
  await secrets.setItem(INSTALLATION_KEY, made);
  return made;
}

/** Makes no request unless the user has signed in. */
export const checkFreeDays = (services: Services): Promise<void> =>
  checkSource(services.storage, 'referral', async () => {
    // Days left behind by an account that is gone can never be confirmed, so they end when Pro does.
    if (!isPro() && !(await readAccount(services))) return null;
    return withToken(services, (token) => services.api.freeUntil({ token }));
  });

export async function continueAnonymously(services: Services): Promise<void> {
  if (!(await readAccount(services))) await keepAccount(services, await services.api.startAnonymously());
}

export async function logInByEmail(services: Services, email: string, code: string): Promise<void> {
  const { token } = await services.api.logIn(email, code, { token: (await readAccount(services))?.token });
  await keepAccount(services, { token, email });
  // The sign-in stands even if this fails, and the next check brings the days.
  await checkFreeDays(services).catch(() => undefined);
}

async function forgetAccount(services: Services): Promise<void> {
  await keepAccount(services, null);
  await recordAnswer(services.storage, { source: 'referral', expiresAt: null });
}

/** Works offline too. The server is told if it can be, and otherwise keeps the hash of a token that nobody has. */
export async function leaveAccount(services: Services): Promise<void> {
  const token = useAccount.getState().account?.token;
  await forgetAccount(services);
  if (token) services.api.logOut({ token }).catch(() => undefined);
}

export async function eraseAccount(services: Services): Promise<void> {
  await withToken(services, (token) => services.api.eraseAccount({ token }));
  await forgetAccount(services);
}

export const fetchInviteCode = (services: Services): Promise<string> =>
  withToken(services, async (token) =>
    services.api.inviteCode({ token, installation: await installationId(services) }),
  );

export async function redeemInvite(services: Services, code: string): Promise<void> {
  const installation = await installationId(services);
  const expiresAt = await withToken(services, (token) => services.api.redeem(code, { token, installation }));
  await recordAnswer(services.storage, { source: 'referral', expiresAt });
}
