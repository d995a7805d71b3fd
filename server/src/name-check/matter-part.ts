import type { NameCheckOnMatter } from '@mohar/domain/name-check/matter-part';
import { sql } from 'kysely';
import type { MatterPart } from '../matters/screen-parts';

export const selectNameCheckOnMatter: MatterPart<NameCheckOnMatter> = () =>
  sql<NameCheckOnMatter>`(select summary from name_reports where order_id = matters.order_id)`;
