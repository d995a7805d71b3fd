import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { AppText, Icon, type IconName, Row, Touchable } from '@/components/common';
import { radius, space } from '@/constants/layout';
import type { CallInProgress } from '@/hooks/useCallSession';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { TRACK_KINDS } from '@/lib/call/callState';

const DEVICES = {
  audio: { on: 'mic', off: 'mic-off' },
  video: { on: 'videocam', off: 'videocam-off' },
} as const;

export function CallControls({
  session,
  onHangUp,
}: {
  session: CallInProgress;
  onHangUp: () => void;
}): ReactNode {
  const isLoud = session.output === 'loudspeaker';
  return (
    <Row gap="xs" justify="center" align="flex-start">
      {TRACK_KINDS.map((kind) => {
        const device = DEVICES[kind];
        const state = session.own[kind] === 'on' ? 'on' : 'off';
        return (
          <Control
            key={kind}
            icon={device[state]}
            look={state}
            caption={say(`calls.control.${kind}.${state}`)}
            label={say(`calls.control.${kind}.${state === 'on' ? 'turnOff' : 'turnOn'}`)}
            onPress={() => session.setSending(kind, state === 'off')}
          />
        );
      })}
      {Platform.OS !== 'web' && session.own.video === 'on' && (
        <Control
          icon="camera-reverse"
          look="on"
          caption={say('calls.control.flip')}
          label={say('calls.control.flipCamera')}
          onPress={session.flipCamera}
        />
      )}
      {Platform.OS !== 'web' && (
        <Control
          icon={isLoud ? 'volume-high' : 'ear'}
          look={isLoud ? 'on' : 'off'}
          caption={isLoud ? say('calls.control.speaker') : say('calls.control.earpiece')}
          label={isLoud ? say('calls.control.useEarpiece') : say('calls.control.useSpeaker')}
          onPress={() => session.setOutput(isLoud ? 'earpiece' : 'loudspeaker')}
        />
      )}
      <Control
        icon="call"
        look="hangUp"
        caption={say('calls.control.hangUp')}
        label={say('calls.control.hangUp')}
        onPress={onHangUp}
      />
    </Row>
  );
}

interface ControlProps {
  icon: IconName;
  look: 'on' | 'off' | 'hangUp';
  caption: string;
  label: string;
  onPress: () => void;
}

function Control({ icon, look, caption, label, onPress }: ControlProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.control}>
      <View style={[styles.circle, styles[look]]}>
        <Icon name={icon} size={26} color={look === 'off' ? colors.header : colors.onHeader} />
      </View>
      <AppText variant="caption" color="onHeaderMuted" center maxFontSizeMultiplier={1.3}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  control: { flex: 1, maxWidth: 92, alignItems: 'center', gap: 6, paddingTop: space.xs },
  circle: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  on: { backgroundColor: colors.headerControl },
  off: { backgroundColor: colors.onHeader },
  hangUp: { backgroundColor: colors.dangerFill, transform: [{ rotate: '135deg' }] },
}));
