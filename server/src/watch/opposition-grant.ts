import { parseInput } from '@mohar/domain/contract/parse-input';
import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { matterLink } from '@mohar/domain/matters/status';
import {
  oppositionByNumber,
  type OppositionIntake,
  oppositionParticulars,
  oppositionRequest,
  oppositionWarning,
  type TypedAdvertisement,
} from '@mohar/domain/watch/opposition';
import { phrase } from '@mohar/domain/wording/phrase';
import { sql } from 'kysely';
import { addStep } from '../docket/write-step';
import { abandonRefundedMatter, openMatter } from '../matters/open-matter';
import type { Grant } from '../orders/grant';
import { asAccount } from '../platform/access/members';
import type { Work } from '../platform/work';
import { takeUpAlert } from './answer-alert';
import { requireClearance } from './conflict-reviews';
import { type Advertisement, findAdvertisement } from './find-advertisement';
import { type AlertRow, findAlertFor, requireStanding } from './find-alerts';
import { lockWatchFor } from './find-watches';

function requireOpen({ now }: Work, opposeBy: Day, classes: number[], niceClass: number): void {
  if (opposeBy < dayInIndia(now)) throw conflict('no_package', phrase('opposing.tooLate', { opposeBy }));
  if (classes.length > 0 && !classes.includes(niceClass))
    throw invalidFields({ niceClass: phrase('opposing.class.wrong', { classes: classes.join(', ') }) });
}

function requireOpposable(
  work: Work,
  alert: AlertRow,
  niceClass: number,
): Pick<OppositionIntake, 'applicationNo' | 'advertisedOn' | 'opposeBy'> {
  requireStanding(alert);
  const { applicationNo, advertisedOn, opposeBy } = alert;
  if (!applicationNo || !advertisedOn || !opposeBy)
    throw conflict('no_package', phrase('opposing.notAdvertised'));
  requireOpen(work, opposeBy, alert.classes, niceClass);
  return { applicationNo, advertisedOn, opposeBy };
}

/** An owner opposes a class of an application once, but one that was withdrawn must not bar another. */
async function claimOpposition(
  { db }: Work,
  userId: string,
  { applicationNo, niceClass }: OppositionIntake,
): Promise<string> {
  const earlier = await db
    .selectFrom('matters')
    .select(['id', 'isClosed'])
    .where((where) => where.and({ userId, kind: 'opposition', niceClass }))
    .where(sql`intake ->> 'applicationNo'`, '=', applicationNo)
    .execute();
  const standing = earlier.find(({ isClosed }) => !isClosed);
  if (standing)
    throw conflict('already_paid', phrase('alerts.alreadyOpposed', { niceClass }), {
      link: matterLink(standing.id),
    });
  return `opposition:${applicationNo}:${niceClass}:${earlier.length}`;
}

async function checkFromAlert(work: Work, userId: string, sent: unknown): Promise<OppositionIntake> {
  const request = parseInput(oppositionRequest, sent, work);
  const alert = await findAlertFor(work, asAccount(userId), request.alertId);
  const { applicationNo, advertisedOn, opposeBy } = requireOpposable(work, alert, request.niceClass);
  await requireClearance(work, userId, { alertId: alert.id });
  const entry = await work.db
    .selectFrom('registerEntries')
    .select('proprietor')
    .where('id', '=', alert.entryId)
    .executeTakeFirst();
  return {
    ...request,
    applicationNo,
    advertisedOn,
    opposeBy,
    opposedMark: alert.conflictingName,
    proprietor: entry?.proprietor || null,
    source: alert.source,
    earlierMark: alert.subject,
  };
}

async function checkByNumber(work: Work, userId: string, sent: unknown): Promise<OppositionIntake> {
  const { applicationNo, opposedMark, proprietor, advertisedOn, ...request } = parseInput(
    oppositionByNumber,
    sent,
    work,
  );
  const typed = { applicationNo, opposedMark, proprietor, advertisedOn };
  return { ...request, ...(await requireOpposableByNumber(work, userId, typed, request.niceClass)) };
}

async function requireOpposableByNumber(
  work: Work,
  userId: string,
  typed: TypedAdvertisement,
  niceClass: number,
): Promise<Omit<Advertisement, 'classes'>> {
  const { classes, ...advertised } = await findAdvertisement(work, typed);
  requireOpen(work, advertised.opposeBy, classes, niceClass);
  await requireClearance(work, userId, typed);
  return advertised;
}

/** The advertisement may have been corrected, withdrawn or declined since the order was placed. */
async function checkAgain(
  work: Work,
  userId: string,
  intake: OppositionIntake,
): Promise<{ intake: OppositionIntake; alert?: AlertRow }> {
  const { alertId, niceClass } = intake;
  if (!alertId) {
    const typed = { ...intake, proprietor: intake.proprietor ?? '' };
    return { intake: { ...intake, ...(await requireOpposableByNumber(work, userId, typed, niceClass)) } };
  }
  await lockWatchFor(work, null, (await findAlertFor(work, asAccount(userId), alertId)).watchId);
  const alert = await findAlertFor(work, asAccount(userId), alertId);
  const { applicationNo, advertisedOn, opposeBy } = requireOpposable(work, alert, niceClass);
  if (applicationNo !== intake.applicationNo)
    throw conflict('alert_corrected', phrase('alerts.changedSinceOrder'));
  await requireClearance(work, userId, { alertId });
  return { intake: { ...intake, advertisedOn, opposeBy }, alert };
}

/** Sells a notice of opposition to one class of an advertised application. */
export const oppositionGrant: Grant<OppositionIntake> = {
  async check(work, { userId, intake: sent }) {
    const isByNumber = typeof sent === 'object' && sent !== null && 'applicationNo' in sent;
    const intake = await (isByNumber ? checkByNumber : checkFromAlert)(work, userId, sent);
    return {
      intake,
      title: phrase('orders.subject.opposition', { mark: intake.opposedMark }),
      summary: oppositionParticulars(intake),
      warning: oppositionWarning(intake.opposeBy, dayInIndia(work.now)),
      claim: await claimOpposition(work, userId, intake),
    };
  },

  async fulfil(work, order) {
    const { intake, alert } = await checkAgain(work, order.userId, order.intake);
    const { niceClass, advertisedOn } = intake;
    await claimOpposition(work, order.userId, intake);
    const matter = await openMatter(
      work,
      { ...order, intake },
      { right: 'trademark', kind: 'opposition', niceClass },
    );
    await addStep(work, matter, null, { step: 'rival_advertised', happenedOn: advertisedOn });
    if (alert) await takeUpAlert(work, alert);
    return { link: matterLink(matter.id), matterId: matter.id };
  },

  revoke: abandonRefundedMatter,
};
