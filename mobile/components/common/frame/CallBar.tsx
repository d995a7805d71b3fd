import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { space, TOUCH_TARGET } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { ongoingCall } from '@/lib/call/ongoingCall';
import { useStore } from '@/lib/store';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

export function CallBar(): ReactNode {
  const styles = useStyles();
  const call = useStore(ongoingCall);
  if (!call) return null;
  const { otherName, isMicOn, setMic, returnToIt } = call;
  return (
    <Row role="region" aria-label={say('calls.bar.label')} gap="sm" style={styles.bar}>
      <Touchable onPress={returnToIt} style={styles.words}>
        <AppText variant="strong" tone="green" numberOfLines={2}>
          {say('calls.bar.return', { name: otherName })}
        </AppText>
        <AppText variant="caption" color="body">
          {say(isMicOn ? 'calls.bar.micOn' : 'calls.bar.micOff')}
        </AppText>
      </Touchable>
      <Button
        label={say(isMicOn ? 'calls.bar.mute' : 'calls.bar.unmute')}
        icon={isMicOn ? 'mic' : 'mic-off'}
        variant="outlined"
        compact
        onPress={() => setMic(!isMicOn)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  bar: { paddingVertical: 6, paddingHorizontal: space.md, backgroundColor: tones.green.tint },
  words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
