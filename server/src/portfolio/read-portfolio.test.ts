import { REGISTER_STATUS_NAMES } from '@mohar/domain/portfolio/register-status';
import { say } from '@mohar/domain/wording/phrase';
import { worded } from '@mohar/domain/wording/worded';
import { workbook } from '@mohar/test/support/workbook';
import { expect, test } from 'vitest';
import readPortfolio from './read-portfolio.task';

const read = async (content) =>
  worded(await readPortfolio(Buffer.from(await content), new Date('2027-01-07')));

async function outcomeOf(status, expiry = '04/11/2029') {
  const { entries } = await read(
    `Trademark,Number,Status,Registered on,Expiry\nA,4123456,"${status}",05/03/2021,${expiry}`,
  );
  return entries[0]?.registration.progress.status ?? 'queried';
}

const STATUSES = {
  registered: [
    'REGD.',
    'Renewed',
    'In Force',
    'Active',
    'Registered (opposition withdrawn)',
    'Registered - renewal pending',
    'Registered, valid up to 4th November 2029',
  ],
  pending: ['Under process', 'Registration pending', 'Not registered', 'Filed', 'Applied for'],
  formalities_failed: ['Formality check fail'],
  marked_for_exam: ['Awaiting examination', 'Under Examination'],
  objected: ['OBJECTED', 'Objected - reply to be filed', 'Objected, reply not filed', 'Reply due'],
  reply_filed: [
    'Reply filed',
    'Objected (reply submitted)',
    'Reply to exam report filed',
    'Reply filed, awaiting hearing',
  ],
  show_cause_hearing: ['Objected - hearing fixed', 'Hearing adjourned'],
  accepted: ['Accepted, to be advertised'],
  advertised: ['Published in journal', 'Advertised - opposition period running'],
  opposed: ['Opposition', 'Opposed - counter statement to be filed', 'Opposed, CS not filed'],
  counter_statement_filed: ['Opposed - CS filed', 'Opposition at evidence stage'],
  refused: ['Refused after hearing'],
  abandoned: ['Deemed abandoned'],
  removed: ['Removed (not renewed)'],
  cancelled: ['Surrendered', 'Revoked'],
  queried: [
    'With Sharma ji',
    'Registered?',
    'Registered - struck off',
    'Registered (suspended)',
    'Granted extension of time',
    'Registered (cancelled)',
    'To be registered',
    'Opposition withdrawn',
    'Opposed, opposition withdrawn',
    'Deregistered',
    'Expired',
    'Renewal refused',
    'To be abandoned',
    'Not opposed',
    'Hearing cancelled',
  ],
};

test.each([
  ...Object.entries(STATUSES).flatMap(([outcome, all]) => all.map((status) => [status, outcome])),
  ...REGISTER_STATUS_NAMES.filter((name) => name !== 'pending').map((name) => [
    say(`tracking.status.${name}`),
    name,
  ]),
])('the status “%s” is read as %s', async (status, outcome) => expect(await outcomeOf(status)).toBe(outcome));

test.each(['Expired', 'Removed'])('“%s” is still a registration while it can be restored', async (status) => {
  expect(await outcomeOf(status, '04/11/2026')).toBe('registered');
});

test('a firm’s other columns date the status, or show that it has been answered', async () => {
  const { entries, faults } = await read(
    [
      'Name of the Applicant,Contact,Mark,Appln. No.,Cl.,Status as on 31.12.2026,Filed,ER Date,Reply Filed,NDOH,Next Step,Due Date',
      'Rao Foods,"Mr Rao 080-2345678, 98765 43210; Rao@Example.com",A,6000001,30,Objected,1/2/25,20/12/26,No,,,',
      'Rao Foods,９876543210.0,B,6000002,30,Objected,1/2/25,20/10/26,15/11/26,awaited,,',
      'Rao Foods,"9,87,65,43,210",C,6000003,30,Objected,1/2/25,20/10/26,Yes,25/02/27,,',
      'Rao Foods,98765,D,6000004,30,Registered,1/2/19,,,,,',
      'Rao Foods,,E,1000005,30,Registered,1/2/09,,,,Renewal,01/02/2029',
      'Total,,,5',
    ].join('\n'),
  );
  expect(faults).toEqual([]);
  expect(entries).toMatchObject([
    {
      client: { phone: '+919876543210', email: 'rao@example.com' },
      registration: { progress: { status: 'objected', noticeOn: '2026-12-20' } },
    },
    {
      client: { phone: '+919876543210' },
      registration: { progress: { status: 'reply_filed', noticeOn: null } },
    },
    {
      client: { phone: '+919876543210' },
      registration: { progress: { status: 'show_cause_hearing', hearingOn: '2027-02-25' } },
    },
    {
      client: { phone: null, doubt: expect.stringContaining('98765') },
      registration: { expiresOn: '2029-02-01' },
    },
    { registration: { expiresOn: '2029-02-01', progress: { dueOn: null } } },
  ]);
});

