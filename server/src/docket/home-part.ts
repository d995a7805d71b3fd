import type { DocketEntry } from '@mohar/domain/docket/contract';
import { type DocketOnHome, HOME_DEADLINES } from '@mohar/domain/docket/home-part';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import type { HomePart } from '../matters/screen-parts';
import { DEADLINE_COLUMNS, isRunning, matterOfEntry } from './find-deadlines';

export const selectDocketOnHome: HomePart<DocketOnHome> = (home, viewer) =>
  jsonBuildObject({
    today: viewer.today,
    nearest: jsonArrayFrom(
      home
        .selectFrom('deadlines')
        .innerJoin('matters', 'matters.id', 'deadlines.matterId')
        .select([...DEADLINE_COLUMNS, matterOfEntry, sql`null`.as('renewBy')])
        .where('ownerId', '=', viewer.id)
        .where(isRunning(viewer.today))
        .where('isMinor', '=', false)
        .orderBy('dueOn')
        .orderBy('deadlines.id')
        .limit(HOME_DEADLINES)
        .$castTo<DocketEntry>(),
    ),
  });
