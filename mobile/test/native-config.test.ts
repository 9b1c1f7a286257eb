import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { oidcClients } from '@hr-approval/core';

import english from '../locales/native/en.json';
import turkish from '../locales/native/tr.json';

// What `expo prebuild` would write, without writing it.
const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
const options = { cwd: join(__dirname, '..'), env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } };
const config = JSON.parse(execFileSync(process.execPath, command, options).toString());
const { android, ios } = config._internal.modResults;

test('the sign-in redirect opens the app', () => {
  expect(oidcClients.native.redirectUri).toMatch(new RegExp(`^${config.scheme}://`));
});

test('a phone stays upright, since sheets and the photo viewer do not turn with it', () => {
  expect(ios.infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  expect(android.manifest.manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
});

test('Android allows no cleartext, no backup and no unused permission', () => {
  const { manifest } = android.manifest;
  expect(manifest.application[0].$).toMatchObject({
    'android:usesCleartextTraffic': 'false',
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/no_extraction',
  });
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name'].split('.').pop()).sort()).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS allows no cleartext and no backup, and explains each permission in both languages', () => {
  const { infoPlist } = ios;
  // A development build loads its code from the local network. The app itself refuses every http address.
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')))).toEqual(
    english.ios,
  );
  expect(Object.keys(turkish.ios)).toEqual(Object.keys(english.ios));
});
