import { may } from '@mohar/domain/access/permissions';
import { RELEASE } from '@mohar/domain/contract/release';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import {
  ActionTile,
  AppText,
  Card,
  Columns,
  Grid,
  ListRow,
  RowGroup,
  Screen,
  SplitRow,
} from '@/components/common';
import { IdentityCard } from '@/components/shell/IdentityCard';
import { LanguageSwitch } from '@/components/shell/LanguageSwitch';
import { useMenuCounts } from '@/hooks/useMenuCounts';
import { useAccounts } from '@/hooks/usePeople';
import { useResponsive } from '@/hooks/useResponsive';
import { useUser } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { type MenuEntry, moreMenuFor } from '@/lib/navigation/menu';
import { navigate } from '@/lib/navigation/navigate';

export default function MoreScreen(): ReactNode {
  const { role } = useUser();
  const entries = useEntriesOfUse();
  const places = entries.filter(({ group }) => group !== 'account');
  const settings = entries.filter(({ group }) => group === 'account');
  const countFor = useMenuCounts();
  const signOut = useSignOut();
  return (
    <Screen title={say('screens.More')} subtitle={say('menu.hint.More')} overlap={<IdentityCard />}>
      <Columns
        main={
          <>
            {may({ role }, 'chooseLanguage') && (
              <Card>
                <SplitRow minWidth={80} end={<LanguageSwitch />}>
                  <AppText variant="strong" grow>
                    {say('common.language')}
                  </AppText>
                </SplitRow>
              </Card>
            )}
            {places.length > 0 && (
              <Grid minWidth={88} maxColumns={5}>
                {places.map((entry) => (
                  <ActionTile
                    key={entry.screen}
                    icon={entry.icon}
                    tone={entry.tone}
                    label={entry.label}
                    {...countFor(entry)}
                    onPress={() => navigate(entry.screen)}
                  />
                ))}
              </Grid>
            )}
            <RowGroup>
              {settings.map(({ screen, label, icon, tone }) => (
                <ListRow
                  key={screen}
                  icon={icon}
                  tone={tone}
                  title={label}
                  onPress={() => navigate(screen)}
                />
              ))}
            </RowGroup>
          </>
        }
        side={
          <>
            <RowGroup>
              <ListRow icon="log-out-outline" title={say('devices.signOut')} onPress={signOut} danger />
              {may({ role }, 'deleteAccount') && (
                <ListRow
                  icon="trash-outline"
                  title={say('myData.delete')}
                  onPress={() => navigate('DeleteAccount')}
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

function useEntriesOfUse(): MenuEntry[] {
  const { isWide } = useResponsive();
  const { role, email } = useUser();
  const { accounts = [], invitations = [] } = useAccounts().data ?? {};
  const isOfUse: Partial<Record<MenuEntry['screen'], boolean>> = {
    Accounts: accounts.length + invitations.length > 1,
    Password: email !== null,
  };
  return moreMenuFor(role, isWide).filter(({ screen }) => isOfUse[screen] ?? true);
}
