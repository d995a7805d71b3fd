import type { WatchOnHome } from '@mohar/domain/watch/home-part';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { HomePart } from '../matters/screen-parts';
import { visibleTo } from '../platform/access/visible-to';
import { isUnreadBy } from './alert-columns';

export const selectWatchOnHome: HomePart<WatchOnHome> = (_home, viewer) =>
  jsonBuildObject({
    unreadAlerts: sql<number>`(
      select count(*) from alerts join watches on watches.id = watch_id where ${visibleTo(viewer.id, 'watches')} and ${isUnreadBy(viewer.id)})`,
    activeWatches: sql<number>`(select count(*) from watches where ${visibleTo(viewer.id, 'watches')} and ends_on >= ${viewer.today})`,
  });
