import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import { claimOf } from '@mohar/domain/copies/claims';
import type { CopyReport, CopySummary } from '@mohar/domain/copies/contract';
import { dayInIndia } from '@mohar/domain/india/dates';
import { isOpenToOpposition } from '@mohar/domain/watch/opposition';
import { expressionBuilder, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { findCopied } from '../matters/find-copied';
import { CARD_COLUMNS } from '../matters/find-matter';
import type { Person } from '../platform/access/members';
import { visibleTo } from '../platform/access/visible-to';
import { readPage } from '../platform/paging';
import type { Sendable } from '../platform/sendable';
import type { CopyReports, DB } from '../platform/tables';
import type { Work } from '../platform/work';
import { findAlertSummary } from '../watch/find-alerts';
import { evidenceOf } from './matter-part';
import { ownerOnRecord } from '@mohar/domain/matters/intake-of';

export type ReportRow = Selectable<CopyReports>;

const notices = jsonArrayFrom(
  expressionBuilder<DB>()
    .selectFrom('matters')
    .select(CARD_COLUMNS)
    .where(sql<boolean>`intake ->> 'reportId' = copy_reports.id::text`)
    .orderBy('createdAt', 'desc'),
).as('notices');

function selectReports({ db }: Work, person: Person): SelectQueryBuilder<DB, 'copyReports', ReportRow> {
  return db.selectFrom('copyReports').selectAll().where(visibleTo(person, 'copyReports'));
}

export function lockReport(work: Work, person: Person, id: string): Promise<ReportRow> {
  return selectReports(work, person)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('report'));
}

export function listReports(
  work: Work,
  person: Person,
  page: PageQuery,
): Promise<Page<Sendable<CopySummary>>> {
  const summaries = selectReports(work, person)
    .clearSelect()
    .select(['id', 'right', 'subject', 'seller', 'link', 'reportedAt', notices]);
  return readPage(summaries, page, { by: ['reportedAt', 'id'], direction: 'desc' });
}

async function findOpposable(work: Work, alertId: string | null): Promise<CopyReport['opposable']> {
  const alert = alertId && (await findAlertSummary(work, alertId));
  if (!alert || !alert.opposeBy || alert.isOpposed || alert.isWithdrawn) return null;
  const opposable = { alertId, opposeBy: String(alert.opposeBy) };
  return isOpenToOpposition(opposable, dayInIndia(work.now)) ? opposable : null;
}

export async function readReport(
  work: Work,
  person: Person,
  id: string,
): Promise<ReportRow & Sendable<CopyReport>> {
  const report = await selectReports(work, person)
    .select([notices, evidenceOf(sql.ref('copyReports.id')).as('evidence')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('report'));
  const copied = await findCopied(work, report.userId, report);
  return {
    ...report,
    ownerName: (copied && ownerOnRecord(copied)?.ownerName) ?? null,
    claim: claimOf(report.right, copied, dayInIndia(work.now)),
    opposable: await findOpposable(work, report.alertId),
  };
}
