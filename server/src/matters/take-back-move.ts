import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict } from '@mohar/domain/contract/refusal';
import type { mattersApi } from '@mohar/domain/matters/contract';
import { EXPERT_CAUSES } from '@mohar/domain/matters/moves';
import { awaitsFiling, isLost, type MatterStatus } from '@mohar/domain/matters/status';
import { statusName } from '@mohar/domain/matters/wording';
import { inTransaction, type Work } from '../platform/work';
import type { MatterChanges } from './change-matter';
import { lockMatterFor, type Matter, statusIs } from './find-matter';
import { moveMatter } from './move-matter';
import { selectStandingMove } from './read-timeline';

const CLEARED_ON_LEAVING: Partial<Record<MatterStatus, MatterChanges>> = {
  filed: { applicationNo: null, filedAt: null },
  registered: { registrationNo: null, registeredOn: null, expiresOn: null, paidUntil: null },
};

/** Returns a matter to where the expert's last move found it. The mistaken move stays on the timeline. */
export function takeBackMove(
  work: Work,
  expertId: string,
  matterId: string,
  { status, reason }: InputOf<typeof mattersApi.takeBack>['body'],
): Promise<Matter> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, expertId, matterId);
    if (matter.status !== status) {
      throw conflict('status_changed', `This matter has since moved to “${statusName(matter)}”`);
    }
    const move = await selectStandingMove(work.db, matterId).executeTakeFirst();
    if (!move?.cause || !EXPERT_CAUSES.includes(move.cause) || !move.fromStatus) {
      throw conflict('nothing_to_take_back', 'Only a move made by an expert can be taken back');
    }
    const to = move.fromStatus;
    const changes = move.cause === 'appeal' ? undefined : CLEARED_ON_LEAVING[status];
    if (changes) await requireNoDependant(work, matter);
    if (awaitsFiling(to)) await requireStillPaid(work, matter);
    return moveMatter(work, matter, { to, undoesId: move.id, actorId: expertId, note: reason, changes });
  });
}

async function requireNoDependant({ db }: Work, matter: Matter): Promise<void> {
  const dependant = await db
    .selectFrom('matters')
    .select('title')
    .where('parentId', '=', matter.id)
    .$if(!matter.isContinued, (children) => children.where(statusIs((status) => !isLost(status))))
    .executeTakeFirst();
  if (dependant) {
    throw conflict(
      'has_dependant',
      `“${dependant.title}” builds on this. Correct the number or date instead.`,
    );
  }
}

async function requireStillPaid({ db }: Work, { orderId }: Matter): Promise<void> {
  const order = await db.selectFrom('orders').select('status').where('id', '=', orderId).executeTakeFirst();
  if (order?.status === 'refunded') {
    throw conflict('order_refunded', 'The order was refunded, so this matter cannot be reopened for filing');
  }
}
