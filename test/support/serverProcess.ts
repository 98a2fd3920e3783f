import { spawn } from 'node:child_process';
import { once } from 'node:events';

const SETTINGS = {
  PORT: '0',
  HOST: '127.0.0.1',
  PUBLIC_URL: 'http://127.0.0.1',
  MAIL_FROM: 'Crosscheck <codes@example.com>',
  HASH_SECRET: 'a secret that only the tests use',
};

/** Runs a server's entry point in a process of its own. `url` is undefined if it ended without listening. */
export async function spawnServer(environment, entry = 'server/main.ts') {
  const child = spawn(process.execPath, ['--import', 'tsx', entry], { env: { ...SETTINGS, ...environment } });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  const port = await new Promise((resolve) => {
    void exitCode.then(() => resolve(undefined));
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk) => {
        const listening = /"port":(\d+)\D/.exec((output += chunk));
        if (listening) resolve(listening[1]);
      });
  });
  return {
    url: port && `http://127.0.0.1:${port}`,
    output: () => output,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
