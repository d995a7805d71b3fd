import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { Page } from '@mohar/domain/contract/paging';
import { conflict, notFound } from '@mohar/domain/contract/refusal';
import { dayInIndia } from '@mohar/domain/india/dates';
import { SHOWN_LIKENESS } from '@mohar/domain/logos/match';
import type { AlertDetail, alertsApi } from '@mohar/domain/watch/alerts-contract';
import type { AlertSummary } from '@mohar/domain/watch/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import { CARD_COLUMNS } from '../matters/find-matter';
import { compareShapes, emblemsOf, READER_EDITION, unpackShape } from '../pictures/shape';
import type { Person } from '../platform/access/members';
import { nameOf, visibleTo } from '../platform/access/visible-to';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { SignedLinks } from '../platform/signed-links';
import type { Alerts, DB } from '../platform/tables';
import type { Work } from '../platform/work';
import { corrigendaTo } from '../register/corrigenda';
import { pictureUrlOf } from '../register/entry-pictures';
import { alertColumns, opposesAlert } from './alert-columns';
import { findWatchFor, watchIsOpenTo, type WatchRow } from './find-watches';
import { watchedLogo, watchedShape } from './watched-logo';

export type AlertRow = Selectable<Alerts> & Pick<WatchRow, 'userId' | 'expertId' | 'threadId' | 'subject'>;

type AlertQuery = SelectQueryBuilder<DB, 'alerts' | 'watches' | 'threads', object>;

export function selectAlerts({ db }: Work): AlertQuery {
  return db
    .selectFrom('alerts')
    .innerJoin('watches', 'watches.id', 'alerts.watchId')
    .innerJoin('threads', 'threads.id', 'watches.threadId');
}

/** An alert is open to whoever can see its watch, and to the expert who opposes it. */
function selectAlertFor(work: Work, person: Person, alertId: string): AlertQuery {
  const opposesIt = sql<boolean>`exists (select from matters where ${visibleTo(person, 'matters', { side: 'firm' })} and ${opposesAlert})`;
  return selectAlerts(work)
    .where('alerts.id', '=', alertId)
    .where(({ or }) => or([watchIsOpenTo(person), opposesIt]));
}

export function findAlertFor(work: Work, person: Person, alertId: string): Promise<AlertRow> {
  return selectAlertFor(work, person, alertId)
    .selectAll('alerts')
    .select(['userId', 'expertId', 'threadId', 'subject'])
    .executeTakeFirstOrThrow(() => notFound('alert'));
}

export function requireStanding({ withdrawnAt }: AlertRow): void {
  if (withdrawnAt) throw conflict('alert_withdrawn', phrase('alerts.withdrawn.explained'));
}

export function findAlertSummary(work: Work, alertId: string): Promise<Sendable<AlertSummary> | undefined> {
  return selectAlerts(work).select(alertColumns(work)).where('alerts.id', '=', alertId).executeTakeFirst();
}

export async function listAlerts(
  work: Work,
  userId: string,
  { params, query }: InputOf<typeof alertsApi.list>,
): Promise<Page<Sendable<AlertSummary>>> {
  const watch = await findWatchFor(work, userId, params.watchId);
  const alerts = selectAlerts(work).select(alertColumns(work)).where('watchId', '=', watch.id);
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
  const { entry, ours, theirs, ...found } = await selectAlertFor(work, userId, alertId)
    .select(alertColumns(work))
    .select(['reasons', 'note', 'applicationNo', 'alerts.classes', 'advertisedOn'])
    .select(({ ref, selectFrom }) => [
      watchedShape.as('ours'),
      selectFrom('logoReadings')
        .select('shape')
        .whereRef('logoReadings.entryId', '=', 'alerts.entryId')
        .where('edition', '=', READER_EDITION)
        .as('theirs'),
      corrigendaTo('alerts.applicationNo').as('corrigenda'),
      selectFrom('users').select('name').whereRef('users.id', '=', 'loggedBy').as('loggedBy'),
      nameOf('answeredBy').as('answeredBy'),
      jsonBuildObject({
        id: ref('watches.id'),
        kind: ref('watches.kind'),
        subject: ref('subject'),
        classes: ref('watches.classes'),
        ownerName: ref('watches.ownerName'),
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
          .where(visibleTo(userId, 'matters'))
          .orderBy('niceClass'),
      ).as('oppositions'),
    ])
    .executeTakeFirstOrThrow(() => notFound('alert'));
  const today = dayInIndia(work.now);
  const alert = { ...found, logoMatch: compareShapes(emblemsOf(ours), unpackShape(theirs), SHOWN_LIKENESS) };
  if (!entry) return { ...alert, entry, today };
  const { pictureId, ...advertised } = entry;
  return { ...alert, entry: { ...advertised, pictureUrl: pictureUrlOf(links, entry, work.now) }, today };
}
