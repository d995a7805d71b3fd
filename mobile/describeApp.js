const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const fingerprintContract = require('./fingerprintContract.js');
const withAndroidAccent = require('./plugins/withAndroidAccent.js');
const withCallService = require('./plugins/withCallService.js');
const withoutIphoneBackup = require('./plugins/withoutIphoneBackup.js');
const withWebLinks = require('./plugins/withWebLinks.js');

/** Each catalogue's folder bears its language's code. */
const supportedLocales = readdirSync(join(__dirname, '../domain/wording')).filter((name) =>
  /^[a-z]{2}$/.test(name),
);

/** An iPhone shows these reasons when it asks for a permission. Android words its own prompts. */
const { ios: reasons } = require('../domain/wording/en/permissions.json');
// As paths, since the web build carries a copy of this config.
const locales = Object.fromEntries(
  supportedLocales.map((code) => [code, `../domain/wording/${code}/permissions.json`]),
);
const {
  NSCameraUsageDescription: cameraPermission,
  NSMicrophoneUsageDescription: microphonePermission,
  NSPhotoLibraryUsageDescription: photosPermission,
} = reasons;

const ANDROID_PERMISSIONS = {
  INTERNET: 'Reaching the server',
  ACCESS_NETWORK_STATE: 'Noticing that the connection is back',
  CAMERA: 'Photographing documents, and video calls',
  WRITE_EXTERNAL_STORAGE: 'Photographing documents on Android 9 and earlier',
  RECORD_AUDIO: 'Calls',
  MODIFY_AUDIO_SETTINGS: "Choosing a call's speaker or earpiece",
  BLUETOOTH: 'Wireless earphones in a call, on Android 11 and earlier',
  BLUETOOTH_CONNECT: 'Wireless earphones in a call',
  FOREGROUND_SERVICE: 'Keeping a call going behind other apps',
  FOREGROUND_SERVICE_MICROPHONE: 'Being heard in a call behind other apps',
  WAKE_LOCK: 'Keeping a call going while the screen is off',
};
/** Libraries ask for these, for parts of theirs that Mohar does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

const inFull = (permission) => `android.permission.${permission}`;

/** The stores refuse a number that is not above the last, even for the same version, so it counts minutes. */
const buildNumber = () => Math.floor((Date.now() - Date.UTC(2025, 0)) / 60_000);

/** The Expo config. `images` is the path from the Expo project to assets/images. */
module.exports = (images, build = buildNumber()) => ({
  name: 'Mohar',
  slug: 'mohar',
  description: 'File and look after trademarks, copyrights and patents in India.',
  version: require('./package.json').version,
  scheme: 'mohar',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${images}/icon.png`,
  locales,
  ios: {
    bundleIdentifier: 'app.mohar',
    buildNumber: String(build),
    supportsTablet: true,
    infoPlist: {
      // A call goes on while the user looks something up in another app.
      UIBackgroundModes: ['audio'],
      ...reasons,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.mohar',
    versionCode: build,
    adaptiveIcon: { foregroundImage: `${images}/adaptive-icon.png`, backgroundColor: '#151D4F' },
    predictiveBackGestureEnabled: false,
    // Drafts can describe inventions that are not public yet.
    allowBackup: false,
    permissions: Object.keys(ANDROID_PERMISSIONS).map(inFull),
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map(inFull),
  },
  web: { output: 'single', favicon: `${images}/favicon.png`, lang: 'en-IN', themeColor: '#151D4F' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: `${images}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#111827' },
      },
    ],
    // Without scenes, an app built with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales }],
    [withAndroidAccent, { light: '#BF5105', dark: '#FB923C' }],
    withCallService,
    withoutIphoneBackup,
    withWebLinks,
  ],
  extra: { contractFingerprint: fingerprintContract() },
  experiments: { reactCompiler: true },
});
