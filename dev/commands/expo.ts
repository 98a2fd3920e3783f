import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

const DEV_PROJECT = join(__dirname, '..');
const SQLITE_BUILD = join(DEV_PROJECT, '../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm');

const EXPO_SETTINGS = {
  // Nothing here needs Expo's servers, so it starts the same with or without internet.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // One bundle, as on a phone, so that a loaded page never needs the network again.
  EXPO_NO_METRO_LAZY: '1',
  EXPO_NO_BUNDLE_SPLITTING: '1',
};

/** Runs the Expo CLI on the dev entry, and ends this process when it ends. */
export function runExpo(...args: string[]): void {
  for (const file of ['sqlite3.mjs', 'sqlite3.wasm'])
    cpSync(join(SQLITE_BUILD, file), join(DEV_PROJECT, 'public/sqlite', file));
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_PROJECT,
    stdio: 'inherit',
    env: { ...EXPO_SETTINGS, ...process.env },
  });
  expo.on('exit', (code) => process.exit(code ?? 1));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}
