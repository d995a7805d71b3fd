import { splitAtLinks } from '@mohar/domain/chat/wording';
import { formatTime } from '@mohar/domain/india/dates';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Linking, Text, View } from 'react-native';
import { AppText, Row, toast } from '@/components/common';
import { radius, space } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles } from '@/hooks/useTheme';
import type { MessageRow } from '@/lib/chat/messageRows';
import { DeliveryIcon } from './DeliveryIcon';
import { FailedActions } from './FailedActions';
import { AttachedCard, AttachedFile } from './MessageEnclosures';

export function MessageBubble({ row }: { row: MessageRow }): ReactNode {
  const styles = useStyles();
  const { isWide } = useResponsive();
  const { senderName, body, attachment, card, sentAt, delivery, outgoing, opensTurn } = row;
  const isOwn = delivery !== undefined;
  return (
    <View
      role="article"
      aria-label={say('chat.from', { name: senderName })}
      style={[styles.message, isOwn && styles.ownMessage, opensTurn && styles.turn]}
    >
      <View style={[styles.bubble, isWide && styles.wideBubble, isOwn ? styles.own : styles.theirs]}>
        {opensTurn && !isOwn && (
          <AppText variant="caption" weight="semibold" tone="violet">
            {senderName}
          </AppText>
        )}
        {card && <AttachedCard card={card} />}
        {attachment && <AttachedFile attachment={attachment} />}
        {body !== '' && (
          <AppText selectable color={isOwn ? 'onPrimary' : 'text'}>
            {splitAtLinks(body).map(({ text, isLink }, index) =>
              isLink ? (
                <Text
                  key={index}
                  role="link"
                  style={styles.link}
                  onPress={() => Linking.openURL(text).catch(toast.error)}
                >
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </AppText>
        )}
        <Row gap="xs" justify="flex-end">
          <AppText variant="caption" color={isOwn ? 'onPrimary' : 'muted'} style={isOwn && styles.dimmed}>
            {formatTime(sentAt)}
          </AppText>
          {delivery && (
            <Row gap="xxs" style={styles.dimmed}>
              <DeliveryIcon delivery={delivery} onBubble />
              <AppText variant="caption" color="onPrimary">
                {say(`chat.delivery.${delivery}`)}
              </AppText>
            </Row>
          )}
        </Row>
      </View>
      {outgoing?.failure && <FailedActions message={outgoing} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  message: { alignItems: 'flex-start', gap: space.xs, paddingTop: space.xs },
  ownMessage: { alignItems: 'flex-end' },
  turn: { paddingTop: space.md },
  bubble: {
    maxWidth: '86%',
    gap: space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  wideBubble: { maxWidth: '72%' },
  own: { backgroundColor: colors.primary, borderBottomRightRadius: space.xs },
  theirs: {
    backgroundColor: colors.card,
    borderBottomLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  link: { textDecorationLine: 'underline' },
  dimmed: { opacity: 0.85 },
}));
