import { soundPatterns } from '@mohar/domain/similarity/title-sounds';
import { type RawBuilder, sql } from 'kysely';

type SoundsColumn = 'matters.titleSounds' | 'threads.titleSounds' | 'watches.subjectSounds';

/** Finds a title that was searched for in another script. An index serves the first word, but not `all`. */
export function soundsMatch(column: SoundsColumn, search: string): RawBuilder<boolean> {
  const [first, ...others] = soundPatterns(search);
  const sounds = sql.ref(column);
  return first ? sql`(${sounds} ~ ${first} and ${sounds} ~ all(${others}::text[]))` : sql`false`;
}
