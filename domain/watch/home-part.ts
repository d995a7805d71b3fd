import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';

/** What this feature adds to the reply for Home. */
export const watchOnHome = shape({ unreadAlerts: reply.number, activeWatches: reply.number });
export type WatchOnHome = InferType<typeof watchOnHome>;
