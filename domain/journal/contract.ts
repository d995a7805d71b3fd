import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, optional, shape } from '../contract/fields';
import { pageQuery } from '../contract/paging';
import { reply } from '../contract/reply';

/**
 * Each page is an entry's first, `continued`, `corrigenda`, `other` (an index or notice) or `unread`.
 * A `doubtful` entry was imported with something missing.
 */
export const REMARK_KINDS = ['continued', 'corrigenda', 'other', 'unread', 'doubtful'] as const;
export type RemarkKind = (typeof REMARK_KINDS)[number];

/** `position` is a page of the PDF, or a line of the table. */
const remark = shape({ position: reply.number, kind: reply.oneOf(REMARK_KINDS), reason: reply.text });
export type Remark = InferType<typeof remark>;

/** `positions` reads like "1–11, 340". */
const tally = shape({ count: reply.number, positions: reply.text });
const tallies = shape({ continued: tally, corrigenda: tally, other: tally, unread: tally, doubtful: tally });
export type Tallies = InferType<typeof tallies>;

const importFields = {
  id: reply.id,
  fileName: reply.text,
  source: reply.oneOf(['journal', 'csv']),
  state: reply.oneOf(['running', 'done', 'failed']),
  failure: reply.text.nullable(),
  journalNo: reply.number.nullable(),
  publishedOn: reply.day.nullable(),
  readTo: reply.number,
  /** The file's pages or lines. Null until reading has begun. */
  total: reply.number.nullable(),
  entries: reply.number,
  /** Those that were not known already. */
  entriesAdded: reply.number,
  /** Pages or lines that gave nothing, and need a person. */
  unread: reply.number,
  /** New entries that are only a picture. Their words are read once all pages are. */
  logos: reply.number,
  logosTried: reply.number,
  logosWithWords: reply.number,
  startedAt: reply.instant,
  finishedAt: reply.instant.nullable(),
};
const journalImport = shape(importFields);
export type JournalImport = InferType<typeof journalImport>;

const journalReport = shape({ ...importFields, remarks: tallies });
export type JournalReport = InferType<typeof journalReport>;

const params = shape({ importId: id() });

export const journalApi = {
  import: endpoint({
    method: 'POST',
    path: '/admin/journal-imports',
    summary: 'Start importing a Journal PDF, or a CSV or XLSX file of register entries',
    roles: WHO_MAY.operate,
    upload: true,
    response: journalReport,
  }),
  list: endpoint({
    method: 'GET',
    path: '/admin/journal-imports',
    summary: 'List imports with their progress, the newest first',
    roles: WHO_MAY.operate,
    query: shape(pageQuery),
    response: reply.page(journalImport),
  }),
  report: endpoint({
    method: 'GET',
    path: '/admin/journal-imports/:importId',
    summary: "An import's progress, and what became of every page",
    roles: WHO_MAY.operate,
    params,
    response: journalReport,
  }),
  remarks: endpoint({
    method: 'GET',
    path: '/admin/journal-imports/:importId/remarks',
    summary: 'Why each page or line gave no entry, or a doubtful one',
    roles: WHO_MAY.operate,
    params,
    query: shape({ kind: optional(choice(REMARK_KINDS)), ...pageQuery }),
    response: reply.page(remark),
  }),
};
