import { formatMobileNumber } from '@mohar/domain/india/phone';
import type { ReactNode } from 'react';
import { DeskPage, Tab } from '@/components/desk/DeskPage';
import { call, notificationsApi, StatusChip, operationsApi } from '@/components/desk/kit';
import { askFor } from '@/components/desk/RecordForm';
import { Records } from '@/components/desk/Records';
import { change } from '@/components/desk/requests';
import { dayAndTime, inWords, unbroken } from '@/components/desk/words';

const STATES = {
  owed: { label: 'Still trying', tone: 'amber' },
  unconfirmed: { label: 'May have arrived', tone: 'blue' },
  expired: { label: 'Given up', tone: 'red' },
} as const;

function retryMessages(): void {
  askFor(notificationsApi.retryUndelivered, {
    title: 'Try every failed message now',
    message: 'Mohar already tries each one every quarter of an hour while it matters, for 14 days at most.',
    fields: { withUnconfirmed: 'Also repeat those that may have arrived' },
    submitLabel: 'Try now',
    done: 'They are being tried again',
  });
}

function retryJob(jobId: string): Promise<void> {
  return change(call(operationsApi.retryJob, { params: { jobId } }), 'The job is running again');
}

export function FailuresScreen(): ReactNode {
  return (
    <DeskPage subtitle="Ring anyone whose reminder has not reached them">
      <Tab
        name="messages"
        label="Undelivered"
        counts="undelivered"
        action={{ label: 'Try all again', icon: 'refresh', onPress: retryMessages }}
      >
        <Records
          from={notificationsApi.undelivered}
          columns={{
            To: ({ name, phone }) => [name, unbroken(formatMobileNumber(phone))],
            Message: ({ title, channel, error }) => [title, `${inWords(channel)}: ${error ?? 'no answer'}`],
            Since: ({ failingSince }) => dayAndTime(failingSince),
            State: ({ state }) => <StatusChip {...STATES[state]} />,
          }}
          empty={['Everything has gone out', 'A mail or SMS that your provider refuses appears here.']}
        />
      </Tab>
      <Tab name="jobs" label="Failed jobs" counts="failedJobs">
        <Records
          from={operationsApi.failedJobs}
          columns={{
            Job: ({ name, error }) => [inWords(name), error],
            Tries: ({ attempts }) => attempts,
            'Next try': ({ nextTryAt }) => (nextTryAt ? dayAndTime(nextTryAt) : 'None'),
          }}
          actions={({ id }) => [{ label: 'Run again', onPress: () => retryJob(id) }]}
          empty={['No job has failed', 'Background work that fails is tried again for about a day.']}
        />
      </Tab>
    </DeskPage>
  );
}
