import { describe, expect, test } from 'vitest';
import { sampleCopyright, samplePatent, sampleTrademark } from '@mohar/test/support/intakes';
import { intakeOf } from '../matters/intake-of';
import { documentIdsOf, packageNeededBy, parseIntake } from './intake';
import { worded } from '../wording/worded';
import { particularsOf } from './particulars';
import { countWords } from './patent';

// 00:30 on 8 January in India.
const now = new Date('2027-01-07T19:00:00Z');
const FILE = '0b6f7c1e-3a52-4f0e-9d11-5c2a8e7b4d90';

const parse = (intake) => parseIntake(intake.type, intake, { now });

function faultsOf(intake) {
  try {
    parse(intake);
    return {};
  } catch (refusal) {
    return refusal.body.fields;
  }
}

describe('trademark', () => {
  test.each([46, 0, '46', '2 9', '9.5', 'nine', '', null])('refuses class %j', (niceClass) => {
    expect(faultsOf(sampleTrademark({ niceClass }))).toEqual({ niceClass: 'Class must be 1–45' });
  });

  test('holds the mark to 100 characters and the description to at least 10', () => {
    expect(faultsOf(sampleTrademark({ markText: 'x'.repeat(100), description: 'Green teas' }))).toEqual({});
    expect(faultsOf(sampleTrademark({ markText: 'x'.repeat(101), description: ' Green tea ' }))).toEqual({
      markText: 'Use at most 100 characters',
      description: 'Describe the goods or services in at least 10 characters',
    });
  });

  test('reads what people type as the clean value', () => {
    const typed = { markText: ' Kaapi  Katte ', niceClass: ' ३० ', pin: '560 038', firstUsedOn: '5/3/2021' };
    expect(parse(sampleTrademark({ ...typed, use: 'in_use' }))).toEqual(
      parse(sampleTrademark({ use: 'in_use', firstUsedOn: '2021-03-05' })),
    );
  });

  test('first use runs up to today in India', () => {
    const usedSince = (firstUsedOn) => faultsOf(sampleTrademark({ use: 'in_use', firstUsedOn }));
    expect(usedSince('2027-01-08')).toEqual({});
    expect(usedSince('2027-01-09')).toEqual({ firstUsedOn: 'This date cannot be in the future' });
    expect(usedSince('31/02/2020')).toEqual({ firstUsedOn: 'Enter a real date as DD/MM/YYYY' });
    expect(usedSince('')).toEqual({ firstUsedOn: 'Enter the date of first use' });
  });

  test('forgets answers to questions that no longer apply', () => {
    expect(parse(sampleTrademark({ firstUsedOn: 'soon', legalForm: 'llp' }))).toMatchObject({
      firstUsedOn: null,
      legalForm: null,
    });
  });

  test('asks how to read a mark that is in neither Hindi nor English letters', () => {
    expect(faultsOf(sampleTrademark({ markText: 'कमल Café 24™' }))).toEqual({});
    expect(Object.keys(faultsOf(sampleTrademark({ markText: 'தாமரை' })))).toEqual([
      'language',
      'transliteration',
    ]);
  });
});

test('a copyright needs the work and the follow-up answers', () => {
  const intake = sampleCopyright(null, { category: 'other', published: true, authorIsApplicant: false });
  expect(Object.keys(faultsOf({ ...intake, publishedYear: '2028' })).sort()).toEqual([
    'authorAddress',
    'otherWork',
    'publishedCountry',
    'publishedYear',
    'workDocumentId',
  ]);
});

describe('patent', () => {
  test('holds the abstract to 150 words', () => {
    expect(countWords(' A low-cost dryer — सौर\nऊर्जा ')).toBe(5);
    expect(faultsOf(samplePatent({ abstract: 'word '.repeat(150) }))).toEqual({});
    expect(faultsOf(samplePatent({ abstract: 'word '.repeat(151) }))).toEqual({
      abstract: 'Abstract must be at most 150 words',
    });
  });

  test('needs an inventor, and the when and how of a disclosure', () => {
    expect(Object.keys(faultsOf(samplePatent({ inventors: [], disclosed: true }))).sort()).toEqual([
      'disclosedHow',
      'disclosedOn',
      'inventors',
    ]);
  });
});

test.each([
  [sampleTrademark(), 'mark', 'small'],
  [sampleTrademark({ applicantType: 'startup', legalForm: 'company' }), 'mark', 'small'],
  [sampleTrademark({ applicantType: 'other', legalForm: 'company' }), 'mark', 'other'],
  [sampleCopyright(FILE, { category: 'software', otherWork: 'film' }), 'work', null],
  [sampleCopyright(FILE, { category: 'other', otherWork: 'film' }), 'film', null],
  [sampleCopyright(FILE, { category: 'other', otherWork: 'sound_recording' }), 'sound_recording', null],
  [sampleCopyright(FILE, { category: 'artistic', usedOnGoods: true }), 'goods_artwork', null],
  [samplePatent({ applicantType: 'educational_institution', legalForm: 'trust' }), 'provisional', 'small'],
  [
    samplePatent({ specification: 'complete', applicantType: 'other', legalForm: 'llp' }),
    'complete',
    'other',
  ],
])('picks the package for intake %#', (intake, variant, feeTier) => {
  const parsed = parse(intake);
  expect(packageNeededBy(parsed)).toMatchObject({ variant, feeTier });
  expect(parse(parsed)).toEqual(parsed);
  expect(intakeOf({ kind: 'application', intake: parsed }, 'application')).toBe(parsed);
});

test('sums an intake up in plain words', () => {
  const intake = parse(sampleTrademark({ use: 'in_use', firstUsedOn: '2021-03-05', logoDocumentId: FILE }));
  expect(documentIdsOf(intake)).toEqual([FILE]);
  expect(
    Object.fromEntries(worded(particularsOf(intake)).map(({ label, value }) => [label, value])),
  ).toMatchObject({
    Mark: 'Kaapi Katte',
    Use: 'Used since 5 Mar 2021',
    'Applicant type': 'Individual',
    "Owner's address": '14, 3rd Cross, Indiranagar, Bengaluru, Karnataka 560038',
  });
});
