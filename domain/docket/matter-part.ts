import type { InferType } from 'yup';
import type { Package } from '../catalogue/contract';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { matterCardFields } from '../matters/contract';
import { deadline } from './contract';
import type { StepDetails } from './step-details';
import { STEP_NAMES } from './steps';

/** A matter takes this many steps, and as many added deadlines, so Matter detail can carry them all. */
export const MAX_PER_MATTER = 100;

const recordedStep = shape({
  id: reply.id,
  step: reply.oneOf(STEP_NAMES),
  happenedOn: reply.day,
  fixedFor: reply.day.nullable(),
  isAssumed: reply.flag,
  note: reply.text.nullable(),
  details: reply.json<StepDetails>(),
  /** The step that opened the opposition which this one belongs to. */
  oppositionId: reply.id.nullable(),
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
  quoteRequests: reply.list(
    shape({
      id: reply.id,
      /** Null for filing abroad, which has `countries` instead. */
      subject: reply.text.nullable(),
      countries: reply.list(reply.text).nullable(),
      particulars: reply.text.nullable(),
    }),
  ),
  offers: reply.list(
    shape({
      id: reply.id,
      packageId: reply.id,
      name: reply.text,
      priceInr: reply.paise,
      /** The package itself, when it was made for this client and so is in no catalogue. */
      quote: reply.json<Package>().nullable(),
      note: reply.text.nullable(),
      offeredAt: reply.instant,
    }),
  ),
});
export type DocketOnMatter = InferType<typeof docketOnMatter>;
