import type { ClassReminder } from './contract';
import { classTitle, isServiceClass, NICE_CLASSES } from './nice-classes';
import { phrase, type Phrase } from '../wording/phrase';
import { foldSpelling } from '../wording/search';

interface Reminder {
  niceClass: number;
  /** The classes whose owners tend to need this one too. */
  alongside: readonly number[];
  /** Words that the description must hold, where the class alone says too little. */
  cue?: RegExp;
  reason: Phrase;
}

const GOODS = NICE_CLASSES.filter((number) => !isServiceClass(number));
const MOST_REMINDERS = 2;

const SELLING =
  /\b(shops?|stores?|showrooms?|outlets?|duka+n|marts?|boutiques?|retail\w*|wholesal\w*|dealers?|distribut\w*|trad(ers?|ing)|resell\w*|(ex|im)port\w*|online|e ?commerce|franchise)\b|दुकान|स्टोर|शोरूम|थोक|डीलर|ऑनलाइन/i;

/** The more particular reminders come first. */
const REMINDERS: readonly Reminder[] = [
  {
    niceClass: 35,
    alongside: GOODS,
    cue: SELLING,
    reason: phrase('classes.forgotten.shop'),
  },
  {
    niceClass: 42,
    alongside: [9],
    cue: /\b(apps?|software|platform|saas)\b|ऐप|सॉफ्टवेयर/i,
    reason: phrase('classes.forgotten.onlineSoftware'),
  },
  {
    niceClass: 9,
    alongside: NICE_CLASSES,
    cue: /\b(apps?|software)\b|ऐप|सॉफ्टवेयर/i,
    reason: phrase('classes.forgotten.app'),
  },
  {
    niceClass: 43,
    alongside: [29, 30, 32],
    cue: /\b(bakery|parlou?r|sweet shop|counter|outlets?)\b|बेकरी|पार्लर|मिठाई की दुकान/i,
    reason: phrase('classes.forgotten.serving'),
  },
  {
    niceClass: 30,
    alongside: [43],
    reason: phrase('classes.forgotten.packedFood'),
  },
  {
    niceClass: 30,
    alongside: [29],
    reason: phrase('classes.forgotten.staples'),
  },
  {
    niceClass: 29,
    alongside: [30],
    reason: phrase('classes.forgotten.dairy'),
  },
  {
    niceClass: 5,
    alongside: [3],
    cue: /\b(ayurved\w*|herbal|medicated|acne|dandruff)\b|आयुर्वे|हर्बल/i,
    reason: phrase('classes.forgotten.medicine'),
  },
  {
    niceClass: 3,
    alongside: [44],
    cue: /\b(salon|spa|parlou?r|beauty|skin|hair)\b|सैलून|पार्लर|ब्यूटी/i,
    reason: phrase('classes.forgotten.cosmetics'),
  },
  {
    niceClass: 24,
    alongside: [25],
    cue: /\b(sarees?|saris?|suits?|handloom|ethnic)\b|साड|सूट/i,
    reason: phrase('classes.forgotten.fabric'),
  },
  { niceClass: 25, alongside: [24], reason: phrase('classes.forgotten.clothes') },
  {
    niceClass: 36,
    alongside: [37],
    cue: /\b(builders?|developers?|flats?|apartments?|township)\b|बिल्डर|फ्लैट/i,
    reason: phrase('classes.forgotten.property'),
  },
  {
    niceClass: 16,
    alongside: [41],
    cue: /\b(coaching|publish\w*|exams?|books?)\b|कोचिंग|किताब/i,
    reason: phrase('classes.forgotten.books'),
  },
  {
    niceClass: 37,
    alongside: [7, 9, 11, 12],
    cue: /\b(install\w*|repair\w*|servic\w*|amc)\b|मरम्मत|रिपेयर|सर्विस/i,
    reason: phrase('classes.forgotten.repair'),
  },
  {
    niceClass: 35,
    alongside: GOODS,
    reason: phrase('classes.forgotten.futureShop'),
  },
];

/** Classes that people with this business often leave out. `classes` starts with the main one. */
export function forgottenClasses(classes: readonly number[], description: string = ''): ClassReminder[] {
  const [main] = classes;
  if (main === undefined) return [];
  return REMINDERS.filter(
    ({ niceClass, alongside, cue }) =>
      alongside.includes(main) &&
      !classes.includes(niceClass) &&
      (!cue || cue.test(foldSpelling(description.replaceAll('-', ' ')))),
  )
    .filter(({ niceClass }, index, all) => all.findIndex((other) => other.niceClass === niceClass) === index)
    .slice(0, MOST_REMINDERS)
    .map(({ niceClass, reason }) => ({ niceClass, title: classTitle(niceClass), reason }));
}
