import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { choice, id, line, listOf, optional, shape, verbatim, yesOrNo } from '../contract/fields';
import { reply } from '../contract/reply';
import { phrase } from '../wording/phrase';
import { REGISTER_STATUS_NAMES } from './register-status';

export const MAX_PORTFOLIO_ROWS = 20_000;
export const MAX_PORTFOLIO_BYTES = 10 * 2 ** 20;
export const MAX_UPDATES = 500;
export const MAX_PDF_ROWS = 3000;
/** Of each kind, at a time. */
export const MAX_QUESTIONS = 100;
export const TEMPLATE_NAME = 'mohar-portfolio.csv';

/**
 * `undated` and `doubtful` rows are added like `ready` ones. A `known` row is in the portfolio, or higher in the file.
 * One that `differs` is there with other details. A `queried` row waits for an answer in the choices.
 */
export const ROW_OUTCOMES = [
  'queried',
  'faulty',
  'differs',
  'undated',
  'doubtful',
  'ready',
  'known',
] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];

export const SAMPLE_ROWS = 50;

/** A report lists only the first few of the rows that need nothing fixed one by one. */
export function isSampled(outcome: RowOutcome): boolean {
  return outcome === 'ready' || outcome === 'known';
}

export const FIRM_FIELDS = ['client', 'contactName', 'phone', 'email', 'attorney'] as const;

/** What a person can say that a column holds. */
export const SHEET_FIELDS = [
  'title',
  'type',
  'applicationNo',
  'registrationNo',
  'niceClass',
  'status',
  'filedOn',
  'registeredOn',
  'expiresOn',
  'paidUntil',
  'noticeOn',
  'examinedOn',
  'repliedOn',
  'hearingOn',
  'advertisedOn',
  'opposedOn',
  'counteredOn',
  'orderedOn',
  'dueOn',
  'nextAction',
  'reference',
  'country',
  ...FIRM_FIELDS,
] as const;
export type SheetField = (typeof SHEET_FIELDS)[number];

const cell = verbatim(phrase('portfolio.input.cell'), 300);
const questionKeys = optional(listOf(line(phrase('portfolio.input.questionKey'), 20), 500));

/** A person's answers to a preview. */
export const importChoices = shape({
  /** With no field, the column is passed over. */
  columns: optional(listOf(shape({ header: cell, field: optional(choice(SHEET_FIELDS)) }))),
  statuses: optional(listOf(shape({ words: cell, status: choice(REGISTER_STATUS_NAMES) }))),
  attorneys: optional(listOf(shape({ name: cell, expertId: id() }))),
  sameClient: questionKeys,
  otherClient: questionKeys,
});
export type ImportChoices = InferType<typeof importChoices>;

const reportedRow = shape({
  line: reply.number,
  /** Given when several sheets hold rows. */
  sheet: reply.text.nullable(),
  outcome: reply.oneOf(ROW_OUTCOMES),
  title: reply.text,
  message: reply.text,
});
export type ReportedRow = InferType<typeof reportedRow>;
export type RowPlace = Pick<ReportedRow, 'line' | 'sheet'>;

const clientQuestion = shape({ key: reply.text, name: reply.text, message: reply.text, rows: reply.number });
export type ClientQuestion = InferType<typeof clientQuestion>;

const reportFields = {
  counts: shape({
    queried: reply.number,
    faulty: reply.number,
    differs: reply.number,
    undated: reply.number,
    doubtful: reply.number,
    ready: reply.number,
    known: reply.number,
  }),
  rows: reply.list(reportedRow),
  /** Each column that holds anything, and what it was read as. */
  columns: reply.list(
    shape({ header: reply.text, sample: reply.text, field: reply.oneOf(SHEET_FIELDS).nullable() }),
  ),
  /** Status words that Mohar does not know. */
  statuses: reply.list(shape({ words: reply.text, rows: reply.number })),
  /** The rest are for the firm's sheet. These name no one expert, so their rows go to the importer's desk. */
  attorneys: reply.list(shape({ name: reply.text, rows: reply.number })),
  experts: reply.list(shape({ id: reply.id, name: reply.text })),
  questions: reply.list(clientQuestion),
  newClients: reply.number,
};
const importReport = shape(reportFields);
export type ImportReport = InferType<typeof importReport>;

const importOutcome = shape({
  ...reportFields,
  /** Given while the import goes on in the background. */
  runningId: reply.id.nullable(),
});
export type ImportOutcome = InferType<typeof importOutcome>;

export function countToAdd({ counts }: ImportReport): number {
  return counts.ready + counts.doubtful + counts.undated;
}

const pastImport = shape({
  id: reply.id,
  fileName: reply.text,
  added: reply.number,
  updated: reply.number,
  /** Rows that are still to be written. */
  waiting: reply.number,
  /** Any beyond those three were left out, because something changed while the import ran. */
  total: reply.number,
  importedAt: reply.instant,
});
export type PastImport = InferType<typeof pastImport>;

export const REPORT_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;
export type ReportFormat = keyof typeof REPORT_TYPES;
const format = choice(['pdf', 'xlsx']);

const choices = optional(verbatim(phrase('portfolio.input.choices'), 6000));

export const portfolioApi = {
  template: endpoint({
    method: 'GET',
    path: '/portfolio/template',
    summary: 'A CSV file to fill in',
    roles: 'public',
    query: shape({ forFirm: optional(yesOrNo()) }),
    response: 'text/csv',
  }),
  preview: endpoint({
    method: 'POST',
    path: '/portfolio/preview',
    summary:
      'Say what importing a CSV or XLSX file would do. From staff it is the firm’s sheet, which names each row’s client. Choices are JSON: columns [{header, field}], statuses [{words, status}], attorneys [{name, expertId}], and question keys under sameClient and otherClient',
    roles: WHO_MAY.followWork,
    query: shape({ choices }),
    upload: true,
    response: importReport,
  }),
  import: endpoint({
    method: 'POST',
    path: '/portfolio/import',
    summary:
      "Add a CSV or XLSX file's good rows that are not in Mohar yet. With update, also take its details for the rows that differ. With background, a long import answers with runningId, and its progress is among the caller's imports",
    query: shape({ choices, update: optional(yesOrNo()), background: optional(yesOrNo()) }),
    roles: WHO_MAY.followWork,
    upload: true,
    response: importOutcome,
  }),
  imports: endpoint({
    method: 'GET',
    path: '/portfolio/imports',
    summary: "The caller's latest imports",
    roles: WHO_MAY.followWork,
    response: shape({ items: reply.list(pastImport) }),
  }),
  undo: endpoint({
    method: 'DELETE',
    path: '/portfolio/imports/:portfolioImportId',
    summary: 'Stop and undo an import on which nobody has worked',
    roles: WHO_MAY.followWork,
    params: shape({ portfolioImportId: id() }),
    response: reply.nothing,
  }),
  reportLink: endpoint({
    method: 'GET',
    path: '/portfolio/reports/:clientId/:format',
    summary: "A link to a client's portfolio report, of the matters that the caller can see",
    roles: WHO_MAY.followWork,
    params: shape({ clientId: id(), format }),
    response: reply.signedLink,
  }),
  report: endpoint({
    method: 'GET',
    path: '/portfolio/reports/:clientId/:format/:readerId',
    summary: 'A portfolio report',
    roles: 'signed_link',
    params: shape({ clientId: id(), format, readerId: id() }),
    response: 'application/octet-stream',
  }),
};
