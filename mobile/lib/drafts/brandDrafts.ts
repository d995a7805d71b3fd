import {
  applicationsOf,
  type BrandClass,
  type BrandForm,
  type MarkForm,
  tickedIn,
} from '@mohar/domain/brands/brand-form';
import type { Package } from '@mohar/domain/catalogue/contract';
import { say } from '@mohar/domain/wording/phrase';
import { hashKey } from '@tanstack/react-query';
import { cancellationStore } from './cancellations';
import { createDraft, discardDraft, type Draft, draftStore, readDraft, saveDraft } from './drafts';

function formOfPart({ intake }: Draft): MarkForm {
  return intake.logoDocumentId ? 'logo' : 'name';
}

export function nameOfPart(part: Draft): string {
  return say('brands.mark', { form: formOfPart(part), niceClass: Number(part.intake.niceClass) });
}

/** In the form's order, the most important first. */
export function partsOf(brand: Draft, drafts: readonly Draft[]): Draft[] {
  const parts = drafts.filter(({ partOf }) => partOf === brand.id);
  return tickedIn((brand.intake.classes ?? []) as BrandClass[]).flatMap(({ form, row }) =>
    parts.filter((part) => part.intake.niceClass === row.niceClass && formOfPart(part) === form),
  );
}

/** A payment page left open must not buy what has since been corrected, so its order is cancelled too. */
export async function discardPart({ id, orderId }: Draft): Promise<void> {
  if (orderId) await cancellationStore.put(orderId, orderId);
  await discardDraft(id);
}

export async function discardParts(wholeId: string): Promise<void> {
  for (const part of await draftStore.list()) if (part.partOf === wholeId) await discardPart(part);
}

/** Any change to a brand form ends the applications that were made from it, and their order. */
export async function editDraft(
  draft: Draft,
  changes: Pick<Draft, 'intake'> & Partial<Draft>,
): Promise<void> {
  const isOutdated = draft.isBrand && contentsOf([draft]) !== contentsOf([{ ...draft, ...changes }]);
  await Promise.all([saveDraft(draft.id, changes), isOutdated && discardParts(draft.id)]);
}

function contentsOf(parts: { packageId: string; intake: object }[]): string {
  return parts
    .map(({ packageId, intake }) => hashKey([packageId, intake]))
    .sort()
    .join();
}

/** Makes an ordinary draft for each ticked box. An unchanged form keeps those that it has, and so their order. */
export async function makeParts(brandId: string, answers: BrandForm, offer: Package): Promise<void> {
  const wanted = applicationsOf(answers).map((intake) => ({ packageId: offer.id, intake }));
  const made = (await draftStore.list()).filter(({ partOf }) => partOf === brandId);
  if (contentsOf(made) === contentsOf(wanted)) return;
  await discardParts(brandId);
  for (const { intake } of wanted)
    await createDraft(offer, { intake, title: intake.markText, partOf: brandId });
}

async function untick(part: Draft): Promise<void> {
  const brand = part.partOf ? await readDraft(part.partOf) : null;
  if (!brand?.isBrand) return;
  const classes = (brand.intake.classes as BrandClass[]).map((row) =>
    row.niceClass === part.intake.niceClass ? { ...row, [formOfPart(part)]: false } : row,
  );
  if (tickedIn(classes).length === 0) return discardDraft(brand.id);
  await saveDraft(brand.id, { intake: { ...brand.intake, classes }, paidParts: (brand.paidParts ?? 0) + 1 });
}

let lastUntick: Promise<unknown> = Promise.resolve();

/** Unticks an application that has been paid for, in turn with the rest of its basket. The form goes with the last. */
export function untickPaid(part: Draft): Promise<unknown> {
  lastUntick = Promise.allSettled([lastUntick]).then(() => untick(part));
  return lastUntick;
}
