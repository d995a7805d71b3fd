import { type RawBuilder, sql } from 'kysely';
import { containing } from '../platform/database';
import { matterMatches } from './list-matters';

/** For a row of `matters`. Staff also know one by its client and by the firm's reference, in any order. */
export function matchesStaffSearch(search: string): RawBuilder<boolean> {
  const client = sql`(select concat_ws(' ', name, business_name) from users where id = matters.user_id)`;
  return sql`(${matterMatches(search)}
    or concat_ws(' ', matters.title, matters.reference, ${client}) ilike all(${search.split(' ').map(containing)}::text[]))`;
}
