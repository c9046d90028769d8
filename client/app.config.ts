import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.bendline';
const BRAND_BACKGROUND = '#0f172a';
const BACKGROUND_LOCATION_PURPOSE =
  'Bendline keeps recording your route while the screen is locked, from Start until you pause or finish.';

const mapsKeys = {
  android: process.env.GOOGLE_MAPS_ANDROID_KEY,
  ios: process.env.GOOGLE_MAPS_IOS_KEY,
};
const firebaseFiles = {
  android: process.env.GOOGLE_SERVICES_JSON,
  ios: process.env.GOOGLE_SERVICE_INFO_PLIST,
};
// The Firebase plugins fail the prebuild without their files. react-native.config.js has the same condition.
const hasFirebase = Boolean(firebaseFiles.android || firebaseFiles.ios);

const firebasePlugins: NonNullable<ExpoConfig['plugins']> = [
  // Firebase rejects static frameworks when it is installed by Swift Package Manager.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const firebaseLinkage = { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] };

if (process.env.EAS_BUILD_PROFILE && process.env.EAS_BUILD_PROFILE !== 'development') {
  if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://'))
    throw new Error('EXPO_PUBLIC_API_URL must be an https:// URL in a release build');
}

const config: ExpoConfig = {
  name: 'Bendline',
  slug: 'bendline',
  scheme: 'bendline',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    // No library declares these. Fixes arrive through persisted jobs, which need RECEIVE_BOOT_COMPLETED.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED', 'android.permission.POST_NOTIFICATIONS'],
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    // Its Android backup rules include only shared preferences.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_BACKGROUND },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Bendline uses your location to draw your route and measure your ride.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_PURPOSE,
        locationAlwaysPermission: BACKGROUND_LOCATION_PURPOSE,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/adaptive-icon-monochrome.png',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Bendline uses the camera for photos of your rides and bikes.',
        photosPermission: 'Bendline adds the photos you choose to your rides, bikes and profile.',
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios }],
    // The iOS 27 SDK requires the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true, ...(hasFirebase && firebaseLinkage) } }],
    ...(hasFirebase ? firebasePlugins : []),
  ],
  extra: {
    hasFirebase,
    platformsWithMapsKey: Object.entries(mapsKeys).flatMap(([platform, key]) => (key ? [platform] : [])),
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};

export default config;
