import type { ReactNode } from 'react';
import { useMenuCounts } from '@/hooks/useMenuCounts';
import { useUser } from '@/hooks/useSession';
import { sectionOf, sidebarMenuFor } from '@/lib/navigation/menu';
import { resetTo } from '@/lib/navigation/navigate';
import { openScreens } from '@/lib/navigation/position';
import { useStore } from '@/lib/store';
import { SidebarMenu } from './SidebarMenu';

export function Sidebar(): ReactNode {
  const countFor = useMenuCounts();
  const { role } = useUser();
  const groups = sidebarMenuFor(role).map(({ title, entries }) => ({
    title,
    entries: entries.map((entry) => ({ ...entry, ...countFor(entry) })),
  }));
  // A screen with no section of its own keeps lit the one that it was opened from.
  const active = useStore(openScreens)
    .map((screen) => sectionOf(screen, role))
    .findLast(Boolean);

  return <SidebarMenu groups={groups} active={active} onOpen={(screen) => resetTo(screen)} />;
}
