import type { TableColumns } from '../tables/find-header';
import { writeCsv } from '../tables/write-csv';

function numberHeaders(...names: string[]): string[] {
  return names.flatMap((name) => [`${name} number`, `${name} no`]);
}

/** The template's names come first. The rest are IP India's, and those that people give their own sheets. */
export const PORTFOLIO_COLUMNS = {
  title: {
    headers: [
      'Title',
      'TM Applied For',
      'Wordmark',
      'Trademark',
      'Mark',
      'Trademark name',
      'Mark name',
      'Brand',
      'Brand name',
      'Title of invention',
      'Grant title',
      'Title of work',
      'Work title',
      'Name',
    ],
    optional: true,
  },
  type: { headers: ['Type', 'IP type', 'Kind', 'Right', 'Trade Mark Type'], optional: true },
  registrationNo: {
    headers: [
      'Number',
      ...numberHeaders(
        'Registration',
        'Reg',
        'Regn',
        'Patent',
        'ROC',
        'TM Application',
        'Trademark',
        'TM',
        'Application',
        'Appl',
        'App',
      ),
    ],
  },
  // Read a second time, because these names tell the type in a file with no column for it.
  patentNo: { headers: ['Patent number', 'Patent no'], optional: true },
  copyrightNo: { headers: ['ROC number', 'ROC no'], optional: true },
  ofMark: {
    headers: [
      'TM Applied For',
      'Wordmark',
      'Trademark',
      'Trademark name',
      ...numberHeaders('TM Application', 'Trademark', 'TM'),
    ],
    optional: true,
  },
  niceClass: {
    headers: ['Class', 'Classes', 'Class / Classes', 'Nice class', 'TM class', 'Class no'],
    optional: true,
  },
  filedOn: {
    headers: [
      'Filing date',
      'Date of Application',
      'Application date',
      'Appl date',
      'Date of Filing',
      'Filed on',
      'Date of Patent',
    ],
    optional: true,
  },
  registeredOn: {
    headers: [
      'Registration date',
      'Registered on',
      'Date of registration',
      'Reg date',
      'Date of grant',
      'Grant date',
      'ROC date',
      'Certificate date',
      'Certificate Detail',
      'Registered',
    ],
    optional: true,
  },
  expiresOn: {
    headers: [
      'Expiry date',
      'Expires on',
      'Valid upto/ Renewed upto',
      'Renewed upto',
      'Valid upto',
      'Valid until',
      'Valid till',
      'Date of expiry',
      'Expiry',
      'Expires',
      'Renewal date',
      'Renewal due',
    ],
    optional: true,
  },
  paidUntil: {
    headers: [
      'Patent fees paid until',
      'Fees paid until',
      'Paid until',
      'Paid upto',
      'Due date of next renewal',
    ],
    optional: true,
  },
  status: { headers: ['Status', 'Legal status'], optional: true },
} satisfies TableColumns<string>;

export type PortfolioColumn = keyof typeof PORTFOLIO_COLUMNS;

/** It has no sample row, since one left in would be imported. */
export function portfolioTemplate(): string {
  const { patentNo, copyrightNo, ofMark, status, ...asked } = PORTFOLIO_COLUMNS;
  const headers = Object.values(asked).map(({ headers: [name] }) => name);
  return writeCsv(headers, []);
}
