import { type Day, formatDay } from '@mohar/domain/india/dates';
import type { ListedRegistration } from '@mohar/domain/renewals/contract';
import { canBeRenewed, nextToOrder } from '@mohar/domain/renewals/standing';
import { keyDate, registrationName, renewLabel } from '@mohar/domain/renewals/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Divider, SplitRow, Touchable } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';
import { RegistrationSummary } from './RegistrationSummary';

export function RegistrationCard({
  registration,
  today,
}: {
  registration: ListedRegistration;
  today: Day;
}): ReactNode {
  const { id: matterId, underWay, isMuted } = registration;
  const standing = nextToOrder(registration, underWay, today);
  const { label, day } = keyDate(registration, today);
  const action = canBeRenewed(standing)
    ? { label: renewLabel(standing), onPress: () => navigate('Renew', { matterId }) }
    : {
        label: underWay[0] ? say('renewals.track') : say('renewals.view'),
        variant: 'outlined' as const,
        onPress: () => navigate('Matter', { matterId: underWay[0]?.id ?? matterId }),
      };
  return (
    <Card style={styles.fill}>
      <Touchable onPress={() => navigate('Matter', { matterId })} style={styles.fill}>
        <RegistrationSummary registration={registration} today={today} />
      </Touchable>
      <Divider />
      <SplitRow
        end={<Button {...action} aria-label={`${action.label} ${registrationName(registration)}`} compact />}
      >
        <View style={styles.date}>
          <AppText variant="caption">{label}</AppText>
          <AppText variant="strong">{day ? formatDay(day) : say('renewals.noEndDate')}</AppText>
          {isMuted && <AppText variant="caption">{say('renewals.reminders.off')}</AppText>}
        </View>
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 }, date: { flex: 1 } });
