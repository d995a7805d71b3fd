import { GROUP_LABELS, RENEWAL_GROUPS, type RenewalGroup } from '@mohar/domain/renewals/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, CountedTabs, type EmptyStateProps, ListScreen, Row, SearchBar } from '@/components/common';
import { RegistrationCard } from '@/components/renewals/RegistrationCard';
import { useRegistrations } from '@/hooks/useRenewals';
import { useResponsive } from '@/hooks/useResponsive';
import { navigate } from '@/lib/navigation/navigate';

const NOTHING_YET: EmptyStateProps = {
  icon: 'refresh-circle-outline',
  title: 'No registrations yet',
  message:
    'What you register through Mohar appears here. Add any that you obtained elsewhere, and we will remind you before they expire.',
  action: { label: 'See renewal prices', onPress: () => navigate('Packages', { service: 'renewal' }) },
};

const NO_MATCH: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No registration matches',
  message: 'Try part of the title or number, or look under All.',
};

export default function RenewalsScreen(): ReactNode {
  const { isDesktop } = useResponsive();
  const [search, setSearch] = useState('');
  const [group, setGroup] = useState<RenewalGroup>();
  const registrations = useRegistrations({ group, search });
  const { counts = [], today } = registrations.data ?? {};
  const isFiltered = Boolean(search || group);
  const hasChoices = isFiltered || counts.length > 0;

  const tabs = [
    { value: undefined, label: 'All', count: counts.reduce((total, { count }) => total + count, 0) },
    ...RENEWAL_GROUPS.map((value) => ({
      value,
      label: GROUP_LABELS[value],
      count: counts.find((each) => each.group === value)?.count ?? 0,
    })).filter(({ value, count }) => count > 0 || value === group),
  ];
  const waysToAdd = (
    <Row gap="sm" wrap>
      <Button
        label="Add a registration"
        icon="add"
        compact={isDesktop}
        onPress={() => navigate('AddRegistration')}
        style={!isDesktop && styles.way}
      />
      <Button
        label="Import"
        icon="cloud-upload-outline"
        variant="outlined"
        compact={isDesktop}
        onPress={() => navigate('ImportPortfolio')}
        style={!isDesktop && styles.way}
      />
    </Row>
  );

  return (
    <ListScreen
      title="Renewals"
      subtitle="Keep your rights in force"
      query={registrations}
      tabs={hasChoices && <CountedTabs label="When due" options={tabs} value={group} onChange={setGroup} />}
      header={
        <>
          {!(isDesktop && hasChoices) && waysToAdd}
          {hasChoices && (
            <SearchBar label="Search by title or number" value={search} onSearch={setSearch}>
              {isDesktop && waysToAdd}
            </SearchBar>
          )}
        </>
      }
      groupOf={group ? undefined : (registration) => GROUP_LABELS[registration.group]}
      empty={isFiltered ? NO_MATCH : NOTHING_YET}
      renderItem={(registration) => today && <RegistrationCard registration={registration} today={today} />}
    />
  );
}

const styles = StyleSheet.create({ way: { flexGrow: 1 } });
