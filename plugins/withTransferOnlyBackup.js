const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// SQLite's file is under "file" and AsyncStorage's under "database". What is not included stays behind, and so
// secure-store does, whose keys cannot leave the phone.
const userData = (condition = '') =>
  `<include domain="file" path="SQLite" ${condition}/><include domain="database" path="." ${condition}/>`;

const NOTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

const RULE_FILES = {
  // Android 12 and later.
  'xml/data_extraction_rules.xml': `<data-extraction-rules><cloud-backup>${NOTHING}</cloud-backup><device-transfer>${userData()}</device-transfer></data-extraction-rules>`,
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': `<full-backup-content>${userData('requireFlags="deviceToDeviceTransfer"')}</full-backup-content>`,
  // Earlier versions cannot tell a transfer from a cloud backup.
  'xml/backup_rules.xml': `<full-backup-content>${NOTHING}</full-backup-content>`,
};

/** Android moves the user's data in a phone-to-phone transfer, and never to the cloud. */
function withTransferOnlyBackup(config) {
  const withRules = withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [name, xml] of Object.entries(RULE_FILES)) {
        const file = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
        mkdirSync(dirname(file), { recursive: true });
        writeFileSync(file, xml);
      }
      return mod;
    },
  ]);
  return withAndroidManifest(withRules, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
    return mod;
  });
}

module.exports = Object.assign(withTransferOnlyBackup, { RULE_FILES });
