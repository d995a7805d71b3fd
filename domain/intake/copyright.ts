import type { InferType } from 'yup';
import { choice, id, line, optional, shape, wholeNumber, yesOrNo } from '../contract/fields';
import { isSamePerson } from '../india/names';
import { phrase } from '../wording/phrase';
import { askedWhen, labelledChoice, todayOf } from './fields';
import { ownerFields } from './owner';

export const WORK_CATEGORIES = {
  literary: { label: phrase('intake.category.literary'), hint: phrase('intake.category.literary.hint') },
  musical: { label: phrase('intake.category.musical'), hint: phrase('intake.category.musical.hint') },
  artistic: { label: phrase('intake.category.artistic'), hint: phrase('intake.category.artistic.hint') },
  software: { label: phrase('intake.category.software'), hint: phrase('intake.category.software.hint') },
  other: { label: phrase('intake.category.other'), hint: phrase('intake.category.other.hint') },
} as const;

export const OTHER_WORKS = {
  sound_recording: phrase('intake.otherWork.sound_recording'),
  film: phrase('intake.otherWork.film'),
  dramatic: phrase('intake.otherWork.dramatic'),
} as const;

const isYes = (answer: unknown): boolean => answer === true;

const pastYear = wholeNumber(phrase('intake.publishedYear.wrong'), 1850, 9999).test(
  'past',
  phrase('intake.publishedYear.future'),
  (year, { options }) => !year || year <= parseInt(todayOf(options.context), 10),
);

// A wrong Yes would leave out the author's no-objection letter.
const authorIsApplicant = yesOrNo().test('same-person', (answer, { parent, createError }) => {
  const { author, ownerName: owner } = parent;
  const areNamed = [author, owner].every((name) => name && typeof name === 'string');
  if (!isYes(answer) || !areNamed || isSamePerson(author, owner)) return true;
  return createError({ message: phrase('checkout.authorDiffers', { author, owner }) });
});

export const copyrightIntake = shape({
  type: choice(['copyright']).default('copyright'),
  title: line(phrase('intake.workTitle.missing')),
  category: labelledChoice(WORK_CATEGORIES, phrase('intake.category.missing')),
  otherWork: askedWhen(
    'category',
    (category) => category === 'other',
    labelledChoice(OTHER_WORKS, phrase('intake.otherWork.missing')),
  ),
  usedOnGoods: askedWhen('category', (category) => category === 'artistic', yesOrNo()),
  language: optional(line(phrase('intake.language.missing'), 50)),
  workDocumentId: id(phrase('intake.workFile.add')),
  published: yesOrNo(),
  publishedYear: askedWhen('published', isYes, pastYear),
  publishedCountry: askedWhen('published', isYes, line(phrase('intake.country.missing'), 80)),
  author: line(phrase('intake.author.missing')),
  authorIsApplicant,
  authorAddress: askedWhen(
    'authorIsApplicant',
    (answer) => answer === false,
    line(phrase('intake.authorAddress.missing'), 400),
  ),
  ...ownerFields,
});
export type CopyrightIntake = InferType<typeof copyrightIntake>;
