import type { ForgottenClass } from './contract';
import { isServiceClass, NICE_CLASSES, niceClassOf } from './nice-classes';

interface Reminder {
  niceClass: number;
  /** The classes whose owners tend to need this one too. */
  alongside: readonly number[];
  /** Words that the description must hold, where the class alone says too little. */
  cue?: RegExp;
  reason: string;
}

const EVERY_CLASS = NICE_CLASSES.map(({ number }) => number);
const GOODS = EVERY_CLASS.filter((number) => !isServiceClass(number));
const MOST_REMINDERS = 2;

const SELLING =
  /\b(shops?|stores?|showrooms?|outlets?|duka+n|marts?|boutiques?|retail\w*|wholesal\w*|dealers?|distribut\w*|trad(ers?|ing)|resell\w*|(ex|im)port\w*|online|e-?commerce|franchise)\b|दुकान/i;

/** The more particular reminders come first. */
const REMINDERS: readonly Reminder[] = [
  {
    niceClass: 35,
    alongside: GOODS,
    cue: SELLING,
    reason:
      'A goods class protects the name on the product. The name of a shop, website or dealership belongs in class 35.',
  },
  {
    niceClass: 42,
    alongside: [9],
    cue: /\b(apps?|software|platform|saas)\b/i,
    reason: 'Class 9 covers software that people download. Software used online is a service, in class 42.',
  },
  {
    niceClass: 9,
    alongside: EVERY_CLASS,
    cue: /\b(apps?|software)\b/i,
    reason: 'An app or program that people download under this name belongs in class 9.',
  },
  {
    niceClass: 43,
    alongside: [29, 30, 32],
    cue: /\b(bakery|parlou?r|sweet shop|counter|outlets?)\b/i,
    reason: 'Serving food or drink to customers is a service, in class 43.',
  },
  {
    niceClass: 30,
    alongside: [43],
    reason: 'If you also sell packed sweets, snacks, tea or masala under this name, they belong in class 30.',
  },
  {
    niceClass: 30,
    alongside: [29],
    reason: 'Food is split between two classes. Spices, flour, sweets and grain snacks belong in class 30.',
  },
  {
    niceClass: 29,
    alongside: [30],
    reason:
      'Food is split between two classes. Dairy, oils, pickles, pulses and dry fruits belong in class 29.',
  },
  {
    niceClass: 5,
    alongside: [3],
    cue: /\b(ayurved\w*|herbal|medicated|acne|dandruff)\b/i,
    reason: 'A product that claims to treat a condition counts as a medicine, in class 5.',
  },
  {
    niceClass: 3,
    alongside: [44],
    cue: /\b(salon|spa|parlou?r|beauty|skin|hair)\b/i,
    reason: 'Creams, oils and shampoos sold under this name belong in class 3.',
  },
  {
    niceClass: 24,
    alongside: [25],
    cue: /\b(sarees?|saris?|suits?|handloom|ethnic)\b/i,
    reason: 'Class 25 covers finished clothes. Fabric and unstitched dress material belong in class 24.',
  },
  { niceClass: 25, alongside: [24], reason: 'Class 24 covers cloth. Finished clothes belong in class 25.' },
  {
    niceClass: 36,
    alongside: [37],
    cue: /\b(builders?|developers?|flats?|apartments?|township)\b/i,
    reason: 'Class 37 covers building. Selling or letting the property belongs in class 36.',
  },
  {
    niceClass: 16,
    alongside: [41],
    cue: /\b(coaching|publish\w*|exams?|books?)\b/i,
    reason: 'Printed books and study material belong in class 16.',
  },
  {
    niceClass: 37,
    alongside: [7, 9, 11, 12],
    cue: /\b(install\w*|repair\w*|servic\w*|amc)\b/i,
    reason: 'Installing and repairing equipment is a service, in class 37.',
  },
  {
    niceClass: 35,
    alongside: GOODS,
    reason: 'If you will run a shop or an online store under this name, that belongs in class 35.',
  },
];

/** Classes that people with this business often leave out. `classes` starts with the main one. */
export function forgottenClasses(classes: readonly number[], description: string = ''): ForgottenClass[] {
  const [main] = classes;
  if (main === undefined) return [];
  return REMINDERS.filter(
    ({ niceClass, alongside, cue }) =>
      alongside.includes(main) && !classes.includes(niceClass) && (!cue || cue.test(description)),
  )
    .filter(({ niceClass }, index, all) => all.findIndex((other) => other.niceClass === niceClass) === index)
    .slice(0, MOST_REMINDERS)
    .map(({ niceClass, reason }) => ({ niceClass, title: niceClassOf(niceClass).title, reason }));
}
