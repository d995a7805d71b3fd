import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';
import { bookConsultation } from '@mohar/server/src/consultations/book-consultation';
import { leaveSeats, markConnected, takeSeat } from '@mohar/server/src/consultations/room-seats';
import type { SocketCaller } from '@mohar/server/src/platform/sockets';
import { buy } from '../acts/buy';
import { talk } from '../acts/talk';
import { daysAgo, type Stage, type Story } from '../stage';

/** A bought call that was held. The upcoming one belongs to the objected trademark. */
export async function* consultations(stage: Stage): Story {
  const { owner, expert } = stage.people;
  yield daysAgo(stage, 19, '20:10');
  await buy(stage, owner, { grants: 'call', variant: 'half_hour' });
  const { roomName, startsAt, threadId } = await bookConsultation(stage, owner.id, {
    startsAt: daysAgo(stage, 17, '15:00').toISOString(),
    topic: 'Letting a franchise use our name',
  });

  yield startsAt;
  const callers = [owner, expert].map((actor): SocketCaller => ({
    work: stage,
    actor,
    connectionId: crypto.randomUUID(),
    send: () => undefined,
  }));
  for (const caller of callers) {
    await takeSeat(caller, roomName, caller.connectionId);
    await markConnected(caller, caller.connectionId);
  }

  yield addMilliseconds(startsAt, 26 * MINUTE_MS);
  for (const caller of callers) await leaveSeats(caller);
  yield* talk(stage, { threadId, owner, expert }, [
    [
      'expert',
      'To sum up: put the licence in writing, keep the right to check quality, and keep the mark in your own name.',
    ],
    ['owner', 'Very clear. Thank you, Meera.'],
  ]);
}
