import type { Package } from '@mohar/domain/catalogue/contract';
import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields, notFound } from '@mohar/domain/contract/refusal';
import { canBeOffered } from '@mohar/domain/docket/add-ons';
import type { docketApi } from '@mohar/domain/docket/contract';
import { formatRupees } from '@mohar/domain/india/money';
import { isActive } from '@mohar/domain/matters/status';
import type { RenewalIntake } from '@mohar/domain/renewals/purchases';
import { addTimelineEntry } from '../matters/add-timeline-entry';
import { lockMatterFor, type Matter } from '../matters/find-matter';
import { matterNotice } from '../matters/move-matter';
import { notify } from '../notifications/notify';
import { inTransaction, type Work } from '../platform/work';
import { findLateCharge } from '../renewals/renewal-grant';
import { requireOwedBand } from '../renewals/unpaid-years';

export function requireActive({ status }: Matter): void {
  if (!isActive(status))
    throw conflict('matter_closed', 'This matter is closed, so nothing can be added to it.');
}

/** On the timeline, and to whichever of the two people did not do it. */
export async function reportAddOn(
  work: Work,
  matter: Matter,
  actorId: string | null,
  title: string,
  note: string,
): Promise<void> {
  await addTimelineEntry(work, matter, { title, note, actorId });
  const otherId = actorId === matter.expertId ? matter.userId : matter.expertId;
  if (otherId) await notify(work, { ...matterNotice(matter, otherId, title, note), mail: true });
}

export function offerAddOn(
  work: Work,
  expertId: string,
  { params: { matterId }, body }: InputOf<typeof docketApi.offerAddOn>,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const matter = await lockMatterFor(work, expertId, matterId);
    requireActive(matter);
    const offer = await work.db
      .selectFrom('packages')
      .selectAll()
      .where('id', '=', body.packageId)
      .executeTakeFirst();
    if (!offer?.active || !canBeOffered(offer, matter)) {
      throw invalidFields({ packageId: 'Choose an add-on that is on sale for this kind of matter' });
    }
    await requireOwedBand(work, matter, offer.id);
    const isNew = await recordOffer(work, matter, offer, body.note);
    const note = [`${offer.name}, ${formatRupees(offer.priceInr)}`, body.note].filter(Boolean).join('\n');
    if (isNew) await reportAddOn(work, matter, expertId, 'Add-on offered', note);
  });
}

async function recordOffer(
  { db, now }: Work,
  matter: Matter,
  offer: Package,
  note?: string | null,
): Promise<boolean> {
  const made = await db
    .insertInto('addOnOffers')
    .values({ matterId: matter.id, packageId: offer.id, note, offeredAt: now })
    .onConflict((repeat) => repeat.doNothing())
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
  const charge = await findLateCharge(work, matter.intake as unknown as RenewalIntake);
  const note = 'Pay this now. The Patent Office takes a late yearly fee only together with it.';
  if (charge) await recordOffer(work, matter, charge, note);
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
      .returning('name')
      .executeTakeFirstOrThrow(() => notFound('offer'));
    const title = userId === matter.userId ? 'Add-on declined' : 'Add-on withdrawn';
    await reportAddOn(work, matter, userId, title, dropped.name);
  });
}
