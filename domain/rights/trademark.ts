import { classTitle } from '../classes/nice-classes';
import { addMonths, addYears, type Day } from '../india/dates';
import { isSameTitle } from '../india/names';
import { feeBasisOf } from '../intake/needed-package';
import { TRADEMARK_APPLICANTS } from '../intake/owner';
import type { Entry } from '../intake/particulars';
import { describePriority } from '../intake/priority';
import { MARK_USES, trademarkIntake, type TrademarkIntake } from '../intake/trademark';
import { trademarkAuthority, trademarkSheet } from '../paperwork/sheets/trademark';
import type { ExpiryDoubt, RegisterDates } from '../renewals/registration';
import type { Term } from '../renewals/standing';
import { phrase } from '../wording/phrase';
import type { Overlap, RightDefinition } from './definition';

// Trade Marks Act s.25(1).
const TERM_YEARS = 10;
const MARK_NUMBER = /^\d{5,8}$/;

export const trademark: RightDefinition<TrademarkIntake> = {
  application: {
    schema: trademarkIntake,
    applicants: TRADEMARK_APPLICANTS,
    files: { fields: ['logoDocumentId'], arePictures: true },
    fixedAnswers: [],
    hasChecklist: false,
    sharesPapers: true,
    titleOf: ({ markText }) => markText,
    classOf: ({ niceClass }) => niceClass,
    packageFor: ({ applicantType, jointOwners }) => ({
      variant: 'mark',
      ...feeBasisOf(applicantType, Boolean(jointOwners?.length)),
    }),
    overlap,
    particulars,
    papers: ({ use, priorityOn }) => [
      use === 'in_use' && 'affidavit',
      use === 'in_use' && 'proof_of_use',
      Boolean(priorityOn) && 'priority_certificate',
    ],
    authority: trademarkAuthority,
    filingSheet: trademarkSheet,
  },
  // Trade Marks Act, section 145.
  representatives: ['advocate', 'trademark_agent'],
  numbers: { applicationNo: MARK_NUMBER, registrationNo: MARK_NUMBER },
  keepsApplicationNumber: true,
  hasNiceClass: true,
  hasSymbols: true,
  watchedAs: 'trademark',
  term: {
    years: TERM_YEARS,
    yearsPerRenewal: TERM_YEARS,
    hasYearlyFees: false,
    // Trade Marks Act s.23(1).
    isRegisteredAsOfFiling: true,
    askedDate: 'expiresOn',
    dateFault: ({ expiresOn }) => (expiresOn ? null : ['expiresOn', phrase('track.needsExpiry')]),
    expiryDoubt,
    next: nextTerm,
    packageFor: (period) => period,
    explain: ({ period, dueOn, lastDay, opensOn }) =>
      phrase('trademark.standing', { period, dueOn, lastDay, opensOn }),
  },
};

// Words alone, and the same words in a logo, are separate marks.
function overlap(intake: TrademarkIntake, earlier: TrademarkIntake): Overlap | null {
  const { markText: title, niceClass, ownerName: owner } = earlier;
  if (intake.niceClass !== niceClass || !isSameTitle(intake.markText, title)) return null;
  return (intake.logoDocumentId ?? null) === (earlier.logoDocumentId ?? null)
    ? { isRepeat: true, message: phrase('checkout.repeats.mark', { title, niceClass, owner }) }
    : { isRepeat: false, message: phrase('checkout.resembles.mark', { title, niceClass }) };
}

function particulars(intake: TrademarkIntake): Entry[] {
  return [
    [phrase('trademark.title'), intake.markText],
    [phrase('trademark.files'), intake.logoDocumentId && phrase('intake.attached')],
    [phrase('intake.language'), intake.language],
    [phrase('intake.transliteration'), intake.transliteration],
    [phrase('intake.translation'), intake.translation],
    [
      phrase('common.class'),
      phrase('intake.class.named', { niceClass: intake.niceClass, title: classTitle(intake.niceClass) }),
    ],
    [phrase('intake.goods'), intake.description, 'wide'],
    [
      phrase('intake.use'),
      intake.firstUsedOn ? phrase('intake.use.since', { day: intake.firstUsedOn }) : MARK_USES.proposed,
    ],
    [phrase('owners.priority'), describePriority(intake), 'wide'],
  ];
}

// Trade Marks Act s.25 and r.57.
function nextTerm(expiresOn: Day): Term {
  return {
    runsFrom: expiresOn,
    runsTo: addYears(expiresOn, TERM_YEARS),
    year: null,
    opensOn: addYears(expiresOn, -1),
    dueOn: expiresOn,
    lateUntil: addMonths(expiresOn, 6),
    restorableUntil: addYears(expiresOn, 1),
  };
}

function expiryDoubt({ filedOn, registeredOn, expiresOn }: RegisterDates, today: Day): ExpiryDoubt | null {
  if (!expiresOn) return null;
  if (filedOn) {
    const terms = Math.round((parseInt(expiresOn, 10) - parseInt(filedOn, 10)) / TERM_YEARS);
    const likely = addYears(filedOn, Math.max(1, terms) * TERM_YEARS);
    if (likely !== expiresOn)
      return {
        likely,
        message: phrase('trademark.term.likely', { filedOn, likely }),
      };
  } else if (registeredOn && addYears(registeredOn, TERM_YEARS) === expiresOn) {
    return {
      message: phrase('trademark.term.fromRegistration'),
    };
  }
  return expiresOn > addYears(today, TERM_YEARS + 1) ? { message: phrase('trademark.term.tooFar') } : null;
}
