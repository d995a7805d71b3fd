import type { RenewalsOnMatter } from '@mohar/domain/renewals/matter-part';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { MatterPart } from '../matters/screen-parts';
import { selectDueRenewals } from './due-renewals';
import { underWay } from './find-registrations';

export const selectRenewalsOnMatter: MatterPart<RenewalsOnMatter> = (matter, viewer) =>
  jsonBuildObject({
    underWay,
    isMuted: sql<boolean>`exists (select from renewal_schedules where matter_id = matters.id and is_muted)`,
    due: matter.case().when('matters.kind', '=', 'renewal').then(selectDueRenewals(viewer)).end(),
  });
