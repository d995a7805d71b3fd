import { CLIENT_STANDINGS } from '@mohar/domain/clients/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { ClientHeading } from '@/components/clients/ClientHeading';
import { ClientSheet } from '@/components/clients/ClientSheet';
import { InviteAllButton } from '@/components/clients/Invitations';
import { AppText, Button, Card, CountedTabs, ListScreen, Row, SearchBar } from '@/components/common';
import { useClients } from '@/hooks/useClients';
import { useResponsive } from '@/hooks/useResponsive';
import { navigate } from '@/lib/navigation/navigate';

const FILTERS = [...CLIENT_STANDINGS, 'undated'] as const;

export default function ClientsScreen(): ReactNode {
  const { isDesktop } = useResponsive();
  const [search, setSearch] = useState('');
  const [standing, setStanding] = useState<(typeof FILTERS)[number]>();
  const [isAdding, setIsAdding] = useState(false);
  const clients = useClients({ search, standing });
  const counts = clients.data?.counts;
  const all = counts && counts.uninvited + counts.invited + counts.joined;
  const isFiltered = Boolean(search || standing);
  const hasChoices = isFiltered || Boolean(all);
  const nothing = isFiltered ? 'clients.noMatch' : 'clients.empty';

  const tabs = [
    { value: undefined, label: say('clients.standing', { standing: 'all' }), count: all },
    ...FILTERS.map((value) => ({
      value,
      label: say('clients.standing', { standing: value }),
      count: counts?.[value],
    })).filter(({ value, count }) => count || value === standing),
  ];
  const waysToAdd = (
    <Row gap="sm" wrap>
      <Button
        label={say('clients.import')}
        icon="cloud-upload-outline"
        variant={hasChoices ? 'outlined' : 'primary'}
        compact
        onPress={() => navigate('ImportClients')}
      />
      <Button
        label={say('clients.add')}
        icon="add"
        variant="outlined"
        compact
        onPress={() => setIsAdding(true)}
      />
    </Row>
  );

  return (
    <>
      <ListScreen
        title={say('clients.title')}
        subtitle={say('clients.subtitle')}
        query={clients}
        tabs={
          hasChoices && (
            <CountedTabs
              label={say('clients.title')}
              options={tabs}
              value={standing}
              onChange={setStanding}
            />
          )
        }
        header={
          <>
            {hasChoices && (
              <SearchBar label={say('clients.search')} value={search} onSearch={setSearch}>
                {isDesktop && waysToAdd}
              </SearchBar>
            )}
            {standing === 'uninvited' ? (
              <AppText variant="small" color="body">
                {say('clients.inviteAll.notice')}
              </AppText>
            ) : (
              !(isDesktop && hasChoices) && waysToAdd
            )}
          </>
        }
        footer={
          standing === 'uninvited' &&
          !search &&
          counts &&
          counts.invitable > 0 && <InviteAllButton count={counts.invitable} />
        }
        empty={{
          icon: isFiltered ? 'search-outline' : 'people-outline',
          title: say(nothing),
          message: say(`${nothing}.message`),
        }}
        renderItem={(client) => (
          <Card onPress={() => navigate('Client', { clientId: client.id })} style={{ flexGrow: 1 }}>
            <ClientHeading client={client} />
          </Card>
        )}
      />
      {isAdding && <ClientSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
