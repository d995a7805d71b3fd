import { formatMobileNumber } from '@mohar/domain/india/phone';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, IconButton, Notice, Row, SplitRow, Touchable } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';

export function ClientContact({
  matter: { client, together, portfolio },
}: {
  matter: MatterDetail;
}): ReactNode {
  const phone = client.phone && formatMobileNumber(client.phone);
  const ways = (
    <Row gap="sm">
      {phone ? (
        <IconButton
          icon="call-outline"
          label={say('clients.call', { phone })}
          variant="outlined"
          onPress={() => Linking.openURL(`tel:${client.phone}`)}
        />
      ) : null}
      {portfolio.hasClientJoined && (
        <IconButton
          icon="chatbubbles-outline"
          label={say('matters.client.chat')}
          variant="outlined"
          onPress={() => navigate('Thread', { threadId: together.threadId })}
        />
      )}
    </Row>
  );
  return (
    <Card>
      <SplitRow end={ways}>
        <Touchable onPress={() => navigate('Client', { clientId: client.id })} style={styles.person}>
          <AppText variant="overline">{say('matters.client')}</AppText>
          <AppText variant="subheading" color="link">
            {client.name}
          </AppText>
          {client.businessName ? <AppText variant="caption">{client.businessName}</AppText> : null}
          {phone ? <AppText variant="caption">{phone}</AppText> : null}
        </Touchable>
      </SplitRow>
      {!portfolio.hasClientJoined && <Notice tone="amber" message={say('tracking.notJoined')} />}
    </Card>
  );
}

const styles = StyleSheet.create({ person: { flex: 1 } });
