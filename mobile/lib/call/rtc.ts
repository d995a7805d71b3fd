import * as native from 'react-native-webrtc';
import type { CallSound } from './callState';
import { phoneSound } from './phoneSound';

/** All that differs between a browser's WebRTC and a phone's. */
export interface Rtc extends CallSound {
  connect(configuration: RTCConfiguration): RTCPeerConnection;
  capture(constraints: MediaStreamConstraints): Promise<MediaStream>;
  streamOf(tracks: MediaStreamTrack[]): MediaStream;
  release(stream: MediaStream): void;
}

// react-native-webrtc follows the browser's interface but declares types of its own.
export const rtc: Rtc = {
  ...phoneSound,
  connect: ({ iceServers, bundlePolicy }) =>
    new native.RTCPeerConnection({ iceServers, bundlePolicy }) as unknown as RTCPeerConnection,
  capture: async (constraints) =>
    (await native.mediaDevices.getUserMedia(constraints as object)) as unknown as MediaStream,
  streamOf: (tracks) =>
    new native.MediaStream(tracks as unknown as native.MediaStreamTrack[]) as unknown as MediaStream,

  release(stream) {
    // Stopping a track only silences it. Releasing it frees the camera.
    stream.getTracks().forEach((track) => track.stop());
    (stream as unknown as native.MediaStream).release();
  },
};
