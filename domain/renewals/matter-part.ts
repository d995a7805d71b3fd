import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { renewalsUnderWay } from './contract';

/** What this feature adds to the reply for Matter detail. */
export const renewalsOnMatter = shape({ underWay: renewalsUnderWay, isMuted: reply.flag });
export type RenewalsOnMatter = InferType<typeof renewalsOnMatter>;
