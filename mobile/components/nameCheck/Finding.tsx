import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, type IconName, Row, Touchable } from '@/components/common';
import type { Tone } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useResponsive } from '@/hooks/useResponsive';
import { useTheme } from '@/hooks/useTheme';

/** Gives its row the height of this many lines of small text, in any language and at any text size. */
export function RoomFor({ lines }: { lines: number }): ReactNode {
  return (
    <AppText variant="small" aria-hidden style={styles.room}>
      {Array(lines).fill('\u00A0').join('\n')}
    </AppText>
  );
}

interface Props {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  /** Opens the whole result. */
  onPress?: () => void;
}

/** A check's result inside a form. It is as tall before the result as after, so no field moves from under a thumb. */
export function Finding({ icon, tone = 'grey', title, message, onPress }: Props): ReactNode {
  const { tint, ink } = useTheme().tones[tone];
  const { isWide } = useResponsive();
  const isCramped = useIsCramped();
  const lines = isWide ? 3 : 4;
  const row = (
    <Row gap="sm" style={[styles.box, { backgroundColor: tint, borderColor: `${ink}33` }]}>
      {!isCramped && <Icon name={icon} color={ink} />}
      <AppText variant="small" color="body" numberOfLines={lines} aria-live="polite" grow>
        {title ? (
          <AppText variant="small" weight="semibold" tone={tone}>
            {`${title}\n`}
          </AppText>
        ) : null}
        <AppText variant="small" color="body">
          {message}
        </AppText>
      </AppText>
      <Row gap="xxs">
        <RoomFor lines={lines} />
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Row>
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.target}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.tile },
  room: { flexShrink: 0 },
  box: { padding: space.md, borderRadius: radius.tile, borderWidth: 1 },
});
