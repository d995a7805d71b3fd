import { describeLocarno } from '../designs/locarno';
import { representationOf } from '../designs/representation';
import { designTerm } from '../designs/term';
import { fieldOf, VIEWS } from '../designs/views';
import { isSameTitle } from '../india/names';
import { designIntake, type DesignIntake, mayBeBarred } from '../intake/design';
import { feeBasisOf } from '../intake/needed-package';
import { TRADEMARK_APPLICANTS } from '../intake/owner';
import type { Entry } from '../intake/particulars';
import { describePriority } from '../intake/priority';
import { designAuthority, designSheet } from '../paperwork/sheets/design';
import { phrase } from '../wording/phrase';
import type { Overlap, RightDefinition } from './definition';
import { listed } from '../wording/compose';

const DESIGN_NUMBER = /^\d{6}(-\d{3})?$/;

export const design: RightDefinition<DesignIntake> = {
  application: {
    schema: designIntake,
    applicants: TRADEMARK_APPLICANTS,
    files: { fields: VIEWS.map(fieldOf), arePictures: true },
    fixedAnswers: [],
    hasChecklist: false,
    titleOf: ({ article }) => article,
    classOf: () => null,
    packageFor: ({ applicantType }) => ({ variant: 'design', ...feeBasisOf(applicantType) }),
    overlap,
    warning: (intake) => (mayBeBarred(intake) ? phrase('design.barred.checkout') : null),
    particulars,
    papers: ({ priorityOn }) => [Boolean(priorityOn) && 'priority_certificate'],
    authority: designAuthority,
    filingSheet: designSheet,
    representation: representationOf,
  },
  // Designs Act, section 43.
  representatives: ['advocate', 'patent_agent'],
  numbers: { applicationNo: DESIGN_NUMBER, registrationNo: DESIGN_NUMBER },
  keepsApplicationNumber: true,
  hasNiceClass: false,
  hasSymbols: false,
  watchedAs: null,
  term: designTerm,
};

// A maker has many designs that are all called "Bottle", and may register one design in several classes.
function overlap(intake: DesignIntake, earlier: DesignIntake): Overlap | null {
  const { article: title, ownerName: owner } = earlier;
  const isSameArticle = isSameTitle(intake.article, title);
  const isSamePicture = intake.frontDocumentId === earlier.frontDocumentId;
  const isSameClass = intake.locarno && earlier.locarno ? intake.locarno === earlier.locarno : isSameArticle;
  if (isSamePicture && isSameClass && intake.novelty === earlier.novelty)
    return { isRepeat: true, message: phrase('design.repeats', { title, owner }) };
  return isSamePicture || isSameArticle
    ? { isRepeat: false, message: phrase('design.resembles', { title }) }
    : null;
}

function particulars(intake: DesignIntake): Entry[] {
  const { article, locarno, novelty, claimsColours, disclosedOn, disclosedHow } = intake;
  const views = representationOf(intake).views.map(({ name }) => name);
  return [
    [phrase('design.title'), article],
    [phrase('design.locarno'), locarno ? describeLocarno(locarno) : phrase('design.locarno.open')],
    [phrase('design.novelty'), phrase(`design.novelty.${novelty}`)],
    [phrase('design.colours'), claimsColours ? phrase('design.colours.claimed') : null],
    [
      phrase('design.disclosed'),
      disclosedOn ? phrase('design.disclosed.yes', { disclosedOn }) : phrase('common.no'),
    ],
    [phrase('design.disclosedHow'), disclosedHow, 'wide'],
    [phrase('design.files'), listed(views, 'commas'), 'wide'],
    [phrase('owners.priority'), describePriority(intake), 'wide'],
  ];
}
