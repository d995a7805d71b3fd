import { isServiceClass } from '../classes/nice-classes';
import { warningOf } from './explain-grounds';
import { indexOfNames, type KnownNames } from './known-names';
import { listedGrounds } from './listed-grounds';
import { NameIndex } from './name-index';
import { type MarkInTrade, ReadMark, type Role } from './read-mark';
import type { Ground } from './warning';
import { HOLY_BOOKS, OBSCENE_INSIDE, OBSCENE_WORDS, SACRED_NAMES } from './words/offensive';
import { COMMON_SURNAMES, WELL_KNOWN_PEOPLE } from './words/people';
import { PLACES, PRIZED_ORIGINS } from './words/places';
import { ALSO_WORDS, PROTECTED_NAMES } from './words/protected-names';

/** A shorter name or oath turns up by chance where two words meet, or with a letter changed. */
const UNMISTAKABLE_LETTERS = 8;

const places = indexOfNames(PLACES);
const origins = indexOfNames(PRIZED_ORIGINS);
const people = indexOfNames(WELL_KNOWN_PEOPLE);
const surnames = indexOfNames(COMMON_SURNAMES);
const sacredNames = indexOfNames(SACRED_NAMES);
const holyBooks = indexOfNames(HOLY_BOOKS);
const obscenities = indexOfNames(OBSCENE_WORDS);
const protectedNames = new NameIndex(
  PROTECTED_NAMES.flatMap(({ heading, names }) => names.map((name) => [name, heading] as const)),
);

function reservedNames({ words }: ReadMark): Ground[] {
  const found = protectedNames
    .find(words)
    .filter((each) => words.length === 1 || !each.words.every(({ plain }) => ALSO_WORDS.includes(plain)));
  const bySubject = new Map(found.reverse().map((each) => [each.entry, each.words]));
  return [...bySubject].map(([subject, run]) => warningOf('protected_name', true, run, { subject }));
}

function obscenity({ words }: ReadMark): Ground | undefined {
  const found =
    obscenities.find(words).find((each) => each.words.length === 1 || each.letters >= UNMISTAKABLE_LETTERS)
      ?.words ?? words.filter(({ plain }) => OBSCENE_INSIDE.test(plain));
  return found.length > 0 ? warningOf('obscene', true, found) : undefined;
}

function sacredName(mark: ReadMark): Ground | undefined {
  const found =
    sacredNames
      .findAlike(mark.words)
      .find(({ how, letters }) => how === 'written' || letters >= UNMISTAKABLE_LETTERS) ??
    holyBooks.find(mark.words).find(({ words }) => mark.restsOn(words));
  return found && warningOf('religious', mark.restsOn(found.words), found.words);
}

function person({ words }: ReadMark): Ground | undefined {
  const found = people
    .findAlike(words)
    .find(({ how, letters }) => how === 'written' || (how === 'heard' && letters >= UNMISTAKABLE_LETTERS));
  return found && warningOf('living_person', true, found.words, { person: found.entry });
}

/** One distinctive word saves a mark, since the Registry judges it as a whole. */
function lackOfDistinction(mark: ReadMark): Ground | undefined {
  const [place = [], surname = []] = [places, surnames].map((index) => [
    ...new Set(index.find(mark.words).flatMap(({ words }) => words)),
  ]);
  const roles = mark.rolesBeside([...place, ...surname]);
  const count = (...wanted: Role[]): number => roles.filter((role) => wanted.includes(role)).length;

  if (count('none') > 0) return undefined;
  if (place.length > 0) return warningOf('place_name', false, place);
  if (surname.length > 0) return warningOf('surname', false, surname);
  if (count('praise') > 0) return warningOf('laudatory', false, mark.words);
  return count('names', 'quality') > 0 || count('relates') > 1
    ? warningOf('descriptive', false, mark.words)
    : undefined;
}

/** An Italian restaurant claims a style, where Italian shoes claim an origin. */
function falseOrigin({ words, trade }: ReadMark): Ground | undefined {
  const [found] = trade.classes.every(isServiceClass) ? [] : origins.find(words);
  return found && warningOf('false_origin', false, found.words);
}

/** Grounds on which the Registry may refuse the mark whatever has been imported, gravest first. */
export function findGrounds(trade: MarkInTrade, known: KnownNames): Ground[] {
  const mark = new ReadMark(trade);
  return [
    ...reservedNames(mark),
    ...[obscenity, sacredName, person].map((find) => find(mark)),
    ...listedGrounds(mark, known),
    lackOfDistinction(mark) ?? falseOrigin(mark),
  ]
    .filter((warning) => warning !== undefined)
    .sort((a, b) => Number(b.severity === 'high') - Number(a.severity === 'high'));
}
