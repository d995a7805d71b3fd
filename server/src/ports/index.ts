import type { Clock } from './clock';
import type { Mail } from './mail';
import type { Payments } from './payments';
import type { Push } from './push';
import type { Sms } from './sms';
import type { Storage } from './storage';

/** Everything outside the server and its database. An entry point hands these in. */
export interface Ports {
  clock: Clock;
  storage: Storage;
  mail: Mail;
  sms: Sms;
  payments?: Payments;
  push?: Push;
}
