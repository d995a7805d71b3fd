import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import { isImage } from '@mohar/domain/files/file-kinds';
import { addMonths, dayInIndia, formatDay } from '@mohar/domain/india/dates';
import {
  classOf,
  documentIdsOf,
  type Intake,
  isIntakeType,
  parseIntake,
  provisionalOf,
  titleOf,
} from '@mohar/domain/intake/intake';
import { packageNeededBy } from '@mohar/domain/intake/needed-package';
import { particularsOf } from '@mohar/domain/intake/particulars';
import { matterLink } from '@mohar/domain/matters/status';
import { requireFittingPackage } from '../catalogue/require-fitting-package';
import { findOwnDocuments } from '../documents/find-documents';
import type { Grant } from '../orders/grant';
import type { Work } from '../platform/work';
import { assignMatter } from './assign-matter';
import { attachDocument } from './attach-document';
import type { Matter } from './find-matter';
import { abandonRefundedMatter, openMatter } from './open-matter';

const DOCUMENT_FIELDS = {
  trademark: 'logoDocumentId',
  copyright: 'workDocumentId',
  patent: 'drawingDocumentIds',
};

/** Sells an application for a trademark, a copyright or a patent. */
export const filingGrant: Grant = {
  async check(work, { userId, offer, intake: sent }) {
    if (!isIntakeType(offer.serviceType)) throw conflict('not_on_sale', 'This package is not on sale');
    const intake = parseIntake(offer.serviceType, sent, work);
    const { reason, ...needed } = packageNeededBy(intake);
    await requireFittingPackage(work, offer, needed, reason);
    await requireOwnDocuments(work, userId, intake);
    const provisional = await lockProvisional(work, userId, intake);
    return {
      intake,
      title: titleOf(intake),
      summary: particularsOf(intake),
      warning: provisional && lapseWarning(work, provisional),
    };
  },

  async fulfil(work, order) {
    const intake = order.intake as Intake;
    await requireOwnDocuments(work, order.userId, intake);
    const provisional = await lockProvisional(work, order.userId, intake);
    const matter = await openMatter(work, order, {
      type: intake.type,
      kind: 'application',
      niceClass: classOf(intake),
      isProvisional: intake.type === 'patent' && intake.specification === 'provisional',
      parentId: provisional?.id,
    });
    for (const documentId of documentIdsOf(intake))
      await attachDocument(work, matter, documentId, { inFiling: true });
    if (provisional?.expertId) await assignMatter(work, matter.id, provisional.expertId, null);
    return { link: matterLink(matter.id), matterId: matter.id };
  },

  revoke: abandonRefundedMatter,
};

async function requireOwnDocuments(work: Work, userId: string, intake: Intake): Promise<void> {
  const ids = documentIdsOf(intake);
  const documents = await findOwnDocuments(work, userId, ids);
  if (documents.length < ids.length) {
    throw invalidFields({
      [DOCUMENT_FIELDS[intake.type]]: 'A file is no longer in your vault. Add it again.',
    });
  }
  if (intake.type === 'trademark' && !documents.every(({ mime }) => isImage(mime))) {
    throw invalidFields({ [DOCUMENT_FIELDS.trademark]: 'The logo must be a JPG or PNG picture' });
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
      invalidFields({ provisionalMatterId: 'Choose one of your filed provisional applications' }),
    );
  const completion = await db
    .selectFrom('matters')
    .select('id')
    .where('parentId', '=', id)
    .where('status', '!=', 'abandoned')
    .executeTakeFirst();
  if (completion || provisional.isContinued) {
    throw invalidFields({ provisionalMatterId: 'This provisional already has a complete specification' });
  }
  return provisional;
}

// Patents Act s.9(1).
function lapseWarning({ now }: Work, { filedAt }: Matter): string | undefined {
  const dueOn = addMonths(dayInIndia(filedAt ?? now), 12);
  return dueOn < dayInIndia(now)
    ? `The 12 months from your provisional ended on ${formatDay(dueOn)}, so its date is lost. Ask your expert before you pay.`
    : undefined;
}
