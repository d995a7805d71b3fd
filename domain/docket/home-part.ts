import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { docketEntry } from './contract';

export const HOME_DEADLINES = 3;

/** What this feature adds to the reply for Home. */
export const docketOnHome = shape({ today: reply.day, nearest: reply.list(docketEntry) });
export type DocketOnHome = InferType<typeof docketOnHome>;
