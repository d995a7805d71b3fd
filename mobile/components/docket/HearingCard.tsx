import type { ReplyOf } from '@mohar/domain/contract/endpoint';
import type { docketApi } from '@mohar/domain/docket/contract';
import type { Day } from '@mohar/domain/india/dates';
import { registrationName } from '@mohar/domain/renewals/wording';
import { say } from '@mohar/domain/wording/phrase';
import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, Divider, ListRow, SplitRow, Stack, StatusChip } from '@/components/common';
import { space } from '@/constants/layout';
import { navigate } from '@/lib/navigation/navigate';

interface Props {
  hearing: ReplyOf<typeof docketApi.hearings>['items'][number];
  today: Day;
}

/** For a list whose headings give the day. */
export function HearingCard({ hearing: { matter, details, dueOn, isCovered }, today }: Props): ReactNode {
  const { hearingTime, hearingPlace, hearingLink } = details;
  const warning =
    dueOn < today ? (
      <StatusChip tone="red" label={say('story.hearings.unrecorded')} />
    ) : (
      isCovered === false && <StatusChip tone="amber" label={say('story.queue.unpaid')} />
    );
  return (
    <Card style={styles.card}>
      <SplitRow align="flex-start" end={warning}>
        <Stack gap="xxs" grow>
          <AppText variant="subheading">{hearingTime ?? say('story.hearings.noTime')}</AppText>
          {hearingPlace ? <AppText variant="caption">{hearingPlace}</AppText> : null}
        </Stack>
      </SplitRow>
      {hearingLink && dueOn >= today ? (
        <Button
          label={say('story.hearing.join')}
          icon="videocam-outline"
          variant={dueOn === today ? 'primary' : 'outlined'}
          compact
          onPress={() => Linking.openURL(hearingLink)}
        />
      ) : null}
      <Divider />
      <ListRow
        title={registrationName(matter)}
        hint={[matter.clientName, matter.number && say('clients.number', { number: matter.number })]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => navigate('Matter', { matterId: matter.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: space.sm, paddingBottom: space.xs } });
