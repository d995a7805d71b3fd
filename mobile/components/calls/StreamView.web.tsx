import { useVideoPlayer, VideoView, type VideoViewProps } from 'expo-video';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PictureProps } from './StreamView';

function Player({
  stream,
  muted,
  ...look
}: { stream: MediaStream; muted: boolean } & Pick<VideoViewProps, 'contentFit' | 'style'>): ReactNode {
  const view = useRef<VideoView>(null);
  const player = useVideoPlayer(null, (created) => {
    created.muted = muted;
  });

  // A player's source must be an address, so the live stream goes to its element.
  useEffect(() => {
    const element: HTMLVideoElement = view.current?.nativeRef.current;
    const play = (): void => void Promise.allSettled([element.play()]);
    element.srcObject = stream;
    play();
    // Safari holds back a listener's sound until their next tap.
    document.addEventListener('click', play, true);
    return () => {
      document.removeEventListener('click', play, true);
      element.srcObject = null;
    };
  }, [stream]);

  return <VideoView ref={view} player={player} nativeControls={false} playsInline {...look} />;
}

export function Picture({ stream, inset, mirror }: PictureProps): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, mirror && styles.mirrored]}>
      <Player stream={stream} muted contentFit={inset ? 'cover' : 'contain'} style={styles.picture} />
    </View>
  );
}

export function Sound({ stream }: { stream: MediaStream }): ReactNode {
  return <Player stream={stream} muted={false} style={styles.unseen} />;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  picture: { width: '100%', height: '100%' },
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
