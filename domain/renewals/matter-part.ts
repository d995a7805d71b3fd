import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { dueRenewalList, renewalsUnderWay } from './contract';

/** What this feature adds to the reply for Matter detail. */
export const renewalsOnMatter = shape({
  underWay: renewalsUnderWay,
  isMuted: reply.flag,
  /** On a renewal: the owner's others. */
  due: dueRenewalList.nullable(),
});
export type RenewalsOnMatter = InferType<typeof renewalsOnMatter>;
