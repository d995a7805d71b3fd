import { say } from '@mohar/domain/wording/phrase';
import Toast from 'react-native-toast-message';
import { onReconnect } from '@/lib/api/connectivity';
import { messageOf } from '@/lib/api/errors';

export type ToastKind = 'success' | 'info' | 'error' | 'notification';

export interface ToastDetails {
  /** Tells one toast from the next, so that the bar drains afresh. */
  serial: number;
  lastsMs: number;
}

let serial = 0;
let lastTitle = '';

onReconnect(() => {
  if (lastTitle === say('offline.connect')) Toast.hide();
});

function show(type: ToastKind, title: string, message?: string, onOpen?: () => void): void {
  const details: ToastDetails = {
    serial: ++serial,
    lastsMs: type === 'success' || type === 'info' ? 4000 : 6000,
  };
  lastTitle = title;
  Toast.show({
    type,
    text1: title,
    text2: message,
    visibilityTime: details.lastsMs,
    props: details,
    onPress: () => {
      Toast.hide();
      onOpen?.();
    },
  });
}

export const toast = {
  success: (title: string, message?: string, onPress?: () => void): void =>
    show('success', title, message, onPress),
  info: (title: string, message?: string): void => show('info', title, message),
  error: (errorOrText: unknown, message?: string): void => show('error', messageOf(errorOrText), message),
  notification: (title: string, message: string, onOpen: () => void): void =>
    show('notification', title, message, onOpen),
};
