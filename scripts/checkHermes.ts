// Runs the production bundle of scripts/hermes/checks.ts on a real Hermes VM, and compares each result with Node's.
import { transformSync } from '@swc/core';
import { deepStrictEqual } from 'node:assert';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { CHECKS, RESULT_MARK } from './hermes/checks';

const OUTPUT = 'build/hermes';
const BINARIES = { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform as string] ?? 'linux64-bin';

const folderOf = (name: string, from = __dirname) =>
  dirname(require.resolve(`${name}/package.json`, { paths: [from] }));
const run = (program: string, ...args: string[]) =>
  execFileSync(program, args, {
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

function runOnHermes(): string {
  const [bundle, script] = [join(OUTPUT, 'bundle.js'), join(OUTPUT, 'script.js')];
  mkdirSync(OUTPUT, { recursive: true });
  const options = '--platform android --dev false --minify false --bundle-output';
  const entry = ['--entry-file', require.resolve('./hermes/entry.ts')];
  run(process.execPath, require.resolve('expo/bin/cli'), 'export:embed', ...entry, ...options.split(' '), bundle);
  const phoneCompiler = join(folderOf('hermes-compiler', folderOf('react-native')), 'hermesc', BINARIES, 'hermesc');
  run(phoneCompiler, '-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle);

  // The only VM that runs outside a phone is an older one, so the syntax is lowered for it. That adds no built-ins.
  const lowered = [require.resolve('./hermes/newerBuiltIns.js'), require.resolve('./hermes/nativeHost.js'), bundle].map(
    (file) => transformSync(readFileSync(file, 'utf8'), { isModule: false, jsc: { target: 'es5' } }).code,
  );
  const files = CHECKS.map(({ file }) => (file ? readFileSync(file, 'latin1') : ''));
  writeFileSync(script, [`var checkFiles = ${JSON.stringify(files)};`, ...lowered].join('\n'));
  const tools = join(dirname(require.resolve('hermes-engine-cli/package.json')), BINARIES);
  run(join(tools, 'hermesc'), '-w', '-O', '-emit-binary', '-out', `${script}.hbc`, script);
  return run(join(tools, 'hermes'), '-Xmicrotask-queue', `${script}.hbc`);
}

async function compare(output: string): Promise<void> {
  const reports: { name: string; result: unknown; milliseconds: number }[] = output
    .split('\n')
    .filter((line) => line.startsWith(RESULT_MARK))
    .map((line) => JSON.parse(line.slice(RESULT_MARK.length)));
  for (const check of CHECKS) {
    const report = reports.find(({ name }) => name === check.name);
    // A promise that never settles lets the VM exit as if all were well.
    if (!report) throw new Error(`${check.name}: no result on Hermes.\n${output.slice(-2000)}`);
    const onNode = await check.run(check.file ? readFileSync(check.file) : new Uint8Array());
    deepStrictEqual({ [check.name]: report.result }, JSON.parse(JSON.stringify({ [check.name]: onNode })));
    console.log(`${check.name}: the same on Hermes as on Node (${report.milliseconds} ms on Hermes)`);
  }
}

void compare(runOnHermes());
