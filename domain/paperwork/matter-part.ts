import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import type { Intake } from '../intake/intake';
import { AMENDMENT_STATUSES } from './amendments';
import type { PatentFindings } from './patent-checklist';

const amendment = shape({
  id: reply.id,
  status: reply.oneOf(AMENDMENT_STATUSES),
  /** The particulars that the applicant last gave or approved, to compare with the matter's own. */
  agreedIntake: reply.json<Intake>(),
  note: reply.text.nullable(),
  askedChange: reply.text.nullable(),
  sentAt: reply.instant,
});
export type Amendment = InferType<typeof amendment>;

/** What this feature adds to the reply for Matter detail. */
export const paperworkOnMatter = shape({
  paperRequests: reply.list(
    shape({ paper: reply.text, isAnswered: reply.flag, namesFormerExpert: reply.flag }),
  ),
  /** Another application by the same owners, on which a paper that serves this one too is awaited. */
  awaitedOn: reply.id.nullable(),
  /** What the firm has attached to the open request for its authorisation. */
  eStampId: reply.id.nullable(),
  /** The latest one. */
  amendment: amendment.nullable(),
  checklist: shape({ findings: reply.json<PatentFindings>(), checkedAt: reply.instant }).nullable(),
});
export type PaperworkOnMatter = InferType<typeof paperworkOnMatter>;
