import type { DocketEntry } from '@mohar/domain/docket/contract';
import { type DocketOnHome, HOME_DEADLINES } from '@mohar/domain/docket/home-part';
import type { Phrased } from '@mohar/domain/wording/worded';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import type { HomePart } from '../matters/screen-parts';
import { visibleTo } from '../platform/access/visible-to';
import { DEADLINE_COLUMNS, isRunning, matterOrBrandOf, repeatsAnOption } from './find-deadlines';

const OPTION_DAYS = 60;

/** An option shows only near its end, and never takes the place of something that is due. */
export const selectDocketOnHome: HomePart<DocketOnHome> = (home, viewer) =>
  jsonBuildObject({
    today: viewer.today,
    nearest: jsonArrayFrom(
      home
        .selectFrom('deadlines')
        .innerJoin('matters', 'matters.id', 'deadlines.matterId')
        .select([...DEADLINE_COLUMNS, matterOrBrandOf('deadlines'), sql`null`.as('renewBy')])
        .where(visibleTo(viewer.id, 'deadlines'))
        .where(isRunning(viewer.today))
        .where('isMinor', '=', false)
        .where(
          sql<boolean>`(not is_option or (due_on <= ${viewer.today} + ${sql.lit(OPTION_DAYS)} and not ${repeatsAnOption('deadlines')}))`,
        )
        .orderBy('isOption')
        .orderBy('dueOn')
        .orderBy('deadlines.id')
        .limit(HOME_DEADLINES)
        .$castTo<Phrased<DocketEntry>>(),
    ),
  });
