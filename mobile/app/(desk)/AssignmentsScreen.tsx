import { formatDay } from '@mohar/domain/india/dates';
import type { ReactNode } from 'react';
import { assignAction } from '@/components/desk/assign';
import { DeskPage, Tab } from '@/components/desk/DeskPage';
import {
  CallStatusChip,
  consultationsApi,
  describeNature,
  docketApi,
  mattersApi,
  MatterStatusChip,
  watchesApi,
} from '@/components/desk/kit';
import { Records } from '@/components/desk/Records';
import { useAttention } from '@/components/desk/requests';
import { dayAndTime, inWords, unbroken } from '@/components/desk/words';

function Matters({ unassigned }: { unassigned?: boolean }): ReactNode {
  return (
    <Records
      from={mattersApi.listAll}
      query={{ unassigned }}
      searchBy="Title, number or client"
      columns={{
        Matter: (matter) => [
          matter.title,
          [describeNature(matter), matter.applicationNo].filter(Boolean).join(' · '),
        ],
        Client: ({ clientName }) => clientName,
        Opened: ({ createdAt }) => dayAndTime(createdAt),
        Status: (matter) => <MatterStatusChip matter={matter} />,
        Expert: ({ expertName, isTracked }) => [
          expertName ?? 'Nobody',
          isTracked && 'The firm is not acting',
        ],
      }}
      actions={(matter) => [assignAction('matters', matter)]}
      empty={[
        unassigned ? 'Every paid matter has an expert' : 'No matters yet',
        'A matter appears here once it is paid for.',
      ]}
    />
  );
}

function Watches({ unassigned }: { unassigned?: boolean }): ReactNode {
  return (
    <Records
      from={watchesApi.listAll}
      query={{ unassigned }}
      searchBy="Mark or client"
      columns={{
        Watch: ({ subject, kind }) => [subject, inWords(kind)],
        Client: ({ clientName }) => clientName,
        'Paid until': ({ endsOn, active }) => [formatDay(endsOn), !active && 'Ended'],
        Expert: ({ expert }) => expert?.name ?? 'Nobody',
      }}
      actions={(watch) => [
        assignAction('watches', { ...watch, title: watch.subject, expertId: watch.expert?.id }),
      ]}
      empty={['No watches', 'They appear here once clients start them.']}
    />
  );
}

export function AssignmentsScreen(): ReactNode {
  const hasUnwatched = Boolean(useAttention().data?.unwatched?.count);
  return (
    <DeskPage subtitle="Who holds each matter, watch and call">
      <Tab name="unassigned" label="Unassigned" counts="unassigned">
        <Matters unassigned />
      </Tab>
      {hasUnwatched && (
        <Tab name="unwatched" label="Unassigned watches" counts="unwatched">
          <Watches unassigned />
        </Tab>
      )}
      <Tab name="overdue" label="Overdue" counts="overdue">
        <Records
          from={docketApi.listOverdue}
          columns={{
            Matter: ({ matter }) => [matter.title, matter.clientName],
            Deadline: ({ title }) => title,
            'Was due': ({ dueOn }) => unbroken(formatDay(dueOn)),
            Expert: ({ expertName }) => expertName ?? 'Nobody',
          }}
          actions={({ matter, expertId }) => [assignAction('matters', { ...matter, expertId })]}
          empty={['Nothing is overdue', 'A missed deadline stays here until its expert closes it.']}
        />
      </Tab>
      <Tab name="all" label="All matters">
        <Matters />
      </Tab>
      <Tab name="watches" label="Watches">
        <Watches />
      </Tab>
      <Tab name="calls" label="Calls">
        <Records
          from={consultationsApi.listAll}
          query={{ period: 'upcoming' }}
          columns={{
            Client: ({ client, topic }) => [client.name, topic],
            Starts: ({ startsAt }) => dayAndTime(startsAt),
            Status: ({ status }) => <CallStatusChip status={status} />,
            Expert: ({ expert, matterTitle }) => [expert.name, matterTitle && `Goes with ${matterTitle}`],
          }}
          actions={(call) => [
            !call.matterId &&
              assignAction('calls', {
                ...call,
                title: `${call.client.name}’s call`,
                expertId: call.expert.id,
              }),
          ]}
          empty={['No call is booked', 'Calls that are still to come appear here.']}
        />
      </Tab>
    </DeskPage>
  );
}
