import { existsSync, readFileSync } from 'node:fs';
import { AndroidConfig } from 'expo/config-plugins.js';
import { expect, test } from 'vitest';
import { expo } from '@/scripts/expo';
import { languages } from '@/src/services/language/languages';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CAMERA',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'VIBRATE',
  // expo-image-picker opens no camera without it before Android 10.
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PROMPTS = [
  'BluetoothAlways',
  'Camera',
  'LocalNetwork',
  'LocationWhenInUse',
  'Motion',
  'PhotoLibrary',
].map((name) => `NS${name}UsageDescription`);

const config = JSON.parse(expo(['config', '--type', 'introspect', '--json']));
const { infoPlist } = config._internal.modResults.ios;
const appManifest = config._internal.modResults.android.manifest;

/** Gradle merges each of these into the app's own. */
function libraryManifests() {
  const files = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
    .map((folder) => `./${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  return Promise.all(files.map((file) => AndroidConfig.Manifest.readAndroidManifestAsync(file)));
}

test('Android asks for the permissions that the app uses, and no others', async () => {
  const entries = [appManifest, ...(await libraryManifests())]
    .flatMap(({ manifest }) =>
      [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []].flat(),
    )
    .map(({ $ }) => ({
      name: $['android:name'].replace('android.permission.', ''),
      removes: $['tools:node'] === 'remove',
    }));
  const merged = new Set(entries.map(({ name }) => name));
  for (const { name, removes } of entries) if (removes) merged.delete(name);
  expect([...merged].sort()).toEqual(ANDROID_PERMISSIONS);
});

test('iOS has a prompt for each permission that the app uses, and no others', () => {
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(IOS_PROMPTS);
  expect(infoPlist).toMatchObject(config.locales.en.ios);
  expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test.each(languages)('iOS words its prompts in %s', (language) => {
  expect(infoPlist.CFBundleLocalizations).toContain(language);
  expect(Object.keys(config.locales[language].ios)).toEqual(IOS_PROMPTS);
});

test('a release sends no plain HTTP over the internet', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(appManifest.manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
});

test('iOS never turns the screen upside down, which would reverse the compass', () => {
  const orientations = Object.keys(infoPlist)
    .filter((key) => key.startsWith('UISupportedInterfaceOrientations'))
    .flatMap((key) => infoPlist[key]);
  expect(orientations).toEqual(['UIInterfaceOrientationPortrait']);
});
