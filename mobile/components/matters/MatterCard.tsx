import type { MatterSummary } from '@mohar/domain/matters/contract';
import { isNotice, isUnderWay } from '@mohar/domain/matters/status';
import { stepsOf } from '@mohar/domain/matters/steps';
import { describeNature, trackOf } from '@mohar/domain/matters/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Divider, Icon, Row, SideIcon, SplitRow, Stack } from '@/components/common';
import { TRACK_LOOKS } from '@/lib/matters/looks';
import { navigate } from '@/lib/navigation/navigate';
import { MatterStatusChip } from './MatterStatusChip';
import { StepSegments } from './StepSegments';

interface Props {
  matter: MatterSummary;
  /** In place of the number and date. The card is a button, so this can hold none. */
  footer?: ReactNode;
}

function describeUnnumbered(matter: MatterSummary): string {
  if (isNotice(matter.kind)) return say(`${matter.kind}.addressee`);
  return isUnderWay(matter) ? say('matters.notFiledYet') : say('matters.neverFiled');
}

export function MatterCard({ matter, footer }: Props): ReactNode {
  const number = matter.registrationNo ?? matter.applicationNo;
  const unfiled = describeUnnumbered(matter);
  return (
    <Card onPress={() => navigate('Matter', { matterId: matter.id })} style={styles.card}>
      <Row align="flex-start" style={styles.card}>
        <SideIcon {...TRACK_LOOKS[trackOf(matter)]} size={44} />
        <Stack gap="xxs" grow>
          <SplitRow align="flex-start" gap="sm" end={<MatterStatusChip matter={matter} />}>
            <AppText variant="subheading" numberOfLines={2} grow>
              {matter.title}
            </AppText>
          </SplitRow>
          <AppText variant="caption">
            {matter.isTracked && isUnderWay(matter)
              ? say('tracking.nature', { nature: describeNature(matter) })
              : describeNature(matter)}
          </AppText>
        </Stack>
      </Row>
      {isUnderWay(matter) ? <StepSegments steps={stepsOf(matter)} /> : <Divider />}
      {footer ?? (
        <Row gap="sm">
          <SplitRow
            gap="sm"
            grow
            end={
              <AppText variant="caption">
                {matter.expiresOn
                  ? say('matters.validUntil', { day: matter.expiresOn })
                  : say('matters.updatedOn', { day: matter.updatedAt })}
              </AppText>
            }
          >
            <AppText variant="label" color="body" grow>
              {number ? say('common.number', { number }) : unfiled}
            </AppText>
          </SplitRow>
          <Icon name="chevron-forward" size={16} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
