import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, IconSquare } from '@/components/common';
import { ScreenFrame } from '../common/frame/ScreenFrame';
import { TitleRow } from '../common/frame/TitleRow';
import { HEADER_HEIGHT, space } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';
import { useThreads } from '@/hooks/useThreads';
import { ThreadList } from './ThreadList';
import { ThreadPane } from './ThreadPane';

interface Props {
  threadId: string | undefined;
  at: string | undefined;
  onSelect: (threadId: string, at?: string) => void;
}

/** The list and the open thread, side by side. With no banner above them, the thread has the full height. */
export function ChatPanes({ threadId, at, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const hasThreads = useThreads().items.length > 0;
  return (
    <ScreenFrame title={say('screens.Chat')}>
      <View style={styles.panes}>
        <View style={styles.list}>
          <View style={styles.title}>
            <TitleRow title={say('screens.Chat')} />
          </View>
          <ThreadList selectedId={threadId} onSelect={onSelect} />
        </View>
        {threadId ? (
          <ThreadPane key={threadId} threadId={threadId} at={at} onSelect={onSelect} namesOtherParty />
        ) : (
          <View style={styles.unchosen}>
            <IconSquare icon="chatbubbles-outline" tone="navy" size={64} round />
            {hasThreads && <AppText variant="subheading">{say('chat.choose')}</AppText>}
            <AppText color="muted">{say('chat.choose.message')}</AppText>
          </View>
        )}
      </View>
    </ScreenFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: 350, borderRightWidth: 1, borderRightColor: colors.divider },
  title: {
    minHeight: HEADER_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: colors.header,
  },
  unchosen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
}));
