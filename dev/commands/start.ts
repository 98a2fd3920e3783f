import { mkdirSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { utcDate } from '@/lib/time';
import { sampleRoster } from '../sampleRoster';
import { startDevServer } from '../server';
import { printingMailbox } from '../server/mailbox';
import { ensureDatabase } from '../server/postgres';
import { runExpo } from './expo';

const SERVER_PORT = 8787;

/** Resolves to a line about the server. The app runs whether or not it starts. */
async function startServer(): Promise<string> {
  try {
    const databaseUrl = process.env.DATABASE_URL || (await ensureDatabase('crosscheck_dev'));
    const { port } = await startDevServer({ databaseUrl, mailer: printingMailbox, port: SERVER_PORT });
    process.env.EXPO_PUBLIC_DEV_SERVER_PORT = String(port);
    return `http://localhost:${port} (sign-in mail is printed here)`;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return `not running, so invites and guide refresh are off. Start PostgreSQL or set DATABASE_URL (${message || code})`;
  }
}

async function start() {
  const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;
  const samplePath = resolve('build/sample-roster.pdf');
  mkdirSync(dirname(samplePath), { recursive: true });
  writeFileSync(samplePath, await sampleRoster(utcDate(Date.now())));
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((link) => link?.family === 'IPv4' && !link.internal);

  console.log(`
Crosscheck
  In a browser   http://localhost:${port}
  On a phone     exp://${lan?.address ?? 'localhost'}:${port} (Expo Go, on the same network)
  Server         ${await startServer()}
  Sample roster  ${samplePath} (base LHR)
`);
  runExpo('start', '--port', port);
}

void start();
