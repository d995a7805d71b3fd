import { ACCOUNT_RULES } from './account';
import { ADMIN_RULES } from './admin';
import { BRAND_RULES } from './brands';
import { COPY_RULES } from './copies';
import { DRAFTING_RULES } from './drafting';
import { HOLDING_RULES } from './holdings';
import { INBOX_RULES } from './inbox';
import { MATTER_RULES } from './matters';
import { MONEY_RULES } from './money';
import { REGISTER_RULES } from './register';
import { TALK_RULES } from './talk';
import { TEAM_RULES } from './teams';

export const RULES = [
  ...ACCOUNT_RULES,
  ...MATTER_RULES,
  ...INBOX_RULES,
  ...DRAFTING_RULES,
  ...BRAND_RULES,
  ...COPY_RULES,
  ...MONEY_RULES,
  ...HOLDING_RULES,
  ...TALK_RULES,
  ...TEAM_RULES,
  ...REGISTER_RULES,
  ...ADMIN_RULES,
];
