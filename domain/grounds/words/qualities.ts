import { wordSet } from './word-set';

const SERVICES = [35, 36, 37, 38, 39, 40, 41, 42, 43, 44, 45];

/** Words for a quality or purpose, each with the classes in which buyers would take it literally. */
const QUALITIES: readonly { classes: readonly number[] | 'all'; words: ReadonlySet<string> }[] = [
  {
    classes: 'all',
    words: wordSet(
      `pure natural eco friendly safe easy quick fast instant daily handmade shuddh shudh shuddha desi शुद्ध देसी`,
    ),
  },
  {
    classes: [29, 30, 31, 32, 33, 34, 43],
    words: wordSet(`
      fresh tasty taste delicious yummy healthy nutritious wholesome organic homemade sweet salty salted sour tangy spicy
      hot cold chilled cool crispy crisp crunchy creamy juicy rich soft strong aromatic aroma flavour flavoured roasted
      fried baked refined raw ripe farm veg vegan diet light refreshing hygienic traditional food foods
      taaza taza taazi tazi taaze taze swad swadisht chatpata chatpati chatpate meetha meethi meethe khatta khatti khatte
      teekha teekhi teekhe garam garma garmagaram thanda thandi thande kadak karara karari karare khasta naram rasila
      masaledar mazedar ताज़ा ताजा ताज़ी ताजी ताज़े ताजे स्वादिष्ट मीठा मीठी मीठे कड़क गरम गरमा गरमागरम ठंडा ठंडी चटपटा चटपटी`),
  },
  {
    classes: [3, 5, 10, 44],
    words: wordSet(`
      herbal ayurvedic organic gentle mild soft smooth silky shiny shine glow glowing fair clear clean fresh white
      whitening bright fragrant lasting nourishing moisturising healthy health wellness cure heal healing relief relax
      painless sterile hygienic effective strong slim fit germ killer dandruff pimple wrinkle fever cold stain`),
  },
  {
    classes: [14, 18, 20, 22, 23, 24, 25, 26, 27],
    words: wordSet(`
      soft comfort comfortable comfy cosy warm cool light lightweight stretch slim fit stylish style trendy fashionable
      fancy designer casual formal ethnic traditional durable strong waterproof washable breathable organic woollen
      handwoven handcrafted men mens women womens gents ladies kids`),
  },
  {
    classes: [1, 2, 4, 6, 7, 8, 12, 16, 17, 19, 20, 21, 22, 28],
    words: wordSet(`
      strong strength tough hard solid sturdy durable heavy duty lasting unbreakable flexible light lightweight smooth
      sharp precision glossy gloss waterproof weatherproof rustproof fireproof leakproof airtight proof resistant rust
      leak powerful power performance efficient automatic mazboot majboot tikau मजबूत`),
  },
  {
    classes: [7, 9, 10, 11, 12],
    words: wordSet(`
      smart digital electric electronic automatic wireless portable compact mini silent speed power powerful energy
      saver saving efficient bright cool hot clear loud accurate durable lasting`),
  },
  { classes: [1, 31], words: wordSet('organic hybrid yield growth grow fertile crop harvest') },
  {
    classes: SERVICES,
    words: wordSet(
      `express speed speedy rapid prompt online digital smart secure simple local doorstep personal custom comfort comfortable clean 24x7`,
    ),
  },
];

export function isQualityIn(classes: readonly number[], word: string): boolean {
  return QUALITIES.some(
    (group) =>
      group.words.has(word) &&
      (group.classes === 'all' || group.classes.some((each) => classes.includes(each))),
  );
}
