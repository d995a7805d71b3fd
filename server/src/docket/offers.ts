import type { Package } from '@mohar/domain/catalogue/contract';
import { isAmong, OPPOSITION_FEES } from '@mohar/domain/catalogue/kinds';
import { packageLabel } from '@mohar/domain/catalogue/wording';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { canBeOffered, paysFor, takesAddOns } from '@mohar/domain/docket/add-ons';
import type { docketApi } from '@mohar/domain/docket/contract';
import { lastDayOfQuote, QUOTED, takesQuotes } from '@mohar/domain/docket/quotes';
import { dayInIndia } from '@mohar/domain/india/dates';
import { requireIntake } from '@mohar/domain/matters/intake-of';
import { lines, linesIfAny } from '@mohar/domain/wording/compose';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { lockMatterFor, type Matter } from '../matters/find-matter';
import { matterNotice, needsOf } from '../matters/matter-notice';
import { notify } from '../notifications/notify';
import { readHolders } from '../platform/access/members';
import { inTransaction, type Work } from '../platform/work';
import { findLateCharge } from '../renewals/renewal-grant';
import { requireOwedBand } from '../renewals/unpaid-years';
import { clearRival } from './clear-rival';
import { findRunning } from './find-deadlines';
import { offerStands } from './find-offers';

export function requireEngaged(matter: Matter, variant?: string): void {
  if (!(variant === QUOTED ? takesQuotes(matter) : takesAddOns(matter)))
    throw conflict('matter_closed', phrase('docket.addOn.matterClosed'));
}

/** On the timeline, and to whichever of the two people did not do it. */
export async function reportAddOn(
  work: Work,
  matter: Matter,
  actorId: string | null,
  fate: 'offered' | 'bought' | 'refunded' | 'declined' | 'withdrawn',
  { variant }: { variant: string },
  note: Phrase,
): Promise<void> {
  const title = variant === QUOTED ? phrase('quotes.fate', { fate }) : phrase(`docket.addOn.${fate}`);
  await addTimelineEntry(work, matter, { title, note, actorId });
  const otherId = fate === 'offered' || fate === 'withdrawn' ? matter.userId : matter.expertId;
  if (otherId)
    await notify(work, {
      ...matterNotice(matter, otherId, title, note),
      mail: true,
      needs: needsOf(matter, fate === 'offered' && 'offer'),
    });
}

export function offerAddOn(
  work: Work,
  expertId: string,
  { params: { matterId }, body }: InputOf<typeof docketApi.offerAddOn>,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, expertId, matterId);
    requireEngaged(matter);
    const offer = await work.db
      .selectFrom('packages')
      .selectAll()
      .where('id', '=', body.packageId)
      .where('clientId', 'is', null)
      .executeTakeFirst();
    if (!offer?.active || !canBeOffered(offer, matter)) {
      throw invalidFields({ packageId: phrase('docket.addOn.unfit') });
    }
    await requireOwedBand(work, matter, offer.id);
    const rival = isAmong(OPPOSITION_FEES, offer.variant)
      ? await clearRival(work, matter.userId, body)
      : null;
    await makeOffer(work, matter, expertId, offer, rival, body.note);
  });
}

export async function makeOffer(
  work: Work,
  matter: Matter,
  expertId: string,
  offer: Package,
  ...why: Parameters<typeof linesIfAny>
): Promise<void> {
  const isNew = await recordOffer(work, matter, offer, linesIfAny(...why));
  const note = lines(
    phrase('docket.addOnPrice', { name: packageLabel(offer), price: offer.priceInr }),
    ...why,
    offer.variant === QUOTED && phrase('quotes.holds', { lastDay: lastDayOfQuote(work.now) }),
  );
  if (isNew) await reportAddOn(work, matter, expertId, 'offered', offer, note);
}

/** Returns false when the same offer already stands. One that has lapsed is made afresh. */
async function recordOffer(
  work: Work,
  matter: Matter,
  offer: Package,
  note: Phrase | null,
): Promise<boolean> {
  const due = (await findRunning(work, matter.id)).filter((deadline) => paysFor(offer, deadline));
  if (due.length > 0 && due.every(({ isCovered }) => isCovered))
    throw invalidFields({ packageId: phrase('docket.alreadyPaidFor') });
  const terms = { note, offeredAt: work.now, offeredIn: matter.status, wasDue: due.length > 0 };
  const hasLapsed = sql<boolean>`not (select ${offerStands(dayInIndia(work.now))} from matters where id = ${matter.id})`;
  const made = await work.db
    .insertInto('addOnOffers')
    .values({ ...terms, matterId: matter.id, ownerId: matter.userId, packageId: offer.id })
    .onConflict((repeat) => repeat.columns(['matterId', 'packageId']).doUpdateSet(terms).where(hasLapsed))
    .returning('id')
    .executeTakeFirst();
  return made !== undefined;
}

/** A late yearly fee opens with the office's charge already waiting to be paid. */
export async function offerLateCharge(
  work: Work,
  { before, matter }: { before: Matter; matter: Matter },
): Promise<void> {
  if (before.status !== 'draft' || matter.kind !== 'renewal') return;
  const charge = await findLateCharge(work, requireIntake(matter, 'renewal'));
  if (charge) await recordOffer(work, matter, charge, phrase('docket.lateCharge'));
}

export function dropOffer(
  work: Work,
  userId: string,
  { matterId, offerId }: InputOf<typeof docketApi.dropOffer>['params'],
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, userId, matterId);
    const dropped = await work.db
      .deleteFrom('addOnOffers')
      .using('packages')
      .whereRef('packages.id', '=', 'packageId')
      .where('addOnOffers.id', '=', offerId)
      .where('matterId', '=', matterId)
      .returning(['name', 'translations', 'variant'])
      .executeTakeFirstOrThrow(() => notFound('offer'));
    const fate = (await readHolders(work, userId)).has(matter.userId) ? 'declined' : 'withdrawn';
    await reportAddOn(work, matter, userId, fate, dropped, packageLabel(dropped));
  });
}