const MARKS = [
  ['Name', 'Application No', 'Registration No', 'Class', 'Registered on', 'Expiry'],
  ['Kaveri', 4123456, null, 30, '05/03/2021', '04/11/2029'],
  ['Pending one', 6123456, 'N/A', 30],
];
const PATENTS = [
  ['Our patents'],
  ['Title', 'Number', 'Application No', 'Class', 'Filed on', 'Grant date', 'Paid until'],
  ['Solar dryer', 412345, '12/CHE/2015', 'F26B', '05/03/2015', '10/06/2020', '05/03/2027'],
  ['No number', null, '13/CHE/2015', 'F26B', '05/03/2015', '10/06/2020', '05/03/2027'],
];

test('every tab is read, and only a mark goes by its application number', async () => {
  expect(await read(workbook({ Notes: [['Read me']], Trademarks: MARKS, Patents: PATENTS }))).toMatchObject({
    entries: [
      { sheet: 'Trademarks', line: 2, registration: { right: 'trademark', registrationNo: '4123456' } },
      { sheet: 'Trademarks', line: 3, registration: { progress: { status: 'pending' } } },
      { sheet: 'Patents', line: 3, registration: { right: 'patent', registrationNo: '412345' } },
    ],
    faults: [{ sheet: 'Patents', line: 4, message: expect.stringMatching(/^Number: /) }],
  });
});

test('a tab that cannot be read is named, and not passed over', async () => {
  const Patents = [['Title', 'Ref', 'Filed on', 'Grant date'], PATENTS[2]];
  await expect(read(workbook({ Marks: MARKS, Patents }))).rejects.toThrow(/“Patents”.*lacks “Number”/);
});

test('designs are told by their column or their tab, and their class is not taken for a mark’s', async () => {
  const rows = [
    ['Jar', '312345-001', '09-03', 'Registered', '05/03/2019', ''],
    ['Lamp', 'Design No. 265432', '26-05', 'Registered', '05/03/2015', '05/03/2030'],
    ['Tap', '412345-001', '23', 'Objected', '05/11/2026', ''],
    ['Cup', '212345', '07-01', 'Registered', '05/03/2015', '05/03/2035'],
  ];
  const sheet = (number) => [['Article', number, 'Class', 'Status', 'Filed on', 'Valid upto'], ...rows];
  for (const tabs of [
    { Sheet1: sheet('Design No.') },
    { Designs: sheet('Number') },
    { Sheet1: sheet('Number') },
  ]) {
    const { entries, faults } = await read(workbook(tabs));
    expect(entries.map(({ registration }) => registration)).toMatchObject([
      {
        right: 'design',
        title: 'Jar',
        niceClass: null,
        locarno: '09-03',
        registrationNo: '312345-001',
        expiresOn: '2029-03-05',
      },
      { right: 'design', registrationNo: '265432', registeredOn: '2015-03-05', expiresOn: '2030-03-05' },
      { right: 'design', niceClass: null, locarno: '23', progress: { status: 'objected' } },
    ]);
    expect(faults).toMatchObject([{ line: 5, message: expect.stringContaining('15 years at most') }]);
  }
});

test('fifty rows are found above a million hidden ones', async () => {
  const rows = Array.from({ length: 50 }, (_, at) => MARKS[1].with(1, 4e6 + at));
  const { entries } = await read(workbook({ Marks: [MARKS[0], ...rows] }, { hideTheRest: true }));
  expect(entries).toHaveLength(50);
});

test('a design is told by its number, and a class that a spreadsheet has changed is not guessed', async () => {
  const rows = ['23', '09-Jan', '9.1'].map((locarno, at) => `Tap,41234${at}-001,${locarno},Objected`);
  const { entries, faults } = await read(['Title,Number,Class,Status', ...rows].join('\n'));
  expect(entries).toMatchObject([{ registration: { right: 'design', locarno: '23' } }]);
  expect(faults.map(({ line }) => line)).toEqual([3, 4]);
});
