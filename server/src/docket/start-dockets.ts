import { countDeadlines, type DatedStep } from '@mohar/domain/docket/count-deadlines';
import { allotCover } from '@mohar/domain/docket/cover';
import { docketStageOf } from '@mohar/domain/docket/docket-stage';
import { isNear } from '@mohar/domain/docket/long-clocks';
import { dayInIndia } from '@mohar/domain/india/dates';
import { sql } from 'kysely';
import type { Matter } from '../matters/find-matter';
import { keepSummaries } from '../matters/keep-summaries';
import { inTurns } from '../platform/in-turns';
import { insertRows } from '../platform/insert-rows';
import type { Work } from '../platform/work';
import { recordFacts } from './read-facts';
import { deadlineRowOf } from './recount-docket';

/** The first count for matters just added, which have no family, orders or deadlines to read. It tells nobody. */
export async function startDockets(
  work: Work,
  dockets: { matter: Matter; newestFirst: DatedStep[] }[],
): Promise<void> {
  const today = dayInIndia(work.now);
  for await (const some of inTurns(dockets, 1000)) {
    const rows = some.flatMap(({ matter, newestFirst: steps }) => {
      const counted = countDeadlines({ ...recordFacts(matter, []), steps, closedByHand: {} })
        .filter((deadline) => isNear(deadline, today))
        .map((deadline) => ({ ...deadline, closedAt: deadline.outcome ? work.now : null }));
      return allotCover(counted, []).map((deadline) => deadlineRowOf(matter, deadline, today));
    });
    await insertRows(work, 'deadlines', rows);
    const ids = some.map(({ matter }) => matter.id);
    const stages = some.map(({ matter, newestFirst }) => docketStageOf(matter, newestFirst));
    await sql`update matters set docket_stage = stage from unnest(${ids}::uuid[], ${stages}::text[]) as reached (id, stage)
      where matters.id = reached.id and stage is not null`.execute(work.db);
    await keepSummaries(work, ids);
  }
}
