import Constants from 'expo-constants';

/** Changes whenever the shape of a cached reply may have. `describeApp.js` works it out. */
export function contractFingerprint(): string {
  return String(Constants.expoConfig?.extra?.contractFingerprint);
}
