import { expect, test } from 'vitest';
import { findHelp } from './help';

test.each([
  ['What does “objected” mean?', 'Objected'],
  ['tm-48 kya hai', 'Authorisation'],
  ['how do i get my invoice??', 'Where is my invoice?'],
])('asking “%s” finds %s', (search, question) => {
  expect(findHelp('applicant', search).flatMap(({ answers }) => answers.flat())).toContain(question);
});
