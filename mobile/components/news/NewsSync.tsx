import { notificationEvents } from '@mohar/domain/notifications/contract';
import { useNews } from '@/hooks/useNews';
import { useSocketEvent } from '@/hooks/useSocket';
import { useKeepWholeList } from '@/hooks/useWholeList';
import { newsService } from '@/services/newsApi';

/** Keeps the headlines on the device, so that they are there offline even if News was never opened. */
export function NewsSync(): null {
  useKeepWholeList(newsService.list);
  const { refetch } = useNews();
  useSocketEvent(notificationEvents.created, ({ notification: { topic } }) => {
    if (topic === 'news') void refetch();
  });
  return null;
}
