import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { matterCard } from '../matters/contract';

/** What this feature adds to the reply for Matter detail. */
export const togetherOnMatter = shape({
  /** The others that were ordered with it. */
  others: reply.list(matterCard),
  /** Where its chat is: the thread of the brand's first application, unless its own has been written in. */
  threadId: reply.id,
});
export type TogetherOnMatter = InferType<typeof togetherOnMatter>;
