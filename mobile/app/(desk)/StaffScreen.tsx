import { formatDay } from '@mohar/domain/india/dates';
import type { ReactNode } from 'react';
import { DeskPage, Tab } from '@/components/desk/DeskPage';
import {
  describeCredential,
  expertsApi,
  SERVICE_LOOKS,
  staffApi,
  StatusChip,
  useUser,
} from '@/components/desk/kit';
import { Records } from '@/components/desk/Records';
import {
  addExpert,
  addStaff,
  arrangeCover,
  correctDetails,
  editExpert,
  endCover,
  handOver,
  joinTeam,
  leaveTeam,
  removeStaff,
} from '@/components/desk/staffForms';
import { contactOf, serviceNames } from '@/components/desk/words';

const OTHERS = [
  ['paralegal', 'Paralegals', 'Add a paralegal', 'Nothing, until they join a team'],
  ['accounts', 'Accounts staff', 'Add accounts staff', 'Transfers, orders, refunds and invoices'],
  ['admin', 'Admins', 'Add an admin', 'The whole desk'],
] as const;

export function StaffScreen(): ReactNode {
  const { id: ownId } = useUser();
  return (
    <DeskPage subtitle="Experts, their teams and the office">
      <Tab name="expert" label="Experts" action={{ label: 'Add an expert', onPress: addExpert }}>
        <Records
          from={expertsApi.list}
          searchBy="Expert’s name"
          columns={{
            Expert: (expert) => [expert.name, describeCredential(expert)],
            Contact: contactOf,
            Services: ({ services, takesNewWork }) => [
              services.length === Object.keys(SERVICE_LOOKS).length
                ? 'Every service'
                : serviceNames(services),
              !takesNewWork && 'Takes no new work',
            ],
            Matters: ({ activeMatters }) => activeMatters,
          }}
          actions={(expert) => [
            { label: 'Edit', onPress: () => editExpert(expert) },
            { label: 'Correct name or e-mail', onPress: () => correctDetails(expert) },
            { label: 'Hand over all work', onPress: () => handOver(expert) },
            expert.activeMatters === 0 && { label: 'Remove', onPress: () => removeStaff(expert) },
          ]}
          empty={['No experts yet', 'Add one for every service before the first client pays.']}
        />
      </Tab>
      {OTHERS.map(([role, label, add, sees]) => (
        <Tab key={role} name={role} label={label} action={{ label: add, onPress: () => addStaff(role, add) }}>
          <Records
            from={staffApi.list}
            query={{ role }}
            columns={{
              Name: ({ id, name }) => [name, id === ownId && 'You'],
              Contact: contactOf,
              Sees: ({ teams }) => teams.map(({ name }) => `${name}’s matters`).join(', ') || sees,
            }}
            actions={(person) => [
              role === 'paralegal' && { label: 'Put on a team', onPress: () => joinTeam(person) },
              ...person.teams.map((team) => ({
                label: `Take off ${team.name}’s team`,
                onPress: () => leaveTeam(person, team),
              })),
              { label: 'Correct name or e-mail', onPress: () => correctDetails(person) },
              person.id !== ownId && { label: 'Remove', onPress: () => removeStaff(person) },
            ]}
            isSettled={() => role !== 'paralegal'}
            empty={['Nobody yet', 'Add someone with the button above.']}
          />
        </Tab>
      ))}
      <Tab name="cover" label="Cover" action={{ label: 'Arrange cover', onPress: arrangeCover }}>
        <Records
          from={staffApi.covers}
          columns={{
            Away: ({ expert }) => expert.name,
            'Covered by': ({ person }) => person.name,
            Days: ({ startsOn, endsOn }) => `${formatDay(startsOn)} to ${formatDay(endsOn)}`,
            State: ({ hasBegun }) => (
              <StatusChip label={hasBegun ? 'Running' : 'To come'} tone={hasBegun ? 'green' : 'blue'} />
            ),
          }}
          actions={(cover) => [{ label: 'End', onPress: () => endCover(cover) }]}
          empty={['Nobody is covering for anyone', 'Experts can also arrange their own cover.']}
        />
      </Tab>
    </DeskPage>
  );
}
