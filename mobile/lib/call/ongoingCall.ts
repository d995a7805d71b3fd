import { createStore } from '../store';

interface OngoingCall {
  otherName: string;
  isMicOn: boolean;
  setMic: (on: boolean) => void;
  returnToIt: () => void;
}

/** The call that this device is in, for the screens that are opened over it. */
export const ongoingCall = createStore<OngoingCall | null>(null);
