import type { InferType } from 'yup';
import { endpoint } from '../contract/endpoint';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';

export const MAX_PORTFOLIO_ROWS = 5000;
export const MAX_PORTFOLIO_BYTES = 5 * 2 ** 20;
export const TEMPLATE_NAME = 'mohar-portfolio.csv';

/** A `doubtful` row is added like a `ready` one. A `known` row is in the portfolio, or higher in the file. */
export const ROW_OUTCOMES = ['faulty', 'doubtful', 'ready', 'known', 'unregistered'] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];

export const SAMPLE_ROWS = 50;

/** A report lists only the first few of the rows that need no attention. */
export function isSampled(outcome: RowOutcome): boolean {
  return outcome === 'ready' || outcome === 'known';
}

const reportedRow = shape({
  line: reply.number,
  outcome: reply.oneOf(ROW_OUTCOMES),
  title: reply.text,
  message: reply.text,
});
export type ReportedRow = InferType<typeof reportedRow>;

const importReport = shape({
  counts: shape({
    faulty: reply.number,
    doubtful: reply.number,
    ready: reply.number,
    known: reply.number,
    unregistered: reply.number,
  }),
  rows: reply.list(reportedRow),
});
export type ImportReport = InferType<typeof importReport>;

export function countToAdd({ counts }: ImportReport): number {
  return counts.ready + counts.doubtful;
}

export const portfolioApi = {
  template: endpoint({
    method: 'GET',
    path: '/portfolio/template',
    summary: 'A CSV file to fill in',
    roles: 'public',
    response: 'text/csv',
  }),
  preview: endpoint({
    method: 'POST',
    path: '/portfolio/preview',
    summary: 'Say what importing a CSV or XLSX file would do',
    roles: ['applicant'],
    upload: true,
    response: importReport,
  }),
  import: endpoint({
    method: 'POST',
    path: '/portfolio/import',
    summary: "Add a CSV or XLSX file's good rows that are not in the portfolio yet",
    roles: ['applicant'],
    upload: true,
    response: importReport,
  }),
};
