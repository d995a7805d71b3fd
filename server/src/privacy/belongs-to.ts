import { type Expression, sql } from 'kysely';
import { EXPORTED, type ExportRule } from './personal-tables';

/** Picks out one person's rows of an exported table. */
export function belongsTo(userId: string, table: string): Expression<boolean> {
  const rule = (EXPORTED as Record<string, ExportRule | undefined>)[table];
  if (!rule) throw new Error(`Nothing says whose rows ${table} holds`);
  const owner = sql.ref(rule.owner);
  return rule.through
    ? sql`${owner} in (select id from ${sql.table(rule.through)} where ${belongsTo(userId, rule.through)})`
    : sql`${owner} = ${userId}`;
}
