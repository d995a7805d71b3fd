import type { Rtc } from './rtc';

export const rtc: Rtc = {
  connect: (configuration) => new RTCPeerConnection(configuration),
  capture: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  streamOf: (tracks) => new MediaStream(tracks),
  release: (stream) => stream.getTracks().forEach((track) => track.stop()),
  routeSound: () => Promise.resolve(),
  holdMic: () => Promise.resolve(),
};
