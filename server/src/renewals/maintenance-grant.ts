import { parseInput } from '@mohar/domain/contract/parse-input';
import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import { dayInIndia } from '@mohar/domain/india/dates';
import { isActive, matterLink } from '@mohar/domain/matters/status';
import { TRACK_NAMES } from '@mohar/domain/matters/wording';
import {
  canBeMaintained,
  type ChangeIntake,
  changeRequest,
  type ChangeRequest,
  CHANGES,
  checkChange,
  packageForChange,
  workKindOnRecord,
} from '@mohar/domain/renewals/changes';
import { changeParticulars } from '@mohar/domain/renewals/particulars';
import { ownerOnRecord } from '@mohar/domain/renewals/purchases';
import { requireFittingPackage } from '../catalogue/require-fitting-package';
import { findOwnDocuments } from '../documents/find-documents';
import { findMatterFor, type Matter } from '../matters/find-matter';
import { abandonRefundedMatter } from '../matters/open-matter';
import type { Grant } from '../orders/grant';
import type { Work } from '../platform/work';
import { findWorkOn, lockClassesOf, lockRegistrationFor } from './find-registrations';
import { openWorkOn } from './open-work';

async function lockChangeable(work: Work, userId: string, request: ChangeRequest): Promise<Matter> {
  const classes = await lockClassesOf(work, await findMatterFor(work, userId, request.registrationId));
  const registration = await lockRegistrationFor(work, userId, request.registrationId);
  if (!canBeMaintained(registration, dayInIndia(work.now)))
    throw conflict('no_package', 'No package covers a change to this registration. Ask your expert.');
  if (request.type !== registration.type) throw invalidFields({ type: `This is a ${registration.type}` });
  const filedAs = workKindOnRecord(registration.intake);
  if (filedAs && request.workKind !== filedAs)
    throw invalidFields({ workKind: 'This is not the kind of work that was registered' });
  const changes = await findWorkOn(work, classes, 'maintenance');
  const underWay = changes.find(({ status }) => isActive(status));
  if (underWay) {
    throw conflict('already_paid', 'A change to this registration is already under way.', {
      link: matterLink(underWay.id),
    });
  }
  const { proofDocumentId } = request;
  if (proofDocumentId && (await findOwnDocuments(work, userId, [proofDocumentId])).length === 0)
    throw invalidFields({ proofDocumentId: 'The proof is no longer in your vault. Add it again.' });
  return registration;
}

/** Sells a change of a registration's owner, or of the owner's name or address. */
export const maintenanceGrant: Grant = {
  async check(work, { userId, offer, intake: sent }) {
    const request = parseInput(changeRequest, sent, work);
    const { title, registrationNo, intake: recorded } = await lockChangeable(work, userId, request);
    const formerOwner = ownerOnRecord(recorded);
    checkChange(request, formerOwner);
    const reason = `${CHANGES[request.change]} has its own government fee.`;
    await requireFittingPackage(work, offer, packageForChange(request), reason);
    const intake: ChangeIntake = { ...request, registrationNo, formerOwner };
    return {
      intake,
      title,
      summary: [{ label: TRACK_NAMES[request.type], value: title }, ...changeParticulars(intake)],
    };
  },

  async fulfil(work, order) {
    const intake = order.intake as unknown as ChangeIntake;
    const registration = await lockChangeable(work, order.userId, intake);
    return openWorkOn(work, registration, order, { kind: 'maintenance', documentId: intake.proofDocumentId });
  },

  revoke: abandonRefundedMatter,
};
