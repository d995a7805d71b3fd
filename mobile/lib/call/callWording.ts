import { OFFLINE_MESSAGE } from '../api/errors';
import { type CallPhase, type OwnMedia, TRACK_KINDS } from './callState';

interface Words {
  title: string;
  message?: string;
}

export function describePhase(phase: CallPhase, otherName: string): Words {
  const words: Record<CallPhase, Words> = {
    preparing: { title: 'Getting ready…', message: 'Allow the camera and mic if you are asked.' },
    connecting: { title: 'Connecting…' },
    waiting: { title: `Waiting for ${otherName}`, message: 'We have told them that you are here.' },
    connected: { title: otherName },
    reconnecting: { title: 'Reconnecting…', message: 'Stay here. The call carries on by itself.' },
    deserted: {
      title: `${otherName} has left`,
      message: 'Hang up if you have finished, or wait for them to come back.',
    },
    unreachable: {
      title: OFFLINE_MESSAGE,
      message: 'The call cannot get through. Try switching between Wi-Fi and mobile data.',
    },
  };
  return words[phase];
}

export function describeDeviceTrouble(own: OwnMedia): (Words & { isDenied: boolean }) | null {
  const [first, second] = TRACK_KINDS.filter((kind) => own[kind] === 'denied' || own[kind] === 'unavailable');
  if (!first) return null;
  const { devices, message } = {
    audio: { devices: 'mic', message: 'Your mic is off, so you cannot be heard.' },
    video: { devices: 'camera', message: 'Your camera is off, so you have joined with sound only.' },
    both: { devices: 'camera and mic', message: 'You have joined as a listener.' },
  }[second ? 'both' : first];
  const isDenied = TRACK_KINDS.some((kind) => own[kind] === 'denied');
  return {
    isDenied,
    title: isDenied ? 'Enable camera/mic in Settings' : `We could not start your ${devices}`,
    message: `${message} ${isDenied ? 'Allow access' : 'Close any other calling app'}, then turn on your ${devices} below.`,
  };
}
