import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Avatar, Button, Icon, IconSquare, Row, Stack } from '@/components/common';
import { radius, space } from '@/constants/layout';
import type { CallInProgress } from '@/hooks/useCallSession';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { describePhase } from '@/lib/call/callWording';
import { Picture, Sound } from './StreamView';

interface Props {
  session: CallInProgress;
  otherName: string;
}

/** The other person, or what stands in the way of seeing them, with one's own picture in a corner. */
export function CallStage({ session, otherName }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isDesktop } = useResponsive();
  const { phase, own, theirs } = session;
  const isConnected = phase === 'connected';
  const theirPicture = isConnected && theirs.sending?.video ? theirs.streams.video : undefined;
  const isMuted = theirs.sending?.audio === false;

  return (
    <View style={styles.stage}>
      {theirs.streams.audio && <Sound stream={theirs.streams.audio} />}
      {theirPicture ? (
        <View
          accessible
          role="img"
          aria-label={say('calls.room.onCamera', { name: otherName })}
          style={StyleSheet.absoluteFill}
        >
          <Picture stream={theirPicture} />
        </View>
      ) : (
        <Placard session={session} otherName={otherName} />
      )}
      {isConnected && (
        <Row role="status" gap="sm" style={styles.tag}>
          <Icon name={isMuted ? 'mic-off' : 'lock-closed'} size={14} color={colors.onHeader} />
          <AppText variant="caption" color="onHeader">
            {isMuted ? say('calls.room.connectedMuted') : say('calls.room.connected')}
          </AppText>
        </Row>
      )}
      {own.streams.video && (
        <View
          accessible
          role="img"
          aria-label={say('calls.room.ownPicture')}
          style={[styles.own, isDesktop && styles.wideOwn]}
        >
          <Picture stream={own.streams.video} inset mirror={own.facing === 'user'} />
        </View>
      )}
    </View>
  );
}

function Placard({ session: { phase, theirs, retry }, otherName }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { title, message } = describePhase(phase, otherName);
  const note = phase === 'connected' && theirs.sending ? say('calls.room.cameraOff') : message;
  const isBusy = phase === 'preparing' || phase === 'connecting' || phase === 'reconnecting';
  return (
    <ScrollView contentContainerStyle={styles.placard}>
      <View style={styles.halo}>
        {phase === 'unreachable' ? (
          <IconSquare icon="cloud-offline-outline" tone="navy" size={96} round />
        ) : (
          <Avatar name={otherName} size={96} />
        )}
      </View>
      <Stack gap="xs" aria-live="polite" style={styles.words}>
        <AppText variant="heading" color="onHeader" center>
          {title}
        </AppText>
        {note ? (
          <AppText color="onHeaderMuted" center>
            {note}
          </AppText>
        ) : null}
      </Stack>
      {isBusy && <ActivityIndicator aria-hidden color={colors.accentBright} />}
      {phase === 'unreachable' && (
        <Button label={say('common.tryAgain')} icon="refresh" variant="accent" onPress={retry} />
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, overflow: 'hidden', borderRadius: radius.chip, backgroundColor: colors.scrim },
  placard: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xl },
  halo: { padding: space.md, borderRadius: radius.round, backgroundColor: colors.headerControl },
  words: { maxWidth: 360 },
  tag: {
    position: 'absolute',
    left: space.md,
    bottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.chip,
    backgroundColor: colors.header,
  },
  own: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    width: 96,
    height: 128,
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.onHeaderMuted,
    backgroundColor: colors.header,
  },
  wideOwn: { width: 224, height: 126 },
}));
