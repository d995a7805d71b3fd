import { ACCOUNT_RULES } from './account';
import { ADMIN_RULES } from './admin';
import { HOLDING_RULES } from './holdings';
import { MATTER_RULES } from './matters';
import { MONEY_RULES } from './money';
import { REGISTER_RULES } from './register';
import { TALK_RULES } from './talk';

export const RULES = [
  ...ACCOUNT_RULES,
  ...MATTER_RULES,
  ...MONEY_RULES,
  ...HOLDING_RULES,
  ...TALK_RULES,
  ...REGISTER_RULES,
  ...ADMIN_RULES,
];
