import type { Page, PageQuery } from '@mohar/domain/contract/paging';
import { notFound } from '@mohar/domain/contract/refusal';
import type { JournalImport, JournalReport, Remark, RemarkKind } from '@mohar/domain/journal/contract';
import { tallyRemarks } from '@mohar/domain/journal/report';
import { say } from '@mohar/domain/wording/phrase';
import { type SelectQueryBuilder, sql } from 'kysely';
import { readPage } from '../platform/paging';
import type { DB } from '../platform/tables';
import type { Work } from '../platform/work';

type Stored<Reply> = Omit<Reply, 'startedAt' | 'finishedAt'> & { startedAt: Date; finishedAt: Date | null };

function selectImports({
  db,
}: Work): SelectQueryBuilder<DB, 'journalImports' | 'registerImports', Stored<JournalImport>> {
  const failure = sql<string | null>`
    case when state = 'failed' and stage <> 'finished' then ${say('files.importGivenUp')} else failure end`;
  return db
    .selectFrom('journalImports')
    .innerJoin('registerImports', 'registerImports.id', 'journalImports.id')
    .select(['registerImports.id', 'source', 'state', 'journalNo', 'publishedOn', 'startedAt', 'finishedAt'])
    .select(['fileName', failure.as('failure'), 'readTo', 'total', 'entries', 'entriesAdded'])
    .select(['logos', 'logosTried', 'logosWithWords'])
    .select(
      sql<number>`(select count(*) from journal_remarks where import_id = journal_imports.id and kind = 'unread')`.as(
        'unread',
      ),
    );
}

function selectRemarks(
  { db }: Work,
  importId: string,
): SelectQueryBuilder<DB, 'journalRemarks', Omit<Remark, 'reason'>> {
  return db.selectFrom('journalRemarks').select(['position', 'kind']).where('importId', '=', importId);
}

export function listImports(work: Work, page: PageQuery): Promise<Page<Stored<JournalImport>>> {
  return readPage(selectImports(work), page, { by: ['startedAt', 'registerImports.id'], direction: 'desc' });
}

export function findImport(work: Work, importId: string): Promise<Stored<JournalImport>> {
  return selectImports(work)
    .where('journalImports.id', '=', importId)
    .executeTakeFirstOrThrow(() => notFound('import'));
}

export async function readReport(work: Work, importId: string): Promise<Stored<JournalReport>> {
  const progress = await findImport(work, importId);
  return {
    ...progress,
    remarks: tallyRemarks(await selectRemarks(work, importId).orderBy('position').execute()),
  };
}

export async function listRemarks(
  work: Work,
  importId: string,
  { kind, ...page }: PageQuery & { kind?: RemarkKind | null },
): Promise<Page<Remark>> {
  await findImport(work, importId);
  const remarks = selectRemarks(work, importId).select('reason');
  return readPage(kind ? remarks.where('kind', '=', kind) : remarks, page, {
    by: ['position'],
    direction: 'asc',
  });
}
