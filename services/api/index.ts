import {
  entitlementReplySchema,
  guidePackSchema,
  redeemReplySchema,
  redeemRequestSchema,
  tokenReplySchema,
  type GuidePack,
} from '@crosscheck/shared';
import { z } from 'zod';
import { SECOND, type Instant } from '@/lib/time';
import { ApiFailure } from './failure';
import { request, type Caller, type RequestParts } from './request';

export { ApiFailure, isOutage, NEEDS_CONNECTION } from './failure';

export type Api = ReturnType<typeof createApi>;

const done = z.object({});

/** Moves an expiry from the server's clock to the phone's, so that a phone set wrong gets the same length of time. */
function expiryOnPhone({ reply, serverTime }: { reply: { expiresAt: string | null }; serverTime: Instant }) {
  // The Date header is rounded down to the second. Unless that is allowed for, seven days would show as eight.
  return reply.expiresAt === null ? null : Date.parse(reply.expiresAt) - (serverTime + SECOND) + Date.now();
}

/** The app's own server. With no address, every call fails as it would offline. */
export function createApi(address: string | undefined) {
  const origin = address?.replace(/\/+$/, '');
  async function call<Reply>(path: string, schema: z.ZodType<Reply>, parts: RequestParts = {}) {
    if (!origin) throw new ApiFailure();
    return request(origin + path, schema, parts);
  }
  const post = async <Reply>(path: string, schema: z.ZodType<Reply>, parts?: RequestParts) =>
    (await call(path, schema, { method: 'POST', ...parts })).reply;

  return {
    /** The whole pack, asked for with no token and no airport, so the server learns nothing about a roster. */
    guides: async (): Promise<GuidePack> => (await call('/guides', guidePackSchema)).reply,
    ping: () => call('/health', done),
    startAnonymously: () => post('/auth/anonymous', tokenReplySchema),
    mailLoginCode: (email: string) => post('/auth/login', done, { body: { email } }),
    logIn: (email: string, code: string, caller: Caller) =>
      post('/auth/login', tokenReplySchema, { ...caller, body: { email, code } }),
    logOut: (caller: Caller) => post('/auth/logout', done, caller),
    eraseAccount: (caller: Caller) => call('/account', done, { ...caller, method: 'DELETE' }),
    inviteCode: async (caller: Caller) => (await post('/referrals/code', redeemRequestSchema, caller)).code,
    inviteLink: (code: string) => `${origin}/invite/${code}`,
    /** Resolves to the new end of the free days, on the phone's clock. */
    redeem: (code: string, caller: Caller) =>
      call('/referrals/redeem', redeemReplySchema, { ...caller, method: 'POST', body: { code } }).then(expiryOnPhone),
    /** The end of the free days on the phone's clock, or null with none. */
    freeUntil: (caller: Caller) => call('/entitlement', entitlementReplySchema, caller).then(expiryOnPhone),
  };
}
