import { NativeModules, Platform } from 'react-native';

/** Expo Go has no WebRTC, and importing the library there throws. */
export function canMakeCalls(): boolean {
  return Platform.OS === 'web' || Boolean(NativeModules.WebRTCModule);
}
