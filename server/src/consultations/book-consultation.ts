import type { consultationsApi } from '@mohar/domain/consultations/contract';
import { calendarsFreeAt } from '@mohar/domain/consultations/slots';
import { callLink } from '@mohar/domain/consultations/status';
import { endOf, lateAt } from '@mohar/domain/consultations/timing';
import { UNTITLED_CALL } from '@mohar/domain/consultations/wording';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict } from '@mohar/domain/contract/refusal';
import { phrase, word } from '@mohar/domain/wording/phrase';
import { requireStaying } from '../accounts/users';
import { lockMatterFor } from '../matters/find-matter';
import { asAccount } from '../platform/access/members';
import { markStale } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';
import { assignThread, findThreadFor, openThread, renameThread, type Thread } from '../threads/threads';
import {
  allConsultants,
  type ExpertCalendar,
  type Experts,
  expertsToCall,
  lockCalendars,
  readCalendars,
} from './calendars';
import { publishConsultation } from './change-consultation';
import { lockThreadsOfCredits, spendCredit } from './credits';
import type { CallRow } from './find-consultations';
import { readEntitlement } from './find-openings';
import { tellOfBooking } from './notices';

type Booking = InputOf<typeof consultationsApi.book>['body'];
type NewCall = Pick<CallRow, 'id' | 'userId' | 'expertId' | 'matterId' | 'topic' | 'startsAt'>;

export function bookConsultation(work: Work, userId: string, booking: Booking): Promise<CallRow> {
  const { matterId = null, topic = null } = booking;
  const startsAt = new Date(booking.startsAt);
  return inTransaction(work, async (work) => {
    const matter = matterId ? await lockMatterFor(work, asAccount(userId), matterId) : null;
    if (!matter) await lockThreadsOfCredits(work, userId);
    await lockCalendars(work);
    await requireStaying(work, userId);

    // A request sent again because its reply was lost finds its own booking.
    const repeated = await work.db
      .selectFrom('consultations')
      .selectAll()
      .where((where) => where.and({ userId, startsAt, status: 'booked' }))
      .executeTakeFirst();
    if (repeated?.matterId === matterId) return repeated;

    const { obstacle, credit } = await readEntitlement(work, userId, matter);
    if (obstacle) throw conflict(obstacle, phrase(`calls.obstacle.${obstacle}`));
    const earlierThread = credit?.threadId
      ? await findThreadFor(work, asAccount(userId), credit.threadId)
      : undefined;
    const findFree = async (experts: Experts): Promise<ExpertCalendar[]> =>
      calendarsFreeAt(await readCalendars(work, experts, userId), startsAt, work.now);
    let free = await findFree(expertsToCall(matter?.expertId ?? null, earlierThread?.expertId));
    // Whoever offered this time may have taken on more work since.
    if (free.length === 0 && !matter) free = await findFree(allConsultants);
    const expertId = chooseExpert(free, earlierThread);

    const wanted = { id: crypto.randomUUID(), userId, expertId, matterId, topic, startsAt };
    const call = await addConsultation(
      work,
      wanted,
      matter?.threadId ?? (await threadOfItsOwn(work, wanted, earlierThread)),
    );
    if (credit) await spendCredit(work, credit, call);
    return call;
  });
}

/** Stores a call and tells both people, whatever the expert's hours. */
export async function addConsultation(work: Work, wanted: NewCall, threadId: string): Promise<CallRow> {
  const call = await work.db
    .insertInto('consultations')
    .values({
      changedBy: work.caller?.id,
      ...wanted,
      threadId,
      status: 'booked',
      endsAt: endOf(wanted),
      roomClosesAt: lateAt(wanted),
      bookedAt: work.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishConsultation(work, call);
  await tellOfBooking(work, call);
  return call;
}

/** The expert who already knows the question, or else the one with the fewest calls ahead. */
function chooseExpert(free: ExpertCalendar[], earlierThread: Thread | undefined): string {
  const chosen =
    free.find(({ expertId }) => expertId === earlierThread?.expertId) ??
    free.sort((one, other) => one.taken.length - other.taken.length)[0];
  if (!chosen) throw conflict('slot_taken', phrase('calls.slotTaken'));
  return chosen.expertId;
}

async function threadOfItsOwn(
  work: Work,
  { id, userId, expertId, topic }: NewCall,
  earlier: Thread | undefined,
): Promise<string> {
  const subject = { title: topic ?? earlier?.title ?? word(UNTITLED_CALL), link: callLink(id) };
  if (!earlier)
    return (await openThread(work, { kind: 'consultation', clientId: userId, expertId, ...subject })).id;
  await renameThread(work, earlier.id, subject);
  await assignThread(work, earlier.id, expertId);
  await markStale(work, [userId, expertId], 'threads');
  return earlier.id;
}
