import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles } from '@/hooks/useTheme';
import { AppText } from '../AppText';
import { Card, NavyCard } from '../Card';
import { Row, Stack } from '../Stack';
import { PageColumn } from './PageColumn';
import { type TitleProps, TitleRow } from './TitleRow';
import { say } from '@mohar/domain/wording/phrase';

const OVERLAP = 24;

interface Step {
  current: number;
  total: number;
}

export interface BannerProps extends TitleProps {
  /** The content of the white card that overlaps the banner's lower edge. */
  overlap?: ReactNode;
  /** CountedTabs, in a card of their own. */
  tabs?: ReactNode;
  step?: Step;
  /** A reading width, for forms. */
  narrow?: boolean;
}

/** The navy that scrolls away: all of a wide screen's banner, or what hangs below a phone's header. */
export function ScreenBanner({ overlap, tabs, step, narrow, ...title }: BannerProps): ReactNode {
  const styles = useStyles();
  const { isWide } = useResponsive();
  const overlapped = Boolean(overlap || tabs);
  const steps = step && <Steps {...step} />;
  const cards = overlapped && (
    <Stack style={[styles.cards, isWide && styles.wideCards]}>
      {overlap ? <Card>{overlap}</Card> : null}
      {tabs ? <Card flush>{tabs}</Card> : null}
    </Stack>
  );

  if (isWide) {
    return (
      <PageColumn narrow={narrow}>
        <NavyCard style={[styles.banner, overlapped && styles.overlappedBanner]}>
          <TitleRow {...title} />
          {steps}
        </NavyCard>
        {cards}
      </PageColumn>
    );
  }
  return (
    <View>
      <PageColumn style={[styles.apron, overlapped && styles.overlappedApron]}>
        {steps && <View style={styles.apronSteps}>{steps}</View>}
      </PageColumn>
      <PageColumn>{cards}</PageColumn>
    </View>
  );
}

function Steps({ current, total }: Step): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <AppText variant="overline" color="onHeaderMuted">
        {say('shell.step', { current, total })}
      </AppText>
      <Row gap="sm">
        {Array.from({ length: total }, (_, index) => (
          <View key={index} style={[styles.segment, index < current && styles.reached]} />
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: { marginTop: space.lg, padding: 20, borderRadius: radius.chip },
  overlappedBanner: { paddingBottom: OVERLAP + space.lg },
  apron: { backgroundColor: colors.header },
  overlappedApron: { paddingBottom: OVERLAP + space.xs },
  apronSteps: { padding: space.xs, paddingBottom: space.lg },
  cards: { marginTop: -OVERLAP },
  wideCards: { marginHorizontal: 20 },
  segment: { flex: 1, height: 5, borderRadius: radius.round, backgroundColor: colors.headerControl },
  reached: { backgroundColor: colors.accentBright },
}));
