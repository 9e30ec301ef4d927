import { execFileSync } from 'node:child_process';

import { beforeAll, expect, test } from 'vitest';

let android;
let ios;

// Expo runs every config plugin and reports the native files that a build would get.
beforeAll(() => {
  const report = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, encoding: 'utf8' },
  );
  ({ android, ios } = JSON.parse(report)._internal.modResults);
});

test('an Android build can store far more than the default 6 MB', () => {
  expect(android.gradleProperties.filter(({ key }) => key === 'AsyncStorage_db_size_in_MB')).toEqual([
    { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' },
  ]);
});

test('Android is asked only for the camera, the network and vibration', () => {
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
});

test('iOS is asked only for the camera, the local network and the logo picture', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('both phones may reach a plain-HTTP server on the local network', () => {
  expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
});
