import type { ThreadSummary } from '@mohar/domain/chat/contract';
import { describeOtherParty } from '@mohar/domain/chat/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon, IconSquare, Touchable } from '@/components/common';
import { space } from '@/constants/layout';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useUser } from '@/hooks/useSession';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { openPath } from '@/lib/navigation/navigate';
import { PartyAvatar } from './PartyAvatar';

const SUBJECT_ICONS = {
  matter: { icon: 'briefcase-outline', tone: 'violet' },
  watch: { icon: 'eye-outline', tone: 'teal' },
  consultation: { icon: 'videocam-outline', tone: 'pink' },
} as const;

/** Says what the thread is about, and leads there. */
export function SubjectBar({
  thread,
  namesOtherParty,
}: {
  thread: ThreadSummary;
  namesOtherParty?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCramped = useIsCramped();
  const party = describeOtherParty(thread, useUser());
  const action = say(`chat.view.${thread.kind}`);
  return (
    <Touchable
      role="link"
      aria-label={`${action}: ${thread.title}`}
      onPress={() => openPath(thread.link)}
      style={[styles.bar, namesOtherParty && styles.tall]}
    >
      {namesOtherParty ? (
        <PartyAvatar thread={thread} size={40} />
      ) : (
        <IconSquare {...SUBJECT_ICONS[thread.kind]} size={32} />
      )}
      <View style={styles.names}>
        <AppText variant="strong" numberOfLines={1}>
          {thread.title}
        </AppText>
        {namesOtherParty && (
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={1}
          >{`${party.name} · ${party.standing}`}</AppText>
        )}
      </View>
      {!isCramped && (
        <AppText variant="label" color="link">
          {action}
        </AppText>
      )}
      <Icon name="chevron-forward" size={16} color={colors.link} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tall: { minHeight: 68 },
  names: { flex: 1, marginHorizontal: space.xs },
}));
