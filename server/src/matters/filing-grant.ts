import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import { isImage } from '@mohar/domain/files/file-kinds';
import { dayInIndia } from '@mohar/domain/india/dates';
import {
  type EarlierFiling,
  queryOverlap,
  queryProvisional,
  refuseRepeat,
} from '@mohar/domain/intake/earlier-filings';
import {
  classOf,
  documentIdsOf,
  filesOf,
  type Intake,
  packageNeededBy,
  parseIntake,
  provisionalOf,
  titleOf,
} from '@mohar/domain/intake/intake';
import { particularsOf } from '@mohar/domain/intake/particulars';
import { queryPriority } from '@mohar/domain/intake/priority';
import { requireIntake } from '@mohar/domain/matters/intake-of';
import { isLost, matterLink } from '@mohar/domain/matters/status';
import { isRight } from '@mohar/domain/rights/names';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { linesIfAny } from '@mohar/domain/wording/compose';
import { phrase } from '@mohar/domain/wording/phrase';
import { requireFittingPackage } from '../catalogue/require-fitting-package';
import { findOwnDocuments } from '../documents/find-documents';
import type { Grant } from '../orders/grant';
import type { Work } from '../platform/work';
import { assignMatter } from './assign-matter';
import { attachDocument } from './attach-document';
import { type Matter, statusIs } from './find-matter';
import { abandonRefundedMatter, openMatter } from './open-matter';

/** Sells an application for any right. */
export const filingGrant: Grant<Intake> = {
  async check(work, { userId, offer, intake: sent }) {
    if (!isRight(offer.serviceType)) throw conflict('not_on_sale', phrase('matters.notOnSale'));
    const intake = parseIntake(offer.serviceType, sent, work);
    const { reason, ...needed } = packageNeededBy(intake);
    await requireFittingPackage(work, offer, needed, reason);
    await requireOwnDocuments(work, userId, intake);
    await lockProvisional(work, userId, intake);
    const earlier = await findEarlierFilings(work, userId, intake);
    refuseRepeat(intake, earlier);
    const today = dayInIndia(work.now);
    const warning = RIGHTS[intake.type].application.warning?.(intake);
    const queries = [
      warning,
      queryOverlap(intake, earlier),
      queryProvisional(intake, earlier, today),
      queryPriority(intake, today),
    ];
    return {
      intake,
      title: titleOf(intake),
      summary: particularsOf(intake),
      warning: linesIfAny(...queries) ?? undefined,
    };
  },

  async fulfil(work, order) {
    const { intake } = order;
    // Another draft may have been paid for since this one was ordered.
    refuseRepeat(intake, await findEarlierFilings(work, order.userId, intake));
    await requireOwnDocuments(work, order.userId, intake);
    const provisional = await lockProvisional(work, order.userId, intake);
    const matter = await openMatter(work, order, {
      right: intake.type,
      kind: 'application',
      niceClass: classOf(intake),
      isProvisional: order.variant === 'provisional',
      parentId: provisional?.id,
    });
    for (const [page, documentId] of documentIdsOf(intake).entries())
      await attachDocument(work, matter, documentId, { inFiling: true, page });
    if (provisional?.expertId) await assignMatter(work, matter.id, provisional.expertId, null);
    return { link: matterLink(matter.id), matterId: matter.id };
  },

  revoke: abandonRefundedMatter,
};

/** The buyer's applications that still stand, with their particulars as amended. */
async function findEarlierFilings(
  { db, now }: Work,
  userId: string,
  intake: Intake,
): Promise<EarlierFiling[]> {
  const matters = await db
    .selectFrom('matters')
    .select(['id', 'kind', 'intake', 'filedAt', 'isProvisional'])
    .where((where) => where.and({ userId, right: intake.type, kind: 'application' }))
    .where('niceClass', 'is not distinct from', classOf(intake))
    .where('orderId', 'is not', null)
    .where(statusIs((status) => !isLost(status)))
    .where((where) => where('expiresOn', 'is', null).or('expiresOn', '>=', dayInIndia(now)))
    .orderBy('createdAt')
    .execute();
  return matters.map((matter) => ({ ...matter, intake: requireIntake(matter, 'application') }));
}

export async function requireOwnDocuments(work: Work, userId: string, intake: Intake): Promise<void> {
  const { arePictures } = RIGHTS[intake.type].application.files;
  const documents = await findOwnDocuments(work, userId, documentIdsOf(intake));
  for (const { field, documentId } of filesOf(intake)) {
    const document = documents.find(({ id }) => id === documentId);
    if (!document) throw invalidFields({ [field]: phrase('track.fileGone') });
    if (arePictures && !isImage(document.mime)) throw invalidFields({ [field]: phrase('track.notAPicture') });
  }
}

/** The buyer's filed provisional that this intake completes, if it names one. */
async function lockProvisional({ db }: Work, userId: string, intake: Intake): Promise<Matter | undefined> {
  const id = provisionalOf(intake);
  if (!id) return undefined;
  const provisional = await db
    .selectFrom('matters')
    .selectAll()
    .where((where) => where.and({ id, userId, isProvisional: true, status: 'filed' }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() =>
      invalidFields({ provisionalMatterId: phrase('matters.provisional.choose') }),
    );
  const completion = await db
    .selectFrom('matters')
    .select('id')
    .where('parentId', '=', id)
    .where('status', '!=', 'abandoned')
    .executeTakeFirst();
  if (completion || provisional.isContinued) {
    throw invalidFields({ provisionalMatterId: phrase('matters.provisional.completed') });
  }
  return provisional;
}
