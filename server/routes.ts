import { INSTALLATION_HEADER, inviteCodeSchema, loginRequestSchema } from '@crosscheck/shared';
import { json, Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { eraseAccount, openAnonymousAccount, revokeToken } from './accounts';
import type { Caller, Context } from './context';
import { serveGuides } from './guides';
import { BROKEN_INVITE_PAGE, invitePage } from './invitePage';
import { networkOf } from './limits';
import { logIn, mailLoginCode } from './login';
import { entitlementOf, inviteCodeOf, redeem, type Dated } from './referrals';

const anyCodeSchema = z.object({ code: z.string() });

const tokenOf = (request: Request) => /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';

const callerOf = (request: Request): Caller => ({
  token: tokenOf(request),
  network: networkOf(request.ip),
  installation: request.get(INSTALLATION_HEADER) || undefined,
});

/** The app measures the time left from the Date header, so that comes from the clock that set the expiry. */
const sendDated = (response: Response, { reply, now }: Dated<object>) =>
  response
    .setHeader('Date', now.toUTCString())
    .setHeader('Content-Type', 'application/json')
    .end(JSON.stringify(reply));

export function createRoutes(context: Context): Router {
  const { pool, limits, publicUrl } = context;
  const routes = Router();

  routes.get('/entitlement', async (request, response) => {
    sendDated(response, await entitlementOf(pool, tokenOf(request)));
  });
  routes.get('/health', async (_request, response) => {
    await pool.query('SELECT 1');
    response.json({ ok: true });
  });
  routes.get('/guides', serveGuides());
  // It never looks the code up, so it cannot be used to find codes.
  routes.get('/invite/:code', (request, response) => {
    const code = inviteCodeSchema.safeParse(request.params.code).data;
    response.set('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'");
    response.status(code ? 200 : 404).send(code ? invitePage(code, publicUrl) : BROKEN_INVITE_PAGE);
  });

  routes.use(json({ limit: '2kb' }));
  routes.post('/auth/anonymous', async (request, response) => {
    await limits.spend({ accountsByNetwork: networkOf(request.ip) });
    response.json({ token: await openAnonymousAccount(pool) });
  });
  routes.post('/auth/login', async (request, response) => {
    const { email, code } = loginRequestSchema.parse(request.body);
    if (code) return response.json({ token: await logIn(context, callerOf(request), email, code) });
    await mailLoginCode(context, callerOf(request), email);
    response.json({ ok: true });
  });
  routes.post('/auth/logout', async (request, response) => {
    await revokeToken(pool, tokenOf(request));
    response.json({ ok: true });
  });
  routes.delete('/account', async (request, response) => {
    await eraseAccount(pool, tokenOf(request));
    response.json({ ok: true });
  });
  routes.post('/referrals/code', async (request, response) => {
    response.json({ code: await inviteCodeOf(context, callerOf(request)) });
  });
  routes.post('/referrals/redeem', async (request, response) => {
    // Text that cannot be a code is one more unknown code.
    const code = inviteCodeSchema.catch('').parse(anyCodeSchema.parse(request.body).code);
    sendDated(response, await redeem(context, callerOf(request), code));
  });
  return routes;
}
