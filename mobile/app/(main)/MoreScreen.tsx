import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { AppText, Columns, ListRow, RowGroup, Screen } from '@/components/common';
import { IdentityCard } from '@/components/shell/IdentityCard';
import { useResponsive } from '@/hooks/useResponsive';
import { useUser } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { canOpen, type MenuGroup, moreMenuFor } from '@/lib/navigation/menu';
import { navigate } from '@/lib/navigation/navigate';

export default function MoreScreen(): ReactNode {
  const { role } = useUser();
  const { isWide } = useResponsive();
  const signOut = useSignOut();
  const groups = moreMenuFor(role, isWide);
  return (
    <Screen title="More" subtitle="Account, settings and help" overlap={<IdentityCard />}>
      <Columns
        main={<MenuGroups groups={groups.filter(({ title }) => title !== 'Support')} />}
        side={
          <>
            <MenuGroups groups={groups.filter(({ title }) => title === 'Support')} />
            {canOpen('MyData', role) && (
              <RowGroup>
                <ListRow
                  icon="download-outline"
                  tone="blue"
                  title="My data"
                  hint="Download your documents and records"
                  onPress={() => navigate('MyData')}
                />
              </RowGroup>
            )}
            <RowGroup>
              <ListRow icon="log-out-outline" title="Sign out" onPress={signOut} danger />
              {canOpen('MyData', role) && (
                <ListRow
                  icon="trash-outline"
                  title="Delete my account"
                  onPress={() => navigate('MyData')}
                  danger
                />
              )}
            </RowGroup>
            <AppText variant="caption" center>
              Mohar {Constants.expoConfig?.version}
            </AppText>
          </>
        }
      />
    </Screen>
  );
}

function MenuGroups({ groups }: { groups: MenuGroup[] }): ReactNode {
  return groups.map(({ title, entries }) => (
    <RowGroup key={title} title={title}>
      {entries.map(({ screen, label, hint, icon, tone }) => (
        <ListRow
          key={screen}
          icon={icon}
          tone={tone}
          title={label}
          hint={hint}
          onPress={() => navigate(screen)}
        />
      ))}
    </RowGroup>
  ));
}
