import { roomEvents } from '@mohar/domain/consultations/room-contract';
import { Refusal } from '@mohar/domain/contract/refusal';
import type { DataOf } from '@mohar/domain/contract/socket';
import { addMilliseconds, MINUTE_MS } from '@mohar/domain/india/dates';
import { phrase } from '@mohar/domain/wording/phrase';
import { limitTries } from '../platform/rate-limits';
import { publishById } from '../platform/realtime';
import type { SocketCaller } from '../platform/sockets';
import type { Work } from '../platform/work';

type Relayed = DataOf<typeof roomEvents.relayed>;

const SIGNAL_LIFE_MS = MINUTE_MS;
const MAX_SIGNALS_A_MINUTE = 600;

/** Passes a signal from this socket's seat to the other seat in its room, on whichever server that is. */
export async function relaySignal(
  { work, actor, connectionId }: SocketCaller,
  relayed: Relayed,
): Promise<void> {
  const { consultationId, userId } = await work.db
    .selectFrom('roomSeats as mine')
    .innerJoin('roomSeats as theirs', 'theirs.consultationId', 'mine.consultationId')
    .select(['theirs.consultationId', 'theirs.userId'])
    .where('mine.connectionId', '=', connectionId)
    .where('mine.seatId', '=', relayed.from)
    .where('theirs.seatId', '=', relayed.to)
    .where('theirs.userId', '!=', actor.id)
    .executeTakeFirstOrThrow(
      () => new Refusal(404, { code: 'not_in_room', message: phrase('calls.refused.notInRoom') }),
    );
  await limitTries(work, `room signals ${actor.id}`, MAX_SIGNALS_A_MINUTE, MINUTE_MS);
  const { id } = await work.db
    .insertInto('roomSignals')
    .values({ consultationId, body: JSON.stringify(relayed), sentAt: work.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await publishById(work, [{ personId: userId }], roomEvents.relayed, id);
}

export async function findSignal({ db }: Work, id: string): Promise<Relayed | undefined> {
  const signal = await db.selectFrom('roomSignals').select('body').where('id', '=', id).executeTakeFirst();
  return signal && (JSON.parse(signal.body) as Relayed);
}

/** Signals hold people's network addresses, so none is kept once it has had time to arrive. */
export async function dropOldSignals({ db, now }: Work): Promise<void> {
  await db.deleteFrom('roomSignals').where('sentAt', '<', addMilliseconds(now, -SIGNAL_LIFE_MS)).execute();
}
