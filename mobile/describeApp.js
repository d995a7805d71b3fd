const cameraPermission =
  'Mohar uses the camera to photograph documents and for video calls with your expert.';
const microphonePermission = 'Mohar uses the microphone for calls with your expert.';
const photosPermission = 'Mohar opens your photos so that you can choose a logo, a drawing or evidence.';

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
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.mohar',
    adaptiveIcon: { foregroundImage: `${images}/adaptive-icon.png`, backgroundColor: '#151D4F' },
    predictiveBackGestureEnabled: false,
    // Drafts can describe inventions that are not public yet.
    allowBackup: false,
    // Libraries ask for these, and Mohar uses neither.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'],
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
  ],
  experiments: { reactCompiler: true },
});
