import type { Deadline } from '@mohar/domain/docket/contract';
import type { DocketOnMatter, RecordedStep } from '@mohar/domain/docket/matter-part';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import type { MatterPart } from '../matters/screen-parts';
import { DEADLINE_COLUMNS, isRunning } from './find-deadlines';

export const selectDocketOnMatter: MatterPart<DocketOnMatter> = (matter, viewer) => {
  const deadlines = matter.selectFrom('deadlines').whereRef('matterId', '=', 'matters.id');
  return jsonBuildObject({
    running: jsonArrayFrom(
      deadlines
        .select(DEADLINE_COLUMNS)
        .where(isRunning(viewer.today))
        .orderBy('dueOn')
        .orderBy('key')
        .$castTo<Deadline>(),
    ),
    past: jsonArrayFrom(
      deadlines
        .select(['deadlines.id', 'deadlines.title', 'dueOn', 'outcome', 'closedByHand'])
        .where(matter.not(isRunning(viewer.today)))
        .orderBy('dueOn', 'desc'),
    ),
    steps: jsonArrayFrom(
      matter
        .selectFrom('docketSteps')
        .select(['docketSteps.id', 'step', 'happenedOn', 'fixedFor', 'isAssumed', 'movedTo'])
        .whereRef('matterId', '=', 'matters.id')
        .orderBy('happenedOn', 'desc')
        .orderBy('position', 'desc')
        .$castTo<RecordedStep>(),
    ),
    offers: jsonArrayFrom(
      matter
        .selectFrom('addOnOffers')
        .innerJoin('packages', 'packages.id', 'packageId')
        .select(['addOnOffers.id', 'packageId', 'name', 'priceInr', 'note'])
        .whereRef('matterId', '=', 'matters.id')
        .where('active', '=', true)
        .orderBy('offeredAt'),
    ),
  });
};
