import { RENEWAL_GROUPS, type RenewalGroup } from '@mohar/domain/renewals/contract';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Button, CountedTabs, type EmptyStateProps, ListScreen, Row, SearchBar } from '@/components/common';
import { RegistrationCard } from '@/components/renewals/RegistrationCard';
import { useRegistrations } from '@/hooks/useRenewals';
import { useResponsive } from '@/hooks/useResponsive';
import { navigate } from '@/lib/navigation/navigate';

export default function RenewalsScreen(): ReactNode {
  const { isDesktop } = useResponsive();
  const [search, setSearch] = useState('');
  const [group, setGroup] = useState<RenewalGroup>();
  const registrations = useRegistrations({ group, search });
  const { counts = [], today } = registrations.data ?? {};
  const isFiltered = Boolean(search || group);
  const hasChoices = isFiltered || counts.length > 0;

  const tabs = [
    {
      value: undefined,
      label: say('common.all'),
      count: counts.reduce((total, { count }) => total + count, 0),
    },
    ...RENEWAL_GROUPS.map((value) => ({
      value,
      label: say(`renewals.group.${value}`),
      count: counts.find((each) => each.group === value)?.count ?? 0,
    })).filter(({ value, count }) => count > 0 || value === group),
  ];
  const nothingYet: EmptyStateProps = {
    icon: 'refresh-circle-outline',
    title: say('renewals.none'),
    message: say('renewals.none.hint'),
    action: {
      label: say('renewals.none.prices'),
      onPress: () => navigate('Packages', { service: 'renewal' }),
    },
  };
  const noMatch: EmptyStateProps = {
    icon: 'search-outline',
    title: say('renewals.noMatch'),
    message: say('renewals.noMatch.hint'),
  };
  const waysToAdd = (
    <Row gap="xs" justify="space-between" wrap>
      <Button
        label={say('tracking.add', { status: 'registered' })}
        icon="add"
        variant={hasChoices ? 'text' : 'primary'}
        compact
        onPress={() => navigate('AddRegistration')}
      />
      <Button
        label={say('renewals.import')}
        icon="cloud-upload-outline"
        variant="text"
        compact
        onPress={() => navigate('ImportPortfolio')}
      />
    </Row>
  );

  return (
    <ListScreen
      title={say('screens.Renewals')}
      subtitle={say('menu.hint.Renewals')}
      query={registrations}
      tabs={
        hasChoices && (
          <CountedTabs label={say('renewals.whenDue')} options={tabs} value={group} onChange={setGroup} />
        )
      }
      header={
        <>
          {hasChoices && (
            <SearchBar label={say('matters.search')} value={search} onSearch={setSearch}>
              {isDesktop && waysToAdd}
            </SearchBar>
          )}
          {!(isDesktop && hasChoices) && waysToAdd}
        </>
      }
      groupOf={group ? undefined : (registration) => say(`renewals.group.${registration.group}`)}
      empty={isFiltered ? noMatch : nothingYet}
      renderItem={(registration) => today && <RegistrationCard registration={registration} today={today} />}
    />
  );
}
