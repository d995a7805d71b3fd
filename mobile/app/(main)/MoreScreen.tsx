import { may } from '@mohar/domain/access/permissions';
import { RELEASE } from '@mohar/domain/contract/release';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Columns, ListRow, RowGroup, Screen, SectionCard } from '@/components/common';
import { IdentityCard } from '@/components/shell/IdentityCard';
import { LanguageSwitch } from '@/components/shell/LanguageSwitch';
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
    <Screen title={say('screens.More')} subtitle={say('menu.hint.More')} overlap={<IdentityCard />}>
      <Columns
        main={
          <>
            {may({ role }, 'chooseLanguage') && (
              <SectionCard
                icon="language-outline"
                title={say('common.language')}
                hint={say('common.language.hint')}
              >
                <LanguageSwitch />
              </SectionCard>
            )}
            <MenuGroups groups={groups.filter(({ id }) => id !== 'support')} />
          </>
        }
        side={
          <>
            <MenuGroups groups={groups.filter(({ id }) => id === 'support')} />
            {canOpen('MyData', role) && (
              <RowGroup>
                <ListRow
                  icon="download-outline"
                  tone="blue"
                  title={say('screens.MyData')}
                  hint={say('myData.hint')}
                  onPress={() => navigate('MyData')}
                />
              </RowGroup>
            )}
            <RowGroup>
              <ListRow icon="log-out-outline" title={say('devices.signOut')} onPress={signOut} danger />
              {may({ role }, 'deleteAccount') && (
                <ListRow
                  icon="trash-outline"
                  title={say('myData.delete')}
                  onPress={() => navigate('MyData')}
                  danger
                />
              )}
            </RowGroup>
            <AppText variant="caption" center>
              {say('shell.version', { version: RELEASE })}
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
