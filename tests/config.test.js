// What the native builds will declare, as Expo's own plugins work it out.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const config = JSON.parse(
  execFileSync(process.execPath, ['scripts/expo.js', 'config', '--type', 'introspect', '--json']),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test('Android keeps only VIBRATE', () => {
  const kept = manifest['uses-permission']
    .map(({ $ }) => $)
    .filter((each) => each['tools:node'] !== 'remove');
  expect(kept.map((each) => each['android:name'])).toEqual(['android.permission.VIBRATE']);
});

test('Android backs nothing up and checks for no update', () => {
  expect(application.$['android:allowBackup']).toBe('false');
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
});

test('Android’s storage cap is raised, under the name that AsyncStorage reads', () => {
  const key = 'AsyncStorage_db_size_in_MB';
  expect(android.gradleProperties).toContainEqual({ type: 'property', key, value: '256' });
  const gradle = 'node_modules/@react-native-async-storage/async-storage/android/config.gradle';
  expect(readFileSync(gradle, 'utf8')).toContain(key);
});

test('iOS has nothing to ask permission for', () => {
  expect(Object.keys(ios.infoPlist)).toContain('CFBundleDisplayName');
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('the package and the app have one version', () => {
  expect(JSON.parse(readFileSync('package.json', 'utf8')).version).toBe(config.version);
});
