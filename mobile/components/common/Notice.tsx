import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import type { Action } from '@/lib/controls';
import { Button } from './Button';
import { NavyCard } from './Card';
import type { IconName } from '@/constants/icons';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';

const USUAL_ICONS: Partial<Record<Tone, IconName>> = {
  red: 'alert-circle',
  amber: 'warning',
  green: 'checkmark-circle',
};

interface Props {
  icon?: IconName;
  title?: string;
  message?: string | null;
  action?: Action;
  children?: ReactNode;
}

export function Notice({
  tone = 'blue',
  icon,
  title,
  message,
  action,
  children,
}: Props & { tone?: Tone }): ReactNode {
  const { tint, ink } = useTheme().tones[tone];
  return (
    <Row
      role={tone === 'red' ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: tint, borderColor: `${ink}33` }]}
    >
      <Icon name={icon ?? USUAL_ICONS[tone] ?? 'information-circle'} color={ink} />
      <Stack gap="xxs" grow>
        {title ? (
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="small" color="body">
            {message}
          </AppText>
        ) : null}
        {children}
        {action && <Button {...action} variant="outlined" compact style={styles.action} />}
      </Stack>
    </Row>
  );
}

export function HelpBanner({ icon = 'help-buoy', title, message, action, children }: Props): ReactNode {
  const { colors } = useTheme();
  const isCramped = useIsCramped();
  return (
    <NavyCard style={styles.banner}>
      <Row style={styles.bannerWords}>
        {!isCramped && (
          <View style={[styles.bannerIcon, { backgroundColor: colors.headerControl }]}>
            <Icon name={icon} size={26} color={colors.accentBright} />
          </View>
        )}
        <Stack gap="xxs" grow>
          {title ? (
            <AppText variant="subheading" color="onHeader">
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="small" color="onHeaderMuted">
              {message}
            </AppText>
          ) : null}
          {children}
        </Stack>
      </Row>
      {action && <Button {...action} variant="accent" compact style={styles.bannerAction} />}
    </NavyCard>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.tile, borderWidth: 1 },
  action: { marginTop: space.sm },
  banner: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // The words take nearly all spare width, so the button fills a line only when it wraps onto its own.
  bannerWords: { flexGrow: 100, flexShrink: 1, flexBasis: 280 },
  bannerAction: { flexGrow: 1, alignSelf: 'center' },
  bannerIcon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
