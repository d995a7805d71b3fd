import { callLink, CALLS_LINK, type Setback } from '@mohar/domain/consultations/status';
import { explainSetback, formatCallStart } from '@mohar/domain/consultations/wording';
import { formatTime } from '@mohar/domain/india/dates';
import { type Notice, notifyAll } from '../notifications/notify';
import type { Work } from '../platform/work';
import type { CallRow } from './find-consultations';

interface Reader {
  call: CallRow;
  userId: string;
  isExpert: boolean;
  otherName: string;
}

type Words = Omit<Notice, 'userId' | 'topic' | 'link'> & { link?: string };

async function tellBoth(
  work: Work,
  calls: CallRow[],
  write: (reader: Reader) => Words | null,
): Promise<void> {
  if (calls.length === 0) return;
  const people = await work.db
    .selectFrom('users')
    .select(['id', 'name'])
    .where(
      'id',
      'in',
      calls.flatMap(({ userId, expertId }) => [userId, expertId]),
    )
    .execute();
  const names = new Map(people.map(({ id, name }) => [id, name]));
  const notices = calls.flatMap((call) =>
    [call.userId, call.expertId].flatMap((userId): Notice[] => {
      const isExpert = userId === call.expertId;
      const otherName = names.get(isExpert ? call.userId : call.expertId) ?? '';
      const words = write({ call, userId, isExpert, otherName });
      return words ? [{ userId, topic: 'calls', link: callLink(call.id), ...words }] : [];
    }),
  );
  await notifyAll(work, notices);
}

export function tellOfBooking(
  work: Work,
  call: CallRow,
  { handedOver } = { handedOver: false },
): Promise<void> {
  return tellBoth(work, [call], ({ otherName, isExpert }) => ({
    title: handedOver && !isExpert ? `Your call is now with ${otherName}` : `Call booked with ${otherName}`,
    body: `${formatCallStart(call.startsAt)}. You can join from 5 minutes before.`,
    mail: true,
  }));
}

export function tellOfMove(work: Work, call: CallRow, from: Date): Promise<void> {
  return tellBoth(work, [call], ({ otherName }) => ({
    title: `Call with ${otherName} moved`,
    body: `It is now on ${formatCallStart(call.startsAt)}, instead of ${formatCallStart(from)}.`,
    mail: true,
  }));
}

export function remindOfCalls(work: Work, calls: CallRow[]): Promise<void> {
  return tellBoth(work, calls, ({ call, otherName }) => ({
    title: `Your call with ${otherName} starts at ${formatTime(call.startsAt)}`,
    body: 'Find a quiet place with a good signal. You can join from 5 minutes before.',
    sms: { template: 'call', values: [otherName, formatCallStart(call.startsAt)] },
  }));
}

export function tellOfWaiting(work: Work, call: CallRow, waitingId: string): Promise<void> {
  return tellBoth(work, [call], ({ userId, otherName }) =>
    userId === waitingId
      ? null
      : {
          title: `${otherName} has joined your call`,
          body: 'Open it to join them.',
          onceKey: `call-waiting:${call.id}`,
        },
  );
}

export function tellOfSetback(work: Work, call: CallRow, setback: Setback): Promise<void> {
  return tellBoth(work, [call], ({ isExpert, otherName }) =>
    setback === (isExpert ? 'expert_cancelled' : 'client_cancelled')
      ? null
      : {
          title: `Call with ${otherName} ${call.status}`,
          body: `${formatCallStart(call.startsAt)}. ${explainSetback(setback, call, isExpert)}`,
          // The thread, and the call with it, may since have gone to another expert.
          link: isExpert ? CALLS_LINK : callLink(call.id),
          onceKey: `call-setback:${call.id}`,
          mail: true,
        },
  );
}
