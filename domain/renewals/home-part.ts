import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { dueRenewalList, registrationFields } from './contract';

/** What this feature adds to the reply for Home. */
export const renewalsOnHome = shape({
  next: shape({ ...registrationFields, today: reply.day }).nullable(),
  due: dueRenewalList,
});
export type RenewalsOnHome = InferType<typeof renewalsOnHome>;
