import { describe, expect, test } from 'vitest';
import { mendWords } from './mend-words';
import { pageOfText } from './plain-text';
import readFindings from './read-findings.task';

const read = (...lines: string[]) =>
  readFindings([pageOfText(['TRADE MARKS REGISTRY', ...lines, 'Registrar'].join('\n'))])[0]!;
const report = (...lines: string[]) => read('EXAMINATION REPORT', 'Application No: 6111471', ...lines);
const notice = (...lines: string[]) =>
  read('Hearing Notice', 'Date: 02/03/2026', 'Application No. 6111471', ...lines);

describe('a paper’s own date', () => {
  test.each([
    'Date: 05/03/2026 11:23:45',
    'Date:05/03/202611:23:45',
    'fei5/Date:O5/O3/2026',
    'Date/fei: 05/03/2026',
    'Date of order:5th March, 2026',
    'दिनांक: 05/03/2026\nआपके पत्र दिनांक 01/02/2026 के संदर्भ में',
    'Dated 5.3.2026',
    'Dt. 05-03-26',
    'Date: 2026-03-05',
    'Date : 05-Mar-2026',
    'Mumbai, dated the 5th March, 2026',
    'Dated this fifth day of March 2026',
    'Date of issue: Thursday, March 5, 2026',
    'दिनांक: ५ मार्च २०२६',
    'Date: 05\u00ad03\u00ad2026',
    'Date of Application: 01/01/2026\tDate: 05/03/2026',
    'Print Date: 09/03/2026\nDate:\n05/03/2026',
    '5 March 2026',
    'The Registrar Date: 05/03/2026',
  ])('is read from %j', (line) => expect(report(line).datedOn).toBe('2026-03-05'));

  test.each([
    'Printed on 05/03/2026',
    '3/5/2026',
    '05/03/2026',
    'Date: 3/5/2026 4:12:09 PM',
    'Date: 03/25/2026',
    'Date: 31/02/2026',
    'Date: 05/03/2026\nDate: 06/03/2026',
    'With reference to your letter dated 05/03/2026',
    'Date:\nFiling Date: 05/03/2026',
    'APPLICATION DATE 05/03/2026',
    'As per notification G.S.R. 199(E), dated 06/03/2017',
    'Amendment Date: 02/01/2026',
    'Evidence Date: 02/01/2026',
    'Advertisement Date: 02/01/2026',
    'This copy issued on 03/03/2027',
    'It resembles Trade Mark No. 1876543 dated 22/10/2009',
  ])('is left blank for %j', (line) => expect(report(line).datedOn).toBeNull());

  test('is left blank when one scanned digit is doubtful', () => {
    const page = pageOfText('EXAMINATION REPORT\nApplication No: 6111471\nDate: 05/03/2026\nRegistrar');
    Object.assign(page.rows[2]![0]!, { chances: [1, 1, 1, 1, 1, 1, 1, 0.6] });
    expect(readFindings([page])).toMatchObject([{ applicationNo: '6111471', datedOn: null }]);
  });

  test.each([
    ['1/03/2026', null],
    ['21/1/2026', null],
    ['1th March 2026', null],
    ['11/03/2026', '2026-03-11'],
    ['1 Mar 2026', '2026-03-01'],
  ])('scanned as %s is %s, since a digit may have been lost', (written, datedOn) => {
    const page = pageOfText(`EXAMINATION REPORT\nApplication No: 6111471\nDate: ${written}\nRegistrar`);
    Object.assign(page.rows[2]![0]!, { chances: [] });
    expect(readFindings([page])).toMatchObject([{ datedOn }]);
  });

  test('is never taken from an enclosure', () => {
    const letter = pageOfText('EXAMINATION REPORT\nApplication No: 6111471\nDate: smudged\nRegistrar');
    const search = pageOfText('WORD MARK SEARCH REPORT\nDATE: 01/03/2026\n2345678\t9\tVOLT');
    expect(readFindings([letter, { ...search, number: 2 }])).toMatchObject([
      { datedOn: null, pages: [1, 2] },
    ]);
  });
});

