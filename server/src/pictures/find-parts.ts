import { areaOf, bottomOf, boxOver, type Figure, figuresIn, gapBetween, rightOf, withInner } from './figures';
import type { Box, Pixels } from './pixels';

/** Figures that the eye would take together. */
export interface Group extends Box {
  figures: Figure[];
  /** The share of its outlines that are letters. */
  lettering: number;
  /** Its outlines' length. */
  detail: number;
}

const MOST_PARTS = 10;
const SMALLEST_SIDE = 14;
const LEAST_LETTERS = 3;
/** A group stands apart when the gap round it is this many times the widest within it. */
const APART = 1.3;
const SAME_BOX = 0.88;
const WIDEST_OPENING = 2.4;

/** Every set that forms as the nearest figures are joined, two at a time, with the gaps within and round it. */
function clustersOf(
  figures: readonly Figure[],
  distance: (a: Figure, b: Figure) => number,
): { members: Figure[]; within: number; around: number }[] {
  const clusters = figures.map((figure) => ({ members: [figure], within: 0, around: Infinity }));
  const clusterOf = new Map(figures.map((figure, at) => [figure, clusters[at]]));
  const pairs = figures.flatMap((a, at) => figures.slice(0, at).map((b) => ({ a, b, gap: distance(a, b) })));
  for (const { a, b, gap } of pairs
    .filter(({ gap }) => gap < Infinity)
    .sort((one, other) => one.gap - other.gap)) {
    const [one, other] = [clusterOf.get(a), clusterOf.get(b)];
    if (!one || !other || one === other) continue;
    one.around = other.around = gap;
    const joined = { members: [...one.members, ...other.members], within: gap, around: Infinity };
    for (const member of joined.members) clusterOf.set(member, joined);
    clusters.push(joined);
  }
  return clusters;
}

function letterGap(a: Figure, b: Figure): number {
  const [short, tall] = [Math.min(a.height, b.height), Math.max(a.height, b.height)];
  const offLine = Math.min(Math.abs(bottomOf(a) - bottomOf(b)), Math.abs(a.top - b.top));
  const gap = gapBetween(a, b);
  return tall < 1.7 * short && offLine <= 1 + 0.05 * short && gap < tall ? gap : Infinity;
}

/** Rows of figures that share a line, whatever the script. */
function linesAmong(figures: readonly Figure[]): Figure[][] {
  return clustersOf(figures, letterGap)
    .filter(({ around }) => around === Infinity)
    .map(({ members }) => members.sort((a, b) => a.left - b.left))
    .filter((line) => {
      const { width, height } = boxOver(line);
      return width > height * (line.length >= LEAST_LETTERS ? 1.9 : 3.2);
    });
}

/** An emblem may be as tall as the words beside it, but it stands further off than their letters do. */
function withoutEmblems(line: Figure[]): Figure[] {
  const gaps = line.slice(1).map((figure, at) => figure.left - rightOf(line[at] ?? figure));
  const usual = Math.max(0, gaps.toSorted((a, b) => a - b)[(gaps.length - 1) >> 1] ?? 0);
  const standsOff = (end: number): boolean => {
    const { width = 0, height = 0 } = line.at(end) ?? {};
    return width < 2 * height && (gaps.at(end) ?? 0) > APART * usual + 0.12 * height;
  };
  return line.slice(standsOff(0) ? 1 : 0, standsOff(-1) ? -1 : undefined);
}

/** An emblem that passes for a letter still comes first. These are the two likeliest places to cut it off. */
function openingsOf(figures: readonly Figure[]): Figure[][] {
  const row = figures.toSorted((a, b) => a.left - b.left);
  return row
    .slice(1, 1 - LEAST_LETTERS)
    .map((next, at) => {
      const members = row.slice(0, at + 1);
      const box = boxOver(members);
      return { members, gap: next.left - rightOf(box), aspect: box.width / box.height };
    })
    .filter(({ gap, aspect }) => gap >= 0 && aspect > 0.5 && aspect < WIDEST_OPENING)
    .sort((a, b) => b.gap - a.gap)
    .slice(0, 2)
    .map(({ members }) => members);
}

function setsAmong(figures: Figure[], letters: Set<Figure>): Figure[][] {
  if (figures.length === 0) return [];
  const lines = linesAmong(figures).map(withoutEmblems);
  for (const line of lines) {
    const box = boxOver(line);
    const dots = figures.filter(
      (figure) =>
        Math.max(figure.width, figure.height) < box.height / 2.5 && gapBetween(figure, box) < box.height / 5,
    );
    for (const letter of withInner([
      ...line.filter(({ inner }) => inner.length < LEAST_LETTERS || line.length > 1),
      ...dots,
    ]))
      letters.add(letter);
  }
  const drawn = figures.filter((figure) => !letters.has(figure));
  return [
    figures,
    ...lines,
    ...(lines.length > 0 ? openingsOf(figures) : []),
    ...[figures, drawn]
      .flatMap((some) => clustersOf(some, gapBetween))
      .filter(
        ({ members, within, around }) =>
          around > APART * within + 1 &&
          (members.length >= LEAST_LETTERS || !members.every((figure) => letters.has(figure))),
      )
      .map(({ members }) => members),
    ...drawn.flatMap((figure) => [[figure], ...setsAmong(figure.inner, letters)]),
  ];
}

function overlapOf(a: Box, b: Box): number {
  return Math.min(areaOf(a), areaOf(b)) / areaOf(boxOver([a, b]));
}

/** The whole logo, then what could be an emblem in it: beside its words, or inside a frame. */
export function findParts(picture: Pixels): Group[] {
  const letters = new Set<Figure>();
  const lengthOf = (figures: Figure[]): number => figures.reduce((sum, { pixels }) => sum + pixels.length, 0);
  const [whole, ...others] = setsAmong(figuresIn(picture), letters)
    .map(withInner)
    .map((figures) => ({
      ...boxOver(figures),
      figures,
      detail: lengthOf(figures),
      lettering: lengthOf(figures.filter((figure) => letters.has(figure))) / lengthOf(figures),
    }));
  if (!whole) return [];
  const promise = ({ detail, lettering, width, height }: Group): number =>
    detail * (1.15 - lettering) * Math.sqrt(Math.min(width / height, height / width));
  const parts = [whole];
  for (const group of others.sort((a, b) => promise(b) - promise(a))) {
    const isNew = parts.every(
      (part) => overlapOf(part, group) < SAME_BOX || group.detail < 0.75 * part.detail,
    );
    if (isNew && Math.min(group.width, group.height) >= SMALLEST_SIDE) parts.push(group);
  }
  return parts.slice(0, MOST_PARTS);
}
