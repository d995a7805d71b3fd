import { say } from '@mohar/domain/wording/phrase';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import ForegroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import { THEMES } from '@/constants/colors';
import type { CallSound } from './callState';

const ANDROID_12 = 31;
// Earphones if there are any, or else the speaker. The library documents null, though its types lack it.
const USUAL_ROUTE = null as unknown as boolean;

function whenInFront(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const watching = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      watching.remove();
      resolve();
    });
  });
}

export const phoneSound: CallSound = {
  // expo-audio's speaker leaves Android's call mode, which echo cancelling and the volume keys depend on.
  async routeSound(output) {
    if (!output) return InCallManager.stop();
    InCallManager.start({ media: 'video' });
    InCallManager.setForceSpeakerphoneOn(output === 'earpiece' ? false : USUAL_ROUTE);
  },

  async holdMic(callEnd) {
    const ended = new Promise<void>((resolve) => callEnd.addEventListener('abort', () => resolve()));
    if (Number(Platform.Version) >= ANDROID_12)
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
    // Android closes an app that starts this service from the background.
    await whenInFront();
    if (callEnd.aborted) return;
    // The service stops when its task does.
    await ForegroundService.start(() => ended, {
      taskName: 'call',
      taskTitle: say('calls.bar.label'),
      taskDesc: say('calls.bar.tapToReturn'),
      taskIcon: { name: 'ic_launcher_foreground', type: 'mipmap' },
      color: THEMES.light.colors.header,
      foregroundServiceType: ['microphone'],
    });
  },
};
