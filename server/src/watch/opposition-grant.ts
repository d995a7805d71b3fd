import { parseInput } from '@mohar/domain/contract/parse-input';
import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import { type Day, dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { matterLink } from '@mohar/domain/matters/status';
import {
  type OppositionIntake,
  oppositionParticulars,
  oppositionRequest,
  oppositionWarning,
} from '@mohar/domain/watch/opposition';
import { addStep } from '../docket/record-step';
import { abandonRefundedMatter, openMatter } from '../matters/open-matter';
import type { Grant } from '../orders/grant';
import type { Work } from '../platform/work';
import { changeAlert, ESCALATED } from './answer-alert';
import { findAlertFor } from './find-alerts';

function requireInTime({ now }: Work, opposeBy: Day): void {
  if (opposeBy < dayInIndia(now))
    throw conflict(
      'no_package',
      `The time to oppose ended on ${formatDay(opposeBy)}. Ask your expert what else can be done.`,
    );
}

/** Sells a notice of opposition to one class of an advertised application. */
export const oppositionGrant: Grant = {
  async check(work, { userId, intake: sent }) {
    const request = parseInput(oppositionRequest, sent, work);
    const alert = await findAlertFor(work, userId, request.alertId);
    const { applicationNo, advertisedOn, opposeBy } = alert;
    if (!applicationNo || !advertisedOn || !opposeBy)
      throw conflict(
        'no_package',
        'Only a mark advertised in the Trade Marks Journal can be opposed. Ask your expert.',
      );
    requireInTime(work, opposeBy);
    if (alert.classes.length > 0 && !alert.classes.includes(request.niceClass))
      throw invalidFields({ niceClass: `Choose a class of this application: ${alert.classes.join(', ')}` });
    const entry = await work.db
      .selectFrom('registerEntries')
      .select('proprietor')
      .where('id', '=', alert.entryId)
      .executeTakeFirst();
    const intake: OppositionIntake = {
      ...request,
      applicationNo,
      advertisedOn,
      opposeBy,
      opposedMark: alert.conflictingName,
      proprietor: entry?.proprietor || null,
      source: alert.source,
      earlierMark: alert.subject,
    };
    const claim = `opposition:${applicationNo}:${advertisedOn}:${request.niceClass}:`;
    // One that was withdrawn must not bar another while there is still time.
    const abandoned = await work.db
      .selectFrom('orders')
      .innerJoin('matters', 'matters.orderId', 'orders.id')
      .select('orders.id')
      .where('orders.userId', '=', userId)
      .where('claim', '^@', claim)
      .where('matters.status', '=', 'abandoned')
      .execute();
    return {
      intake,
      title: `Opposition to ${alert.conflictingName}`,
      summary: oppositionParticulars(intake),
      warning: oppositionWarning(opposeBy, dayInIndia(work.now)),
      claim: `${claim}${abandoned.length}`,
    };
  },

  async fulfil(work, order) {
    const { alertId, niceClass, advertisedOn, opposeBy } = order.intake as unknown as OppositionIntake;
    requireInTime(work, opposeBy);
    const matter = await openMatter(work, order, { type: 'trademark', kind: 'opposition', niceClass });
    await addStep(work, matter, null, { step: 'rival_advertised', happenedOn: advertisedOn });
    await changeAlert(work, await findAlertFor(work, order.userId, alertId), ESCALATED);
    return { link: matterLink(matter.id), matterId: matter.id };
  },

  revoke: abandonRefundedMatter,
};
