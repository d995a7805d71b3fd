import { describeOtherParty } from '@mohar/domain/chat/wording';
import { say } from '@mohar/domain/wording/phrase';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { ChatPanes } from '@/components/chat/ChatPanes';
import { ThreadPane } from '@/components/chat/ThreadPane';
import { Screen } from '@/components/common';
import { radius, space } from '@/constants/layout';
import { useConversation } from '@/hooks/useConversation';
import { useResponsive } from '@/hooks/useResponsive';
import { useUser } from '@/hooks/useSession';
import { makeStyles } from '@/hooks/useTheme';
import type { ScreenProps } from '@/lib/navigation/screens';

export default function ThreadScreen({ route, navigation }: ScreenProps<'Thread'>): ReactNode {
  const { isDesktop } = useResponsive();
  const Layout = isDesktop ? ChatPanes : ThreadAlone;
  return (
    <Layout
      threadId={route.params.threadId}
      at={route.params.at}
      onSelect={(threadId: string, at?: string) => navigation.setParams({ threadId, at })}
    />
  );
}

function ThreadAlone(pane: ComponentProps<typeof ThreadPane>): ReactNode {
  const styles = useStyles();
  const { isWide } = useResponsive();
  const user = useUser();
  const { data } = useConversation(pane.threadId);
  const party = data ? describeOtherParty(data.thread, user) : undefined;
  return (
    <Screen title={party?.name ?? say('screens.Chat')} subtitle={party?.standing} scroll={false}>
      <View style={[styles.pane, isWide && styles.framed]}>
        <ThreadPane key={pane.threadId} {...pane} />
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pane: { flex: 1 },
  framed: {
    marginHorizontal: space.xl,
    marginVertical: space.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
