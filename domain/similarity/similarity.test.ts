import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { builtInTerms } from '../classes/vocabulary/built-in-terms';
import { compareMarks } from './compare-marks';
import { countUsage } from './count-usage';
import { matchMarks } from './match-marks';
import { RELATED_CLASSES } from './related-classes';
import { ALERT_THRESHOLD } from './score-marks';
import { Usage } from './usage';
import { ALLIED_GOODS, FORMER_CLASSES } from './words/allied-goods';
import { worded } from '../wording/worded';

const compare = (a, b, ours = [], theirs = []) =>
  worded(compareMarks({ text: a, classes: ours }, { text: b, classes: theirs }));

const SIMILAR = [
  ['Laxmi', 'LAKSHMEE', 'They sound the same'],
  ['Shree Geetha', 'SRI GITA', 'They sound the same'],
  ['Kwiklite', 'QUICK LIGHT', 'They sound the same'],
  ['4 You Velmo', 'FOUR U VELMO', 'They sound the same'],
  ['Brindolex', 'BRINDOMEX', 'Only one letter differs'],
  ['Dev Motors', 'DEB MOTORS', '“DEV” and “DEB” sound alike'],
  ['Fennick Vale', 'FENNICKVALE', 'Only the spacing differs'],
  ['Tarn Quillo', 'QUILLO TARN', 'The same words come in another order'],
  ['Tarnquillo', 'QUILLO TARN', '“TARNQUILLO” ends with “QUILLO”'],
  [
    'Zorvath',
    'ROYAL ZORVATH FOODS PVT LTD',
    'The rest is common or descriptive and counts for little: “ROYAL”, “FOODS”',
  ],
  ['Ombrel Zorvath', 'PINDA ZORVATH', 'Both contain “ZORVATH”'],
  ['Zorvathfoods', 'SUPERZORVATH', '“ZORVATHFOODS” and “SUPERZORVATH” are both built on “ZORVATH”'],
  ['White Elephant', 'SAFED HATHI', '“ELEPHANT” and “HATHI” both mean “elephant”'],
  ['Moonlight', 'CHANDRA PRAKASH', '“MOON” and “CHANDRA” both mean “moon”'],
  ['Lotus', 'कमल', '“LOTUS” and “कमल” both mean “lotus”'],
];

