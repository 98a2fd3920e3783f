const { withAndroidManifest } = require('expo/config-plugins');

// From Android 13 the first is granted on installing. Android 12 knows only the second.
const PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without these, Android may fire a reminder up to an hour late. app.json cannot limit a permission by version. */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = (manifest['uses-permission'] ?? []).filter(({ $ }) => !$['android:name'].endsWith('_EXACT_ALARM'));
    manifest['uses-permission'] = [...others, ...PERMISSIONS.map(($) => ({ $ }))];
    return mod;
  });
};
