import { expect, test } from 'vitest';
import { adviseOn, countFilings, lowestPrice } from './advice';
import { QUESTIONS, questionsFor, tidyAnswers, toggleAnswer } from './questions';

const [made, aboutName] = QUESTIONS;
const advised = (...answers) =>
  adviseOn(answers).map(({ verdict, service }) => `${verdict} ${service ?? 'nothing'}`);

test('one product can need several rights, and those that a launch would destroy come first', () => {
  expect(advised('name', 'own_name', 'logo', 'shape', 'unseen_shape', 'invention', 'secret')).toEqual([
    'urgent patent',
    'urgent design',
    'advised trademark',
    'advised trademark',
    'extra copyright',
  ]);
});

test.each(['idea', 'recipe', 'seen_shape', 'long_public', 'plain_name'])(
  'nothing is sold for %s',
  (answer) => {
    expect(advised(answer)).toEqual([expect.stringContaining('nothing')]);
    expect(countFilings(adviseOn([answer]))).toBe(0);
  },
);

test('every way through the questions ends in advice', () => {
  for (const creation of made.answers) {
    const followUp = questionsFor([creation]).find((question) => 'after' in question);
    for (const answer of followUp?.answers ?? [creation])
      expect(adviseOn([creation, answer])).not.toEqual([]);
  }
});

test('an answer replaces its rival, and goes with the question that led to it', () => {
  const changed = toggleAnswer(aboutName, 'plain_name', ['name', 'logo', 'own_name']);
  expect(changed).toEqual(['name', 'logo', 'plain_name']);
  expect(toggleAnswer(made, 'name', changed)).toEqual(['logo']);
  expect(tidyAnswers(['secret', 'constructor', '', 'name', 'plain_name', 'own_name'])).toEqual([
    'name',
    'own_name',
  ]);
});

test('the price is the lowest of the packages that fit', () => {
  const catalogue = [
    { serviceType: 'copyright', grants: 'add_on', variant: 'hearing', priceInr: 100 },
    { serviceType: 'copyright', grants: 'filing', variant: 'work', priceInr: 300 },
    { serviceType: 'copyright', grants: 'filing', variant: 'goods_artwork', priceInr: 500 },
  ];
  expect(adviseOn(['logo', 'work']).map((advice) => lowestPrice(advice, catalogue, []))).toEqual([
    null,
    300,
    500,
  ]);
});

test('a company that has filed before is told its own price', () => {
  const mark = { serviceType: 'trademark', grants: 'filing', variant: 'mark' };
  const catalogue = [
    { ...mark, feeTier: 'small', priceInr: 100 },
    { ...mark, feeTier: 'other', priceInr: 200 },
  ];
  const [advice] = adviseOn(['logo']);
  expect(lowestPrice(advice, catalogue, [])).toBe(100);
  expect(lowestPrice(advice, catalogue, [{ applicantType: 'other' }])).toBe(200);
});
