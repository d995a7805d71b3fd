import type { AbroadOnMatter } from '@mohar/domain/abroad/contract';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { MatterPart } from '../matters/screen-parts';

export const selectAbroadOnMatter: MatterPart<AbroadOnMatter> = ({ selectFrom }) =>
  jsonBuildObject({
    option: jsonObjectFrom(
      selectFrom('deadlines')
        .select([
          'dueOn as lastDay',
          'closedByHand as isSetAside',
          sql<boolean>`closed_at is not null`.as('isClosed'),
        ])
        .whereRef('matterId', '=', 'matters.id')
        .where('isOption', '=', true)
        .limit(1),
    ),
    countries: sql<string[] | null>`(select countries from abroad_plans where matter_id = matters.id)`,
    filings: jsonArrayFrom(
      selectFrom('foreignFilings')
        .selectAll('foreignFilings')
        .whereRef('matterId', '=', 'matters.id')
        .orderBy('filedOn')
        .orderBy('number'),
    ),
  });
