import { invalidFields, Refusal } from '@mohar/domain/contract/refusal';
import { addYears, type Day, dayInIndia } from '@mohar/domain/india/dates';
import { isWithOffice } from '@mohar/domain/matters/status';
import { firstExpiry } from '@mohar/domain/matters/term';
import { meaningOf, type Paper, type RegisterStatus } from '@mohar/domain/portfolio/register-status';
import { completeRegistration, type Registration } from '@mohar/domain/renewals/registration';
import { isRight, RIGHT_NAMES } from '@mohar/domain/rights/names';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { phrase, type Phrase } from '@mohar/domain/wording/phrase';
import { classesIn, describeFaults, numberIn } from '../tables/cells';
import { headerKey } from '../tables/find-header';
import type { TableRow } from '../tables/read-table';
import { detailsChecker, remembering } from './check-details';
import { PORTFOLIO_COLUMNS, type PortfolioColumn } from './columns';
import { type DateColumn, readDate } from './read-dates';
import type { StatusMeaning } from './read-status';

export type Cells = TableRow<PortfolioColumn>['cells'];

interface RowContext {
  sheet: string;
  today: Day;
  check: ReturnType<typeof detailsChecker>;
  knownDate: ReturnType<typeof remembering<string>>;
}

export function contextOf(sheet: string, now: Date): RowContext {
  return { sheet, today: dayInIndia(now), check: detailsChecker(now), knownDate: remembering() };
}

/** Undefined where the row gives no status, and so has to show a registration. */
type Stated = Exclude<StatusMeaning, 'unclear'> | undefined;

const MARK_TYPES =
  /marks?$|^(tm|brand|word|device|logo|label|service|colou?r|sound|shapeofgoods|threedimensional|3d|combined|composite|combination|figurative|and|with)+$/;
const INDIA = /^(in|ind|india|indian|bharat|domestic|national|)$/;
const PAPER_COLUMNS: Partial<Record<Paper, DateColumn>> = {
  objection: 'examinedOn',
  journal: 'advertisedOn',
  opposition: 'opposedOn',
  refusal: 'orderedOn',
  abandonment: 'orderedOn',
};
const AWAITED = /^(pending|applied|awaited|not (yet )?(registered|granted))$/i;

function typeOf(cells: Cells, sheet: string): string {
  const { type, ofMark, niceClass } = cells;
  const named = headerKey(type.replace(/^©$/, 'copyright').replace(/^[™®]$/, 'trademark'));
  if (named) return MARK_TYPES.test(named) ? 'trademark' : named.replace(/s$/, '');
  const numbered = RIGHT_NAMES.findLast((right) => right !== 'trademark' && cells[`${right}No`]);
  if (numbered) return numbered;
  // Other rights have classes too, and must not pass for marks.
  const [ofSheet, another] = RIGHT_NAMES.filter((right) => headerKey(sheet).includes(right));
  if (ofSheet && !another && !ofMark) return ofSheet;
  if (!ofMark && (cells.ofDesign || /^\d{6}-\d{3}$/.test(cells.registrationNo))) return 'design';
  return (ofMark || niceClass) && 'trademark';
}

function numberOf({ type, registrationNo, applicationNo }: Cells, status: Stated): string {
  const goesByApplication =
    meaningOf(status).status !== 'registered' || (isRight(type) && RIGHTS[type].keepsApplicationNumber);
  // Beside a mark's application number, a "registration number" is often only its certificate's serial.
  return (goesByApplication && applicationNo) || registrationNo;
}

const hasDate = (cell: string): boolean => /\p{Nd}/u.test(cell);
const isDone = (cell: string): boolean => /^(\p{Nd}|y(es)?$|filed|done|[a-z]{3,9} \d+\W+\d{4}$)/iu.test(cell);

/** The register goes on saying Objected or Opposed after the answer is filed, which other columns may show. */
function statusOf(cells: Cells, stated: Stated, today: Day): Stated {
  const { registrationNo, applicationNo, registeredOn, expiresOn, hearingOn } = cells;
  const { paper } = meaningOf(stated);
  if (paper === 'objection' || stated === 'reply_filed')
    return hasDate(hearingOn) ? 'show_cause_hearing' : isDone(cells.repliedOn) ? 'reply_filed' : stated;
  // A past hearing may have been the examiner's, which says nothing about the opposition.
  const isHeardNext = (): boolean => hasDate(hearingOn) && readDate(hearingOn, 'hearingOn', today) >= today;
  if (paper === 'opposition')
    return isDone(cells.counteredOn) || isHeardNext() ? 'counter_statement_filed' : stated;
  if (stated === 'removed' && cells.type === 'trademark') {
    const expiry = readDate(expiresOn, 'expiresOn', today);
    if (expiry < today && expiry >= addYears(today, -1)) return 'lapsed';
  }
  if (stated) return stated;
  const isOnlyApplied =
    applicationNo && !registeredOn && !expiresOn && [applicationNo, ''].includes(registrationNo);
  return isOnlyApplied || AWAITED.test(registeredOn) || AWAITED.test(registrationNo) ? 'pending' : undefined;
}

