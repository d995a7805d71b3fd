import { parseInput } from '@mohar/domain/contract/parse-input';
import { conflict } from '@mohar/domain/contract/refusal';
import { fitsMatter, shortNoticeWarning, wouldCover } from '@mohar/domain/docket/add-ons';
import { addOnIntake } from '@mohar/domain/docket/contract';
import { QUOTED } from '@mohar/domain/docket/quotes';
import { dayInIndia } from '@mohar/domain/india/dates';
import { matterLink } from '@mohar/domain/matters/status';
import { naturePhrase } from '@mohar/domain/matters/wording';
import { phrase } from '@mohar/domain/wording/phrase';
import { lockMatter, lockMatterFor, type Matter } from '../matters/find-matter';
import type { Grant, OrderRow } from '../orders/grant';
import { packageOf } from '../orders/order-views';
import { asAccount } from '../platform/access/members';
import type { Work } from '../platform/work';
import { requireOwedBand } from '../renewals/unpaid-years';
import { type DeadlineRow, findRunning } from './find-deadlines';
import { offerStands } from './find-offers';
import { reportAddOn, requireEngaged } from './offers';
import { warnOfPriority } from './paid-priority';
import { docketQuotedWork, undocketQuotedWork } from './quoted-work';
import { recountDocket } from './recount-docket';

type Wanted = Pick<OrderRow, 'userId' | 'packageId' | 'grants' | 'serviceType' | 'covers' | 'variant'> & {
  intake: unknown;
  createdAt?: Date;
};

/** An add-on is sold only for a running deadline that nothing covers, or on the expert's offer. */
async function lockNeed(work: Work, wanted: Wanted): Promise<{ matter: Matter; deadline?: DeadlineRow }> {
  const { matterId } = parseInput(addOnIntake, wanted.intake, work);
  const matter = await lockMatterFor(work, asAccount(wanted.userId), matterId);
  requireEngaged(matter, wanted.variant);
  const running = await findRunning(work, matterId);
  const deadline = running.find((each) => fitsMatter(wanted, matter) && wouldCover(wanted, each));
  const isQuote = wanted.variant === QUOTED;
  // A quote ordered in time holds while its payment, such as a bank transfer, is on the way.
  const orderedAt = (isQuote && wanted.createdAt) || work.now;
  const offered = await work.db
    .selectFrom('addOnOffers')
    .innerJoin('matters', 'matters.id', 'matterId')
    .select('addOnOffers.id')
    .where((where) => where.and({ matterId, packageId: wanted.packageId }))
    .where(offerStands(dayInIndia(orderedAt)))
    .executeTakeFirst();
  if (isQuote && !offered)
    throw conflict('not_needed', phrase('quotes.lapsed'), { link: matterLink(matterId) });
  if (!deadline && !offered) {
    throw conflict('not_needed', phrase('docket.addOn.notNeeded'), {
      link: matterLink(matterId),
    });
  }
  await requireOwedBand(work, matter, wanted.packageId);
  return { matter, deadline };
}

/** Sells further work, or a difference in fee, on a matter that is under way. */
export const addOnGrant: Grant = {
  async check(work, { userId, offer, intake, first }) {
    // Its matter opens only when the basket is paid for.
    if (first?.companionId === offer.id) return { intake: {}, title: first.title, summary: [] };
    const { matter, deadline } = await lockNeed(work, { ...offer, userId, intake, packageId: offer.id });
    return {
      intake: { matterId: matter.id },
      title: matter.title,
      summary: [
        { label: naturePhrase(matter), value: matter.title },
        ...(deadline
          ? [{ label: deadline.title, value: phrase('common.day', { day: deadline.dueOn }) }]
          : []),
      ],
      warning: deadline
        ? shortNoticeWarning(deadline.dueOn, dayInIndia(work.now))
        : await warnOfPriority(work, matter.id, offer.id),
    };
  },

  // The need is checked again under the matter's lock, so a second payment for the same one is refunded.
  async fulfil(work, order, first) {
    const { matter } = await lockNeed(work, {
      ...order,
      intake: { matterId: first?.matterId, ...order.intake },
    });
    await work.db
      .deleteFrom('addOnOffers')
      .where((where) => where.and({ matterId: matter.id, packageId: order.packageId }))
      .execute();
    await work.db.updateTable('orders').set({ matterId: matter.id }).where('id', '=', order.id).execute();
    if (order.variant === QUOTED) await docketQuotedWork(work, matter, order);
    await reportAddOn(work, matter, matter.userId, 'bought', order, packageOf(order));
    await recountDocket(work, matter, { actorId: null });
    return { link: matterLink(matter.id), matterId: matter.id };
  },

  async revoke(work, order) {
    if (!order.matterId) return;
    const matter = await lockMatter(work, order.matterId);
    if (order.variant === QUOTED) await undocketQuotedWork(work, matter, order);
    await reportAddOn(work, matter, null, 'refunded', order, packageOf(order));
  },
};

/** A refunded order, whether an add-on or the filing itself, no longer pays for later steps. */
export async function withdrawCover(work: Work, { matterId, covers }: OrderRow): Promise<void> {
  if (matterId && covers.length > 0)
    await recountDocket(work, await lockMatter(work, matterId), { actorId: null });
}
