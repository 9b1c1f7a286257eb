const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const excluded = ['root', 'file', 'database', 'sharedpref', 'external'].map(
  (domain) => `<exclude domain="${domain}" path="." />`,
);
const rules = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${excluded.join('')}</cloud-backup>
  <device-transfer>${excluded.join('')}</device-transfer>
</data-extraction-rules>
`;

/** Forbids cleartext on Android, and the phone-to-phone transfer that `allowBackup` has not stopped since Android 12. */
module.exports = function withPrivateData(config) {
  const withManifest = withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:usesCleartextTraffic': 'false',
      'android:dataExtractionRules': '@xml/no_extraction',
    });
    return mod;
  });
  return withDangerousMod(withManifest, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'no_extraction.xml'), rules);
      return mod;
    },
  ]);
};
