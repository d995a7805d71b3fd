import type { RenewalsOnMatter } from '@mohar/domain/renewals/matter-part';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { MatterPart } from '../matters/screen-parts';
import { underWay } from './find-registrations';

export const selectRenewalsOnMatter: MatterPart<RenewalsOnMatter> = () =>
  jsonBuildObject({
    underWay,
    isMuted: sql<boolean>`exists (select from renewal_schedules where matter_id = matters.id and is_muted)`,
  });
