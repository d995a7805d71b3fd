import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type * as Fontkit from 'fontkit';

// Unicode's name for each script of India's scheduled languages. Noto Sans has a family for each.
const SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gurmukhi',
  'Gujarati',
  'Oriya',
  'Tamil',
  'Telugu',
  'Kannada',
  'Malayalam',
  'Arabic',
  'Ol_Chiki',
  'Meetei_Mayek',
] as const;
type Script = (typeof SCRIPTS)[number];

/** A stretch of text that one font can print. Latin, digits and symbols such as ₹ have no script. */
export interface Run {
  text: string;
  script?: Script;
}

// Joiners, dandas and Urdu's punctuation belong to no one script, so they go with the letters before them.
const FOLLOWERS = '\\p{Script=Inherited}\\u0964\\u0965\\u060c\\u061f\\u0640';

function runPatternOf(script: Script): string {
  const word = `\\p{Script=${script}}[\\p{Script=${script}}${FOLLOWERS}]*`;
  return `(?<${script}>${word}(?: ${word})*)`;
}

const ANY_SCRIPT = SCRIPTS.map((script) => `\\p{Script=${script}}`).join('');
const RUN = new RegExp([...SCRIPTS.map(runPatternOf), `[^${ANY_SCRIPT}]+`].join('|'), 'gu');

export function runsOf(text: string): Run[] {
  return Array.from(text.matchAll(RUN), (match) => ({
    text: match[0],
    script: SCRIPTS.find((script) => match.groups?.[script]),
  }));
}

const load = createRequire(import.meta.url);

export function fontFileOf(script: Script | undefined, bold: boolean): string {
  const words = ['Noto', 'Sans', ...(script?.split('_') ?? [])];
  const weight = bold ? '700Bold' : '400Regular';
  const name = `@expo-google-fonts/${words.join('-').toLowerCase()}/${weight}/${words.join('')}_${weight}.ttf`;
  return load.resolve(name);
}

const fonts = new Map<string, unknown>();

/** Opened on first use and shared by all documents, because decoding its tables costs more than setting a page. */
export function fontOf(script: Script | undefined, bold: boolean): PDFKit.Mixins.PDFFontSource {
  const key = `${script} ${bold}`;
  if (!fonts.has(key))
    fonts.set(key, (load('fontkit') as typeof Fontkit).create(readFileSync(fontFileOf(script, bold))));
  // pdfkit takes a parsed font, which its types do not yet say.
  return fonts.get(key) as PDFKit.Mixins.PDFFontSource;
}
