import { execSync } from 'node:child_process';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    env: { ...process.env, EXPO_OFFLINE: '1', API_BASE_URL: 'https://api.example.com' },
    encoding: 'utf8',
  }),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

const getName = (element) => element.$['android:name'];

describe('the app config', () => {
  it('takes the API address from API_BASE_URL', () => {
    expect(config.extra.apiBaseUrl).toBe('https://api.example.com');
  });
});

describe('the Android manifest', () => {
  it('registers a share target for text', () => {
    const sendFilter = application.activity[0]['intent-filter'].find(
      ({ action }) => getName(action[0]) === 'android.intent.action.SEND',
    );

    expect(sendFilter.data).toEqual([{ $: { 'android:mimeType': 'text/*' } }]);
  });

  it('requests only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

    expect(permissions.map(getName).sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  it('turns backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });
});

describe('the iOS project', () => {
  it('has a share extension in the app group', () => {
    const [extension] = config.extra.eas.build.experimental.ios.appExtensions;

    expect(extension.entitlements['com.apple.security.application-groups']).toEqual([
      infoPlist.AppGroupIdentifier,
    ]);
  });

  it('activates the share extension for text and links', () => {
    const [, options] = config.plugins.find(([name]) => name === 'expo-share-intent');

    expect(options.iosActivationRules).toEqual({
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    });
  });

  it('has purpose strings only for what the app uses', () => {
    const purposeEntries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(purposeEntries)).toEqual({
      NSMicrophoneUsageDescription: expect.stringContaining('while you dictate'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('The image stays on your phone'),
      // expo-dev-client adds this key, and removes it from a release build.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('declares no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });
});
