import { parseInput } from '@mohar/domain/contract/parse-input';
import { conflict } from '@mohar/domain/contract/refusal';
import { fitsMatter, shortNoticeWarning, wouldCover } from '@mohar/domain/docket/add-ons';
import { addOnIntake, type Deadline } from '@mohar/domain/docket/contract';
import { dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { matterLink } from '@mohar/domain/matters/status';
import { describeNature } from '@mohar/domain/matters/wording';
import { lockMatter, lockMatterFor, type Matter } from '../matters/find-matter';
import type { Grant, OrderRow } from '../orders/grant';
import type { Work } from '../platform/work';
import { requireOwedBand } from '../renewals/unpaid-years';
import { DEADLINE_COLUMNS, isRunning } from './find-deadlines';
import { reportAddOn, requireActive } from './offers';
import { recountDocket } from './recount-docket';

type Wanted = Pick<OrderRow, 'userId' | 'packageId' | 'grants' | 'serviceType' | 'covers'> & {
  intake: unknown;
};

/** An add-on is sold only for a running deadline that nothing covers, or on the expert's offer. */
async function lockNeed(work: Work, wanted: Wanted): Promise<{ matter: Matter; deadline?: Deadline }> {
  const { matterId } = parseInput(addOnIntake, wanted.intake, work);
  const matter = await lockMatterFor(work, wanted.userId, matterId);
  requireActive(matter);
  const running = await work.db
    .selectFrom('deadlines')
    .select(DEADLINE_COLUMNS)
    .where('matterId', '=', matterId)
    .where(isRunning(dayInIndia(work.now)))
    .orderBy('dueOn')
    .$castTo<Deadline>()
    .execute();
  const deadline = running.find((each) => fitsMatter(wanted, matter) && wouldCover(wanted, each));
  const offered = await work.db
    .selectFrom('addOnOffers')
    .select('id')
    .where((where) => where.and({ matterId, packageId: wanted.packageId }))
    .executeTakeFirst();
  if (!deadline && !offered) {
    throw conflict('not_needed', 'Nothing on this matter needs this add-on now, or it is already paid for.', {
      link: matterLink(matterId),
    });
  }
  await requireOwedBand(work, matter, wanted.packageId);
  return { matter, deadline };
}

/** Sells further work, or a difference in fee, on a matter that is under way. */
export const addOnGrant: Grant = {
  async check(work, { userId, offer, intake }) {
    const { matter, deadline } = await lockNeed(work, { ...offer, userId, intake, packageId: offer.id });
    return {
      intake: { matterId: matter.id },
      title: matter.title,
      summary: [
        { label: describeNature(matter), value: matter.title },
        ...(deadline ? [{ label: deadline.title, value: formatDay(deadline.dueOn) }] : []),
      ],
      warning: deadline && shortNoticeWarning(deadline.dueOn, dayInIndia(work.now)),
    };
  },

  // The need is checked again under the matter's lock, so a second payment for the same one is refunded.
  async fulfil(work, order) {
    const { matter } = await lockNeed(work, order);
    await work.db
      .deleteFrom('addOnOffers')
      .where((where) => where.and({ matterId: matter.id, packageId: order.packageId }))
      .execute();
    await work.db.updateTable('orders').set({ matterId: matter.id }).where('id', '=', order.id).execute();
    await reportAddOn(work, matter, matter.userId, 'Add-on bought', order.packageName);
    await recountDocket(work, matter, { actorId: null });
    return { link: matterLink(matter.id), matterId: matter.id };
  },

  async revoke(work, { matterId, packageName }) {
    if (matterId)
      await reportAddOn(work, await lockMatter(work, matterId), null, 'Add-on refunded', packageName);
  },
};

/** A refunded order, whether an add-on or the filing itself, no longer pays for later steps. */
export async function withdrawCover(work: Work, { matterId, covers }: OrderRow): Promise<void> {
  if (matterId && covers.length > 0)
    await recountDocket(work, await lockMatter(work, matterId), { actorId: null });
}
