import { execFileSync } from 'node:child_process';

const introspected = execFileSync('expo', ['config', '--type', 'introspect', '--json'], {
  env: { ...process.env, EXPO_OFFLINE: '1' },
});
const { ios, android } = JSON.parse(introspected)._internal.modResults;
const { manifest } = android.manifest;

test('iOS asks only for camera, photos, location in use and calendar, each with a plain reason', () => {
  const reason = expect.stringMatching(/^To .*\.$/);
  expect(Object.fromEntries(Object.entries(ios.infoPlist).filter(([name]) => /Usage|Background/.test(name)))).toEqual({
    UIBackgroundModes: ['fetch', 'processing'],
    NSCalendarsFullAccessUsageDescription: reason,
    NSCalendarsUsageDescription: reason,
    NSCameraUsageDescription: reason,
    NSLocationWhenInUseUsageDescription: reason,
    NSPhotoLibraryUsageDescription: reason,
  });
  expect(ios.entitlements).toEqual({});
});

test('Android asks for nothing beyond those, and takes out what libraries would add', () => {
  const permissions = (node) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === node)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  expect(permissions(undefined)).toEqual([
    ...['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'READ_CALENDAR'],
    ...['READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_CALENDAR', 'WRITE_EXTERNAL_STORAGE'],
  ]);
  expect(permissions('remove')).toEqual(['ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
});

test('cleartext traffic is only for a local network, and Android keeps the session out of backups and transfers', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
});

test('the three fonts are embedded', () => {
  expect(ios.infoPlist.UIAppFonts).toEqual(['Inter_400Regular.ttf', 'Inter_600SemiBold.ttf', 'Feather.ttf']);
});
