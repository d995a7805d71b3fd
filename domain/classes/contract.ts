import type { InferType } from 'yup';
import { WHO_MAY } from '../access/permissions';
import { endpoint } from '../contract/endpoint';
import { optional, paragraph, shape } from '../contract/fields';
import { reply } from '../contract/reply';
import { niceClassField } from '../intake/trademark';
import { phrase } from '../wording/phrase';
import type { PhrasedIn } from '../wording/worded';

const classSuggestion = shape({
  niceClass: reply.number,
  title: reply.text,
  /** A `remote` class is a faint match or a neighbouring trade. Any class may lack words and wordings. */
  fit: reply.oneOf(['likely', 'possible', 'remote']),
  /** The user's own words that led to this class. */
  matchedWords: reply.list(reply.text),
  /** Phrases fit for the application, to add to its description. */
  wordings: reply.list(reply.text),
  /** The user's own words behind each of those phrases. */
  wordingSources: reply.list(shape({ wording: reply.text, words: reply.list(reply.text) })),
});
export type ClassSuggestion = InferType<typeof classSuggestion>;

export const forgottenClass = shape({ niceClass: reply.number, title: reply.text, reason: reply.text });
export type ForgottenClass = InferType<typeof forgottenClass>;

const goodsInClass = shape({ niceClass: reply.number, title: reply.text, goods: reply.text });
export type GoodsInClass = InferType<typeof goodsInClass>;

const classAdvice = shape({
  /** Best first, and empty when no word was recognised. */
  suggestions: reply.list(classSuggestion),
  forgotten: reply.list(forgottenClass),
  /** The description shared out among its classes, in the words typed. */
  split: reply.list(goodsInClass),
});
export type ClassAdvice = InferType<typeof classAdvice>;

export type ClassReminder = PhrasedIn<ForgottenClass, 'title' | 'reason'>;

/** Advice before it is worded for a reader. */
export interface PhrasedAdvice {
  suggestions: PhrasedIn<ClassSuggestion, 'title'>[];
  forgotten: ClassReminder[];
  split: PhrasedIn<GoodsInClass, 'title'>[];
}

const vocabularyStatus = shape({
  builtInTerms: reply.number,
  importedTerms: reply.number,
  importedAt: reply.instant.nullable(),
});
export type VocabularyStatus = InferType<typeof vocabularyStatus>;

export const MAX_TERMS_BYTES = 5 * 2 ** 20;

export const classesApi = {
  suggest: endpoint({
    method: 'POST',
    path: '/classes/suggestions',
    summary: 'Find the likely classes for goods or services described in everyday words',
    roles: 'public',
    body: shape({
      description: paragraph(phrase('classes.sayWhat')),
      /** A class already chosen, which keeps whatever could belong in it. */
      niceClass: optional(niceClassField),
    }),
    response: classAdvice,
  }),
  vocabulary: endpoint({
    method: 'GET',
    path: '/admin/class-terms',
    summary: 'How many terms the class finder knows',
    roles: WHO_MAY.operate,
    response: vocabularyStatus,
  }),
  importTerms: endpoint({
    method: 'POST',
    path: '/admin/class-terms',
    summary: "Import WIPO's list as a table with the columns class and term, in place of any earlier import",
    roles: WHO_MAY.operate,
    upload: true,
    response: vocabularyStatus,
  }),
  removeImportedTerms: endpoint({
    method: 'DELETE',
    path: '/admin/class-terms',
    summary: 'Go back to the built-in vocabulary alone',
    roles: WHO_MAY.operate,
    response: vocabularyStatus,
  }),
};
