import { isStaff } from '@mohar/domain/access/permissions';
import { tally } from '@mohar/domain/consultations/attendance';
import { roomEvents, type Seat } from '@mohar/domain/consultations/room-contract';
import { emptiedRoomClosesAt, occupiedRoomClosesAt } from '@mohar/domain/consultations/timing';
import { conflict } from '@mohar/domain/contract/refusal';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Membership } from '../accounts/memberships';
import { nameOf, namesStaff } from '../platform/access/visible-to';
import { publish } from '../platform/realtime';
import type { SocketCaller } from '../platform/sockets';
import { inTransaction, type Work } from '../platform/work';
import { changeConsultation } from './change-consultation';
import { type CallRow, lockCallFor, lockCalls, type Participant } from './find-consultations';
import { tellOfWaiting } from './notices';
import { requireOpenRoom } from './room-pass';

function arrival(call: CallRow, person: Participant, now: Date): Partial<CallRow> {
  const came = isStaff(person)
    ? { expertJoinedAt: call.expertJoinedAt ?? now, expertSeatedSince: now }
    : { clientJoinedAt: call.clientJoinedAt ?? now };
  return { ...tally(call, now), speakingSince: null, ...came };
}

function departure(call: CallRow, person: Participant, now: Date): Partial<CallRow> {
  const counted = { ...tally(call, now), speakingSince: null };
  if (!isStaff(person)) return counted;
  // An expert who looks in before the start and leaves again has not come.
  return {
    ...counted,
    expertSeatedSince: null,
    expertJoinedAt: now < call.startsAt ? null : call.expertJoinedAt,
  };
}

/** The firm's side always makes the offer, so two offers never cross. */
function readSeats({ db }: Work, call: CallRow): Promise<Seat[]> {
  return db
    .selectFrom('roomSeats')
    .select(['userId', 'seatId', namesStaff('userId').as('offers')])
    .where('consultationId', '=', call.id)
    .execute();
}

async function requireSeatFree({ db }: Work, call: CallRow, person: Participant): Promise<void> {
  const colleague = await db
    .selectFrom('roomSeats')
    .select(nameOf('userId').$notNull().as('name'))
    .where('consultationId', '=', call.id)
    .where('userId', '<>', person.id)
    .where(namesStaff('userId'), '=', isStaff(person))
    .executeTakeFirst();
  if (colleague) throw conflict('seat_taken', phrase('people.seatTaken', colleague));
}

async function publishSeats(work: Work, call: CallRow, hungUp: string | null = null): Promise<Seat[]> {
  const seats = await readSeats(work, call);
  await publish(work, [call.userId, call.expertId], roomEvents.seats, {
    roomName: call.roomName,
    seats,
    hungUp,
  });
  return seats;
}

function lockCallsSeatedAt(work: Work, seat: { connectionId: string; seatId?: string }): Promise<CallRow[]> {
  const seated = work.db
    .selectFrom('roomSeats')
    .select('consultationId')
    .where((where) => where.and(seat));
  return lockCalls(work).where('id', 'in', seated).execute();
}

/** Each side has one seat, and joining from a second device takes it from the first. */
export function takeSeat(
  { work, actor, connectionId }: SocketCaller,
  roomName: string,
  seatId: string,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const call = await lockCallFor(work, actor, { roomName });
    requireOpenRoom(call, work.now);
    await requireSeatFree(work, call, actor);
    await work.db
      .insertInto('roomSeats')
      .values({ consultationId: call.id, userId: actor.id, seatId, connectionId })
      .onConflict((held) => held.columns(['consultationId', 'userId']).doUpdateSet({ seatId, connectionId }))
      .execute();
    await changeConsultation(work, call.id, {
      status: 'live',
      roomClosesAt: occupiedRoomClosesAt(call),
      ...arrival(call, actor, work.now),
    });
    const seats = await publishSeats(work, call);
    if (seats.length === 1) await tellOfWaiting(work, call, actor);
  });
}

/** Time counts only from here: two people whom the network kept apart lose nothing. */
export function markConnected({ work, connectionId }: SocketCaller, seatId: string): Promise<void> {
  return inTransaction(work, async (work) => {
    const [call] = await lockCallsSeatedAt(work, { connectionId, seatId });
    if (!call || call.speakingSince || (await readSeats(work, call)).length < 2) return;
    const connectedAt = call.connectedAt ?? work.now;
    await changeConsultation(work, call.id, {
      connectedAt,
      speakingSince: work.now,
      roomClosesAt: occupiedRoomClosesAt({ ...call, connectedAt }),
    });
  });
}

/** Gives up the seat that hung up or, with none named, every seat of a socket that has closed. */
export function leaveSeats(
  { work, actor, connectionId }: Pick<SocketCaller, 'work' | 'connectionId'> & { actor: Participant },
  hungUp?: string,
): Promise<void> {
  return inTransaction(work, async (work) => {
    for (const call of await lockCallsSeatedAt(work, { connectionId, seatId: hungUp })) {
      const { numDeletedRows } = await work.db
        .deleteFrom('roomSeats')
        .where((where) => where.and({ consultationId: call.id, connectionId }))
        .executeTakeFirst();
      // The room may have closed, or another device taken the seat, while this waited for the lock.
      if (!numDeletedRows) continue;
      const isEmpty = (await publishSeats(work, call, hungUp)).length === 0;
      const left = departure(call, actor, work.now);
      await changeConsultation(work, call.id, {
        ...left,
        ...(isEmpty && emptied({ ...call, ...left }, work.now)),
      });
    }
  });
}

/** Hangs up for someone who has left the account or desk, so that the other side drops their picture too. */
export async function unseat(work: Work, { holderId, personId }: Membership): Promise<void> {
  const seats = await work.db
    .selectFrom('roomSeats as seat')
    .innerJoin('consultations as call', 'call.id', 'consultationId')
    .innerJoin('users', 'users.id', 'seat.userId')
    .select(['connectionId', 'seatId', 'users.id', 'role'])
    .where('seat.userId', '=', personId)
    .where((where) => where.or({ 'call.userId': holderId, 'call.expertId': holderId }))
    .execute();
  for (const { connectionId, seatId, ...actor } of seats)
    await leaveSeats({ work, actor, connectionId }, seatId);
}

function emptied(call: CallRow, now: Date): Partial<CallRow> {
  const roomClosesAt = emptiedRoomClosesAt(call, now);
  if (call.isHeld) return { roomClosesAt, status: 'done' };
  return { roomClosesAt, status: now >= call.startsAt ? 'live' : 'booked' };
}
