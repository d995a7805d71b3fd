import { formatInstant } from '@mohar/domain/india/dates';
import { stageOf } from '@mohar/domain/matters/stage';
import { type Milestone, type Step, stepsOf, stepsSinceFiling } from '@mohar/domain/matters/steps';
import { recordLabels, statusName } from '@mohar/domain/matters/wording';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon, type IconName, SplitRow, Stack } from '@/components/common';
import { radius, space } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { MatterStatusChip } from './MatterStatusChip';

const MILESTONE_ICONS: Record<Milestone, IconName> = {
  paid: 'card-outline',
  review: 'reader-outline',
  filing: 'paper-plane-outline',
  office: 'business-outline',
  journal: 'newspaper-outline',
  opposition: 'hand-left-outline',
  outcome: 'ribbon-outline',
};
const STATE_ICONS: Partial<Record<Step['state'], IconName>> = { done: 'checkmark', stopped: 'close' };

const WIDTH_FOR_ALL_NAMES = 350;

/** The matter's number, status and stepper. */
export function MatterProgress({ matter }: { matter: MatterDetail }): ReactNode {
  const styles = useStyles();
  const field = matter.registrationNo ? 'registrationNo' : 'applicationNo';
  const steps = matter.orderId ? stepsOf(matter) : stepsSinceFiling(matter);
  return (
    <>
      <SplitRow
        align="flex-start"
        minWidth={140}
        end={
          <Stack gap="xxs" align="flex-end">
            <MatterStatusChip matter={matter} />
            {stageOf(matter) !== matter.status && (
              <AppText variant="caption">{say('story.status', { status: statusName(matter) })}</AppText>
            )}
          </Stack>
        }
      >
        <View style={styles.reference}>
          <AppText variant="caption">
            {matter[field] ? recordLabels(matter)[field] : say('matters.startedOn')}
          </AppText>
          <AppText variant="heading" weight="bold" selectable>
            {matter[field] ?? formatInstant(matter.createdAt, 'D MMM YYYY')}
          </AppText>
        </View>
      </SplitRow>
      {steps.length > 0 && <Stepper steps={steps} />}
    </>
  );
}

function Stepper({ steps }: { steps: Step[] }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, fontScale, isWide } = useResponsive();
  const namesFit = width / fontScale >= WIDTH_FOR_ALL_NAMES;
  const reached = steps.findLastIndex(({ state }) => state !== 'ahead');
  const size = isWide ? 34 : 28;
  const inks = {
    done: colors.onPrimary,
    current: colors.onPrimary,
    ahead: colors.muted,
    stopped: colors.danger,
  };
  const isWalked = (index: number): boolean =>
    steps[index]?.state === 'done' && steps[index + 1]?.state !== 'ahead';
  return (
    <>
      <View role="list" aria-label={say('matters.steps')} style={styles.steps}>
        {steps.map(({ milestone, name, state }, index) => (
          <View
            key={milestone}
            role="listitem"
            accessible
            aria-label={say('matters.steps.spoken', { name, state })}
            style={[styles.step, isWide && styles.evenStep]}
          >
            <View style={styles.track}>
              <View
                style={[styles.line, isWalked(index - 1) && styles.walked, index === 0 && styles.unseen]}
              />
              <View style={[styles.circle, styles[state], { width: size, height: size }]}>
                <Icon
                  name={STATE_ICONS[state] ?? MILESTONE_ICONS[milestone]}
                  size={size / 2 + 1}
                  color={inks[state]}
                />
              </View>
              <View
                style={[
                  styles.line,
                  isWalked(index) && styles.walked,
                  milestone === 'outcome' && styles.unseen,
                ]}
              />
            </View>
            {namesFit && (
              <AppText
                variant="caption"
                weight={state === 'ahead' ? 'regular' : 'medium'}
                color={state === 'current' ? 'accent' : state === 'ahead' ? 'muted' : 'text'}
                center
              >
                {name}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {!namesFit && (
        <AppText variant="label" color="accent" center aria-hidden>
          {say('matters.steps.reached', {
            position: reached + 1,
            count: steps.length,
            name: steps[reached]?.name ?? '',
          })}
        </AppText>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  reference: { flex: 1 },
  steps: { flexDirection: 'row', marginHorizontal: -space.sm },
  step: { flexGrow: 1, minWidth: 40, gap: space.xs },
  evenStep: { flexBasis: 0 },
  track: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  line: { flex: 1, height: 2, backgroundColor: colors.divider },
  walked: { backgroundColor: colors.primary },
  unseen: { opacity: 0 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  done: { backgroundColor: colors.primary },
  current: { backgroundColor: colors.accentFill },
  ahead: { borderWidth: 1.5, borderColor: colors.divider },
  stopped: { borderWidth: 1.5, borderColor: colors.danger },
}));
