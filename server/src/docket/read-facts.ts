import type { DatedStep, DocketFacts } from '@mohar/domain/docket/count-deadlines';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { priorityDayOf } from '@mohar/domain/intake/priority';
import { requireIntake } from '@mohar/domain/matters/intake-of';
import { findRenewalOf, lastDayAtTodaysFee, renewalStanding } from '@mohar/domain/renewals/standing';
import type { Selectable } from 'kysely';
import type { Matter } from '../matters/find-matter';
import type { DocketSteps } from '../platform/tables';
import type { Work } from '../platform/work';

export type StepRow = Selectable<DocketSteps> & DatedStep;

/** Newest first. */
export function readSteps({ db }: Work, ...matterIds: string[]): Promise<StepRow[]> {
  return db
    .selectFrom('docketSteps')
    .selectAll()
    .where('matterId', 'in', matterIds)
    .orderBy('happenedOn', 'desc')
    .orderBy('position', 'desc')
    .$castTo<StepRow>()
    .execute();
}

function filingDay(matter: Matter): Day | null {
  return matter.filedAt && dayInIndia(matter.filedAt);
}

/** Follows a correction to the registration's dates, while this is still its next term. */
function endOfPaidPeriod(renewal: Matter, registration: Matter): Day {
  const paid = requireIntake(renewal, 'renewal');
  const paidOn = dayInIndia(renewal.createdAt);
  const standing = renewalStanding(registration, paidOn);
  return standing && findRenewalOf(registration.right, standing, [paid])
    ? lastDayAtTodaysFee(standing, paidOn)
    : paid.lastDay;
}

/** What a matter's own record, and its parent's or children's, say about its clocks. */
export function recordFacts(matter: Matter, family: Matter[]): Omit<DocketFacts, 'steps' | 'closedByHand'> {
  const parent = family.find(({ id }) => id === matter.parentId);
  return {
    ...matter,
    filedOn: filingDay(matter),
    priorityOn: priorityDayOf(matter.intake),
    provisionalFiledOn: parent?.isProvisional ? filingDay(parent) : null,
    isCompletionOrdered:
      matter.isProvisional &&
      family.some(
        ({ parentId, status, filedAt }) => parentId === matter.id && (filedAt || status !== 'abandoned'),
      ),
    renewalPeriodEndsOn: parent && matter.kind === 'renewal' ? endOfPaidPeriod(matter, parent) : null,
  };
}
