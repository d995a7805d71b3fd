import { dayInIndia } from '@mohar/domain/india/dates';
import type { MatterSummary } from '@mohar/domain/matters/contract';
import { statusMeaning } from '@mohar/domain/matters/status-meaning';
import { awaitsFiling } from '@mohar/domain/matters/status';
import { stepsOf } from '@mohar/domain/matters/steps';
import { describeNature, trackOf } from '@mohar/domain/matters/wording';
import { say, word } from '@mohar/domain/wording/phrase';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { AppText, Card, Icon, Row, SideIcon, SplitRow, Stack } from '@/components/common';
import { MatterStatusChip } from '@/components/matters/MatterStatusChip';
import { StepSegments } from '@/components/matters/StepSegments';
import { space } from '@/constants/layout';
import { useNow } from '@/hooks/useNow';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { TRACK_LOOKS } from '@/lib/matters/looks';
import { navigate } from '@/lib/navigation/navigate';

/** The matter that waits for its owner, or else the one that changed last. */
export function LeadingMatter({ matter }: { matter: MatterSummary }): ReactNode {
  const styles = useStyles();
  const { gradients } = useTheme();
  const today = dayInIndia(useNow());
  const steps = stepsOf(matter);
  const reached = steps.findIndex(({ state }) => state === 'current');
  return (
    <Card flush onPress={() => navigate('Matter', { matterId: matter.id })}>
      <LinearGradient colors={gradients.accent} start={[0, 0]} end={[1, 1]} style={styles.head}>
        <SideIcon icon={TRACK_LOOKS[trackOf(matter)].icon} tone="orange" size={44} />
        <Stack gap="xxs" grow>
          <SplitRow align="flex-start" gap="sm" end={<MatterStatusChip matter={matter} />}>
            <AppText variant="subheading" color="onHeader" numberOfLines={2} grow>
              {matter.title}
            </AppText>
          </SplitRow>
          <AppText variant="caption" color="onHeader">
            {describeNature(matter)}
          </AppText>
        </Stack>
      </LinearGradient>
      <Stack gap="sm" style={styles.body}>
        <SplitRow
          end={
            <AppText variant="label" color="accent">
              {say('home.step', { position: reached + 1, count: steps.length })}
            </AppText>
          }
        >
          <AppText variant="strong" grow>
            {steps[reached]?.name}
          </AppText>
        </SplitRow>
        <StepSegments steps={steps} />
        <Row gap="sm">
          <AppText variant="small" color="body" grow>
            {/* After filing the next step depends on the docket, which only the matter's own screen has. */}
            {awaitsFiling(matter.status)
              ? word(statusMeaning(matter, today))
              : matter.applicationNo && say('common.number', { number: matter.applicationNo })}
          </AppText>
          <Icon name="chevron-forward" size={16} />
        </Row>
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  head: { flexDirection: 'row', gap: space.md, padding: space.lg, backgroundColor: colors.accentFill },
  body: { padding: space.lg },
}));
