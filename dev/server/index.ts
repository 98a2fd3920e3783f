import type { RequestListener } from 'node:http';
import { INSTALLATION_HEADER } from '@crosscheck/shared';
import { openBackend } from '@/server/backend';
import { listen } from '@/server/listen';
import { createLog } from '@/server/log';
import type { Mailer } from '@/server/mail';

/** Only the web build needs these, so the released server sends none. */
const CROSS_ORIGIN_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Methods', '*'],
  ['Access-Control-Allow-Headers', `Authorization, Content-Type, ${INSTALLATION_HEADER}`],
  ['Access-Control-Expose-Headers', '*'],
]);

interface DevServerSettings {
  databaseUrl: string;
  mailer: Mailer;
  /** Any free port is used if this one is taken. */
  port?: number;
  host?: string;
}

/** The real server with a mailbox handed in, open to the web build. */
export async function startDevServer({ databaseUrl, mailer, port = 0, host }: DevServerSettings) {
  const backend = await openBackend({
    databaseUrl,
    mailer,
    hashSecret: 'for development only',
    publicUrl: 'http://localhost',
    proxyHops: 0,
    log: createLog(),
  });
  const handler: RequestListener = (request, response) => {
    response.setHeaders(CROSS_ORIGIN_HEADERS);
    if (request.method === 'OPTIONS') response.end();
    else backend.handler(request, response);
  };
  const server = await listen(handler, { port, host }).catch(() => listen(handler, { port: 0, host }));
  return { port: server.port, close: () => server.close().then(backend.close) };
}