/** The column that each answer is read from, where that is not its namesake. */
function sourcesOf(
  cells: Cells,
  status: RegisterStatus | undefined,
): Partial<Record<DateColumn, DateColumn>> {
  const { paper, status: phase } = meaningOf(status);
  const ownColumn = paper && PAPER_COLUMNS[paper];
  const term = isRight(cells.type) && phase === 'registered' ? RIGHTS[cells.type].term : null;
  return {
    ...(ownColumn && hasDate(cells[ownColumn]) && { noticeOn: ownColumn }),
    ...(term?.isRegisteredAsOfFiling && !cells.registeredOn && cells.filedOn && { registeredOn: 'filedOn' }),
    ...(term?.hasYearlyFees === false &&
      !cells.expiresOn &&
      /^renew/i.test(cells.nextAction) && { expiresOn: 'dueOn' }),
    ...(!cells.hearingOn &&
      /^(attend )?(the )?(show.?cause )?hearing$/i.test(cells.nextAction) && { hearingOn: 'dueOn' }),
  };
}

function registrationsIn(
  cells: Cells,
  status: RegisterStatus | undefined,
  { today, check, knownDate }: RowContext,
): Registration[] {
  const { type, title, reference, nextAction } = cells;
  const sources = sourcesOf(cells, status);
  const read = (field: DateColumn, column: DateColumn = sources[field] ?? field): string =>
    knownDate(column + cells[column], () => readDate(cells[column], column, today));
  // Words such as "awaited" stand where a date is still to come.
  const readIfAny = (field: DateColumn): string =>
    hasDate(cells[sources[field] ?? field]) ? read(field) : '';
  const details = {
    type,
    status,
    title,
    reference,
    locarno: type === 'design' ? cells.niceClass : '',
    registrationNo: numberIn(numberOf(cells, status), 'registrationNo'),
    filedOn: read('filedOn'),
    ...(!isWithOffice(meaningOf(status).status) && {
      registeredOn: read('registeredOn'),
      expiresOn: read('expiresOn'),
      paidUntil: read('paidUntil'),
    }),
    noticeOn: readIfAny('noticeOn'),
    hearingOn: readIfAny('hearingOn'),
    dueOn: readIfAny('dueOn'),
    nextAction: nextAction.slice(0, 200),
  };
  if (details.dueOn === details.expiresOn || details.dueOn === details.paidUntil) details.dueOn = '';
  const classes = type === 'trademark' ? classesIn(cells.niceClass, 'niceClass') : [];
  try {
    return (classes.length > 0 ? classes : ['']).map((niceClass) =>
      withFirstTerm(completeRegistration(check({ ...details, niceClass })), today),
    );
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const faults = Object.entries(error.phrased.fields ?? {});
    throw invalidFields(
      Object.fromEntries(
        faults.map(([field, fault]) => [
          field === 'locarno' ? 'niceClass' : (sources[field as DateColumn] ?? field),
          fault,
        ]),
      ),
    );
  }
}

/** While a mark's first term runs, its filing date fixes the expiry. After that it depends on renewals. */
function withFirstTerm(registration: Registration, today: Day): Registration {
  const { right, filedOn, expiresOn, progress } = registration;
  if (expiresOn || !filedOn || meaningOf(progress.status).status !== 'registered') return registration;
  const first = firstExpiry({ right, kind: 'application' }, filedOn);
  return first && first >= today ? { ...registration, expiresOn: first } : registration;
}

function readWithStatus(cells: Cells, status: Stated, context: RowContext): Registration[] {
  if (!INDIA.test(headerKey(cells.country))) throw invalidFields({ country: phrase('portfolio.onlyIndia') });
  if (status !== 'lapsed') return registrationsIn(cells, status, context);
  // A lapsed right may yet be restored, so it is taken as long as its dates show it as lapsed.
  const registrations = registrationsIn(cells, 'registered', context);
  const lastDay = registrations[0]?.paidUntil ?? registrations[0]?.expiresOn;
  if (lastDay && lastDay >= context.today) throw invalidFields({ status: phrase('portfolio.lapsedTooSoon') });
  if (!lastDay) throw invalidFields({ expiresOn: phrase('portfolio.lapsedUndated') });
  return registrations;
}

/** An entry for each class that the row names, or what is wrong with it. */
export function readRow(typed: Cells, stated: Stated, context: RowContext): Registration[] | Phrase {
  const cells = { ...typed, type: typeOf(typed, context.sheet) };
  try {
    return readWithStatus(cells, statusOf(cells, stated, context.today), context);
  } catch (error) {
    const quoted = { ...typed, registrationNo: numberOf(cells, stated) || typed.registrationNo };
    return describeFaults(error, quoted, PORTFOLIO_COLUMNS);
  }
}