test.each([
  ['TAKE NOTICE that a hearing is fixed on 14/04/2026 at 10:30 AM', '2026-04-14'],
  ['TAKENOTICEthatahearingisfixedon14/04/2026at10:30AM', '2026-04-14'],
  ['The hearing fixed on 10/03/2026 is adjourned to 14/04/2026.', '2026-04-14'],
  ['The hearing fixed on 10/03/2026 at 11 am is cancelled.', null],
  ['The hearing will be on 14/04/2026 instead of 10/03/2026 at 10:30.', '2026-04-14'],
  ['The hearing is adjourned until 14/04/2026.', '2026-04-14'],
  ['It will be held as follows\nDate: 14/04/2026', '2026-04-14'],
  ['Send your papers for the hearing by 10/04/2026.', null],
  ['A hearing is fixed on 14/04/2025.', null],
  ['The hearing will not be held on 14/04/2026.', null],
  ['The Registrar has cancelled the hearing fixed on 14/04/2026.', null],
  ['The hearing on 14/04/2026 at 10.30 a.m. before the Hearing Officer is adjourned sine die.', null],
  ['The hearing is fixed on 14/04/2026. Our last notice is withdrawn.', '2026-04-14'],
  ['The hearing fixed on 20/04/2026 is advanced to 14/04/2026.', '2026-04-14'],
  [
    'Your request that it be adjourned to 20/08/2026 is refused. It will be held on 14/04/2026.',
    '2026-04-14',
  ],
])('%j sets the hearing for %s', (line, hearingOn) =>
  expect(notice(line)).toMatchObject({ datedOn: '2026-03-02', hearingOn }),
);

test('a letter that a scan lost from a telling word is restored, and each digit keeps its chance', () => {
  const scanned = { ...pageOfText('Notce 1').rows[0]![0]!, chances: [1, 1, 1, 1, 1, 1, 0.5] };
  expect(mendWords(scanned)).toMatchObject({ text: 'Notice 1', chances: [1, 1, 1, 1, 1, 1, 1, 0.5] });
});

test('a certificate is dated by its sealing, wherever the blanks were filled, and never by its filing', () => {
  const head = [
    'No. 1187654',
    'Certificate of Registration of Trade Mark',
    'Trade Mark No. 2345678\tDate 12/06/2012',
  ];
  expect(read(...head, '23rd\tFebruary, 2015', 'Sealed at my direction, this\tday of\t20')).toMatchObject({
    kind: 'certificate',
    applicationNo: '2345678',
    datedOn: '2015-02-23',
  });
  expect(read(...head, 'Sealed at my direction, this\tday of').datedOn).toBeNull();
  expect(read('Certificate of Registration', ...head).applicationNo).toBe('2345678');
  expect(read(...head.slice(0, 2)).applicationNo).toBeNull();
});

test('a report gives its grounds, and cites neither itself nor a postal code', () => {
  const { details } = report(
    'The mark is devoid of any distinctive character. See also Section 11.',
    'WORD MARK SEARCH REPORT',
    '2345678\t9VOLTEX\t1820\tPUNE 411001\tRegistered',
    '6111471\t9\tVOLTA',
    '456789\t9\tVOLT AGE\tPh: 2345679',
  );
  expect(details.grounds).toEqual(['not_distinctive', 'similar_mark']);
  expect(details.citedMarks).toEqual([
    { number: '2345678', niceClass: 9, mark: 'VOLTEX', status: 'Registered' },
    { number: '456789', niceClass: 9, mark: 'VOLT AGE' },
  ]);
});

