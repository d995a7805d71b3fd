import { casework } from './casework';
import { assignment } from './assignment';
import { clients } from './clients';
import { drafting } from './drafting';
import { inbox } from './inbox';
import { orders } from './orders';
import { quotes } from './quotes';
import { refunds } from './refunds';
import { paperwork } from './paperwork';
import { screens } from './screens';
import { shell } from './shell';
import { teams } from './teams';
import { transfers } from './transfers';

/** What only staff read. It is never translated. */
export const staff = {
  ...casework,
  ...assignment,
  ...clients,
  ...drafting,
  ...inbox,
  ...orders,
  ...quotes,
  ...refunds,
  ...paperwork,
  ...screens,
  ...shell,
  ...teams,
  ...transfers,
} as const;
