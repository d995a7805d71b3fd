import { countDeadlines } from '@mohar/domain/docket/count-deadlines';
import { isNear } from '@mohar/domain/docket/long-clocks';
import { RULE_NAMES, RULES } from '@mohar/domain/docket/rules';
import { addYears, dayInIndia } from '@mohar/domain/india/dates';
import { sql } from 'kysely';
import { lockMatter } from '../matters/find-matter';
import { inTurns } from '../platform/in-turns';
import { inTransaction, type Work } from '../platform/work';
import { recordFacts } from './read-facts';
import { recountDocket } from './recount-docket';

const LONG_RULES = RULE_NAMES.filter((rule) => RULES[rule].leadMonths);

/** Puts each date that lay years ahead on the docket once it is near. */
export async function startLongClocks(work: Work): Promise<void> {
  const today = dayInIndia(work.now);
  const candidates = await work.db
    .selectFrom('matters')
    .selectAll()
    .where((where) => where.and({ kind: 'application', status: 'registered', isClosed: false }))
    .where(
      sql<boolean>`(matters.right = 'patent' or registered_on between ${addYears(today, -6)} and ${addYears(today, -4)})
      and not exists (
        select from deadlines where matter_id = matters.id and rule = any(${LONG_RULES}) and counted_on >= ${today}
      )`,
    )
    .execute();
  for await (const batch of inTurns(candidates)) {
    for (const matter of batch) {
      const isDue = countDeadlines({ ...recordFacts(matter, []), steps: [], closedByHand: {} }).some(
        (deadline) => LONG_RULES.includes(deadline.rule) && !deadline.outcome && isNear(deadline, today),
      );
      if (isDue)
        await inTransaction(work, async (work) =>
          recountDocket(work, await lockMatter(work, matter.id), { actorId: null }),
        );
    }
  }
}
