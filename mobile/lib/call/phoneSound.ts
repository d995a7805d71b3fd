import { setAudioModeAsync } from 'expo-audio';
import type { CallSound } from './callState';

export const phoneSound: CallSound = {
  routeSound: (output) =>
    setAudioModeAsync({
      allowsRecording: output !== null,
      shouldPlayInBackground: output !== null,
      playsInSilentMode: true,
      shouldRouteThroughEarpiece: output === 'earpiece',
      interruptionMode: 'doNotMix',
    }),
  // On an iPhone the config's background mode is enough.
  holdMic: () => Promise.resolve(),
};
