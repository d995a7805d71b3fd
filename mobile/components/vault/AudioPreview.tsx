import { say } from '@mohar/domain/wording/phrase';
import { type AudioPlayer, setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, IconButton, Notice, ProgressBar, QueryState, Row, Stack, toast } from '@/components/common';
import { fetchDocumentUrl, useDocumentUrl } from '@/hooks/useDocuments';
import { ongoingCall } from '@/lib/call/ongoingCall';

const SKIP_SECONDS = 15;

function formatPosition(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

/** A long pause outlasts the link, so a failure gets one new link. Returns whether that failed too. */
function useLinkRenewal(player: AudioPlayer, documentId: string): boolean {
  const [broken, setBroken] = useState(false);
  useEffect(() => {
    let position = 0;
    let justRenewed = false;

    async function renew(resumeAt: number): Promise<void> {
      player.replace(await fetchDocumentUrl(documentId));
      if (resumeAt === 0) return;
      await player.seekTo(resumeAt);
      player.play();
    }

    const listening = player.addListener('playbackStatusUpdate', ({ error, playing, currentTime }) => {
      if (!error) position = currentTime;
      else if (justRenewed) setBroken(true);
      else renew(position).catch(() => setBroken(true));
      if (error || playing) justRenewed = Boolean(error);
    });
    return () => listening.remove();
  }, [player, documentId]);
  return broken;
}

function Player({ documentId, url }: { documentId: string; url: string }): ReactNode {
  // An iPhone has one audio session. Changing or ending it would cut off a call's sound.
  const [isDuringCall] = useState(() => ongoingCall.get() !== null);
  const player = useAudioPlayer(url, { keepAudioSessionActive: isDuringCall });
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  const broken = useLinkRenewal(player, documentId);
  const skip = (seconds: number): Promise<void> =>
    player.seekTo(Math.min(duration, Math.max(0, currentTime + seconds)));

  async function play(): Promise<void> {
    if (!ongoingCall.get()) await setAudioModeAsync({ playsInSilentMode: true });
    if (duration > 0 && duration - currentTime < 0.5) await player.seekTo(0);
    player.play();
  }

  if (broken)
    return (
      <Notice tone="red" title={say('vault.audio.failed')} message={say('vault.audio.failed.message')} />
    );
  return (
    <Stack gap="xs">
      <ProgressBar label={say('vault.audio.played')} value={duration > 0 ? currentTime / duration : 0} />
      <Row justify="space-between">
        <AppText variant="caption">{formatPosition(currentTime)}</AppText>
        <AppText variant="caption">{formatPosition(duration || 0)}</AppText>
      </Row>
      <Row gap="xl" justify="center">
        <IconButton
          icon="play-back"
          label={say('vault.audio.back', { seconds: SKIP_SECONDS })}
          onPress={() => skip(-SKIP_SECONDS)}
        />
        <IconButton
          variant="filled"
          icon={playing ? 'pause' : 'play'}
          label={playing ? say('vault.audio.pause') : say('vault.audio.play')}
          onPress={() => (playing ? player.pause() : play().catch(toast.error))}
        />
        <IconButton
          icon="play-forward"
          label={say('vault.audio.forward', { seconds: SKIP_SECONDS })}
          onPress={() => skip(SKIP_SECONDS)}
        />
      </Row>
    </Stack>
  );
}

export function AudioPreview({ documentId }: { documentId: string }): ReactNode {
  const link = useDocumentUrl(documentId);
  return (
    <Stack style={styles.player}>
      <QueryState query={link}>{(url) => <Player documentId={documentId} url={url} />}</QueryState>
    </Stack>
  );
}

const styles = StyleSheet.create({ player: { width: '100%', maxWidth: 440 } });
