import { addYears, type Day } from '../india/dates';
import type { DocketStage } from '../matters/stage';
import { isLost, type MatterStatus } from '../matters/status';
import { hasExpired } from '../matters/term';
import type { Right } from '../rights/names';
import { phrase, type Phrase } from '../wording/phrase';
import { listCountries } from './countries';

export const ROUTES = ['madrid', 'pct', 'national'] as const;
export type Route = (typeof ROUTES)[number];
export const FOREIGN_STATUSES = ['pending', 'registered', 'ended'] as const;
export const TROUBLES = ['objected', 'opposed', 'challenged', 'expired', 'lost'] as const;
export type Trouble = (typeof TROUBLES)[number];

export const MAX_FOREIGN_FILINGS = 50;
// Madrid Protocol art.6; Trade Marks Act s.36D(5).
const DEPENDENT_YEARS = 5;
const MADRID_TERM_YEARS = 10;

// India is not in the Hague system for designs, and copyright needs no filing.
const ROUTES_BY_RIGHT: Partial<Record<Right, Route[]>> = {
  trademark: ['madrid', 'national'],
  patent: ['pct', 'national'],
  design: ['national'],
};

export function routesFor(right: Right): Route[] {
  return ROUTES_BY_RIGHT[right] ?? [];
}

interface Filing {
  route: Route;
  status: (typeof FOREIGN_STATUSES)[number];
  filedOn: Day;
}

export interface IndianMark {
  status: MatterStatus;
  docketStage: DocketStage | null;
  expiresOn: Day | null;
  entered: { status: string } | null;
  firstOpposedOn: Day | null;
}

export function nameFiling({
  route,
  number,
  countries,
}: Pick<Filing, 'route'> & { number: string; countries: string[] }): Phrase {
  return route === 'national'
    ? phrase('abroad.filing.national', { number, country: listCountries(countries) })
    : phrase(`abroad.filing.${route}`, { number });
}

/** Null for a filing that stands on its own. */
export function dependsUntil({ route, status, filedOn }: Filing): Day | null {
  return route === 'madrid' && status !== 'ended' ? addYears(filedOn, DEPENDENT_YEARS) : null;
}

/** The end of the running term. Only Madrid's can be counted, since each country sets its own. */
export function usualRenewal({ route, filedOn }: Filing, today: Day): Day | null {
  if (route !== 'madrid') return null;
  let years = MADRID_TERM_YEARS;
  while (addYears(filedOn, years) < today) years += MADRID_TERM_YEARS;
  return addYears(filedOn, years);
}

function troubleOf(mark: IndianMark, today: Day): Trouble | null {
  if (isLost(mark.status)) return 'lost';
  if (hasExpired(mark, today)) return 'expired';
  if (mark.status === 'registered')
    return mark.entered?.status === 'rectification_filed' ? 'challenged' : null;
  if (mark.docketStage === 'opposed') return 'opposed';
  const isOvercome = ['accepted', 'advertised', 'cleared'].includes(mark.docketStage ?? '');
  return (mark.status === 'objected' || mark.status === 'hearing') && !isOvercome ? 'objected' : null;
}

/** A dispute that began within the five years can still bring the filing down after them. `threat` is the last one known. */
export function threatTo(
  filing: Filing & { threat: Trouble | null },
  mark: IndianMark,
  today: Day,
): Trouble | null {
  const lastDay = dependsUntil(filing);
  const trouble = lastDay && troubleOf(mark, today);
  if (!lastDay || !trouble) return null;
  if (trouble === 'expired') return (mark.expiresOn ?? today) <= lastDay ? trouble : null;
  const beganOn = (trouble !== 'challenged' && mark.firstOpposedOn) || today;
  return filing.threat || beganOn <= lastDay ? trouble : null;
}
