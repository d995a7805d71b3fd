import { LATE_CHARGES } from '@mohar/domain/catalogue/kinds';
import { parseInput } from '@mohar/domain/contract/parse-input';
import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import { dayInIndia } from '@mohar/domain/india/dates';
import { FEE_REASONS, feeTierOf } from '@mohar/domain/intake/needed-package';
import { isActive, matterLink } from '@mohar/domain/matters/status';
import { TRACK_NAMES } from '@mohar/domain/matters/wording';
import { renewalParticulars } from '@mohar/domain/renewals/particulars';
import { type RenewalIntake, renewalRequest } from '@mohar/domain/renewals/purchases';
import {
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
  registrationName,
} from '@mohar/domain/renewals/wording';
import { findPackage, type PackageRow } from '../catalogue/find-packages';
import { requireFittingPackage } from '../catalogue/require-fitting-package';
import type { Matter } from '../matters/find-matter';
import { abandonRefundedMatter } from '../matters/open-matter';
import type { Grant } from '../orders/grant';
import type { Work } from '../platform/work';
import { findWorkOn, hasFailed, lockRegistrationFor } from './find-registrations';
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
  const registration = await lockRegistrationFor(work, userId, wanted.registrationId);
  const renewals = await findWorkOn(work, [registration], 'renewal');
  const underWay = renewals.filter(({ status }) => isActive(status));
  const paid =
    findRenewalOf(registration.type, wanted, underWay) ?? findPatentRestoration(registration.type, underWay);
  if (paid)
    throw conflict('already_paid', 'You have already paid for this renewal.', { link: matterLink(paid.id) });

  const standing = nextToOrder(registration, underWay, dayInIndia(work.now));
  if (!standing) throw conflict('no_renewal', explainNoRenewal(registration));
  if (standing.runsFrom !== wanted.runsFrom) {
    throw conflict('term_changed', 'The dates of this registration have changed since you began.', {
      link: matterLink(registration.id),
    });
  }
  // A renewal that was withdrawn or refused must not bar another try, or the right would lapse.
  const failed = renewals.filter(hasFailed).length;
  // Fees that built up before grant fall due together, and one extension serves them all.
  const monthsCharged = renewals
    .filter((other) => !hasFailed(other))
    .map(({ intake }) => intake as unknown as RenewalIntake)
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

/** Sells ten more years of a trademark, or one year of a patent or its restoration. */
export const renewalGrant: Grant = {
  async check(work, { userId, offer, intake: sent }) {
    const request = parseInput(renewalRequest, sent, work);
    const { registration, standing, claim, monthsToCharge } = await lockUnpaidTerm(work, userId, request);
    const { variant, runsTo, year, period, dueOn } = standing;
    const today = dayInIndia(work.now);
    if (!variant) throw conflict('not_renewable', explainStanding(standing));
    const applicantType = year ? request.applicantType : null;
    if (year && !applicantType) throw invalidFields({ applicantType: 'Choose who owns the patent' });
    const reason = [explainStanding(standing), applicantType && FEE_REASONS[applicantType]].join(' ').trim();
    const feeTier = applicantType && feeTierOf(applicantType);
    await requireFittingPackage(work, offer, { variant, feeTier }, reason);

    const { registrationNo, type, title } = registration;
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
    const lateCharge = { months: monthsToCharge, priceInr: (await findLateCharge(work, intake))?.priceInr };
    return {
      intake,
      claim,
      title: year ? `${title}, ${period === 'restoration' ? period : `year ${year}`}` : title,
      summary: [
        { label: TRACK_NAMES[type], value: registrationName(registration) },
        ...renewalParticulars(intake),
      ],
      warning: checkoutWarning(standing, today, lateCharge),
    };
  },

  // A payment that lands just after a period ends is kept: the expert can ask for the difference in fee.
  async fulfil(work, order) {
    const { registration } = await lockUnpaidTerm(
      work,
      order.userId,
      order.intake as unknown as RenewalIntake,
    );
    await settleReminders(work, registration);
    return openWorkOn(work, registration, order, { kind: 'renewal' });
  },

  revoke: abandonRefundedMatter,
};
