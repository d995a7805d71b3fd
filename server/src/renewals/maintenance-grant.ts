import { parseInput } from '@mohar/domain/contract/parse-input';
import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import { dayInIndia } from '@mohar/domain/india/dates';
import { ownerOnRecord } from '@mohar/domain/matters/intake-of';
import { isActive, matterLink } from '@mohar/domain/matters/status';
import {
  canBeMaintained,
  type ChangeIntake,
  changeMadeBy,
  changeRequest,
  type ChangeRequest,
  packageForChange,
  workKindOnRecord,
} from '@mohar/domain/renewals/changes';
import { changeParticulars } from '@mohar/domain/renewals/particulars';
import { phrase } from '@mohar/domain/wording/phrase';
import { requireFittingPackage } from '../catalogue/require-fitting-package';
import { findOwnDocuments } from '../documents/find-documents';
import { findMatterFor, type Matter } from '../matters/find-matter';
import { abandonRefundedMatter } from '../matters/open-matter';
import type { Grant } from '../orders/grant';
import { asAccount } from '../platform/access/members';
import type { Work } from '../platform/work';
import { findWorkOn, lockClassesOf, lockRegistrationFor } from './find-registrations';
import { openWorkOn } from './open-work';

async function lockChangeable(work: Work, userId: string, request: ChangeRequest): Promise<Matter> {
  const classes = await lockClassesOf(
    work,
    await findMatterFor(work, asAccount(userId), request.registrationId),
  );
  const registration = await lockRegistrationFor(work, asAccount(userId), request.registrationId);
  if (!canBeMaintained(registration, dayInIndia(work.now)))
    throw conflict('no_package', phrase('renewals.change.noPackage'));
  if (request.type !== registration.right)
    throw invalidFields({ type: phrase('renewals.change.otherRight', { right: registration.right }) });
  const filedAs = workKindOnRecord(registration);
  if (filedAs && request.workKind !== filedAs)
    throw invalidFields({ workKind: phrase('renewals.change.otherWork') });
  const changes = await findWorkOn(work, classes, 'maintenance');
  const underWay = changes.find(({ status }) => isActive(status));
  if (underWay) {
    throw conflict('already_paid', phrase('renewals.change.underWay'), {
      link: matterLink(underWay.id),
    });
  }
  const { proofDocumentId } = request;
  if (proofDocumentId && (await findOwnDocuments(work, userId, [proofDocumentId])).length === 0)
    throw invalidFields({ proofDocumentId: phrase('renewals.change.proof.gone') });
  return registration;
}

/** Sells a change of a registration's owner, or of the owner's name or address. */
export const maintenanceGrant: Grant<ChangeIntake> = {
  async check(work, { userId, offer, intake: sent }) {
    const request = parseInput(changeRequest, sent, work);
    const registration = await lockChangeable(work, userId, request);
    const { title, registrationNo } = registration;
    const formerOwner = ownerOnRecord(registration);
    const change = changeMadeBy(request, formerOwner);
    const intake: ChangeIntake = { ...request, change, registrationNo, formerOwner };
    await requireFittingPackage(
      work,
      offer,
      packageForChange(intake),
      phrase('checkout.changeFee', { change }),
    );
    return {
      intake,
      title,
      summary: [{ label: phrase(`${request.type}.name`), value: title }, ...changeParticulars(intake)],
    };
  },

  async fulfil(work, order) {
    const { intake } = order;
    const registration = await lockChangeable(work, order.userId, intake);
    return openWorkOn(work, registration, order, { kind: 'maintenance', documentId: intake.proofDocumentId });
  },

  revoke: abandonRefundedMatter,
};
