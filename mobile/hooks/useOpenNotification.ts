import type { Notification } from '@mohar/domain/notifications/contract';
import { accountIdOf } from '@/lib/api/session';
import { openPath } from '@/lib/navigation/navigate';
import { nextStartPath } from '@/lib/navigation/position';
import { notificationsService } from '@/services/notificationsApi';
import { useAccounts, useSwitchAccount } from './usePeople';
import { useUser } from './useSession';

const OPEN_IN_ANY_ACCOUNT = /^\/(help|more\/(?!people))/;

/** A push carries no `holderId`. */
type Opened = Pick<Notification, 'id' | 'link'> & Partial<Pick<Notification, 'holderId'>>;

async function findHolder({ id, holderId }: Opened): Promise<string | null | undefined> {
  if (holderId !== undefined) return holderId;
  const latest = await notificationsService.list({ query: {} }).catch(() => undefined);
  return latest?.items.find((notification) => notification.id === id)?.holderId;
}

/** Opens a notification's link, in the account that it concerns. */
export function useOpenNotification(): (notification: Opened) => Promise<void> {
  const user = useUser();
  const hasSeveral = (useAccounts().data?.accounts.length ?? 0) > 1;
  const switchTo = useSwitchAccount();
  return async (notification) => {
    const { link } = notification;
    const holderId =
      hasSeveral && !OPEN_IN_ANY_ACCOUNT.test(link) ? await findHolder(notification) : undefined;
    const accountId = holderId ?? user.id;
    if (holderId === undefined || accountId === accountIdOf(user)) return openPath(link);
    nextStartPath.set(link);
    switchTo.mutate({ params: { accountId } });
  };
}
