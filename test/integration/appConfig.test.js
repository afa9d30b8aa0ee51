import { runExpoCli } from '../support/expoCli';

const config = JSON.parse(runExpoCli(['config', '--type', 'introspect', '--json']));
const { android, ios } = config._internal.modResults;

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissions = manifest['uses-permission'].map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    isBlocked: attributes['tools:node'] === 'remove',
  }));

  test('turns cloud backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('references the rules that turn device-to-device transfer off', () => {
    expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });

  test.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('blocks the %s permission', (name) => {
    expect(permissions).toContainEqual({ name, isBlocked: true });
  });

  test('declares only the network and the storage permission of the Android 7 to 9 camera', () => {
    const declaredNames = permissions.filter(({ isBlocked }) => !isBlocked).map(({ name }) => name);

    expect(declaredNames.sort()).toEqual(['INTERNET', 'WRITE_EXTERNAL_STORAGE']);
  });

  test('allows both orientations', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  });

  test.each([
    ['colors', '#6A6C51'],
    ['colorsNight', '#C3C69F'],
  ])('sets the accent in %s to %s', (resourceName, color) => {
    expect(android[resourceName].resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: color,
    });
  });
});

describe('iOS', () => {
  const { infoPlist } = ios;

  test('supports tablets', () => {
    expect(config.ios.supportsTablet).toBe(true);
  });

  test('allows both orientations', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(
      expect.arrayContaining([
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
      ]),
    );
  });

  test('follows the system appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('explains the camera and the photo library, and declares no other permission', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('Take a photo of your pet'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('Choose a photo of your pet'),
    });
  });

  test('excludes AsyncStorage from backup', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('keeps the document directory out of the Files app', () => {
    expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });
});
