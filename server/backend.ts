import { REFUSAL_STATUS, type RefusalReason } from '@crosscheck/shared';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { ZodError } from 'zod';
import type { Context } from './context';
import { migrate, openPool, sweepExpired } from './database';
import { createLimits } from './limits';
import { Refusal } from './refusal';
import { createRoutes } from './routes';
import { keyedHash } from './secrets';

const SWEEP_MS = 10 * 60_000;

function reasonFor(error: Error & { status?: number }): RefusalReason {
  if (error instanceof Refusal) return error.reason;
  // Express marks a body or a path that it could not read with a status.
  if (error.status === 413) return 'too_large';
  return error instanceof ZodError || (error.status ?? 500) < 500 ? 'bad_request' : 'unavailable';
}

function createApp(context: Context): Express {
  const { log, proxyHops } = context;
  let proxyKnown = proxyHops > 0;
  const refuse: ErrorRequestHandler = (fault, request, response, _next) => {
    const reason = reasonFor(fault);
    if (reason === 'unavailable') log.error({ fault, route: request.route?.path }, 'A request failed');
    if (fault.retryAfterSeconds) response.set('Retry-After', fault.retryAfterSeconds);
    response.status(REFUSAL_STATUS[reason]).json({ error: reason });
  };

  return express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', proxyHops)
    .use((request, response, next) => {
      if (!proxyKnown && request.headers['x-forwarded-for']) {
        log.warn('A request came through a proxy. Until PROXY_HOPS is set, all its users share one rate limit.');
        proxyKnown = true;
      }
      response.setHeader('Cache-Control', 'no-store').setHeader('X-Content-Type-Options', 'nosniff');
      next();
    })
    .use(createRoutes(context))
    .use((_request, _response, next) => next(new Refusal('unknown_route')))
    .use(refuse);
}

interface BackendSettings extends Pick<Context, 'mailer' | 'log' | 'publicUrl' | 'proxyHops'> {
  databaseUrl: string;
  hashSecret: string;
}

/** Migrates the database, and gives the request handler for an entry point to serve. */
export async function openBackend({ databaseUrl, hashSecret, ...given }: BackendSettings) {
  const { log } = given;
  await migrate(databaseUrl, log);
  const pool = openPool(databaseUrl, log);
  const hash = keyedHash(hashSecret);
  const handler = createApp({ ...given, pool, hash, limits: createLimits(pool, hash) });
  const sweep = () => sweepExpired(pool).catch((fault: unknown) => log.warn({ fault }, 'Expired rows were not swept'));
  const sweeper = setInterval(sweep, SWEEP_MS).unref();
  await sweep();
  return {
    handler,
    async close() {
      clearInterval(sweeper);
      await pool.end();
    },
  };
}
