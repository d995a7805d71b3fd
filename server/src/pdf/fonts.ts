import { createRequire } from 'node:module';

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

const { resolve } = createRequire(import.meta.url);
const fontFiles = new Map<string, string>();

/** pdfkit reads a font's file only when a document first uses it. */
export function fontFileOf(script: Script | undefined, bold: boolean): string {
  const words = ['Noto', 'Sans', ...(script?.split('_') ?? [])];
  const weight = bold ? '700Bold' : '400Regular';
  const name = `@expo-google-fonts/${words.join('-').toLowerCase()}/${weight}/${words.join('')}_${weight}.ttf`;
  const file = fontFiles.get(name) ?? resolve(name);
  fontFiles.set(name, file);
  return file;
}
