import type { InferType } from 'yup';
import { ROLES } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { paragraph, shape } from '../contract/fields';
import { reply } from '../contract/reply';

const classSuggestion = shape({
  niceClass: reply.number,
  title: reply.text,
  /** A `remote` class is a faint match or a neighbouring trade. Any class may lack words and wordings. */
  fit: reply.oneOf(['likely', 'possible', 'remote']),
  /** The user's own words that led to this class. */
  matchedWords: reply.list(reply.text),
  /** Phrases fit for the application, to add to its description. */
  wordings: reply.list(reply.text),
});
export type ClassSuggestion = InferType<typeof classSuggestion>;

export const forgottenClass = shape({ niceClass: reply.number, title: reply.text, reason: reply.text });
export type ForgottenClass = InferType<typeof forgottenClass>;

const classAdvice = shape({
  /** Best first, and empty when no word was recognised. */
  suggestions: reply.list(classSuggestion),
  forgotten: reply.list(forgottenClass),
});
export type ClassAdvice = InferType<typeof classAdvice>;

export const vocabularyStatus = shape({
  builtInTerms: reply.number,
  importedTerms: reply.number,
  importedAt: reply.instant.nullable(),
});
export type VocabularyStatus = InferType<typeof vocabularyStatus>;

export const classesApi = {
  suggest: endpoint({
    method: 'POST',
    path: '/classes/suggestions',
    summary: 'Find the likely classes for goods or services described in everyday words',
    roles: ROLES,
    body: shape({ description: paragraph('Say what you sell or do') }),
    response: classAdvice,
  }),
  vocabulary: endpoint({
    method: 'GET',
    path: '/admin/class-terms',
    summary: 'How many terms the class finder knows',
    roles: ['admin'],
    response: vocabularyStatus,
  }),
  importTerms: endpoint({
    method: 'POST',
    path: '/admin/class-terms',
    summary: "Import WIPO's list as a table with the columns class and term, in place of any earlier import",
    roles: ['admin'],
    upload: true,
    response: vocabularyStatus,
  }),
  removeImportedTerms: endpoint({
    method: 'DELETE',
    path: '/admin/class-terms',
    summary: 'Go back to the built-in vocabulary alone',
    roles: ['admin'],
    response: vocabularyStatus,
  }),
};
