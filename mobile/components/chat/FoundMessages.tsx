import type { FoundMessage } from '@mohar/domain/chat/contract';
import { describeLastActive, markMatches } from '@mohar/domain/chat/wording';
import { dayInIndia } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, QueryState, Row, Stack } from '@/components/common';
import { ArrowStop } from '../common/frame/ScreenKeys';
import { space } from '@/constants/layout';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useSession';
import { useFoundMessages } from '@/hooks/useThreads';

interface Props {
  search: string;
  onOpen: (message: FoundMessage) => void;
}

export function FoundMessages({ whenNone, ...row }: Props & { whenNone: ReactNode }): ReactNode {
  const found = useFoundMessages(row.search);
  if (found.items.length === 0) return <QueryState query={found}>{() => whenNone}</QueryState>;
  return (
    <Stack gap="sm">
      <AppText variant="overline" heading style={styles.heading}>
        {say('chat.messages')}
      </AppText>
      {found.items.map((message) => (
        <ArrowStop key={message.id}>
          <FoundRow message={message} {...row} />
        </ArrowStop>
      ))}
      {found.hasMore && (
        <Button
          label={say('chat.showOlder')}
          variant="text"
          loading={found.isLoadingMore}
          onPress={found.loadMore}
        />
      )}
    </Stack>
  );
}

function FoundRow({ message, search, onOpen }: Props & { message: FoundMessage }): ReactNode {
  const sender = useUser().id === message.senderId ? say('chat.you') : message.senderName;
  const when = describeLastActive(message.sentAt, dayInIndia(useNow()));
  return (
    <Card onPress={() => onOpen(message)} style={styles.row}>
      <Row gap="sm">
        <AppText variant="strong" numberOfLines={1} grow>
          {message.threadTitle}
        </AppText>
        <AppText variant="caption">{when}</AppText>
      </Row>
      <AppText variant="small" color="body" numberOfLines={3}>
        {`${sender}:`}
        {markMatches(message.excerpt, search).map(({ word, matches }, index) =>
          matches ? (
            <AppText key={index} variant="small" weight="semibold" color="accent">{` ${word}`}</AppText>
          ) : (
            ` ${word}`
          ),
        )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs, paddingTop: space.xs },
  row: { padding: space.md, gap: space.xxs },
});
