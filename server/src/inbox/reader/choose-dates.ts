import type { PaperKind } from '@mohar/domain/inbox/finding';
import type { Day } from '@mohar/domain/india/dates';
import type { Sense, SensedDate } from './date-senses';
import { dayFrom, type FoundDate, MONTH } from './find-dates';
import { agreed, cue, type Found, gist, label, type PaperText } from './paper-text';

const ROWS_AROUND_SEAL = 2;
const ENCLOSURE = /search ?report|conflicting ?mark|^form ?TM|^annexure/gim;
const SEALED = /sea[l1i]ed|my ?direction|day ?of/gi;
const ORDINAL_DAY = /(?<![\d/-])(\d\d?) ?(?:st|nd|rd|th)/gi;
// The form prints "20" before the year's blank.
const PLAIN_DAY = /(?<=(?:^|\t)(?!20)|this[\s._]*)(\d\d?)[^\d\s]{0,2}(?=[ ._]*(?:$|\t|day))/gim;
const MONTH_AND_YEAR = new RegExp(String.raw`(${MONTH})[\s,._]*20[\s._]*(\d\d)(?!\d)`, 'gi');

const SETS_HEARING = label(
  '(?:fixed|scheduled|listed|posted|appointed|set down|held|heard|hear|take place|taken up|comes? up|appear|attend|present|hearing) [a-z\\d]{0,200} (?:on|for|to|is) (?:the|dated)?',
);
const SETS_OUT_HEARING = label(
  '(?:as follows|as under|below|hearing details|details of (?:the)? hearing) date',
);
const CALLED_OFF = cue(
  '^[a-z\\d]{0,80} (?:is|was|has been|stands) (?:hereby|now)? (?:adjourned|postponed|rescheduled|cancelled|vacated|refixed|withdrawn|advanced|preponed)',
);
const ENDS_CLAUSE = /(?<=\w\w|^)\.\s|;|\n(?=[A-Z])|\b(?:and|as|since|because|[Ii]f|unless|The|earlier)\b/;
const SETS_NO_HEARING = label(
  '(?:not|no hearing (?:will|shall)) (?:be)? (?:held|heard|take place|taken up) on (?:the)?',
  '(?:cancell?(?:ed|s)|vacate[ds]|cancellation of) (?:the)? hearing [a-z]{0,20}',
  '(?:failed to|did not) (?:appear|attend) [a-z]{0,30}',
  'request [a-z]{0,60} be (?:adjourned|postponed) (?:to|till|until) (?:the)?',
);
const THEN_A_TIME = /^\W*(\(\w+\)\W*)?(at|from|time\W*)\s*\d\d?([:.]\d\d| ?[ap]\.?m)/i;

/** How a covering note speaks of the paper itself. */
const NAMES_ITSELF: Partial<Record<PaperKind, RegExp>> = {
  examination_report: label('examination report (?:is)? dated (?:the)?'),
  first_examination_report: label('(?:examination report|fer) (?:is)? dated (?:the)?'),
  acceptance: label('accepted on (?:the)?', 'order dated'),
  receipt: label('filing date', 'date of (?:filing|payment|receipt)', '(?:received|filed|paid) on'),
};

export function withSense(dates: SensedDate[], ...senses: Sense[]): SensedDate[] {
  return dates.filter(({ sense }) => senses.includes(sense));
}

/** Enclosures have dates of their own, so only the first page that has any counts. */
function onEarliestPage(paper: PaperText, dates: SensedDate[]): SensedDate[] {
  return dates.filter((date) => paper.cellOf(date).page === paper.cellOf(dates[0] ?? date).page);
}

