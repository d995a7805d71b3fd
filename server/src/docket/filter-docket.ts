import { type DateKind, type DocketFilters, PERIOD_ENDS } from '@mohar/domain/docket/filters';
import { RULE_NAMES, RULES } from '@mohar/domain/docket/rules';
import { addDays, type Day } from '@mohar/domain/india/dates';
import { type RawBuilder, sql } from 'kysely';
import { matchesStaffSearch } from '../matters/staff-search';
import { assigneeId } from '../teams/find-tasks';

const HEARINGS = RULE_NAMES.filter((name) => RULES[name].metBy === 'hearing_held');

const KINDS: Record<DateKind, RawBuilder<boolean>> = {
  firm: sql`entry.party = 'expert'`,
  client: sql`entry.party = 'owner' and entry.registration is null`,
  hearing: sql`entry.rule = any (${HEARINGS})`,
  renewal: sql`(entry.registration is not null or matters.kind = 'renewal')`,
  waiting: sql`entry.party in ('other_side', 'public')`,
};

/** A condition on a docket's `entry`, joined with `matters`. */
export function passesFilters(
  { period, personId, client, kind, from, to }: DocketFilters,
  today: Day,
): RawBuilder<boolean> {
  const conditions = [
    sql`true`,
    period && sql`entry.due_on <= ${addDays(today, PERIOD_ENDS[period])}`,
    period && period !== 'overdue' && sql`entry.due_on >= ${today}`,
    from && sql`entry.due_on >= ${from}`,
    to && sql`entry.due_on <= ${to}`,
    kind && KINDS[kind],
    client && matchesStaffSearch(client),
    personId &&
      sql`(matters.expert_id = ${personId} or exists (
        select from tasks where matter_id = matters.id and done_at is null and ${assigneeId} = ${personId}))`,
  ];
  return sql.join(conditions.filter(Boolean), sql` and `).$castTo();
}
