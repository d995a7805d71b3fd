import type { Package } from '@mohar/domain/catalogue/contract';
import type { Deadline } from '@mohar/domain/docket/contract';
import type { DocketOnMatter, RecordedStep } from '@mohar/domain/docket/matter-part';
import type { Phrased } from '@mohar/domain/wording/worded';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import { labelOfPackage } from '../catalogue/find-packages';
import type { MatterPart } from '../matters/screen-parts';
import { DEADLINE_COLUMNS, isRunning } from './find-deadlines';
import { offerStands } from './find-offers';

export const selectDocketOnMatter: MatterPart<DocketOnMatter> = (matter, viewer) => {
  const deadlines = matter
    .selectFrom('deadlines')
    .whereRef('matterId', '=', 'matters.id')
    .where('isOption', '=', false);
  return jsonBuildObject({
    running: jsonArrayFrom(
      deadlines
        .select(DEADLINE_COLUMNS)
        .where(isRunning(viewer.today))
        .orderBy('dueOn')
        .orderBy('key')
        .$castTo<Phrased<Deadline>>(),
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
        .select(['note', 'details', 'oppositionId'])
        .whereRef('matterId', '=', 'matters.id')
        .orderBy('happenedOn', 'desc')
        .orderBy('position', 'desc')
        .$castTo<RecordedStep>(),
    ),
    quoteRequests: jsonArrayFrom(
      matter
        .selectFrom('quoteRequests')
        .select(['quoteRequests.id', 'subject', 'countries', 'particulars'])
        .whereRef('matterId', '=', 'matters.id')
        .orderBy('askedAt'),
    ),
    offers: jsonArrayFrom(
      matter
        .selectFrom('addOnOffers')
        .innerJoin('packages', 'packages.id', 'packageId')
        .select(['addOnOffers.id', 'packageId', labelOfPackage.as('name'), 'priceInr', 'note', 'offeredAt'])
        .select(
          sql<Package | null>`case when packages.client_id is not null then to_jsonb(packages) end`.as(
            'quote',
          ),
        )
        .whereRef('matterId', '=', 'matters.id')
        .where('active', '=', true)
        .where(offerStands(viewer.today))
        .orderBy('offeredAt'),
    ),
  });
};
