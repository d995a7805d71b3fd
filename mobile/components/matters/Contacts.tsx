import { describeCredential } from '@mohar/domain/experts/contract';
import { isUnderWay } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Button, Card, IconSquare, Row } from '@/components/common';
import { useAskForExpert } from '@/hooks/useMatters';
import { navigate } from '@/lib/navigation/navigate';

export function ExpertContact({ matter }: { matter: MatterDetail }): ReactNode {
  const { id: matterId, threadId, expert, status } = matter;
  const askForExpert = useAskForExpert();
  const isOnRequest = !expert && status === 'registered';
  if (!expert && !isOnRequest && !isUnderWay(matter)) return null;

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
          <Person part="Your expert" name={expert.name} hint={describeCredential(expert)} />
        ) : (
          <Person
            part="Your expert"
            name={isOnRequest ? 'Have a question?' : 'Being assigned'}
            hint={
              isOnRequest
                ? 'An expert joins when you open the chat.'
                : 'Write now, and they will read it when they join.'
            }
          />
        )}
      </Row>
      <Row gap="sm" wrap>
        <Button label="Chat with expert" icon="chatbubbles-outline" onPress={chat} style={styles.button} />
        {(expert || isOnRequest) && (
          <Button
            label="Book call"
            icon="videocam-outline"
            variant="outlined"
            // Only an active matter includes calls.
            onPress={() => (isUnderWay(matter) ? navigate('BookCall', { matterId }) : navigate('Calls'))}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

export function ClientContact({ matter: { client, threadId } }: { matter: MatterDetail }): ReactNode {
  return (
    <Card>
      <Row>
        <Avatar name={client.name} size={48} />
        <Person part="Client" name={client.name} hint={client.businessName} />
      </Row>
      <Button
        label="Chat with client"
        icon="chatbubbles-outline"
        variant="outlined"
        onPress={() => navigate('Thread', { threadId })}
      />
    </Card>
  );
}

function Person({ part, name, hint }: { part: string; name: string; hint: string | null }): ReactNode {
  return (
    <View style={styles.person}>
      <AppText variant="overline" heading>
        {part}
      </AppText>
      <AppText variant="subheading">{name}</AppText>
      {hint ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ person: { flex: 1 }, button: { flexGrow: 1 } });
