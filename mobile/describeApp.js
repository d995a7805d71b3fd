const withAndroidAccent = require('./plugins/withAndroidAccent.js');
const withCallService = require('./plugins/withCallService.js');
const withoutIphoneBackup = require('./plugins/withoutIphoneBackup.js');
const withWebLinks = require('./plugins/withWebLinks.js');

const cameraPermission =
  'Mohar uses the camera to photograph documents and for video calls with your expert.';
const microphonePermission = 'Mohar uses the microphone for calls with your expert.';
const photosPermission = 'Mohar opens your photos so that you can choose a logo, a drawing or evidence.';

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

/** The Expo config. `images` is the path from the Expo project to assets/images. */
module.exports = (images) => ({
  name: 'Mohar',
  slug: 'mohar',
  description: 'File and look after trademarks, copyrights and patents in India.',
  version: require('./package.json').version,
  scheme: 'mohar',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${images}/icon.png`,
  ios: {
    bundleIdentifier: 'app.mohar',
    supportsTablet: true,
    infoPlist: {
      // A call goes on while the user looks something up in another app.
      UIBackgroundModes: ['audio'],
      // The share sheet's Save Image needs this one.
      NSPhotoLibraryAddUsageDescription: 'Mohar adds a picture to your photos when you choose to save it.',
      NSLocalNetworkUsageDescription:
        'Mohar connects a call directly when the other person is on the same network.',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.mohar',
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
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    [withAndroidAccent, { light: '#BF5105', dark: '#FB923C' }],
    withCallService,
    withoutIphoneBackup,
    withWebLinks,
  ],
  experiments: { reactCompiler: true },
});
