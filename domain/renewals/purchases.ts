import type { InferType } from 'yup';
import { day, id, optional, shape } from '../contract/fields';
import type { Day } from '../india/dates';
import { labelledChoice } from '../intake/fields';
import { PATENT_APPLICANTS } from '../intake/owner';
import { phrase } from '../wording/phrase';
import type { Period } from './standing';

export const renewalRequest = shape({
  registrationId: id(),
  /** Names the term, so that an old draft cannot buy a different one. */
  runsFrom: day(),
  /** Only where it decides the fee. */
  applicantType: optional(labelledChoice(PATENT_APPLICANTS, phrase('renewals.choose.applicantType'))),
});

/** What a renewal's order and matter keep. */
export interface RenewalIntake extends InferType<typeof renewalRequest> {
  registrationNo: string | null;
  runsTo: Day;
  year: number | null;
  period: Period;
  dueOn: Day;
  lastDay: Day;
  /** The months of a patent's late charge that go with this fee. */
  monthsLate: number;
}
