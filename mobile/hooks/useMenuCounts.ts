import { say } from '@mohar/domain/wording/phrase';
import type { MenuEntry } from '@/lib/navigation/menu';
import { inboxService } from '@/services/inboxApi';
import { tasksService } from '@/services/teamApi';
import { useMay } from './useAccess';
import { useApiQuery } from './useApi';
import { useUnreadCounts } from './useThreads';

interface Counted {
  count: number;
  /** The entry's label with its count, for a screen reader. */
  spoken: string;
}

/** Counts what waits behind a menu entry, or behind the entries that it leads to. */
export function useMenuCounts(): (entry: MenuEntry, leadsTo?: MenuEntry[]) => Counted {
  const forStaff = { enabled: useMay('prepare'), persist: false };
  const counts: Partial<Record<MenuEntry['screen'], number>> = {
    Chat: useUnreadCounts().data?.messages,
    Inbox: useApiQuery(inboxService.list, { query: { limit: 1 } }, forStaff).data?.waiting,
    Tasks: useApiQuery(tasksService.list, { query: { view: 'mine', limit: 1 } }, forStaff).data?.counts.mine,
  };
  return (entry, leadsTo = [entry]) => {
    const { screen, label } = entry;
    const count = leadsTo.reduce((sum, each) => sum + (counts[each.screen] ?? 0), 0);
    if (count === 0) return { count, spoken: label };
    const values = { label, count };
    return { count, spoken: screen === 'Chat' ? say('shell.unread', values) : say('teams.waiting', values) };
  };
}
