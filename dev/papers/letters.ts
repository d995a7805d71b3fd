import type { PaperKind } from '@mohar/domain/inbox/finding';
import { addDays, addMonths, type Day, formatDay } from '@mohar/domain/india/dates';
import type { Sheets } from './draw-paper';

// Made-up papers, laid out as the offices' own are, with the numbers and dates that mislead a reader.

export interface Facts {
  applicationNo: string;
  datedOn: Day;
  hearingOn?: Day;
  cited?: string[];
}

export type Letter = (facts: Facts) => Sheets;

export const slashed = (day: Day, later: number = 0): string => formatDay(addDays(day, later), 'DD/MM/YYYY');
const printedAfter = (day: Day): string => formatDay(addDays(day, 9), 'M/D/YYYY');

export const LETTERHEAD = [
  '#GOVERNMENT OF INDIA',
  '#TRADE MARKS REGISTRY',
  'Boudhik Sampada Bhavan, Antop Hill, Mumbai-400037. Ph: 022-24101144',
];
const CITED_MARKS = ['CHAIWALA', 'CHAI POINT', 'TEA TRAIL', 'CHAYA'];

function searchReport({ applicationNo, datedOn, cited = [] }: Facts): string[] {
  return [
    '#WORD MARK SEARCH REPORT',
    `APPLICATION NUMBER: ${applicationNo}\tDATE: ${slashed(datedOn, -2)}`,
    'APPL NO\tCLASS\tCONFLICTING MARK\tJOURNAL No\tPROPRIETOR NAME\tPROPRIETOR ADDRESS\tSTATUS',
    ...[...cited, applicationNo].flatMap((number, at) => [
      `${number}\t30\t${CITED_MARKS[at % CITED_MARKS.length]}\t${1820 + at}\tASSAM LEAF COMPANY\tMG ROAD, PUNE 411001\tRegistered`,
      `APPLICATION DATE ${slashed(datedOn, -900 - at)}`,
      'GOODS/SERVICE: TEA, COFFEE AND SPICES',
    ]),
  ];
}

