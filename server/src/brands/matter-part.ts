import type { TogetherOnMatter } from '@mohar/domain/brands/matter-part';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import { boughtWith, sharedThreadId } from '../matters/bought-together';
import { CARD_COLUMNS } from '../matters/find-matter';
import type { MatterPart } from '../matters/screen-parts';
import { visibleTo } from '../platform/access/visible-to';

export const selectTogetherOnMatter: MatterPart<TogetherOnMatter> = ({ selectFrom }, viewer) =>
  jsonBuildObject({
    others: jsonArrayFrom(
      selectFrom('matters as other')
        .select(CARD_COLUMNS)
        .where(boughtWith('matters', 'other'))
        .where(visibleTo(viewer.id, 'matters', { as: 'other' })),
    ),
    threadId: sql<string>`coalesce(
      (select ${sharedThreadId} from threads where threads.id = matters.thread_id and last_position = 0), matters.thread_id)`,
  });
