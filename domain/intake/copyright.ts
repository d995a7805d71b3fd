import type { InferType } from 'yup';
import { choice, id, line, optional, shape, wholeNumber, yesOrNo } from '../contract/fields';
import { askedWhen, labelledChoice, todayOf } from './fields';
import { ownerFields } from './owner';

export const WORK_CATEGORIES = {
  literary: { label: 'Literary', hint: 'Books, scripts, lyrics, articles and course material' },
  musical: { label: 'Musical', hint: 'The tune and its notation. For a recorded song, choose Other' },
  artistic: { label: 'Artistic', hint: 'Paintings, drawings, photographs, logos and labels' },
  software: { label: 'Software', hint: 'Programs, apps and databases' },
  other: { label: 'Other', hint: 'Sound recordings, films and plays' },
} as const;

export const OTHER_WORKS = {
  sound_recording: 'Sound recording',
  film: 'Film or video',
  dramatic: 'Play or choreography',
} as const;

const isYes = (answer: unknown): boolean => answer === true;

const pastYear = wholeNumber('Enter the year in four digits', 1850, 9999).test(
  'past',
  'This year cannot be in the future',
  (year, { options }) => !year || year <= parseInt(todayOf(options.context), 10),
);

export const copyrightIntake = shape({
  type: choice(['copyright']).default('copyright'),
  title: line('Enter the title of the work'),
  category: labelledChoice(WORK_CATEGORIES, 'Choose a category'),
  otherWork: askedWhen(
    'category',
    (category) => category === 'other',
    labelledChoice(OTHER_WORKS, 'Choose the kind of work'),
  ),
  usedOnGoods: askedWhen('category', (category) => category === 'artistic', yesOrNo()),
  language: optional(line('Enter the language', 50)),
  workDocumentId: id('Add a copy of the work'),
  published: yesOrNo(),
  publishedYear: askedWhen('published', isYes, pastYear),
  publishedCountry: askedWhen('published', isYes, line('Enter the country', 80)),
  author: line("Enter the author's name"),
  authorIsApplicant: yesOrNo(),
  authorAddress: askedWhen(
    'authorIsApplicant',
    (answer) => answer === false,
    line("Enter the author's postal address", 400),
  ),
  ...ownerFields,
});
export type CopyrightIntake = InferType<typeof copyrightIntake>;