export const LETTERS = {
  examination_report: (facts) => [
    [
      `^${printedAfter(facts.datedOn)}\tExamination Report`,
      ...LETTERHEAD,
      `No: TMR/MUMBAI/EXM/${facts.datedOn.slice(0, 4)}/`,
      `From: The Registrar of Trade Marks\tDate: ${slashed(facts.datedOn)} 11:23:45`,
      `Application No: ${facts.applicationNo} in Class/Classes : 30`,
      'This application has been examined, and the mark is open to objection as follows:',
      '1. The mark consists only of indications which serve in trade to designate the kind or quality of the goods.',
      ...(facts.cited?.length
        ? ['2. Under Section 11 of the Act, since similar marks are already on the register.']
        : []),
      'Reply within one month, or apply for a hearing. If you do neither, it shall be treated as abandoned.',
      '_http://registry.example/eregister/report.aspx\t1/2',
    ],
    ...(facts.cited?.length ? [searchReport(facts)] : []),
  ],
  hearing_notice: ({ applicationNo, datedOn, hearingOn = datedOn }) => [
    [
      '#भारत सरकार / GOVERNMENT OF INDIA',
      '#कारण बताओ सूचना / Show Cause Notice',
      `सं./No. TLA/4417\tदिनांक/Date: ${slashed(datedOn)}`,
      `आवेदन संख्या/Application No. ${applicationNo}\tवर्ग/Class 30`,
      'आपको सूचित किया जाता है कि इस आवेदन की सुनवाई नियत की गई है।',
      `TAKE NOTICE that, your reply dated ${slashed(datedOn, -20)} having been considered, a hearing has been fixed on ${slashed(hearingOn)} at 10:30 AM at the Trade Marks Registry, Mumbai. If you fail to appear, the application may be refused.`,
      `_${printedAfter(datedOn)}`,
    ],
  ],
  certificate: ({ applicationNo, datedOn }) => [
    [
      '\t\tक्रमांक No. 1187654',
      '#व्यापार चिन्ह रजिस्ट्री / Trade Marks Registry',
      '#Certificate of Registration of Trade Mark, Section 23 (2)',
      `Trade Mark No. ${applicationNo}\tदिनांक/Date ${slashed(datedOn, -60)}\tJ.No. 2201`,
      'Certified that the trade mark annexed hereto has been registered in the name of RAO TEA COMPANY',
      `in Class 30 under No. ${applicationNo} as of the date ${formatDay(addDays(datedOn, -60), 'DD MMMM YYYY')} for tea.`,
      'मेरे निर्देश पर मुद्रा लगाई गई',
      `Sealed at my direction, this\t${ordinal(datedOn)}      day of\t${formatDay(datedOn, 'MMMM, YYYY')}`,
      'Registration is for 10 years from the date of application, and may then be renewed.',
    ],
  ],
  opposition: ({ applicationNo, datedOn }) => [
    [
      ...LETTERHEAD,
      `No. TOP/2231\tDated: ${formatDay(datedOn, 'DD-MMM-YYYY')}`,
      `Sub: Opposition No. 1304455 to Application No. ${applicationNo} in class 30, advertised in Journal No. 2201 dated ${slashed(datedOn, -30)}`,
      'I enclose a copy of the notice of opposition filed by Assam Leaf Pvt. Ltd. against your application.',
      'File a counter statement on Form TM-O within two months, failing which it is deemed to be abandoned.',
    ],
  ],
  acceptance: ({ applicationNo, datedOn }) => [
    [
      ...LETTERHEAD,
      `\t\t${formatDay(datedOn, 'D MMMM YYYY')}`,
      `Subject: Trade mark application number ${applicationNo}, filed on ${slashed(datedOn, -50)}`,
      `Further to the examination report dated ${slashed(datedOn, -30)}, the application has been accepted and will be advertised in the Trade Marks Journal.`,
    ],
  ],
  receipt: ({ applicationNo, datedOn }) => [
    [
      ...LETTERHEAD,
      '#RECEIPT',
      `Receipt No: 3344556\tDate: ${slashed(datedOn)} 16:02:11`,
      'S.No.\tForm\tApplication No\tClass\tAmount',
      `1\tTM-A\t${applicationNo}\t30\t4500`,
      'Rupees four thousand five hundred only. Payment mode: net banking.',
    ],
  ],
  first_examination_report: ({ applicationNo, datedOn }) => {
    const dashed = (day: Day): string => formatDay(day, 'DD-MM-YYYY');
    return [
      [
        '#भारत सरकार / THE PATENT OFFICE',
        `आवेदन संख्या/Application No/ ${applicationNo}\tप्रेषण दिनांक/Date of Dispatch/Email: ${dashed(datedOn)}`,
        'Subject: Examination report under sections 12 and 13 of the Patents Act, 1970',
        `Date of Filing\t${dashed(addDays(datedOn, -55))}`,
        `Request for Examination No. & Date\tR20274100321${dashed(addDays(datedOn, -40))}`,
      ],
      [
        `Claims 1 to 8 lack inventive step in view of D1, US 9876543, published on ${slashed(datedOn, -2000)}.`,
        'Last date for filing response to the Examination Report:',
        dashed(addMonths(datedOn, 6)),
        'Controller of Patents',
      ],
    ];
  },
} satisfies Partial<Record<PaperKind, Letter>>;

export function ordinal(day: Day): string {
  const number = Number(day.slice(8));
  const endings: Record<string, string> = { one: 'st', two: 'nd', few: 'rd' };
  return number + (endings[new Intl.PluralRules('en', { type: 'ordinal' }).select(number)] ?? 'th');
}

export function causeListRows(hearings: { applicationNo: string; hearingOn: Day }[]): string[][] {
  return [
    [
      'Application No',
      'Applicant Name',
      'Agent Name',
      'Hearing Date',
      'Slot',
      'Office',
      'Hearing Officer',
      'Link',
    ],
    ...hearings.map(({ applicationNo, hearingOn }) => [
      applicationNo,
      'Rao Tea Company',
      'Iyer & Co',
      slashed(hearingOn),
      '10:30 AM',
      'Delhi',
      'Room 4',
      'https://meet.example/4',
    ]),
  ];
}

/** The e-Register's page for a mark that was registered on `datedOn`, or else is in this status. */
export function statusPage({ applicationNo, datedOn }: Facts, status: string = 'Registered'): string {
  const rows = {
    'TM Application No.': applicationNo,
    'Date of  Application ': slashed(datedOn, -60),
    'TM Applied For': 'CHAI CRAFT',
    'User Detail': slashed(datedOn, -700),
    'Certificate Detail':
      status === 'Registered'
        ? `Certificate No. 1187654 &nbsp; &nbsp; Dated : ${slashed(datedOn)}`
        : 'Certificate No. Dated :',
    'Valid upto/ Renewed upto': slashed(datedOn, 3590),
    'Proprietor name': '(1) RAO TEA COMPANY[4412345]',
  };
  const table = Object.entries(rows).map(([name, value]) => `<tr><td>${name}</td><td>${value}</td></tr>`);
  return `<html><body><table><tr><td><b>As on Date : ${slashed(datedOn, 1)}</b></td></tr><tr><td>Status : <font>${status}</font></td></tr></table><table>${table.join('')}</table></body></html>`;
}
