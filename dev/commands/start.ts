import { mkdirSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { utcDate } from '@/lib/time';
import { sampleRoster } from '../sampleRoster';
import { runExpo } from './expo';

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
  On a phone     exp://${lan?.address ?? 'localhost'}:${port} (Expo Go or a development build, on the same network)
  Sample roster  ${samplePath} (base LHR)
`);
  runExpo('start', '--port', port);
}

void start();
