import type { ClassTerm } from '../class-term';
import { BUILDING } from './building';
import { CHEMICALS } from './chemicals';
import { ELECTRICALS } from './electricals';
import { FASHION } from './fashion';
import { FOOD } from './food';
import { HEALTH } from './health';
import { HOME } from './home';
import { INDUSTRY } from './industry';
import { LEISURE } from './leisure';
import { SERVICES } from './services';

/** Each maps a class to lines of the form `Filing wording: other name, other name`. */
const TRADES = [BUILDING, CHEMICALS, ELECTRICALS, FASHION, FOOD, HEALTH, HOME, INDUSTRY, LEISURE, SERVICES];

function termsOfLine(niceClass: number, line: string): ClassTerm[] {
  const [wording = '', otherNames = ''] = line.split(': ');
  return [wording, ...otherNames.split(', ')].map((text) => ({ niceClass, text, wording }));
}

export function builtInTerms(): ClassTerm[] {
  return TRADES.flatMap((trade) => Object.entries(trade)).flatMap(([niceClass, lines]) =>
    lines
      .trim()
      .split('\n')
      .flatMap((line) => termsOfLine(Number(niceClass), line)),
  );
}