test('a cited mark gets the goods and filing date under its own row, and only a whole list', () => {
  const { details } = report(
    'WORD MARK SEARCH REPORT',
    '2345678\t9\tVOLTEX\tREGISTERED OFFICE, PUNE\tAbandoned',
    'APPLICATION DATE 22/10/2009\tUSER DATE 01/01/2001',
    'GOODS/SERVICE: [CLASS : 9] BATTERIES, CABLES',
    'AND CHARGERS',
    '2345679\t9\tVOLTO\tRegistered',
    '6111471\t9\tVOLTA',
    'GOODS/SERVICE: LAMPS',
    '2345680\t9\tVOLTIK\tOpposed',
    `GOODS/SERVICE: ${'WIRES, '.repeat(200)}`,
  );
  expect(details.citedMarks?.map(({ status, goods, filedOn }) => ({ status, goods, filedOn }))).toEqual([
    { status: 'Abandoned', goods: 'BATTERIES, CABLES AND CHARGERS', filedOn: '2009-10-22' },
    { status: 'Registered' },
    { status: 'Opposed' },
  ]);
});

test('the firm’s own reply and an unserved opposition start no clock', () => {
  expect(
    read('Date: 05/03/2026', 'Sub: Reply to Examination Report', 'Application No. 6111471'),
  ).toMatchObject({ kind: 'unknown', datedOn: null });
  expect(read('NOTICE OF OPPOSITION', 'Application No. 6111471', 'Date: 05/03/2026').reports).toEqual({
    kind: 'opposition',
    on: null,
  });
});

test.each([
  ['Opposition Date: 02/01/2026', null],
  ['Date of Opposition\t2 January 2026', null],
  ['Opposition Date: 02/01/2026\nDate: 05/03/2026', '2026-03-05'],
])('an opposition with %j was served on %s', (line, datedOn) =>
  expect(
    read(
      'NOTICE OF OPPOSITION',
      'Application No. 6111471',
      line,
      'File your counterstatement in two months.',
    ),
  ).toMatchObject({ kind: 'opposition', datedOn }),
);

test('a cause list gives the application’s number, not the opposition’s, and refuses month-first dates', () => {
  const list = (day: string) => [
    pageOfText(
      `Opp No.   Application No   Filed on     Hearing Date\n1304455   6111471          01/01/2025   ${day}\n1304456   6111472          01/01/2025   04/05/2026`,
    ),
  ];
  expect(readFindings(list('14/04/2026'))).toMatchObject([
    { applicationNo: '6111471', hearingOn: '2026-04-14' },
    { applicationNo: '6111472', hearingOn: '2026-05-04' },
  ]);
  expect(() => readFindings(list('04/14/2026'))).toThrow('month first');
});

test('a hearing’s day that wraps onto the last line is no day of printing', () => {
  const text =
    'Show Cause Notice\nDt. 14.9.2026\nThe application is set down for hearing at Chennai on\n5.10.2026.';
  expect(readFindings([pageOfText(text)])).toMatchObject([{ hearingOn: '2026-10-05' }]);
});

test.each([
  ['Registration Certificate No. 3456999 dated 05/03/2026 is enclosed.', 'certificate'],
  [
    'Application No/ 202311045625\nDate: 05-03-2026\nExamination report under sections 12 & 13 of the Patents Act',
    'first_examination_report',
  ],
])('%j needs no title', (text, kind) => expect(read(text)).toMatchObject({ kind, datedOn: '2026-03-05' }));

test('an opposition is about the application opposed, not the opponent’s own', () => {
  const grounds = 'We, who made Application No. 1876543, hereby oppose Application No. 5123421.';
  expect(read('NOTICE OF OPPOSITION', grounds).applicationNo).toBe('5123421');
  expect(
    read('NOTICE OF OPPOSITION', 'We are the owners of Trade Mark No. 1876543').applicationNo,
  ).toBeNull();
});

test('a report under the Designs Act is not taken for a mark’s', () => {
  const lines = [
    'THE PATENT OFFICE, Designs Wing, Kolkata 700091',
    'EXAMINATION REPORT',
    'Date: 05/03/2026',
    'Application No. 412345-001',
    'It has been examined under the Designs Act, 2000.',
  ];
  expect(readFindings([pageOfText(lines.join('\n'))])).toMatchObject([
    { right: 'design', kind: 'first_examination_report', applicationNo: '412345-001', datedOn: '2026-03-05' },
  ]);
});
