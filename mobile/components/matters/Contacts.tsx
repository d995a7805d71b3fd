import { describeCredential } from '@mohar/domain/experts/contract';
import { isEngaged } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Button, Card, IconSquare, Row } from '@/components/common';
import { useAskForExpert } from '@/hooks/useMatters';
import { navigate } from '@/lib/navigation/navigate';

export function ExpertContact({ matter }: { matter: MatterDetail }): ReactNode {
  const { id: matterId, expert, status } = matter;
  const { threadId } = matter.together;
  const askForExpert = useAskForExpert();
  const isOnRequest = !expert && (status === 'registered' || matter.isTracked);
  if (!expert && !isOnRequest && !isEngaged(matter)) return null;

  async function chat(): Promise<void> {
    if (isOnRequest) await askForExpert.mutateAsync({ params: { matterId } });
    navigate('Thread', { threadId });
  }

  return (
    <Card>
      <Row>
        {expert ? (
          <Avatar name={expert.name} size={48} />
        ) : (
          <IconSquare icon="person-outline" tone="grey" size={48} round />
        )}
        {expert ? (
          <Person name={expert.name} hint={describeCredential(expert)} />
        ) : (
          <Person
            name={isOnRequest ? say('matters.expert.onRequest') : say('matters.expert.awaited')}
            hint={isOnRequest ? say('matters.expert.onRequest.hint') : say('matters.expert.awaited.hint')}
          />
        )}
      </Row>
      <Row gap="sm" wrap>
        <Button
          label={say('matters.expert.chat')}
          variant="outlined"
          compact
          onPress={chat}
          style={styles.button}
        />
        {(expert || isOnRequest) && (
          <Button
            label={say('matters.expert.call')}
            variant="outlined"
            compact
            // A finished matter includes no calls.
            onPress={() => (isEngaged(matter) ? navigate('BookCall', { matterId }) : navigate('Calls'))}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

function Person({ name, hint }: { name: string; hint: string | null }): ReactNode {
  return (
    <View style={styles.person}>
      <AppText variant="overline" heading>
        {say('matters.expert')}
      </AppText>
      <AppText variant="subheading">{name}</AppText>
      {hint ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ person: { flex: 1 }, button: { flexGrow: 1 } });
