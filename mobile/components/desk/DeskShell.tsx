import type { ReactNode } from 'react';
import { View } from 'react-native';
import { breakpoints, TOUCH_TARGET } from '@/constants/layout';
import { revokeSession } from '@/lib/api/revocations';
import { endSession } from '@/lib/api/session';
import {
  AppText,
  Avatar,
  confirm,
  IconButton,
  ListRow,
  RowGroup,
  Sheet,
  SidebarMenu,
  TopBarFrame,
  useMay,
  useResponsive,
  useSession,
  useUser,
} from './kit';
import { useAttention } from './requests';
import { type DeskScreen, goTo, type SECTIONS, sectionsFor } from './sections';
import { closeSheet, openSheet } from './sheets';
import { inWords } from './words';

type Entry = (typeof SECTIONS)[number] & { count: number; spoken: string };

function useMenu(): { title: string; entries: Entry[] }[] {
  const { data: attention } = useAttention();
  const entries = sectionsFor(useUser()).map((section) => {
    const count = section.settles.reduce((sum, kind) => sum + (attention?.[kind]?.count ?? 0), 0);
    return { ...section, count, spoken: count ? `${section.label}, ${count} waiting` : section.label };
  });
  const titles = [...new Set(entries.map(({ group }) => group))];
  return titles.map((title) => ({ title, entries: entries.filter(({ group }) => group === title) }));
}

export function DeskSidebar({ active }: { active?: string }): ReactNode {
  const groups = useMenu();
  const { isWide } = useResponsive();
  return (
    isWide && <SidebarMenu groups={groups} active={active} foldsBelow={breakpoints.desktop} onOpen={goTo} />
  );
}

/** A phone has no room for the sidebar. */
function MenuSheet(): ReactNode {
  const groups = useMenu();

  function open(screen: DeskScreen): void {
    closeSheet();
    goTo(screen);
  }

  return (
    <Sheet title="Menu" onClose={closeSheet}>
      {groups.map(({ title, entries }) => (
        <RowGroup key={title} title={title}>
          {entries.map(({ screen, label, icon, tone, count }) => (
            <ListRow
              key={screen}
              icon={icon}
              tone={tone}
              title={label}
              hint={count ? `${count} waiting` : null}
              onPress={() => open(screen)}
            />
          ))}
        </RowGroup>
      ))}
    </Sheet>
  );
}

export function DeskTopBar(): ReactNode {
  const session = useSession();
  const { name, role } = useUser();
  const { isWide } = useResponsive();
  const seesMatters = useMay('operate');

  async function signOut(): Promise<void> {
    if (session && (await confirm({ title: 'Sign out?', confirmLabel: 'Sign out', icon: 'log-out-outline' })))
      await Promise.allSettled([endSession('signed_out'), revokeSession(session.token)]);
  }

  return (
    <TopBarFrame
      searchLabel={seesMatters ? 'Find a matter' : 'Find an order'}
      onSearch={(search) => goTo(seesMatters ? 'assignments' : 'orders', { show: 'all', search })}
    >
      {isWide ? (
        <>
          <Avatar name={name} size={TOUCH_TARGET} />
          <View>
            <AppText variant="strong" numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="caption">{inWords(role)}</AppText>
          </View>
        </>
      ) : (
        <IconButton icon="menu" label="Menu" onPress={() => openSheet(<MenuSheet />)} />
      )}
      <IconButton icon="log-out-outline" label="Sign out" onPress={signOut} />
    </TopBarFrame>
  );
}