export function chooseOwnDate(paper: PaperText, dates: SensedDate[], kind: PaperKind): FoundDate | undefined {
  const isReport = kind.endsWith('examination_report');
  const enclosure = paper
    .findAll(ENCLOSURE)
    .map((title) => paper.cellOf(title).page)
    .find((page) => page !== paper.pages[0]?.number);
  const enclosuresFrom = enclosure ?? Infinity;
  const hearingOn = kind === 'hearing_notice' ? chooseHearing(paper, dates)?.value : undefined;
  const candidates = dates.filter(
    (date) =>
      paper.cellOf(date).page < enclosuresFrom &&
      (isReport || !/exam\w*( ?report)?[^\t\n]{0,20}\s*$/i.test(date.lead) || date.sense === 'headed') &&
      !(hearingOn && date.value === hearingOn) &&
      !(kind === 'hearing_notice' && THEN_A_TIME.test(paper.after(date))),
  );
  const own = onEarliestPage(
    paper,
    withSense(candidates, 'sending', 'headed', 'titled', 'sent', 'loose', 'alone'),
  );
  const sent = withSense(own, 'sent');
  const sentAsLabel = sent.filter(({ lead }) => /(^|[\t\n/]) ?[A-Z]\w+( [\w-]+){0,3}\W*$/.test(lead));
  return agreed(
    paper,
    withSense(own, 'sending'),
    [...withSense(own, 'headed', 'titled'), ...sentAsLabel],
    withSense(own, 'loose'),
    dates.filter(({ lead }) => NAMES_ITSELF[kind]?.test(gist(lead))),
    // In figures and with no label, it could be the day of printing.
    withSense(own, 'alone').filter(({ start, end }) => /\p{L}{3}/u.test(paper.text.slice(start, end))),
    isReport ? sent : [],
  );
}

/** The day and the month are typed into a form's blanks, and often sit above or below its line. */
function sealingOverBlanks(paper: PaperText, dates: SensedDate[]): FoundDate[] {
  const rowOf = (found: Found<unknown>): number => paper.rows.indexOf(paper.cellOf(found).neighbours);
  const seals = paper.findAll(SEALED).map(rowOf);
  const nearSeal = (pattern: RegExp): Found<RegExpExecArray>[] =>
    paper
      .findAll(pattern)
      .filter((found) => seals.some((row) => Math.abs(rowOf(found) - row) <= ROWS_AROUND_SEAL))
      .filter(
        (found) =>
          !withSense(dates, 'other').some(({ start, end }) => found.start >= start && found.start < end),
      );
  const [days = []] = [nearSeal(ORDINAL_DAY), nearSeal(PLAIN_DAY)].filter(({ length }) => length > 0);
  return days
    .filter((day) => paper.isLegible(day))
    .flatMap(({ value: [, day] }) =>
      nearSeal(MONTH_AND_YEAR).map((rest) => ({
        ...rest,
        value: dayFrom(day, rest.value[1], rest.value[2]),
      })),
    );
}

/** A trade mark certificate's plain "Date" is the day of filing, so it never stands in. */
export function chooseSealing(paper: PaperText, dates: SensedDate[]): FoundDate | undefined {
  const sealing = agreed(
    paper,
    withSense(dates, 'sealing'),
    sealingOverBlanks(paper, dates),
    withSense(dates, 'certificate', 'sending', 'sent'),
  );
  const [filing] = withSense(dates, 'headed');
  return sealing?.value && filing?.value && sealing.value < filing.value ? undefined : sealing;
}

export function chooseHearing(
  paper: PaperText,
  dates: SensedDate[],
  datedOn?: Day | null,
): FoundDate | undefined {
  const standing = dates.filter(
    (date) =>
      !CALLED_OFF.test(gist(paper.after(date, 160).split(ENDS_CLAUSE)[0] ?? '')) &&
      !SETS_NO_HEARING.test(gist(date.lead)) &&
      !(date.value && datedOn && date.value < datedOn),
  );
  const inProse = withSense(standing, 'unlabelled', 'alone', 'quoted');
  return agreed(
    paper,
    withSense(standing, 'newHearing'),
    withSense(standing, 'hearing'),
    [
      ...withSense(standing, 'unlabelled', 'alone', 'headed', 'loose').filter((date) =>
        THEN_A_TIME.test(paper.after(date)),
      ),
      ...withSense(standing, 'headed').filter(({ lead }) => SETS_OUT_HEARING.test(gist(lead))),
      ...inProse.filter(({ lead }) => SETS_HEARING.test(gist(lead))),
    ],
    inProse.filter(({ lead, value }) => datedOn && value !== datedOn && /\bon( the)?\s*$/i.test(lead)),
  );
}
