import type { CitedMark, StepDetails } from '@mohar/domain/docket/step-details';
import type { CaseFile, Coexisting } from '@mohar/domain/drafting/case-file';
import { compareCitation } from '@mohar/domain/drafting/compare-citation';
import { longDay } from '@mohar/domain/drafting/facts';
import { gap } from '@mohar/domain/drafting/gaps';
import { type Day, dayInIndia } from '@mohar/domain/india/dates';
import { isSameName } from '@mohar/domain/india/names';
import type { Selectable } from 'kysely';
import type { RegisterEntries } from '../platform/tables';
import type { Work } from '../platform/work';
import { searchRegister } from '../register/search-register';

const MOST_PARTS = 3;
const MARKS_FOR_A_PART = 8;
const REGISTERED = /^\s*(registered|renewed)\b/i;

type Entry = Selectable<RegisterEntries>;

/** Newest first. A mark can have several records, since a list of the register often lacks the Journal's goods. */
export async function findEntries({ db }: Work, numbers: string[]): Promise<Entry[]> {
  if (numbers.length === 0) return [];
  return db
    .selectFrom('registerEntries')
    .selectAll()
    .where('applicationNo', 'in', numbers)
    .orderBy('asOf', 'desc')
    .execute();
}

/** A later list that disagrees with the report may itself be out of date, so the expert decides. */
function statusOf({ number, status }: CitedMark, records: Entry[], reportedOn: Day): string | undefined {
  const listed = records.find((record) => record.status);
  if (!status) {
    const advertisedOn = longDay(records.find(({ publishedOn }) => publishedOn)?.publishedOn);
    return listed?.status ?? (advertisedOn && `Advertised on ${advertisedOn}`);
  }
  const disagrees =
    listed && dayInIndia(listed.asOf) > reportedOn && listed.status?.toLowerCase() !== status.toLowerCase();
  return disagrees
    ? gap(`The status of No. ${number}: “${status}” in the report, but “${listed.status}” in the register`)
    : status;
}

/** What the report left out is taken from the register. */
export async function completeCitations(
  work: Work,
  { citedMarks }: StepDetails,
  reportedOn: Day,
): Promise<CitedMark[]> {
  const entries = await findEntries(
    work,
    (citedMarks ?? []).map(({ number }) => number),
  );
  return (citedMarks ?? []).map((cited) => {
    const records = entries.filter(({ applicationNo }) => applicationNo === cited.number);
    const known = (field: 'mark' | 'proprietor' | 'goods' | 'filedOn'): string | null | undefined =>
      cited[field] || records.find((record) => record[field])?.[field];
    const classes = records[0]?.classes;
    return {
      number: cited.number,
      mark: known('mark'),
      niceClass: cited.niceClass ?? (classes?.length === 1 ? classes[0] : null),
      proprietor: known('proprietor'),
      status: statusOf(cited, records, reportedOn),
      goods: known('goods'),
      filedOn: known('filedOn'),
    };
  });
}

/** Other people's registered marks in the same class that have the part shared with a cited mark. */
export async function findCoexisting(
  { db }: Work,
  { mark, owner }: Pick<CaseFile, 'mark' | 'owner'>,
  cited: CitedMark[],
): Promise<Coexisting[]> {
  if (!mark.niceClass) return [];
  const parts = new Set(cited.flatMap((each) => compareCitation(mark, each).sharedParts));
  const parties = [owner?.ownerName, ...cited.map(({ proprietor }) => proprietor)];
  const listed = new Set([mark.number, ...cited.map(({ number }) => number)]);
  const found: Coexisting[] = [];
  for (const part of [...parts].slice(0, MOST_PARTS)) {
    const matches = await searchRegister(db, {
      text: part,
      classes: [mark.niceClass],
      onlyTheseClasses: true,
      limit: 100,
      leastScore: 0,
    });
    const others = matches
      .filter((entry) => REGISTERED.test(entry.status ?? '') && entry.mark.toUpperCase().includes(part))
      .filter(
        ({ applicationNo, proprietor }) =>
          !listed.has(applicationNo) &&
          proprietor &&
          !parties.some((party) => party && isSameName(party, proprietor)),
      );
    for (const { applicationNo: number, mark, proprietor } of others.slice(0, MARKS_FOR_A_PART)) {
      listed.add(number);
      found.push({ part, number, mark, proprietor });
    }
  }
  return found;
}
