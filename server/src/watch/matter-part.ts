import type { WatchOnMatter } from '@mohar/domain/watch/matter-part';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import type { MatterPart } from '../matters/screen-parts';
import { visibleTo } from '../platform/access/visible-to';
import { watchesMatter } from './find-watches';

const WATCHES_SHOWN = 5;

export const selectWatchOnMatter: MatterPart<WatchOnMatter> = (matter, viewer) =>
  jsonBuildObject({
    watches: jsonArrayFrom(
      matter
        .selectFrom('watches')
        .innerJoin('threads', 'threads.id', 'watches.threadId')
        .select(['watches.id', 'subject', 'endsOn', sql<boolean>`${watchesMatter} is true`.as('isOfMatter')])
        .select(
          sql<number>`(select count(*) from alerts where watch_id = watches.id and alerts.status = 'new')`.as(
            'newAlerts',
          ),
        )
        .whereRef('watches.userId', '=', 'matters.userId')
        .where((where) => where.or([watchesMatter, visibleTo(viewer.id, 'threads', { side: 'firm' })]))
        .orderBy(sql`${watchesMatter} is true`, 'desc')
        .orderBy('endsOn', 'desc')
        .limit(WATCHES_SHOWN),
    ),
  });