describe('the scorer', () => {
  test('one letter in a short name alerts only when the other words agree too', () => {
    const alerts = (a, b) => compare(a, b).score >= ALERT_THRESHOLD;
    expect(alerts('Ree Infratech', 'GREE INFRATECH')).toBe(true);
    expect(alerts('Ree Infratech', 'GREE FOODS')).toBe(false);
  });

  test('a name with an ending added alerts even where that changes its sound, and its plural comes first', () => {
    expect(compare('Velma', 'VELMAEX').score).toBeGreaterThanOrEqual(ALERT_THRESHOLD);
    expect(compare('Tarns', 'TARN').score).toBeGreaterThan(compare('Tarns', 'TARNS MOTORS').score);
  });

  test.each(SIMILAR)('%s and %s: %s', (a, b, reason) => {
    expect(compare(a, b).score).toBeGreaterThanOrEqual(ALERT_THRESHOLD);
    expect(compare(a, b).reasons).toContain(reason);
  });

  test.each([
    ['Devanagari', 'गुलाबी'],
    ['Bengali', 'গুলাবী'],
    ['Gurmukhi', 'ਗੁਲਾਬੀ'],
    ['Gujarati', 'ગુલાબી'],
    ['Odia', 'ଗୁଲାବୀ'],
    ['Tamil', 'குலாபி'],
    ['Telugu', 'గులాబీ'],
    ['Kannada', 'ಗುಲಾಬಿ'],
    ['Malayalam', 'ഗുലാബി'],
    ['Urdu', 'گلابی'],
  ])('hears a word written in %s', (script, word) => {
    expect(compare('Gulabi', word).score).toBeGreaterThanOrEqual(ALERT_THRESHOLD);
    expect(compare('Gulabi', word).reasons[0]).toContain(script);
    expect(compare('ಗುಲಾಬಿ', word).score).toBeGreaterThanOrEqual(ALERT_THRESHOLD);
    expect(compare('Gomati', word).score).toBeLessThan(ALERT_THRESHOLD);
  });

  test.each([
    ['Zorvath Technologies Private Limited', 'Ombrel Technologies Private Limited'],
    ['Shree Zorvath', 'Shree Ombrel'],
    ['Zorvapharma', 'Ombipharma'],
    ['Velprazole', 'Tomiprazole'],
    ['RK Industries', 'MJ Industries'],
    ['Ram Traders', 'Raj Traders'],
    ['Shree Ram Traders', 'Shree Raj Traders Pvt Ltd'],
    ['Mohan Textiles', 'Madan Textiles'],
    ['Zorvath 500', 'Ombrel 500'],
    ['ज़ोरवथ इंडस्ट्रीज', 'Ombrel Industries'],
    ['ज़ोरवथ इंडस्ट्रीज', 'कमल इंडस्ट्रीज'],
    ['More', 'Peacock'],
    ['Larimo Hotels and Resorts', 'Girdho Hotels and Resorts'],
  ])('%s and %s share nothing that matters', (a, b) => {
    expect(compare(a, b).score).toBeLessThan(ALERT_THRESHOLD);
  });

  test.each(['  k.r.t.  café™ ', 'K R T CAFE', 'ＫＲＴ\u00a0Cafe\u0301', 'KRT-CA\u200bFE'])(
    'reads %j as KRT CAFE',
    (typed) => {
      expect(compare(typed, 'KRT CAFE')).toEqual({ score: 1, reasons: ['The words are identical'] });
    },
  );

  test('a related class lowers the score a little, and an unrelated one leaves only near copies', () => {
    const [same, related, unrelated] = [30, 43, 12].map((theirs) =>
      compare('Brindolex', 'Brindomax', [30], [theirs]),
    );
    expect(same.score).toBeGreaterThan(related.score);
    expect(related.score).toBeGreaterThanOrEqual(ALERT_THRESHOLD);
    expect(related.reasons.at(-1)).toBe('It covers related goods or services, in class 43');
    expect(unrelated.score).toBeLessThan(ALERT_THRESHOLD);
    expect(compare('Brindolex', 'Brindolex', [30], [12]).score).toBeGreaterThanOrEqual(ALERT_THRESHOLD);
  });

  test('every class has related ones, both ways round', () => {
    expect(Object.keys(RELATED_CLASSES)).toHaveLength(45);
    for (const [own, others] of Object.entries(RELATED_CLASSES)) {
      expect(others).not.toHaveLength(0);
      for (const other of others) expect(RELATED_CLASSES[other]).toContain(Number(own));
    }
  });

  test('any two texts score from 0 to 1, and an alert always has a reason', () => {
    const wordy = fc
      .array(
        fc.constantFrom(
          'the',
          'shree',
          'foods',
          'zor',
          'zorva',
          'va',
          'sun',
          'सूरज',
          'کا',
          '7',
          'x',
          ' ',
          ' ',
          '-',
        ),
      )
      .map((parts) => parts.join(''));
    const text = fc.oneof(wordy, wordy, fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(text, text, (a, b) => {
        const { score, reasons } = compare(a, b);
        return score >= 0 && score <= 1 && (score < ALERT_THRESHOLD || reasons.length > 0);
      }),
      { numRuns: 3000 },
    );
  });
});

