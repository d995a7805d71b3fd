import { SETBACKS } from '@mohar/domain/copies/progress';
import { sql } from 'kysely';

/** For a row of `matters`: a notice has failed, and its owner has yet to take the copy any further. */
export const awaitsNextStep = sql<boolean>`(
  matters.status = 'objected' and matters.intake ->> 'reportId' is not null
  and (select step from docket_steps where matter_id = matters.id order by happened_on desc, position desc limit 1)
    in (${sql.join(SETBACKS.map(sql.lit))})
  and not exists (select from quote_requests where matter_id = matters.id)
  and not exists (select from add_on_offers where matter_id = matters.id)
  and not exists (
    select from matters as later where later.intake ->> 'reportId' = matters.intake ->> 'reportId'
      and later.created_at > matters.created_at and not later.is_closed))`;
