import { FIRM_FIELDS, type ImportChoices, type SheetField } from '@mohar/domain/portfolio/contract';
import { headerKey, type TableColumn, type TableColumns } from '../tables/find-header';
import { writeCsv } from '../tables/write-csv';
import { DOCKET_COLUMNS } from './docket-columns';
import { dateHeaders, named, numberHeaders } from './header-forms';

const OF_MARK = numberHeaders(
  'TM Application',
  'Trademark application',
  'TM Appl',
  'TM Appln',
  'TM App',
  'Trademark',
  'TM',
  'TMA',
);
const OF_DESIGN = ['Article', 'Article name', 'Name of article', 'Design title', 'Design name'];
const LOCARNO = ['Locarno class', 'Locarno', 'Locarno classification', 'Design class'] as const;
const APPLICATION_NUMBER = [
  ...OF_MARK,
  ...numberHeaders('Application', 'Appl', 'Appln', 'Appn', 'App', 'Filing', 'Diary'),
  'Application',
  'Application ID',
  'Appl',
  'App',
];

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
      'TM name',
      'TM',
      'Trademarks',
      ...named('Mark', 'Trademark'),
      'Mark / Title',
      'Title / Mark',
      'Trademark / Title',
      'Trademark / Brand',
      'Brand / Trademark',
      'Mark / Brand',
      'Brand / Mark',
      'Mark / Logo',
      'Trademark / Logo',
      'Invention',
      'Title of invention',
      'Grant title',
      'Title of work',
      'Work title',
      ...OF_DESIGN,
      'Name',
    ],
    optional: true,
  },
  type: {
    headers: [
      'Type',
      'IP type',
      'Kind',
      'Right',
      'Type of IP',
      'IPR type',
      'Matter type',
      'Trade Mark Type',
      'Mark type',
      'Type of mark',
    ],
    optional: true,
  },
  registrationNo: {
    headers: [
      'Number',
      ...numberHeaders('Registration', 'Reg', 'Regn', 'Patent', 'ROC', 'Design'),
      ...numberHeaders(
        'Application / Registration',
        'Appl / Reg',
        'Appln / Regn',
        'App / Reg',
        'Application No / Registration',
      ),
      ...APPLICATION_NUMBER,
    ],
  },
  applicationNo: { headers: ['Application number', ...APPLICATION_NUMBER], optional: true },
  // Read a second time, because these names tell the type in a file with no column for it.
  patentNo: { headers: ['Patent number', 'Patent no'], optional: true },
  copyrightNo: { headers: ['ROC number', 'ROC no'], optional: true },
  designNo: { headers: ['Design number', 'Design no'], optional: true },
  ofMark: {
    headers: [
      'TM Applied For',
      'Wordmark',
      'Trademark',
      'Trademark name',
      'Mark',
      'Brand',
      'Brand name',
      ...OF_MARK,
    ],
    optional: true,
  },
  ofDesign: { headers: [...LOCARNO, ...OF_DESIGN], optional: true },
  niceClass: {
    headers: [
      'Class',
      'Classes',
      'Class / Classes',
      'Nice class',
      'TM class',
      'Class no',
      'Cl',
      'Cls',
      'Nice classes',
      'Intl class',
      'International class',
      ...LOCARNO,
    ],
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
      ...dateHeaders('Filing', 'Application', 'Appl', 'Appln', 'App', 'Applied', 'Filed', 'Filling'),
      'Date filed',
      'Filed',
      'DOA',
      'DOF',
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
      ...dateHeaders('Regn', 'Reg', 'Regd', 'Registration', 'Granted'),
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
      ...dateHeaders('Renewal due', 'Next renewal', 'Renewal', 'Expiry', 'Expiration', 'Exp', 'Validity'),
      'Next renewal',
      'Next renewal due',
      'Renew by',
      'Validity',
      'Renewal',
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
  ...DOCKET_COLUMNS,
} satisfies TableColumns<SheetField | 'patentNo' | 'copyrightNo' | 'designNo' | 'ofMark' | 'ofDesign'>;

export type PortfolioColumn = keyof typeof PORTFOLIO_COLUMNS;

/** A column that a person has named is read as that and nothing else. */
export function columnsAsChosen(chosen: ImportChoices['columns']): TableColumns<PortfolioColumn> {
  const taken = new Set(chosen?.map(({ header }) => headerKey(header)));
  const columns = Object.entries<TableColumn>(PORTFOLIO_COLUMNS).map(([key, { headers, optional }]) => {
    const own = (chosen ?? []).filter(
      ({ field }) => field === key || (field === 'applicationNo' && key === 'registrationNo'),
    );
    const usual = headers.filter((header) => !taken.has(headerKey(header)));
    const [first, last] = [
      own.filter(({ field }) => field === key),
      own.filter(({ field }) => field !== key),
    ];
    return [
      key,
      {
        optional,
        headers: [...first.map(({ header }) => header), ...usual, ...last.map(({ header }) => header)],
      },
    ];
  });
  return Object.fromEntries(columns);
}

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
