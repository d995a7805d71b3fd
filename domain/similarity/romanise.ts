import { toLatinDigits } from '../india/digits';

/** Letters from `start` on, separated by spaces; `-` skips a code point. */
function lettersFrom(start: number, letters: string): [number, string][] {
  return letters.split(' ').flatMap((letter, index) => (letter === '-' ? [] : [[start + index, letter]]));
}

// Unicode lays out nine Indian scripts alike, 128 code points each, so one table of offsets reads them all.
const BRAHMIC_START = 0x900;
const BRAHMIC_SCRIPTS = 'Devanagari Bengali Gurmukhi Gujarati Odia Tamil Telugu Kannada Malayalam'.split(' ');
const SILENT_FINAL_VOWEL = new Set(['Devanagari', 'Bengali', 'Gurmukhi', 'Gujarati']);
const CONSONANTS = new Map(
  lettersFrom(
    0x15,
    'k kh g gh ng ch chh j jh n t th d dh n t th d dh n n p ph b bh m y r r l l zh v sh sh s h',
  ),
);
const VOWEL_SIGNS = new Map(lettersFrom(0x3e, 'aa i ii u uu ri ri e e e ai o o o au'));
const OTHER_LETTERS = new Map([
  ...lettersFrom(0x01, 'n n h a a aa i ii u uu ri li e e e ai o o o au'),
  ...lettersFrom(0x50, 'om'),
]);
const NUKTA = 0x3c;
const VIRAMA = 0x4d;
const WITH_NUKTA: Record<string, string> = { j: 'z', ph: 'f', s: 'sh' };

/** Letters and clusters that one script reads in its own way, respelt so that the shared table reads them. */
const RESPELLINGS: readonly [RegExp, string][] = [
  [/ज्ञ/g, 'ग्य'],
  [/જ્ઞ/g, 'ગ્ય'],
  [/জ্ঞ/g, 'গ্য'],
  [/ଜ୍ଞ/g, 'ଗ୍ୟ'],
  [/ৎ/g, 'ত্'],
  [/ৰ/g, 'র'],
  [/ৱ/g, 'ব'],
  [/ং/g, 'ঙ্'],
  [/ੰ/g, 'ਂ'],
  [/ଯ/g, 'ଜ'],
  [/ୟ/g, 'ଯ'],
  [/ୱ/g, 'ଵ'],
  [/ஃப/g, 'फ'],
  [/ற்ற/g, 'ட்ர'],
  [/ன்ற/g, 'ன்ட்ர'],
  [/ஞ்ச/g, 'ன்ஜ'],
  [/റ്റ/g, 'ട്ട'],
  [/ന്റ|ൻറ/g, 'ന്ട'],
  [/ങ്ങ/g, 'ങ'],
  [/[ൺൻ]/g, 'ന്'],
  [/ർ/g, 'ര്'],
  [/[ൽൾ]/g, 'ല്'],
  [/ൗ/g, 'ൌ'],
  [/ം|[ంಂ]$/g, 'म्'],
];

const URDU_LETTERS: Record<string, string> = Object.fromEntries(
  `اa آaa أa بb پp تt ٹt ثs جj چch حh خkh دd ڈd ذz رr ڑr زz ژz سs شsh صs ضz طt ظz عa غgh فf قq کk كk گg لl مm نn ںn وo ؤo ہh هh ۃt ةt ھh یi يi ىi ئi ےe ۓe`
    .split(' ')
    .map((pair) => [pair.charAt(0), pair.slice(1)]),
);

const BRAHMIC_WORD = /[\u0900-\u0d7f]+/g;
const URDU_WORD = /[\u0621-\u06d3]+/g;
const URDU_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** The first Indian script that the text uses, if any. */
export function indianScriptOf(text: string): string | null {
  const letter = /[\u0621-\u06d3\u0900-\u0d7f]/.exec(text)?.[0];
  if (!letter) return null;
  return BRAHMIC_SCRIPTS[(letter.charCodeAt(0) - BRAHMIC_START) >> 7] ?? 'Urdu';
}

function romaniseBrahmic(word: string): string {
  const letters = RESPELLINGS.reduce((text, [from, to]) => text.replace(from, to), word);
  const sounds: string[] = [];
  // A consonant carries a short "a" unless a vowel sign or a virama follows it.
  let vowelOwed = false;
  for (const letter of letters) {
    const offset = letter.charCodeAt(0) & 0x7f;
    const sound = CONSONANTS.get(offset) ?? OTHER_LETTERS.get(offset);
    if (sound) {
      sounds.push(vowelOwed ? 'a' : '', sound);
      vowelOwed = CONSONANTS.has(offset);
    } else if (offset === NUKTA) {
      const plain = sounds.pop() ?? '';
      sounds.push(WITH_NUKTA[plain] ?? plain);
    } else if (offset === VIRAMA || VOWEL_SIGNS.has(offset)) {
      sounds.push(VOWEL_SIGNS.get(offset) ?? '');
      vowelOwed = false;
    }
  }
  if (vowelOwed && !SILENT_FINAL_VOWEL.has(indianScriptOf(word) ?? '')) sounds.push('a');
  return sounds
    .join('')
    .replace(/ng(?=[kg])/g, 'n')
    .replace(/n(?=[pb])/g, 'm');
}

// Urdu leaves short vowels unwritten, and its waw and ye are consonants only beside another vowel.
function romaniseUrdu(word: string): string {
  return word
    .replace(/^ا(?=[ویي])/, '-')
    .replace(/^و|و(?=[ایيے])|(?<=ا)و/g, 'v')
    .replace(/^[یي]|[یي](?=[او])/g, 'y')
    .replace(/(?<=[^ا])[ہه]$/, 'a')
    .replace(/[^a-z]/g, (letter) => URDU_LETTERS[letter] ?? '');
}

/** Writes words in any major Indian script as an Indian would type them in Latin letters. The rest is kept. */
export function romanise(text: string): string {
  return toLatinDigits(text.normalize('NFC'))
    .replace(/[\u200c\u200d]/g, '')
    .replace(URDU_DIGIT, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(BRAHMIC_WORD, romaniseBrahmic)
    .replace(URDU_WORD, romaniseUrdu);
}
