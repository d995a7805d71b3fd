import { id } from '@mohar/domain/contract/fields';
import type { Argument } from '@mohar/domain/drafting/argument-names';
import type { FirmWording } from '@mohar/domain/drafting/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { DeskPage, Tab } from '@/components/desk/DeskPage';
import { call, draftingApi, formatRupees, paperworkApi, QueryState } from '@/components/desk/kit';
import { askFor } from '@/components/desk/RecordForm';
import { changeIfSure, useReply } from '@/components/desk/requests';
import { Table } from '@/components/desk/Table';
import { inWords } from '@/components/desk/words';

type Clause = FirmWording['clauses'][number];
type Authority = FirmWording['authorities'][number];

const clauseName = ({ name }: Clause): string => name.split('.').map(inWords).join(': ');
const argumentName = (argument: string): string => say(`drafting.argument.${argument as Argument}`);

/** Mohar's own cases have short names in place of ids. */
const isFirms = (authority: Authority): boolean => id().isValidSync(authority.id);

function reword(clause: Clause, facts: string[]): void {
  const hint = `[[Double brackets]] mark what the expert must supply. These are filled in from the matter: ${facts.map((fact) => `{${fact}}`).join(' ')}`;
  askFor(draftingApi.setClause, {
    title: clauseName(clause),
    fields: { text: { label: 'Wording', required: true, hint } },
    values: { name: clause.name, text: clause.own ?? clause.standard },
    done: 'New drafts will use your wording',
  });
}

function restore({ name, standard }: Clause): Promise<void> {
  return changeIfSure(
    { title: 'Go back to the standard wording?', message: standard, confirmLabel: 'Restore' },
    () => call(draftingApi.setClause, { body: { name } }),
    'The standard wording is back',
  );
}

function saveAuthority(authority?: Authority): void {
  askFor(draftingApi.setAuthority, {
    title: authority?.citation ?? 'Add an authority',
    fields: {
      ...(!authority && {
        citation: 'Case and citation',
        argument: { label: 'Supports', wordOption: argumentName },
      }),
      proposition: { label: 'What it decides', hint: 'One sentence.', required: true },
    },
    values: authority,
    done: 'The authority is saved',
  });
}

function removeAuthority({ argument, citation }: Authority): Promise<void> {
  return changeIfSure(
    { title: 'Remove this authority?', message: citation, confirmLabel: 'Remove', destructive: true },
    () => call(draftingApi.setAuthority, { body: { argument, citation } }),
    'The authority is removed',
  );
}

function setStamp(values: { state: string; valueInr: number | null }): void {
  askFor(paperworkApi.setStampValue, {
    title: `Stamp in ${values.state}`,
    message: 'An authorisation takes the state of its first owner in India, or else the firm’s.',
    fields: { valueInr: { label: 'Stamp value', hint: 'Left blank, a request names no amount.' } },
    values,
    done: 'The stamp value is saved',
  });
}

export function PapersScreen(): ReactNode {
  const wording = useReply(draftingApi.wording);
  const stamps = useReply(paperworkApi.stampValues);
  return (
    <DeskPage subtitle="The wording of first drafts, and stamps on authorisations">
      <Tab name="clauses" label="Clauses">
        <QueryState query={wording}>
          {({ clauses, facts }) => (
            <Table
              items={clauses}
              columns={{
                Clause: (clause) => [clauseName(clause), clause.own ? 'Your wording' : 'Standard'],
                Wording: ({ own, standard }) => own ?? standard,
              }}
              actions={(clause) => [
                { label: 'Edit', onPress: () => reword(clause, facts) },
                clause.own !== null && { label: 'Restore the standard', onPress: () => restore(clause) },
              ]}
            />
          )}
        </QueryState>
      </Tab>
      <Tab
        name="authorities"
        label="Authorities"
        action={{ label: 'Add an authority', onPress: () => saveAuthority() }}
      >
        <QueryState query={wording}>
          {({ authorities }) => (
            <Table
              items={[...authorities.filter(isFirms), ...authorities.filter((one) => !isFirms(one))]}
              columns={{
                Case: (authority) => [authority.citation, isFirms(authority) ? 'Yours' : 'Built in'],
                Decides: ({ proposition, argument }) => [proposition, `Supports: ${argumentName(argument)}`],
              }}
              actions={(authority) => [
                isFirms(authority) && { label: 'Edit', onPress: () => saveAuthority(authority) },
                isFirms(authority) && { label: 'Remove', onPress: () => removeAuthority(authority) },
              ]}
            />
          )}
        </QueryState>
      </Tab>
      <Tab name="stamps" label="Stamp values">
        <QueryState query={stamps}>
          {({ items }) => (
            <Table
              items={items}
              columns={{
                State: ({ state }) => state,
                Amount: ({ valueInr }) => (valueInr ? formatRupees(valueInr) : 'Not set'),
              }}
              actions={(stamp) => [{ label: 'Set', onPress: () => setStamp(stamp) }]}
            />
          )}
        </QueryState>
      </Tab>
    </DeskPage>
  );
}
