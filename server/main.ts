import { openBackend } from './backend';
import { readEnvironment } from './environment';
import { listen } from './listen';
import { createLog } from './log';
import { smtpMailer } from './mail';

const log = createLog();

async function serve() {
  const environment = readEnvironment(process.env);
  const backend = await openBackend({
    databaseUrl: environment.DATABASE_URL,
    publicUrl: environment.PUBLIC_URL,
    hashSecret: environment.HASH_SECRET,
    proxyHops: environment.PROXY_HOPS,
    mailer: smtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    log,
  });
  const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const server = await listen(backend.handler, { port: environment.PORT, host: environment.HOST });
  log.info({ port: server.port }, 'Listening');

  await stopped;
  await server.close();
  await backend.close();
  log.info('Stopped');
}

serve().catch((fault: Error) => {
  // No request is involved here, so the message holds nobody's data.
  log.fatal({ fault }, `The server cannot run: ${fault.message}`);
  process.exit(1);
});
