import { isSameTitle } from '../india/names';
import { copyrightIntake, type CopyrightIntake, OTHER_WORKS, WORK_CATEGORIES } from '../intake/copyright';
import type { NeededPackage } from '../intake/needed-package';
import type { Entry } from '../intake/particulars';
import { copyrightAuthority, copyrightSheet } from '../paperwork/sheets/copyright';
import { phrase, type Phrase } from '../wording/phrase';
import type { Overlap, RightDefinition } from './definition';

export const copyright: RightDefinition<CopyrightIntake> = {
  application: {
    schema: copyrightIntake,
    applicants: null,
    files: { fields: ['workDocumentId'], arePictures: false },
    fixedAnswers: [],
    hasChecklist: false,
    titleOf: ({ title }) => title,
    classOf: () => null,
    packageFor: (intake) => ({ ...packageForWork(intake), feeTier: null }),
    overlap,
    particulars,
    papers: ({ authorIsApplicant }) => [!authorIsApplicant && 'no_objection'],
    authority: copyrightAuthority,
    filingSheet: copyrightSheet,
  },
  representatives: ['advocate', 'trademark_agent', 'patent_agent'],
  numbers: { applicationNo: /^\d+\/\d{4}-CO\/[A-Z]+$/, registrationNo: /^[A-Z]+-\d+\/\d{4}$/ },
  keepsApplicationNumber: false,
  hasNiceClass: false,
  hasSymbols: false,
  watchedAs: 'copyright',
  term: null,
};

function packageForWork({ otherWork, usedOnGoods }: CopyrightIntake): Omit<NeededPackage, 'feeTier'> {
  if (otherWork === 'sound_recording') {
    return { variant: otherWork, reason: phrase('intake.fee.sound_recording') };
  }
  if (otherWork === 'film') {
    return { variant: otherWork, reason: phrase('intake.fee.film') };
  }
  if (usedOnGoods) {
    return {
      variant: 'goods_artwork',
      reason: phrase('intake.fee.goods_artwork'),
    };
  }
  return { variant: 'work', reason: phrase('intake.fee.work') };
}

// A song's lyrics, tune and recording share a title, and are separate works.
function overlap(intake: CopyrightIntake, earlier: CopyrightIntake): Overlap | null {
  const { title, ownerName: owner } = earlier;
  if ((intake.otherWork ?? intake.category) !== (earlier.otherWork ?? earlier.category)) return null;
  if (isSameTitle(intake.title, title))
    return { isRepeat: true, message: phrase('checkout.repeats.work', { title, owner }) };
  return intake.workDocumentId === earlier.workDocumentId
    ? { isRepeat: false, message: phrase('checkout.resembles.work', { title }) }
    : null;
}

function yesNo(answer: boolean | null | undefined): Phrase | null {
  if (typeof answer !== 'boolean') return null;
  return phrase(answer ? 'common.yes' : 'common.no');
}

function particulars(intake: CopyrightIntake): Entry[] {
  return [
    [phrase('copyright.title'), intake.title],
    [
      phrase('intake.category'),
      intake.otherWork ? OTHER_WORKS[intake.otherWork] : WORK_CATEGORIES[intake.category].label,
    ],
    [phrase('intake.usedOnGoods'), yesNo(intake.usedOnGoods)],
    [phrase('intake.language'), intake.language],
    [
      phrase('intake.published'),
      intake.published
        ? `${intake.publishedYear}, ${intake.publishedCountry}`
        : phrase('intake.published.no'),
    ],
    [phrase('intake.author'), intake.author],
    [phrase('intake.authorIsApplicant'), yesNo(intake.authorIsApplicant)],
    [phrase('intake.authorAddress'), intake.authorAddress, 'wide'],
  ];
}
