const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Android silences the mic of an app in the background, unless it runs a service of this type. */
module.exports = function withCallService(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE),
      { $: { 'android:name': SERVICE, 'android:foregroundServiceType': 'microphone' } },
    ];
    return mod;
  });
};
