import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import { dayInIndia } from '@mohar/domain/india/dates';
import type { AlertDetail, alertsApi } from '@mohar/domain/watch/alerts-contract';
import type { AlertSummary } from '@mohar/domain/watch/contract';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import { CARD_COLUMNS } from '../matters/find-matter';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { SignedLinks } from '../platform/signed-links';
import type { Alerts, DB } from '../platform/tables';
import type { Work } from '../platform/work';
import { corrigendaTo } from '../register/corrigenda';
import { pictureUrlOf } from '../register/entry-pictures';
import { ALERT_COLUMNS, opposesAlert } from './alert-columns';
import { findWatchFor, watchIsOpenTo, type WatchRow } from './find-watches';
import { watchedLogo } from './watched-logo';

export type AlertRow = Selectable<Alerts> & Pick<WatchRow, 'userId' | 'expertId' | 'threadId' | 'subject'>;

type AlertQuery = SelectQueryBuilder<DB, 'alerts' | 'watches' | 'threads', object>;

export function selectAlerts({ db }: Work): AlertQuery {
  return db
    .selectFrom('alerts')
    .innerJoin('watches', 'watches.id', 'alerts.watchId')
    .innerJoin('threads', 'threads.id', 'watches.threadId');
}

/** An alert is open to whoever can see its watch, and to the expert who opposes it. */
function selectAlertFor(work: Work, userId: string, alertId: string): AlertQuery {
  const opposesIt = sql<boolean>`exists (select from matters where matters.expert_id = ${userId} and ${opposesAlert})`;
  return selectAlerts(work)
    .where('alerts.id', '=', alertId)
    .where(({ or }) => or([watchIsOpenTo(userId), opposesIt]));
}

export function findAlertFor(work: Work, userId: string, alertId: string): Promise<AlertRow> {
  return selectAlertFor(work, userId, alertId)
    .selectAll('alerts')
    .select(['userId', 'expertId', 'threadId', 'subject'])
    .executeTakeFirstOrThrow(() => notFound('alert'));
}

export function findAlertSummary(work: Work, alertId: string): Promise<Sendable<AlertSummary> | undefined> {
  return selectAlerts(work).select(ALERT_COLUMNS).where('alerts.id', '=', alertId).executeTakeFirst();
}

export async function listAlerts(
  work: Work,
  userId: string,
  { params, query }: InputOf<typeof alertsApi.list>,
): Promise<Page<Sendable<AlertSummary>>> {
  const watch = await findWatchFor(work, userId, params.watchId);
  const alerts = selectAlerts(work).select(ALERT_COLUMNS).where('watchId', '=', watch.id);
  return readPage(query.status ? alerts.where('status', '=', query.status) : alerts, query, {
    by: ['alerts.foundAt', 'alerts.similarity', 'alerts.id'],
    direction: 'desc',
  });
}

export async function readAlert(
  work: Work,
  links: SignedLinks,
  userId: string,
  alertId: string,
): Promise<Sendable<AlertDetail>> {
  const { entry, ...alert } = await selectAlertFor(work, userId, alertId)
    .select(ALERT_COLUMNS)
    .select(['reasons', 'note', 'applicationNo', 'alerts.classes', 'advertisedOn'])
    .select(({ ref, selectFrom }) => [
      corrigendaTo('alerts.applicationNo').as('corrigenda'),
      selectFrom('users').select('name').whereRef('users.id', '=', 'loggedBy').as('loggedBy'),
      jsonBuildObject({
        id: ref('watches.id'),
        kind: ref('watches.kind'),
        subject: ref('subject'),
        classes: ref('watches.classes'),
        threadId: ref('threadId'),
        expertId: ref('threads.expertId'),
        logoDocumentId: sql<string | null>`case when ${watchIsOpenTo(userId)} then ${watchedLogo} end`,
      }).as('watch'),
      jsonObjectFrom(
        selectFrom('registerEntries as entry')
          .select([
            'entry.id',
            'proprietor',
            'goods',
            'entry.status',
            'filedOn',
            'readFromPicture',
            'pictureId',
          ])
          .whereRef('entry.id', '=', 'entryId'),
      ).as('entry'),
      jsonArrayFrom(
        work.db
          .selectFrom('matters')
          .select(CARD_COLUMNS)
          .where(opposesAlert)
          .where((where) => where.or({ userId, expertId: userId }))
          .orderBy('niceClass'),
      ).as('oppositions'),
    ])
    .executeTakeFirstOrThrow(() => notFound('alert'));
  const today = dayInIndia(work.now);
  if (!entry) return { ...alert, entry, today };
  const { pictureId, ...advertised } = entry;
  return { ...alert, entry: { ...advertised, pictureUrl: pictureUrlOf(links, entry, work.now) }, today };
}
