import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { matterCardFields } from '../matters/contract';
import { deadline } from './contract';
import { STEP_NAMES } from './steps';

/** A matter takes this many steps, and as many added deadlines, so Matter detail can carry them all. */
export const MAX_PER_MATTER = 100;

const recordedStep = shape({
  id: reply.id,
  step: reply.oneOf(STEP_NAMES),
  happenedOn: reply.day,
  fixedFor: reply.day.nullable(),
  isAssumed: reply.flag,
  movedTo: matterCardFields.status.nullable(),
});
export type RecordedStep = InferType<typeof recordedStep>;

/** What this feature adds to the reply for Matter detail. */
export const docketOnMatter = shape({
  /** Nearest first. */
  running: reply.list(deadline),
  /** Latest first. `outcome` is null for one that simply ran out. */
  past: reply.list(
    shape({
      id: reply.id,
      title: reply.text,
      dueOn: reply.day,
      outcome: reply.text.nullable(),
      closedByHand: reply.flag,
    }),
  ),
  /** Latest first. */
  steps: reply.list(recordedStep),
  offers: reply.list(
    shape({
      id: reply.id,
      packageId: reply.id,
      name: reply.text,
      priceInr: reply.paise,
      note: reply.text.nullable(),
    }),
  ),
});
export type DocketOnMatter = InferType<typeof docketOnMatter>;
