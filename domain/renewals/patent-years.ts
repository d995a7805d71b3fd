import { addYears, type Day } from '../india/dates';

// Years are counted back from the expiry, because a complete specification keeps its provisional's date.

/** Patents Act s.53. */
export const PATENT_YEARS = 20;
/** Patents Rules r.80: yearly fees start with the third year. */
export const FREE_YEARS = 2;

export function endOfPatentYear(expiresOn: Day, year: number): Day {
  return addYears(expiresOn, year - PATENT_YEARS);
}

/** How many of the patent's years have ended by this day. */
export function patentYearsBy(expiresOn: Day, day: Day): number {
  const year = PATENT_YEARS - (parseInt(expiresOn, 10) - parseInt(day, 10));
  return endOfPatentYear(expiresOn, year) <= day ? year : year - 1;
}

export function endsPatentYear(expiresOn: Day, day: Day): boolean {
  const year = patentYearsBy(expiresOn, day);
  return year >= FREE_YEARS && year <= PATENT_YEARS && endOfPatentYear(expiresOn, year) === day;
}
