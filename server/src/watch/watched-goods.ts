import { sql } from 'kysely';

/** For a `watches` row: its application's goods, unless it watches other classes too. */
export const watchedGoods = sql<string | null>`(
  select intake ->> 'description' from matters
  where matters.id = watches.matter_id and to_jsonb(watches.classes) = jsonb_build_array(intake -> 'niceClass'))`;
