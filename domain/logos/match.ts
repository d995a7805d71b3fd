import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';

/** Two pictures this alike raise an alert. */
export const ALERT_LIKENESS = 0.77;
/** A logo check also shows these, for the owner to judge. */
export const SHOWN_LIKENESS = 0.7;
/** These go to the top of the experts' review. */
export const NEAR_LIKENESS = 0.68;

/** A part of a picture, in shares of its sides. `aspect` is the picture's width over its height. */
const outline = shape({
  left: reply.number,
  top: reply.number,
  width: reply.number,
  height: reply.number,
  aspect: reply.number,
});
export type Outline = InferType<typeof outline>;

export const logoMatch = shape({ likeness: reply.number, ours: outline, theirs: outline });
export type LogoMatch = InferType<typeof logoMatch>;
