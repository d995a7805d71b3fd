import { isDeepStrictEqual } from 'node:util';
import { conflict } from '@mohar/domain/contract/refusal';
import type { Finding } from '@mohar/domain/watch/alerts-contract';
import { alertLink } from '@mohar/domain/watch/contract';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { sql, type Updateable } from 'kysely';
import { notify } from '../notifications/notify';
import { asAccount, type Person } from '../platform/access/members';
import type { Alerts } from '../platform/tables';
import { inTransaction, type Work } from '../platform/work';
import { type AlertRow, findAlertFor, findAlertSummary, requireStanding, selectAlerts } from './find-alerts';
import { lockWatchFor, markWatchStale, type WatchRow } from './find-watches';
import { type AlertFacts, checkFinding, findJournalFacts, findTwin } from './journal-facts';
import { datesToOppose } from './raise-alerts';
import { explainNewDate, redateOppositions } from './redate-oppositions';

async function save(work: Work, alert: AlertRow, changes: Updateable<Alerts>): Promise<void> {
  await work.db.updateTable('alerts').set(changes).where('id', '=', alert.id).execute();
  await markWatchStale(work, alert);
}

function tellOwner(
  work: Work,
  alert: AlertRow,
  change: 'corrected' | 'withdrawn',
  body: Phrase,
): Promise<void> {
  const title = phrase(`alerts.${change}.title`, { name: alert.conflictingName });
  return notify(work, {
    userId: alert.userId,
    topic: 'alerts',
    title,
    body,
    link: alertLink(alert.id),
    mail: true,
  });
}

function strikeOut(work: Work, alert: AlertRow): Promise<void> {
  return save(work, alert, { withdrawnAt: work.now, status: 'dismissed', isUnread: false, remindOn: null });
}

/** True when the Journal's date has changed, which moves any opposition's deadline and is told to the owner. */
async function followDate(work: Work, before: AlertRow, after: AlertRow): Promise<boolean> {
  if (!after.advertisedOn || after.advertisedOn === before.advertisedOn) return false;
  await redateOppositions(work, before, after.advertisedOn);
  await tellOwner(work, after, 'corrected', explainNewDate(after.advertisedOn));
  return true;
}

function revise(work: Work, alert: AlertRow, facts: Partial<AlertFacts>): Promise<void> {
  const isRedated = facts.advertisedOn !== alert.advertisedOn;
  return save(work, alert, { ...facts, ...(isRedated && datesToOppose(work, facts.advertisedOn)) });
}

function changingLogged(
  work: Work,
  person: Person,
  alertId: string,
  change: (work: Work, alert: AlertRow, watch: WatchRow) => Promise<void>,
): Promise<void> {
  return inTransaction(work, async (work) => {
    const { watchId, loggedBy } = await findAlertFor(work, person, alertId);
    const watch = await lockWatchFor(work, person, watchId);
    if (!loggedBy) throw conflict('not_logged', phrase('alerts.notLogged'));
    await change(work, await findAlertFor(work, person, alertId), watch);
  });
}

async function requireUnopposed(work: Work, alertId: string): Promise<void> {
  if ((await findAlertSummary(work, alertId))?.isOpposed)
    throw conflict('alert_opposed', phrase('alerts.isOpposed'));
}

export function correctAlert(work: Work, expertId: string, alertId: string, finding: Finding): Promise<void> {
  return changingLogged(work, expertId, alertId, async (work, alert, watch) => {
    requireStanding(alert);
    const facts = await checkFinding(work, watch, finding, alertId);
    const corrected = { ...alert, ...facts };
    if (isDeepStrictEqual(corrected, { ...alert })) return;
    if (facts.applicationNo !== alert.applicationNo) await requireUnopposed(work, alertId);
    await revise(work, alert, facts);
    if (!(await followDate(work, alert, corrected)))
      await tellOwner(work, corrected, 'corrected', phrase('alerts.corrected.body'));
  });
}

export function withdrawAlert(work: Work, expertId: string, alertId: string): Promise<void> {
  return changingLogged(work, expertId, alertId, async (work, alert) => {
    if (alert.withdrawnAt) return;
    await requireUnopposed(work, alertId);
    await strikeOut(work, alert);
    await tellOwner(work, alert, 'withdrawn', phrase('alerts.withdrawn.explained'));
  });
}

/** The owner may have dismissed the twin as a repeat, so it takes over their answer and keeps reminding them. */
async function mergeInto(work: Work, alert: AlertRow, twinId: string): Promise<void> {
  const twin = work.db.updateTable('alerts').where('id', '=', twinId);
  if (alert.wasEscalated) await twin.set({ wasEscalated: true }).execute();
  if (alert.status !== 'dismissed')
    await twin.set({ status: alert.status }).where('status', '!=', 'escalated').execute();
  await strikeOut(work, alert);
}

async function followJournal(work: Work, alert: AlertRow): Promise<void> {
  const facts = await findJournalFacts(work, alert);
  if (!facts || alert.withdrawnAt) return;
  const twin = await findTwin(work, { ...alert, ...facts });
  await (twin ? mergeInto(work, alert, twin.id) : revise(work, alert, facts));
  await followDate(work, alert, { ...alert, ...facts, id: twin?.id ?? alert.id });
}

/** Joins each logged alert to its imported entry, so that the matcher raises no second one. */
export async function joinAlertsToJournal(work: Work, watchId?: string): Promise<void> {
  const typed = await selectAlerts(work)
    .select(['alerts.id', 'userId'])
    .$if(watchId !== undefined, (alerts) => alerts.where('watchId', '=', watchId as string))
    .where('loggedBy', 'is not', null)
    .where('entryId', 'is', null)
    .where('withdrawnAt', 'is', null)
    .where(sql<boolean>`exists (select from register_entries where application_no = alerts.application_no)`)
    .execute();
  for (const { id, userId } of typed) await changingLogged(work, asAccount(userId), id, followJournal);
}
