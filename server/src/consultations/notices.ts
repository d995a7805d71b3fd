import { isStaff } from '@mohar/domain/access/permissions';
import { callLink, CALLS_LINK, type Setback } from '@mohar/domain/consultations/status';
import { explainSetback } from '@mohar/domain/consultations/wording';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { phrase } from '@mohar/domain/wording/phrase';
import { describeUser } from '../accounts/users';
import { type Notice, notifyAll } from '../notifications/notify';
import type { Work } from '../platform/work';
import { slotTime } from '../ports/sms';
import type { CallRow, Participant } from './find-consultations';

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
    title: phrase(handedOver && !isExpert ? 'calls.handedOver.title' : 'calls.booked.title', {
      name: otherName,
    }),
    body: phrase('calls.booked.body', { at: call.startsAt.toISOString() }),
    mail: true,
  }));
}

export function tellOfMove(work: Work, call: CallRow, from: Date): Promise<void> {
  return tellBoth(work, [call], ({ otherName }) => ({
    title: phrase('calls.moved.title', { name: otherName }),
    body: phrase('calls.moved.body', { at: call.startsAt.toISOString(), from: from.toISOString() }),
    mail: true,
  }));
}

export function remindOfCalls(work: Work, calls: CallRow[]): Promise<void> {
  return tellBoth(work, calls, ({ call, otherName }) => ({
    title: phrase('calls.reminder.title', { name: otherName, at: call.startsAt.toISOString() }),
    body: phrase('calls.reminder.body'),
    sms: { template: 'call', values: [otherName, slotTime(call.startsAt)] },
  }));
}

export async function tellOfWaiting(work: Work, call: CallRow, waiting: Participant): Promise<void> {
  const { name } = await describeUser(work, waiting.id);
  return tellBoth(work, [call], ({ isExpert }) =>
    isExpert === isStaff(waiting)
      ? null
      : {
          title: phrase('calls.waiting.title', { name }),
          body: phrase('calls.waiting.body'),
          // A weak signal makes a phone rejoin again and again.
          onceKey: `call-waiting:${call.id}:${Math.floor(work.now.getTime() / MINUTE_MS)}`,
        },
  );
}

export function tellOfSetback(work: Work, call: CallRow, setback: Setback): Promise<void> {
  return tellBoth(work, [call], ({ isExpert, otherName }) =>
    setback === (isExpert ? 'expert_cancelled' : 'client_cancelled')
      ? null
      : {
          title: phrase('calls.ended.title', { name: otherName, status: call.status }),
          body: phrase('calls.ended.body', {
            at: call.startsAt.toISOString(),
            reason: explainSetback(setback, call, isExpert),
          }),
          // The thread, and the call with it, may since have gone to another expert.
          link: isExpert ? CALLS_LINK : callLink(call.id),
          onceKey: `call-setback:${call.id}`,
          mail: true,
        },
  );
}
