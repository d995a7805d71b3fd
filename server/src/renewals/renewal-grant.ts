import { LATE_CHARGES } from '@mohar/domain/catalogue/kinds';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import { dayInIndia } from '@mohar/domain/india/dates';
import { FEE_REASONS, feeTierOf } from '@mohar/domain/intake/needed-package';
import { requireIntake } from '@mohar/domain/matters/intake-of';
import { isActive, isLost, matterLink } from '@mohar/domain/matters/status';
import { renewalParticulars } from '@mohar/domain/renewals/particulars';
import { type RenewalIntake, renewalRequest } from '@mohar/domain/renewals/purchases';
import {
  asksWhoOwns,
  findPatentRestoration,
  findRenewalOf,
  lastDayAtTodaysFee,
  monthsLate,
  nextToOrder,
  type RenewalStanding,
} from '@mohar/domain/renewals/standing';
import {
  checkoutWarning,
  explainNoRenewal,
  explainStanding,
  registrationPhrase,
} from '@mohar/domain/renewals/wording';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { sentences } from '@mohar/domain/wording/compose';
import { phrase } from '@mohar/domain/wording/phrase';
import { findPackage, type PackageRow } from '../catalogue/find-packages';
import { requireFittingPackage } from '../catalogue/require-fitting-package';
import type { Matter } from '../matters/find-matter';
import { abandonRefundedMatter } from '../matters/open-matter';
import type { Grant } from '../orders/grant';
import { asAccount } from '../platform/access/members';
import type { Work } from '../platform/work';
import { findWorkOn, lockRegistrationFor } from './find-registrations';
import { openWorkOn } from './open-work';
import { settleReminders } from './send-reminders';

interface UnpaidTerm {
  registration: Matter;
  standing: RenewalStanding;
  claim: string;
  monthsToCharge: number;
}

async function lockUnpaidTerm(
  work: Work,
  userId: string,
  wanted: Pick<RenewalIntake, 'registrationId' | 'runsFrom'>,
): Promise<UnpaidTerm> {
  const registration = await lockRegistrationFor(work, asAccount(userId), wanted.registrationId);
  const renewals = await findWorkOn(work, [registration], 'renewal');
  const underWay = renewals.filter(({ status }) => isActive(status));
  const paid =
    findRenewalOf(registration.right, wanted, underWay) ??
    findPatentRestoration(registration.right, underWay);
  if (paid) throw conflict('already_paid', phrase('renewals.alreadyPaid'), { link: matterLink(paid.id) });

  const standing = nextToOrder(registration, underWay, dayInIndia(work.now));
  if (!standing) throw conflict('no_renewal', explainNoRenewal(registration.right, registration.expiresOn));
  if (standing.runsFrom !== wanted.runsFrom) {
    throw conflict('term_changed', phrase('renewals.termChanged'), {
      link: matterLink(registration.id),
    });
  }
  // A renewal that was withdrawn or refused must not bar another try, or the right would lapse.
  const failed = renewals.filter(({ status }) => isLost(status)).length;
  // Fees that built up before grant fall due together, and one extension serves them all.
  const monthsCharged = renewals
    .filter((other) => !isLost(other.status))
    .map((other) => requireIntake(other, 'renewal'))
    .filter(({ dueOn }) => dueOn === standing.dueOn)
    .reduce((months, other) => months + other.monthsLate, 0);
  return {
    registration,
    standing,
    claim: `renewal:${registration.id}:${standing.runsFrom}:${failed}`,
    monthsToCharge: Math.max(0, monthsLate(standing, dayInIndia(work.now)) - monthsCharged),
  };
}

export async function findLateCharge(work: Work, renewal: RenewalIntake): Promise<PackageRow | undefined> {
  const variant = LATE_CHARGES[renewal.monthsLate - 1];
  if (!variant || !renewal.applicantType) return undefined;
  return findPackage(work, { grants: 'add_on', variant, feeTier: feeTierOf(renewal.applicantType) });
}

/** Sells a registration's next term or yearly fee, or its restoration. */
export const renewalGrant: Grant<RenewalIntake> = {
  async check(work, { userId, offer, intake: sent }) {
    const request = parseInput(renewalRequest, sent, work);
    const { registration, standing, claim, monthsToCharge } = await lockUnpaidTerm(work, userId, request);
    const { variant, runsTo, year, period, dueOn } = standing;
    const today = dayInIndia(work.now);
    if (!variant) throw conflict('not_renewable', explainStanding(standing));
    const applicantType = asksWhoOwns(standing) ? request.applicantType : null;
    if (
      asksWhoOwns(standing) &&
      !(applicantType && RIGHTS[standing.right].application.applicants?.[applicantType])
    )
      throw invalidFields({
        applicantType: phrase('track.chooseOwner', { thing: phrase(`${standing.right}.thing`) }),
      });
    const reason = sentences(explainStanding(standing), applicantType && FEE_REASONS[applicantType]);
    const feeTier = applicantType && feeTierOf(applicantType);
    await requireFittingPackage(work, offer, { variant, feeTier }, reason);

    const { registrationNo, right, title } = registration;
    const intake: RenewalIntake = {
      ...request,
      applicantType,
      registrationNo,
      runsTo,
      year,
      period,
      dueOn,
      lastDay: lastDayAtTodaysFee(standing, today),
      monthsLate: monthsToCharge,
    };
    const charge = await findLateCharge(work, intake);
    return {
      intake,
      claim,
      title: year ? phrase('orders.subject.patentFee', { title, period, year }) : title,
      summary: [
        { label: phrase(`${right}.name`), value: registrationPhrase(registration) },
        ...renewalParticulars(right, intake),
      ],
      warning: checkoutWarning(standing, today, { months: monthsToCharge, priceInr: charge?.priceInr }),
      companionId: charge?.id,
    };
  },

  // A payment that lands just after a period ends is kept: the expert can ask for the difference in fee.
  async fulfil(work, order) {
    const { registration } = await lockUnpaidTerm(work, order.userId, order.intake);
    await settleReminders(work, registration);
    return openWorkOn(work, registration, order, { kind: 'renewal' });
  },

  revoke: abandonRefundedMatter,
};
