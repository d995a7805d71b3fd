import type { ReactNode } from 'react';
import { ListScreen } from '@/components/common';
import { HeadlineCard } from '@/components/news/HeadlineCard';
import { useNews } from '@/hooks/useNews';

export default function NewsScreen(): ReactNode {
  return (
    <ListScreen
      title="News"
      subtitle="IP news and insights"
      query={useNews()}
      renderItem={(post) => <HeadlineCard post={post} />}
      empty={{
        icon: 'newspaper-outline',
        title: 'No news yet',
        message: 'We will let you know when there is something to read.',
      }}
    />
  );
}
