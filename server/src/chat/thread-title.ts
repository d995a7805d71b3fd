import { UNTITLED_CALL } from '@mohar/domain/consultations/wording';
import { type MessageId, word, type Words } from '@mohar/domain/wording/phrase';
import { type RawBuilder, sql } from 'kysely';
import { toJson } from '../platform/database';

/** Every title is a person's own words, except those of a watch and of a call booked with no topic. */
export function threadTitle(): RawBuilder<Words> {
  return sql`coalesce(case when threads.kind = 'consultation' and threads.title = ${word(UNTITLED_CALL)}
    then ${toJson(UNTITLED_CALL)}
    when threads.kind = 'watch' then (
      select jsonb_build_object('id', ${sql.lit<MessageId>('watch.thread')}, 'values', jsonb_build_object('subject', subject))
      from watches where watches.thread_id = threads.id)
    end, to_jsonb(threads.title))`;
}
