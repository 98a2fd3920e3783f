// Checks the native configuration, compiles the release entry to Hermes bytecode for both phones, and fails
// if it holds any stand-in or test code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT = 'build/release';
const PLATFORMS = ['ios', 'android'];
const REMINDERS = '/dev/notificationReminders.ts';

execFileSync('npx', ['tsx', 'scripts/checkConfig.ts'], { stdio: 'inherit' });

execFileSync(
  'npx',
  ['expo', 'export', ...PLATFORMS.flatMap((name) => ['--platform', name]), '--source-maps', '--output-dir', OUTPUT],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

for (const platform of PLATFORMS) {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  const bundle = join(folder, readdirSync(folder).find((file) => file.endsWith('.hbc')) ?? 'missing.hbc');
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const unshippable = sources.filter(
    (source) => /^\/(dev|test|scripts|server)\//.test(source) || source.endsWith('.test.ts'),
  );
  // Finding the reminders also proves that the paths above are spelled as the map spells them.
  if (unshippable.join() !== REMINDERS)
    throw new Error(
      `The ${platform} release must hold ${REMINDERS} and nothing else like it, but holds: ${unshippable.join(', ')}`,
    );
  console.log(`${platform}: ${sources.length} modules, ${(statSync(bundle).size / 2 ** 20).toFixed(1)} MB of bytecode`);
}
