import { roomEvents, type Seat } from '@mohar/domain/consultations/room-contract';
import { emptiedRoomClosesAt, occupiedRoomClosesAt } from '@mohar/domain/consultations/timing';
import type { Updateable } from 'kysely';
import { publish } from '../platform/realtime';
import type { SocketCaller } from '../platform/sockets';
import type { Consultations } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { changeConsultation } from './change-consultation';
import { type CallRow, lockCallFor, lockCalls } from './find-consultations';
import { tellOfWaiting } from './notices';
import { requireOpenRoom } from './room-pass';

function arrivalOf(call: CallRow, userId: string): 'clientJoinedAt' | 'expertJoinedAt' {
  return userId === call.userId ? 'clientJoinedAt' : 'expertJoinedAt';
}

async function readSeats({ db }: Work, call: CallRow): Promise<Seat[]> {
  const seats = await db
    .selectFrom('roomSeats')
    .select(['userId', 'seatId'])
    .where('consultationId', '=', call.id)
    .execute();
  // One side always makes the offer, so two offers never cross.
  return seats.map((seat) => ({ ...seat, offers: seat.userId === call.expertId }));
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

/** Each person has one seat, so joining from a second device takes it from the first. */
export function takeSeat(
  { work, actor, connectionId }: SocketCaller,
  roomName: string,
  seatId: string,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const call = await lockCallFor(work, actor, { roomName });
    requireOpenRoom(call, work.now);
    await work.db
      .insertInto('roomSeats')
      .values({ consultationId: call.id, userId: actor.id, seatId, connectionId })
      .onConflict((held) => held.columns(['consultationId', 'userId']).doUpdateSet({ seatId, connectionId }))
      .execute();
    const arrival = arrivalOf(call, actor.id);
    await changeConsultation(work, call.id, {
      status: 'live',
      roomClosesAt: occupiedRoomClosesAt(call),
      [arrival]: call[arrival] ?? work.now,
    });
    const seats = await publishSeats(work, call);
    if (seats.length === 1 && !call.connectedAt) await tellOfWaiting(work, call, actor.id);
  });
}

/** Only now is a call had, and a bought one spent: two people whom the network kept apart lose nothing. */
export function markConnected({ work, connectionId }: SocketCaller, seatId: string): Promise<void> {
  return inTransaction(work, async (work) => {
    const [call] = await lockCallsSeatedAt(work, { connectionId, seatId });
    if (!call || call.connectedAt || (await readSeats(work, call)).length < 2) return;
    const connectedAt = work.now;
    await changeConsultation(work, call.id, {
      connectedAt,
      roomClosesAt: occupiedRoomClosesAt({ ...call, connectedAt }),
    });
  });
}

/** Gives up the seat that hung up or, with none named, every seat of a socket that has closed. */
export function leaveSeats({ work, actor, connectionId }: SocketCaller, hungUp?: string): Promise<void> {
  return inTransaction(work, async (work) => {
    for (const call of await lockCallsSeatedAt(work, { connectionId, seatId: hungUp })) {
      const { numDeletedRows } = await work.db
        .deleteFrom('roomSeats')
        .where((where) => where.and({ consultationId: call.id, connectionId }))
        .executeTakeFirst();
      // The room may have closed, or another device taken the seat, while this waited for the lock.
      if (!numDeletedRows) continue;
      const isEmpty = (await publishSeats(work, call, hungUp)).length === 0;
      await changeConsultation(work, call.id, {
        status: call.status,
        // Looking in before the start and leaving again does not count as having come.
        ...(work.now < call.startsAt && { [arrivalOf(call, actor.id)]: null }),
        ...(isEmpty && emptied(call, work.now)),
      });
    }
  });
}

function emptied(call: CallRow, now: Date): Updateable<Consultations> {
  const roomClosesAt = emptiedRoomClosesAt(call, now);
  const hasStarted = now >= call.startsAt;
  if (call.connectedAt) return { roomClosesAt, status: hasStarted ? 'done' : 'live' };
  return { roomClosesAt, status: hasStarted ? 'live' : 'booked' };
}
