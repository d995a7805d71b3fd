import { DATE_KINDS, DOCKET_PERIODS, type DocketFilters, docketFilters } from '@mohar/domain/docket/filters';
import { peopleAt } from '@mohar/domain/teams/people-at';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { CountedTabs, IconButton, SearchBar } from '@/components/common';
import { DateField, FormSheet, SelectField } from '@/components/form';
import { useTeam } from '@/hooks/useTeam';

interface Props {
  filters: DocketFilters;
  onChange: (filters: DocketFilters) => void;
}

export function DocketPeriods({ filters, onChange }: Props): ReactNode {
  const { period = null, from, to } = filters;
  return (
    <CountedTabs
      label={say('teams.docket.period')}
      options={[
        { value: null, label: say((from ?? to) ? 'teams.docket.chosenDays' : 'teams.docket.anyDay') },
        ...DOCKET_PERIODS.map((value) => ({ value, label: say(`teams.docket.period.${value}`) })),
      ]}
      value={period}
      onChange={(period) => onChange({ ...filters, period, from: null, to: null })}
    />
  );
}

export function DocketFilterBar({ filters, onChange, children }: Props & { children: ReactNode }): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const people = peopleAt(useTeam().data?.desks ?? []).map(({ id, name }) => ({ value: id, label: name }));
  const { personId, client, kind, from, to } = filters;
  const kinds = DATE_KINDS.map((value) => ({ value, label: say(`teams.docket.kind.${value}`) }));
  return (
    <>
      <SearchBar
        label={say('teams.docket.client')}
        value={client ?? undefined}
        onSearch={(client) => onChange({ ...filters, client })}
      >
        <IconButton
          icon="options-outline"
          label={say('teams.docket.more')}
          variant="outlined"
          badge={[personId, kind, from ?? to].filter(Boolean).length}
          onPress={() => setIsChoosing(true)}
        />
        {children}
      </SearchBar>
      {isChoosing && (
        <FormSheet
          title={say('teams.docket.more')}
          submitLabel={say('teams.docket.apply')}
          schema={docketFilters}
          defaultValues={filters}
          onSubmit={(chosen) => onChange((chosen.from ?? chosen.to) ? { ...chosen, period: null } : chosen)}
          onClose={() => setIsChoosing(false)}
        >
          {(form) => (
            <>
              {people.length > 1 && (
                <SelectField
                  form={form}
                  name="personId"
                  label={say('teams.docket.person')}
                  options={people}
                  optional
                />
              )}
              <SelectField
                form={form}
                name="kind"
                label={say('teams.docket.kind')}
                options={kinds}
                optional
              />
              <DateField form={form} name="from" label={say('teams.firstDay')} optional />
              <DateField form={form} name="to" label={say('teams.lastDay')} optional />
            </>
          )}
        </FormSheet>
      )}
    </>
  );
}
