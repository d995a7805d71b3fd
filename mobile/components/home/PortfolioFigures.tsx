import type { MatterFilters } from '@mohar/domain/matters/contract';
import type { HomeOverview } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Columns, Grid, NavyCard, Row, Stack, Touchable } from '@/components/common';
import { Seal } from '@/components/icons/Seal';
import { NextRenewalTile } from '@/components/renewals/NextRenewalTile';
import { UnreadAlertsTile } from '@/components/watch/UnreadAlertsTile';
import { radius, space } from '@/constants/layout';
import { useUser } from '@/hooks/useSession';
import { makeStyles } from '@/hooks/useTheme';
import { navigate } from '@/lib/navigation/navigate';

const FIGURES = [
  { count: 'active', status: 'active' },
  { count: 'infoNeeded', status: 'info_needed' },
  { count: 'registered', status: 'registered' },
] as const satisfies {
  count: keyof HomeOverview['counts'];
  status: MatterFilters['status'];
}[];

export function PortfolioFigures({ home }: { home: HomeOverview }): ReactNode {
  const styles = useStyles();
  return (
    <Columns
      main={<PortfolioCard counts={home.counts} />}
      side={
        <Row align="stretch" style={styles.fill}>
          <Stack grow>
            <NextRenewalTile home={home} />
          </Stack>
          <Stack grow>
            <UnreadAlertsTile home={home} />
          </Stack>
        </Row>
      }
    />
  );
}

function PortfolioCard({ counts }: Pick<HomeOverview, 'counts'>): ReactNode {
  const styles = useStyles();
  const { businessName } = useUser();
  return (
    <NavyCard style={styles.fill}>
      <Row gap="sm">
        <Seal size={32} />
        <AppText variant="subheading" color="onHeader" heading numberOfLines={1} grow>
          {businessName ?? say('home.portfolio')}
        </AppText>
      </Row>
      <Grid minWidth={88} gap="sm">
        {FIGURES.map(({ count, status }) => (
          <Touchable key={count} onPress={() => navigate('Matters', { status })} style={styles.figure}>
            <AppText
              variant="figure"
              weight="bold"
              color={count === 'infoNeeded' && counts[count] > 0 ? 'accentBright' : 'onHeader'}
              center
            >
              {counts[count]}
            </AppText>
            <AppText variant="caption" color="onHeader" center>
              {say(`home.figure.${count}`)}
            </AppText>
          </Touchable>
        ))}
      </Grid>
    </NavyCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flexGrow: 1 },
  figure: {
    flexGrow: 1,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.headerControl,
  },
}));
