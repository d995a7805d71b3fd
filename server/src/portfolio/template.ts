import { FIRM_FIELDS } from '@mohar/domain/portfolio/contract';
import { writeCsv } from '../tables/write-csv';
import { PORTFOLIO_COLUMNS } from './columns';

const IN_TEMPLATE = [
  'title',
  'type',
  'registrationNo',
  'niceClass',
  'filedOn',
  'registeredOn',
  'expiresOn',
  'paidUntil',
  'status',
  'noticeOn',
  'hearingOn',
  'nextAction',
  'dueOn',
  'reference',
] as const;

/** It has no sample row, since one left in would be imported. */
export function portfolioTemplate(forFirm: boolean): string {
  const fields = [...(forFirm ? FIRM_FIELDS : []), ...IN_TEMPLATE];
  return writeCsv(
    fields.map((field) => PORTFOLIO_COLUMNS[field].headers[0]),
    [],
  );
}
