import type { FastifyBaseLogger } from 'fastify';
import { sendAtMostTwice } from '../platform/message-jobs';
import type { MessageChannel } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { endTurn, isTurnFree, takeTurn, type Turn } from './daily-turns';
import { findOwed, forgetDeliveries, holdUntilMorning, markUndelivered } from './deliveries';
import { type Outgoing, findOutgoing, stillMatters, wasReadMeanwhile } from './outgoing';
import { keepOpenNeeds } from './open-needs';

export type Batch = [Outgoing, ...Outgoing[]];

export interface Carrier {
  channel: MessageChannel;
  addressOf(notice: Outgoing): string | null;
  /** Sends one message for all of them. */
  send(to: string, notices: Batch, now: Date): Promise<void>;
}

/** Settles the notices that are no longer worth a message, and gives the rest. */
async function weed(work: Work, channel: MessageChannel, owed: Outgoing[], turn?: Turn): Promise<Outgoing[]> {
  const expired = owed.filter((notice) => !stillMatters(notice, work.now));
  const wanted = owed.filter(
    (notice) => !expired.includes(notice) && !(channel === 'sms' && wasReadMeanwhile(notice, work.now)),
  );
  const open = turn ? await keepOpenNeeds(work, turn.kind, wanted) : wanted;
  const unmet = new Set([...expired, ...open].map(({ id }) => id));
  const met = owed.filter(({ id }) => !unmet.has(id));
  await markUndelivered(work, channel, expired, 'expired');
  await forgetDeliveries(work, channel, met);
  return open;
}

/** A notice with no need goes by itself, at once. One with a need takes along all that wait of its kind. */
export async function deliver(
  work: Work,
  carrier: Carrier,
  log: FastifyBaseLogger,
  id: string,
): Promise<void> {
  const { channel } = carrier;
  const [notice] = await findOutgoing(work, [id]);
  const to = notice && carrier.addressOf(notice);
  if (!to) return forgetDeliveries(work, channel, [{ id }]);
  const kind = notice.needs?.[0]?.kind;
  const turn = kind && { userId: notice.userId, channel, kind };
  if (turn && !(await isTurnFree(work, turn, id))) return holdUntilMorning(work, channel, id);
  const owed = kind ? await findOwed(work, channel, notice.userId, kind) : [notice];
  const [first, ...others] = await weed(work, channel, owed, turn);
  if (!first) return;
  if (turn && !(await takeTurn(work, turn, id))) return holdUntilMorning(work, channel, id);

  const batch: Batch = [first, ...others];
  const isConfirmed = await sendAtMostTwice(() => carrier.send(to, batch, work.now), log).catch(
    async (error: unknown) => {
      await markUndelivered(work, channel, batch, 'owed', String(error));
      throw error;
    },
  );
  await inTransaction(work, async (work) => {
    if (isConfirmed) await forgetDeliveries(work, channel, batch);
    else await markUndelivered(work, channel, batch, 'unconfirmed');
    if (turn) await endTurn(work, turn);
  });
}