describe('judging as an examiner does', () => {
  const rivals = Array.from({ length: 60 }, (_, at) => ({ spelling: 'dsr', owner: `rival${at}` }));
  const family = ['telmi', 'nuro', 'moxi', 'cefa'].map((start) => ({
    spelling: `${start}vorn`,
    owner: 'vornlabs',
  }));
  const usage = new Usage().learn(5, [...countUsage([...rivals, ...family])].flat());
  const medicine = (text, owner) => ({ text, classes: [5], owner });

  test('a word that many owners use counts for little, in their class', () => {
    const marks = [medicine('PANKICK-DSR'), medicine('RABESTAT DSR')];
    expect(compareMarks(...marks).score).toBeGreaterThanOrEqual(ALERT_THRESHOLD);
    expect(compareMarks(...marks, usage).score).toBeLessThan(0.6);
    expect(compareMarks(marks[0], medicine('PANKIK'), usage).score).toBeGreaterThan(0.8);
  });

  test('one owner’s family of marks counts for much', () => {
    const [own, other] = ['Vorn Labs Pvt. Ltd.', 'Someone'].map((owner) =>
      compareMarks(medicine('GABAVORN'), medicine('TELMIVORN', owner), usage),
    );
    expect(own.score).toBeGreaterThan(other.score + 0.05);
    expect(worded(own.reasons)).toContain('Its owner has a family of marks built on “VORN”');
  });

  test.each([
    [[30, 'chai patti'], [30, 'Tea; green tea'], /the same goods/, true],
    [[25, 'kurtis'], [25, 'Clothing'], /often sold with/, true],
    [[9, 'mobile app'], [9, 'Helmets'], /different goods/, false],
    [[10, 'chashma'], [9, 'Spectacles, sunglasses'], /the same goods/, true],
    [[10, 'chashma'], [9, 'Batteries'], /unrelated/, false],
    [[9, ''], [10, 'Contact lenses'], /related goods/, true],
    [[30, 'tea'], [35, 'Retail sale of tea'], /often sold with/, true],
    [[30, 'tea'], [35, 'Advertising'], /neighbouring/, false],
    [[30, ''], [35, ''], /neighbouring/, false],
  ])('%j against %j', ([ourClass, ourGoods], [theirClass, theirGoods], reason, alerts) => {
    const { score, reasons } = compareMarks(
      { text: 'Ombrel Zorvath', classes: [ourClass], goods: ourGoods },
      { text: 'PINDA ZORVATH', classes: [theirClass], goods: theirGoods },
    );
    expect(worded(reasons).at(-1)).toMatch(reason);
    expect(score >= ALERT_THRESHOLD).toBe(alerts);
  });

  test('allied and moved goods name lines of the vocabulary', () => {
    const wordings = builtInTerms().map(({ wording }) => wording);
    const named = [...ALLIED_GOODS.flatMap((line) => line.split('|')), ...Object.keys(FORMER_CLASSES)];
    expect(named.filter((start) => !wordings.some((wording) => wording.startsWith(start)))).toEqual([]);
  });
});

describe('the matcher', () => {
  const watches = SIMILAR.map(([text]) => ({ text, classes: [30] }));
  const entries = SIMILAR.map(([, text]) => ({ text, classes: [29] }));

  test('finds what scoring every pair finds', () => {
    const everyPair = entries
      .flatMap((entry) => watches.map((watch) => ({ watch, entry, ...compareMarks(watch, entry) })))
      .filter(({ score }) => score >= ALERT_THRESHOLD);
    const matches = [...matchMarks(watches, entries)].flat();
    expect(matches).toEqual(expect.arrayContaining(everyPair));
    expect(matches).toHaveLength(everyPair.length);
  });

  test.each([
    ['a long piece that ends one and begins the other', 'DHANLAXMI FINCAP', 'LAXMITA HEALTHCARE'],
    ['the same, in single words', 'Losartar', 'Bilosar'],
    ['a name that runs on into a weak word', 'KARAN FARMS', 'CORANGAR'],
    ['the same, with letters changed round', 'FERNIS OVERSEAS', 'FENISORA'],
    ['openings that are only heard alike', 'HINDTRADECON', 'HIMDHARA BUILDCON'],
    ['a weak word glued on', 'MIGYA INTERNATIONAL', 'MUSTINTERNATIONAL'],
    ['weak words that are most of a mark', 'SJ REAL ESTATE DEVELOPERS', 'ZORVATHI REAL ESTATE DEVELOPERS'],
  ])('loses no alert for %s, whichever is watched', (_kind, one, other) => {
    const marks = [one, other].map((text) => ({ text, classes: [] }));
    expect(compareMarks(...marks).score).toBeGreaterThanOrEqual(ALERT_THRESHOLD);
    expect([...matchMarks(marks, marks)].flat()).toHaveLength(4);
  });

  test('pauses even inside one entry that matches every watch', () => {
    const slices = [...matchMarks(Array(3000).fill(watches[0]), [entries[0]])];
    expect(slices.flat()).toHaveLength(3000);
    expect(Math.max(...slices.map((slice) => slice.length))).toBeLessThanOrEqual(500);
  });
});
