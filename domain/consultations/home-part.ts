import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';

/** What this feature adds to the replies for Home and Matter detail: the client's soonest call. */
export const nextCall = shape({
  id: reply.id,
  startsAt: reply.instant,
  expertName: reply.text,
  expertIsInRoom: reply.flag,
}).nullable();
export type NextCall = InferType<typeof nextCall>;
