import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useEffect } from 'react';
import { ListScreen, toast } from '@/components/common';
import { HeadlineCard } from '@/components/news/HeadlineCard';
import { useNews } from '@/hooks/useNews';
import type { ScreenProps } from '@/lib/navigation/screens';
import { openArticle } from '@/lib/openArticle';

export default function NewsScreen({ route, navigation }: ScreenProps<'News'>): ReactNode {
  const postId = route.params?.postId;
  useEffect(() => {
    if (!postId) return;
    // Forgotten at once, so that coming back or reloading does not open it again.
    navigation.setParams({ postId: undefined });
    openArticle(postId).catch(toast.error);
  }, [postId, navigation]);

  return (
    <ListScreen
      title={say('screens.News')}
      subtitle={say('menu.hint.News')}
      query={useNews()}
      renderItem={(post) => <HeadlineCard post={post} />}
      empty={{
        icon: 'newspaper-outline',
        title: say('news.none.title'),
        message: say('news.none.message'),
      }}
    />
  );
}
