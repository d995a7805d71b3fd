import { type CitedMark, SEVERAL_CLASSES } from '../docket/step-details';
import { compareGoods, type Nearness } from '../similarity/compare-goods';
import { type PreparedMark, prepareMark } from '../similarity/prepare-mark';
import { findSharedParts } from '../similarity/shared-parts';
import { commonEnd, commonStart } from '../similarity/sound-distance';
import type { CaseFile } from './case-file';

const SHORTEST_PART = 3;
const MAY_OVERLAP: Nearness[] = ['sameGoods', 'someGoods', 'sameClass', 'unknown'];

export interface Comparison {
  looksSame: boolean;
  soundsSame: boolean;
  meansSame: boolean;
  sharesGoods: boolean;
  /** Letters that both marks have, in capitals. */
  sharedParts: string[];
}

function prepare(text: string, { niceClass, goods }: Pick<CitedMark, 'niceClass' | 'goods'>): PreparedMark {
  return prepareMark({ text, classes: niceClass && niceClass !== SEVERAL_CLASSES ? [niceClass] : [], goods });
}

/** Finds what a reply cannot deny. */
export function compareCitation(mark: CaseFile['mark'], cited: CitedMark): Comparison {
  const [ours, theirs] = [prepare(mark.text, mark), prepare(cited.mark ?? '', cited)];
  const parts = findSharedParts(ours, theirs);
  const letters = parts.map(({ kind, ours: { written: our }, theirs: { written: their } }) =>
    kind === 'end' ? our.slice(our.length - commonEnd(our, their)) : our.slice(0, commonStart(our, their)),
  );
  const soundsLikeTheirs = (text?: string | null): boolean =>
    Boolean(text && prepare(text, mark).whole.sound === theirs.whole.sound);
  return {
    looksSame: ours.script === theirs.script && ours.whole.spelling === theirs.whole.spelling,
    soundsSame: [mark.text, mark.transliteration].some(soundsLikeTheirs),
    meansSame: parts.some(({ kind }) => kind === 'meaning') || soundsLikeTheirs(mark.translation),
    sharesGoods: MAY_OVERLAP.includes(compareGoods(ours, theirs)),
    sharedParts: letters.filter(({ length }) => length >= SHORTEST_PART).map((part) => part.toUpperCase()),
  };
}
