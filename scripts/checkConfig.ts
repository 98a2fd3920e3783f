// Checks what Expo would write into the native projects, which needs no native SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { XML, type AndroidManifest, type InfoPlist } from 'expo/config-plugins';
import { RULE_FILES } from '../plugins/withTransferOnlyBackup';

interface NativeConfig {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
}

type RuleSet = Partial<Record<'include' | 'exclude', { $: Record<string, string> }[]>>;

function checkAndroidManifest({ manifest }: AndroidManifest): void {
  const permissions = manifest['uses-permission']?.map(({ $ }) =>
    Object.values($).join(' ').replace('android.permission.', ''),
  );
  // expo-notifications adds POST_NOTIFICATIONS and RECEIVE_BOOT_COMPLETED from its own manifest.
  assert.deepEqual(permissions?.sort(), [
    'INTERNET',
    'READ_EXTERNAL_STORAGE remove',
    'SCHEDULE_EXACT_ALARM 32',
    'SYSTEM_ALERT_WINDOW remove',
    'USE_BIOMETRIC',
    'USE_EXACT_ALARM',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE remove',
  ]);
  const application = manifest.application?.[0]?.$;
  assert.equal(application?.['android:allowBackup'], 'true');
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.equal(application['android:fullBackupContent'], '@xml/backup_rules');
  assert.notEqual(application['android:usesCleartextTraffic'], 'true');
}

/** What Android copies under a set of rules: what is included, or without that, whatever is not excluded. */
function copiedBy({ include, exclude = [] }: RuleSet, route: 'cloud' | 'transfer'): string[] {
  const candidates = include
    ?.filter(({ $ }) => route === 'transfer' || $.requireFlags !== 'deviceToDeviceTransfer')
    .map(({ $ }) => `${$.domain}/${$.path}`) ?? ['root/.', 'file/.', 'database/.', 'sharedpref/.', 'external/.'];
  return candidates.filter((place) => !exclude.some(({ $ }) => place === `${$.domain}/${$.path}`));
}

/** Expo's output leaves out files that a plugin writes, so these are read from the plugin. */
async function checkBackupRules(): Promise<void> {
  const rootOf = async <Root = RuleSet>(name: keyof typeof RULE_FILES) =>
    Object.values(await XML.parseXMLAsync(RULE_FILES[name]))[0] as Root;
  const modern = await rootOf<Record<'cloud-backup' | 'device-transfer', [RuleSet]>>('xml/data_extraction_rules.xml');
  const [older, oldest] = [await rootOf('xml-v28/backup_rules.xml'), await rootOf('xml/backup_rules.xml')];
  for (const rules of [modern['cloud-backup'][0], older, oldest]) assert.deepEqual(copiedBy(rules, 'cloud'), []);
  for (const rules of [modern['device-transfer'][0], older])
    assert.deepEqual(copiedBy(rules, 'transfer'), ['file/SQLite', 'database/.']);
}

function checkIos({ infoPlist, entitlements }: NativeConfig['ios']): void {
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ['NSFaceIDUsageDescription'],
  );
  assert.match(String(infoPlist.NSFaceIDUsageDescription), /Crosscheck/);
  assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
  assert.notEqual(infoPlist.UIFileSharingEnabled, true, 'The Files app would show the database, past the lock.');
  assert.equal(entitlements['com.apple.developer.usernotifications.time-sensitive'], true);
}

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { android, ios }: NativeConfig = JSON.parse(output)._internal.modResults;
checkAndroidManifest(android.manifest);
checkIos(ios);
void checkBackupRules().then(() => console.log('Permissions and backup rules are as intended'));
