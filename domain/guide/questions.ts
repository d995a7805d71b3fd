const CREATIONS = ['name', 'logo', 'shape', 'work', 'software', 'invention', 'recipe', 'idea'] as const;

/** No two answers share a name, so a list of them says all that was answered. */
export const QUESTIONS = [
  { name: 'made', takes: 'several', answers: CREATIONS },
  { name: 'name', after: 'name', takes: 'one', answers: ['own_name', 'plain_name', 'unsure_name'] },
  { name: 'shape', after: 'shape', takes: 'one', answers: ['unseen_shape', 'seen_shape', 'working_shape'] },
  { name: 'invention', after: 'invention', takes: 'one', answers: ['secret', 'lately_shown', 'long_public'] },
  { name: 'plans', takes: 'any', answers: ['copied', 'exporting'] },
] as const;

export type Question = (typeof QUESTIONS)[number];
export type Answer = Question['answers'][number];

export function questionsFor(given: readonly string[]): Question[] {
  return QUESTIONS.filter((question) => !('after' in question) || given.includes(question.after));
}

function answersTo({ answers, takes }: Question, given: readonly string[]): Answer[] {
  const chosen = answers.filter((answer) => given.includes(answer));
  return takes === 'one' ? chosen.slice(0, 1) : chosen;
}

/** Drops whatever is no answer, or answers a question that is no longer asked. */
export function tidyAnswers(given: readonly string[]): Answer[] {
  return questionsFor(given).flatMap((question) => answersTo(question, given));
}

export function isAnswered(question: Question, given: readonly string[]): boolean {
  return question.takes === 'any' || answersTo(question, given).length > 0;
}

export function toggleAnswer(question: Question, answer: Answer, given: readonly Answer[]): Answer[] {
  const replaced = question.takes === 'one' ? answersTo(question, given) : [answer];
  const kept = given.filter((each) => !replaced.includes(each));
  return tidyAnswers(question.takes !== 'one' && given.includes(answer) ? kept : [...kept, answer]);
}
