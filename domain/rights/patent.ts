import { feeBandOf } from '../catalogue/fee-bands';
import { addMonths, addYears, type Day } from '../india/dates';
import { isSamePerson, isSameTitle } from '../india/names';
import { feeBasisOf } from '../intake/needed-package';
import { PATENT_APPLICANTS } from '../intake/owner';
import type { Entry } from '../intake/particulars';
import { patentIntake, type PatentIntake } from '../intake/patent';
import { patentAuthority, patentSheet } from '../paperwork/sheets/patent';
import {
  endOfPatentYear,
  endsPatentYear,
  FREE_YEARS,
  PATENT_YEARS,
  patentYearsBy,
} from '../renewals/patent-years';
import type { DateFault, RegisterDates } from '../renewals/registration';
import type { Renewable, Term } from '../renewals/standing';
import { phrase } from '../wording/phrase';
import type { Overlap, RightDefinition } from './definition';
import { sentences } from '../wording/compose';

export const patent: RightDefinition<PatentIntake> = {
  application: {
    schema: patentIntake,
    applicants: PATENT_APPLICANTS,
    files: { fields: ['drawingDocumentIds'], arePictures: false },
    fixedAnswers: ['specification', 'provisionalMatterId'],
    hasChecklist: true,
    titleOf: ({ title }) => title,
    classOf: () => null,
    packageFor({ specification: variant, applicantType }) {
      const { feeTier, reason } = feeBasisOf(applicantType);
      return { variant, feeTier, reason: sentences(phrase(`intake.fee.${variant}`), reason) };
    },
    overlap,
    particulars,
    papers: ({ ownerName, inventors }) => [
      inventors.some(({ name }) => !isSamePerson(name, ownerName)) && 'proof_of_right',
    ],
    authority: patentAuthority,
    filingSheet: patentSheet,
  },
  // Patents Act, sections 129 and 132.
  representatives: ['advocate', 'patent_agent'],
  numbers: { applicationNo: /^(\d{12}|\d+\/[A-Z]+\/\d{4})$/, registrationNo: /^\d{6,7}$/ },
  keepsApplicationNumber: false,
  hasNiceClass: false,
  hasSymbols: false,
  watchedAs: null,
  term: {
    years: PATENT_YEARS,
    yearsPerRenewal: 1,
    hasYearlyFees: true,
    isRegisteredAsOfFiling: false,
    askedDate: 'filedOn',
    dateFault,
    expiryDoubt: () => null,
    next: nextYear,
    packageFor: (period, { year }) =>
      period === 'restoration' ? 'patent_restoration' : feeBandOf(year ?? 0),
    explain: ({ period, year, dueOn, lastDay, opensOn }) =>
      phrase('patent.standing', { period, year: String(year), dueOn, lastDay, opensOn }),
  },
};

function overlap(
  intake: PatentIntake,
  { title, ownerName: owner, specification }: PatentIntake,
): Overlap | null {
  const completesIt = specification === 'provisional' && intake.specification === 'complete';
  if (completesIt || !isSameTitle(intake.title, title)) return null;
  return { isRepeat: true, message: phrase('checkout.repeats.invention', { title, owner }) };
}

function particulars(intake: PatentIntake): Entry[] {
  const inventors = intake.inventors.map(({ name, nationality, address }) =>
    [`${name} (${nationality})`, address].filter(Boolean).join(', '),
  );
  return [
    [phrase('patent.title'), intake.title, 'wide'],
    [phrase('intake.specification'), phrase(`intake.specification.${intake.specification}`)],
    [phrase('patent.files'), phrase('intake.drawings.count', { count: intake.drawingDocumentIds.length })],
    [phrase('intake.abstract'), intake.abstract, 'wide'],
    [phrase('intake.inventors'), inventors.join('\n'), 'wide'],
    [
      phrase('intake.disclosed'),
      intake.disclosedOn
        ? phrase('design.disclosed.yes', { disclosedOn: intake.disclosedOn })
        : phrase('common.no'),
    ],
    [phrase('intake.disclosedHow'), intake.disclosedHow, 'wide'],
  ];
}

function dateFault({ filedOn, registeredOn, expiresOn, paidUntil }: RegisterDates): DateFault | null {
  const termEnd = filedOn ? addYears(filedOn, PATENT_YEARS) : expiresOn;
  if (!termEnd) return ['filedOn', phrase('patent.term.needsDate')];
  if (expiresOn && expiresOn !== termEnd) return ['expiresOn', phrase('patent.term.ends', { termEnd })];
  if (registeredOn && (registeredOn < endOfPatentYear(termEnd, 0) || registeredOn >= termEnd))
    return [expiresOn ? 'expiresOn' : 'filedOn', phrase('patent.term.grantOutside')];
  if (!paidUntil) return ['paidUntil', phrase('patent.term.needsPaidUntil')];
  if (endsPatentYear(termEnd, paidUntil)) return null;
  const first = endOfPatentYear(termEnd, FREE_YEARS);
  return ['paidUntil', phrase('patent.term.anniversary', { first, termEnd })];
}

function earlier(a: Day, b: Day): Day {
  return a < b ? a : b;
}

// Patents Rules r.80, and the Act's s.60.
function nextYear(expiresOn: Day, { paidUntil, registeredOn }: Renewable): Term | null {
  const yearsPaid = Math.max(FREE_YEARS, paidUntil ? patentYearsBy(expiresOn, paidUntil) : 0);
  if (yearsPaid >= PATENT_YEARS) return null;
  const runsFrom = endOfPatentYear(expiresOn, yearsPaid);

  function monthsPastDue(months: number): Day {
    if (!registeredOn || registeredOn < runsFrom) return addMonths(runsFrom, months);
    // s.142(4) allows three months for fees that built up before grant. Years are paid in order, so an
    // ordinary fee that falls due sooner brings them forward.
    const nextOrdinary = endOfPatentYear(expiresOn, patentYearsBy(expiresOn, registeredOn) + 1);
    return earlier(addMonths(registeredOn, 3 + months), addMonths(nextOrdinary, months));
  }

  const dueOn = monthsPastDue(0);
  return {
    runsFrom,
    runsTo: endOfPatentYear(expiresOn, yearsPaid + 1),
    year: yearsPaid + 1,
    opensOn: addYears(dueOn, -1),
    dueOn,
    lateUntil: monthsPastDue(6),
    restorableUntil: monthsPastDue(18),
  };
}
