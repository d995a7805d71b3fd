import type { ReplyOf } from '@mohar/domain/contract/endpoint';
import type { PageQuery } from '@mohar/domain/contract/paging';
import type { Deadline, docketApi } from '@mohar/domain/docket/contract';
import { RULE_NAMES, RULES } from '@mohar/domain/docket/rules';
import { dayInIndia } from '@mohar/domain/india/dates';
import type { Phrased } from '@mohar/domain/wording/worded';
import { sql } from 'kysely';
import { visibleTo } from '../platform/access/visible-to';
import { readPage } from '../platform/paging';
import type { Work } from '../platform/work';
import { DEADLINE_COLUMNS, matterOfEntry } from './find-deadlines';

const HEARING_RULES = RULE_NAMES.filter((rule) => RULES[rule].metBy === 'hearing_held');

/** From the first time that the notice gives. Hearings start between 8 and 8, so its am or pm is not needed. */
const minutesAfterEight = sql`coalesce((
  select (parts[1]::int + 4) % 12 * 60 + coalesce(parts[2]::int, 0)
  from regexp_match(docket_steps.details ->> 'hearingTime', '([0-9]{1,2})[:.]?([0-9]{2})?') as parts), 720)`;

export async function listHearings(
  { db, now }: Work,
  viewerId: string,
  page: PageQuery,
): Promise<Phrased<ReplyOf<typeof docketApi.hearings>>> {
  const hearings = db
    .selectFrom('deadlines')
    .innerJoin('matters', 'matters.id', 'deadlines.matterId')
    .innerJoin('docketSteps', 'docketSteps.id', 'deadlines.stepId')
    .select([...DEADLINE_COLUMNS, matterOfEntry, sql<null>`null`.as('renewBy'), 'docketSteps.details'])
    .$narrowType<Pick<Deadline, 'rule'>>()
    .where(visibleTo(viewerId, 'matters'))
    .where('rule', 'in', HEARING_RULES)
    .where('closedAt', 'is', null);
  const found = await readPage(hearings, page, {
    by: ['dueOn', minutesAfterEight, 'deadlines.id'],
    direction: 'asc',
  });
  return { ...found, today: dayInIndia(now) };
}
