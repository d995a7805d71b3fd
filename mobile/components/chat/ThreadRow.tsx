import type { User } from '@mohar/domain/accounts/fields';
import type { ThreadSummary } from '@mohar/domain/chat/contract';
import { readMarksFor } from '@mohar/domain/chat/conversation';
import { describeLastActive, describeOtherParty, previewOf } from '@mohar/domain/chat/wording';
import { dayInIndia } from '@mohar/domain/india/dates';
import { say, word } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Badge, Row, SplitRow, Stack, Touchable } from '@/components/common';
import { shadows } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useSession';
import { makeStyles } from '@/hooks/useTheme';
import type { Delivery } from '@/lib/chat/messageRows';
import type { Outgoing } from '@/lib/chat/outbox';
import { DeliveryIcon } from './DeliveryIcon';
import { PartyAvatar } from './PartyAvatar';

interface Props {
  thread: ThreadSummary;
  /** Its newest message still in the outbox. */
  unsent: Outgoing | undefined;
  selected: boolean;
  onSelect: (threadId: string) => void;
}

function latestOf(
  thread: ThreadSummary,
  unsent: Outgoing | undefined,
  user: User,
): { preview: string; sentAt?: string; delivery?: Delivery } {
  const { lastMessage } = thread;
  if (unsent)
    return {
      preview: word(previewOf(unsent)),
      sentAt: unsent.writtenAt,
      delivery: unsent.failure ? 'failed' : 'pending',
    };
  if (!lastMessage) return { preview: say('chat.noMessages') };
  const { senderId, senderName, preview } = lastMessage;
  if (senderId !== user.id)
    return senderName === describeOtherParty(thread, user).name
      ? lastMessage
      : { ...lastMessage, preview: say('people.previewFrom', { senderName, preview }) };
  return {
    ...lastMessage,
    delivery: lastMessage.position <= readMarksFor(thread, user).theirs ? 'read' : 'sent',
  };
}

export function ThreadRow({ thread, unsent, selected, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const user = useUser();
  const today = dayInIndia(useNow());
  const { id, title, unread } = thread;
  const { name } = describeOtherParty(thread, user);
  const { preview, sentAt, delivery } = latestOf(thread, unsent, user);
  const when = sentAt && describeLastActive(sentAt, today);
  const label = [title, name, unread > 0 && say('chat.unreadCount', { count: unread }), preview, when]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      aria-label={label}
      current={selected}
      onPress={() => onSelect(id)}
      style={[styles.row, selected && styles.selected]}
    >
      <PartyAvatar thread={thread} size={46} />
      <Stack gap="xxs" grow>
        <SplitRow
          gap="sm"
          end={
            when && (
              <AppText variant="caption" color={unread > 0 ? 'accent' : 'muted'}>
                {when}
              </AppText>
            )
          }
        >
          <AppText variant="strong" numberOfLines={1} grow>
            {title}
          </AppText>
        </SplitRow>
        <AppText variant="caption" color="body" numberOfLines={1}>
          {name}
        </AppText>
        <Row gap="xs">
          {delivery && <DeliveryIcon delivery={delivery} />}
          <AppText
            variant={unread > 0 ? 'label' : 'small'}
            color={unread > 0 ? 'text' : 'muted'}
            numberOfLines={1}
            grow
          >
            {preview}
          </AppText>
          <Badge count={unread} />
        </Row>
      </Stack>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.link },
}));
