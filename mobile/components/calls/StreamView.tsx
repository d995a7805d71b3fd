import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type MediaStream as NativeStream, RTCView } from 'react-native-webrtc';

export interface PictureProps {
  stream: MediaStream;
  /** Fills its frame and lies over the other person's picture. */
  inset?: boolean;
  mirror?: boolean;
}

export function Picture({ stream, inset, mirror }: PictureProps): ReactNode {
  return (
    <RTCView
      streamURL={(stream as unknown as NativeStream).toURL()}
      objectFit={inset ? 'cover' : 'contain'}
      zOrder={inset ? 1 : 0}
      mirror={mirror}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A phone plays incoming sound by itself, and an expo-video player would take over its audio session. */
export function Sound(_props: { stream: MediaStream }): ReactNode {
  return null;
}
