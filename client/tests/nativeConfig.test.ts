import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { hasFirebase } from '../firebaseFiles';

function readCommandJson(commandArguments) {
  const options = { cwd: path.join(__dirname, '..'), encoding: 'utf8', maxBuffer: 2 ** 24 };
  return JSON.parse(execFileSync('npx', [...commandArguments, '--json'], options));
}

function listLinkedLibraries(platform) {
  return readCommandJson(['expo-modules-autolinking', 'react-native-config', '--platform', platform])
    .dependencies;
}

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions() {
  const expoModules = readCommandJson(['expo-modules-autolinking', 'search', '--platform', 'android']);
  return Object.values({ ...expoModules, ...listLinkedLibraries('android') })
    .map((library) => path.join(library.path ?? library.root, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

const { android, ios } = readCommandJson(['expo', 'config', '--type', 'introspect'])._internal.modResults;

test('Android asks for exactly the permissions that the app uses', () => {
  const declarations = android.manifest.manifest['uses-permission'].map((element) => element.$);
  const permissions = new Set(listLibraryPermissions());
  for (const { 'android:name': name, 'tools:node': mergeRule } of declarations) {
    if (mergeRule === 'remove') permissions.delete(name);
    else permissions.add(name);
  }

  expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
    'health.READ_EXERCISE',
    'health.READ_EXERCISE_ROUTES',
  ]);
});

test('iOS describes exactly the permissions that the app uses', () => {
  const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(descriptions)).toEqual({
    NSHealthShareUsageDescription: expect.stringContaining('cycling workouts'),
    NSHealthUpdateUsageDescription: expect.stringContaining('never writes'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('centres the map'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('picture of your map'),
    // expo-dev-client removes this one from a release build.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

test('iOS has the HealthKit entitlement only', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.access': [],
  });
});

test('iOS runs in the background for the periodic task only', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
});

test('Crashlytics is linked only when the Firebase files exist', () => {
  expect('@react-native-firebase/crashlytics' in listLinkedLibraries('ios')).toBe(hasFirebase);
});
