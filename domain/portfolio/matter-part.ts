import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import type { Progress } from '../renewals/registration';
import { MISSING_DATES } from './progress';

/** What this feature adds to the reply for Matter detail. */
export const portfolioOnMatter = shape({
  /** The status and dates last entered, for a matter that began elsewhere. */
  entered: reply.json<Progress>().nullable(),
  /** Its status implies a deadline, which cannot be counted without this date. */
  missingDate: reply.oneOf(MISSING_DATES).nullable(),
  reference: reply.text.nullable(),
  locarno: reply.text.nullable(),
  hasClientJoined: reply.flag,
});
export type PortfolioOnMatter = InferType<typeof portfolioOnMatter>;
