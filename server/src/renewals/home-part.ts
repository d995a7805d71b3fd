import type { RenewalsOnHome } from '@mohar/domain/renewals/home-part';
import { jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { HomePart } from '../matters/screen-parts';
import { visibleTo } from '../platform/access/visible-to';
import { selectDueRenewals } from './due-renewals';
import { REGISTRATION_COLUMNS, underWay } from './find-registrations';

export const selectRenewalsOnHome: HomePart<RenewalsOnHome> = (home, viewer) =>
  jsonBuildObject({
    next: jsonObjectFrom(
      home
        .selectFrom('renewalSchedules')
        .innerJoin('matters', 'matters.id', 'matterId')
        .select(REGISTRATION_COLUMNS)
        .select([underWay.as('underWay'), home.parens(viewer.today).as('today')])
        .where(visibleTo(viewer.id, 'renewalSchedules'))
        .where('restorableUntil', '>=', viewer.today)
        .where('isMuted', '=', false)
        .orderBy('isOrdered')
        .orderBy('dueOn')
        .limit(1),
    ),
    due: selectDueRenewals(viewer),
  });
