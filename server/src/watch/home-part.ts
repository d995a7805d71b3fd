import type { WatchOnHome } from '@mohar/domain/watch/home-part';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { HomePart } from '../matters/screen-parts';

export const selectWatchOnHome: HomePart<WatchOnHome> = (_home, viewer) =>
  jsonBuildObject({
    unreadAlerts: sql<number>`(
      select count(*) from alerts join watches on watches.id = watch_id where user_id = ${viewer.id} and is_unread)`,
    activeWatches: sql<number>`(select count(*) from watches where user_id = ${viewer.id} and ends_on >= ${viewer.today})`,
  });
