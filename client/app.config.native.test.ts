import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';

const RELEASE_SETTINGS = {
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
  GOOGLE_SERVICES_JSON: './google-services.json',
};

/** The child process inherits no build setting, and does not read .env files. */
function runJsonCommand(executable, args, settings) {
  const output = execFileSync(process.execPath, [require.resolve(executable), ...args, '--json'], {
    cwd: __dirname,
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...settings,
    },
    stdio: 'pipe',
  });
  return JSON.parse(output.toString());
}

const readConfig = (type, settings = {}) =>
  runJsonCommand('expo/bin/cli', ['config', '--type', type], settings);

describe('with no build settings', () => {
  let config;
  beforeAll(() => {
    config = readConfig('introspect');
  });

  test('the app knows that it has no Maps key', () => {
    expect(config.extra.platformsWithMapsKey).toEqual([]);
  });

  test('Firebase is not linked', () => {
    const args = ['react-native-config', '--platform', Platform.OS];
    const packageNames = Object.keys(runJsonCommand('expo/bin/autolinking', args).dependencies);
    expect(packageNames).toContain('react-native-maps');
    expect(packageNames).not.toContain('@react-native-firebase/app');
  });

  if (Platform.OS === 'android') {
    const getPermissions = () =>
      config._internal.modResults.android.manifest.manifest['uses-permission'].map((element) => element.$);

    test.each([
      'ACCESS_FINE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
    ])('acceptance check 3: the manifest declares %s', (name) => {
      expect(getPermissions()).toContainEqual({ 'android:name': `android.permission.${name}` });
    });

    test('the manifest blocks the microphone', () => {
      expect(getPermissions()).toContainEqual({
        'android:name': 'android.permission.RECORD_AUDIO',
        'tools:node': 'remove',
      });
    });

    // These rules include only shared preferences.
    test('backups leave out the ride database and photos', () => {
      expect(config._internal.modResults.android.manifest.manifest.application[0].$).toMatchObject({
        'android:fullBackupContent': '@xml/secure_store_backup_rules',
        'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
      });
    });
  } else {
    const getInfoPlist = () => config._internal.modResults.ios.infoPlist;

    test('acceptance check 3: Info.plist has the location background mode', () => {
      expect(getInfoPlist().UIBackgroundModes).toContain('location');
    });

    test.each(['LocationWhenInUse', 'LocationAlwaysAndWhenInUse', 'Camera', 'PhotoLibrary'])(
      'Info.plist states the purpose of %s',
      (name) => {
        expect(getInfoPlist()[`NS${name}UsageDescription`]).toMatch(/^Bendline /);
      },
    );

    test('Info.plist does not ask for the microphone', () => {
      expect(getInfoPlist()).not.toHaveProperty('NSMicrophoneUsageDescription');
    });
  }
});

describe('with Maps keys and a Firebase file', () => {
  let config;
  const getPluginOptions = (name) => config.plugins.find((plugin) => plugin[0] === name)[1];
  beforeAll(() => {
    config = readConfig('prebuild', RELEASE_SETTINGS);
  });

  test('the maps plugin receives the key of the platform', () => {
    expect(getPluginOptions('react-native-maps')[`${Platform.OS}GoogleMapsApiKey`]).toBe(
      `${Platform.OS}-maps-key`,
    );
  });

  test('the app knows that it has a Maps key', () => {
    expect(config.extra.platformsWithMapsKey).toContain(Platform.OS);
  });

  test('Firebase is linked statically, without Swift Package Manager', () => {
    expect(getPluginOptions('@react-native-firebase/app').ios.disableSPM).toBe(true);
    expect(getPluginOptions('expo-build-properties').ios).toMatchObject({
      useFrameworks: 'static',
      forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
    });
  });
});

test('a release build without an API address fails', () => {
  expect(() => readConfig('public', { EAS_BUILD_PROFILE: 'production' })).toThrow('EXPO_PUBLIC_API_URL');
});
