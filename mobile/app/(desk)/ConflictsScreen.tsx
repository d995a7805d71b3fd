import { formatDay } from '@mohar/domain/india/dates';
import type { ReactNode } from 'react';
import { assignAction } from '@/components/desk/assign';
import { DeskPage, Tab } from '@/components/desk/DeskPage';
import { conflictsApi, StatusChip } from '@/components/desk/kit';
import { askFor } from '@/components/desk/RecordForm';
import { Records } from '@/components/desk/Records';
import type { RowOf } from '@/components/desk/requests';
import { inWords, unbroken } from '@/components/desk/words';

const DECISIONS: Record<string, string> = {
  accepted: 'Accept',
  namesake: 'Only a namesake',
  declined: 'Decline',
};
const BARS = { conflict: 'A conflict of interest', credential: 'Lacks the credential' };

function decide({ id, opponent, mark, decision }: RowOf<typeof conflictsApi.list>): void {
  askFor(conflictsApi.decide, {
    params: { reviewId: id },
    title: `${opponent.name} against ${mark}`,
    message: 'The client cannot pay until you decide. Neither client is told who the other is.',
    fields: {
      decision: {
        label: 'Decision',
        hint: 'A namesake only shares a client’s name. That accepts the work too.',
        wordOption: (option) => DECISIONS[option] ?? option,
      },
    },
    values: { decision, ifUndecided: !decision },
    done: 'Your decision is recorded',
  });
}

function Reviews({ waitingOnly }: { waitingOnly?: boolean }): ReactNode {
  return (
    <Records
      from={conflictsApi.list}
      query={{ waitingOnly }}
      columns={{
        Client: ({ opponent }) => [opponent.name, opponent.businessName],
        Against: ({ mark, applicationNo, proprietor }) => [
          mark,
          [applicationNo ? `Application ${applicationNo}` : 'A notice', proprietor]
            .filter(Boolean)
            .join(' · '),
        ],
        'Other client': ({ otherSide }) =>
          otherSide
            .map(({ name, businessName }) => (businessName ? `${name} (${businessName})` : name))
            .join(', '),
        'Last day': ({ opposeBy }) => opposeBy && unbroken(formatDay(opposeBy)),
        Decision: ({ decision }) => (
          <StatusChip label={inWords(decision ?? 'waiting')} tone={decision ? 'grey' : 'amber'} />
        ),
      }}
      actions={(review) => [{ label: review.decision ? 'Change' : 'Decide', onPress: () => decide(review) }]}
      empty={['No conflict to decide', 'You are e-mailed when one client wants to act against another.']}
    />
  );
}

export function ConflictsScreen(): ReactNode {
  return (
    <DeskPage subtitle="Where one client stands against another">
      <Tab name="waiting" label="To decide" counts="conflicts">
        <Reviews waitingOnly />
      </Tab>
      <Tab name="misassigned" label="To reassign" counts="misassigned">
        <Records
          from={conflictsApi.misassigned}
          columns={{
            Work: ({ title }) => title,
            Expert: ({ expertName }) => expertName,
            Why: ({ reason }) => BARS[reason],
          }}
          actions={(work) => {
            const [, kind = '', id = ''] = work.link.split('/');
            return [assignAction(kind, { ...work, id })];
          }}
          empty={[
            'Every expert may hold their work',
            'This can change, as when a client adds a mark that another is opposing.',
          ]}
        />
      </Tab>
      <Tab name="all" label="All conflicts">
        <Reviews />
      </Tab>
    </DeskPage>
  );
}
