import type { Finding, PaperKind } from '@mohar/domain/inbox/finding';
import { addYears } from '@mohar/domain/india/dates';
import { chooseHearing, chooseOwnDate, chooseSealing, withSense } from './choose-dates';
import { type SensedDate, senseDates } from './date-senses';
import { chooseNumber, findOtherApplication, findRegistrationNo } from './find-numbers';
import { judgeKind } from './judge-kind';
import { judgeRight } from './judge-right';
import { agreed, type PaperText } from './paper-text';
import { citationsStart, readCited, readGrounds } from './read-objections';
import {
  findJournalNo,
  findOpponent,
  findOppositionNo,
  readHearingDetails,
  readStatus,
} from './read-particulars';

type ReadMore = (paper: PaperText, known: Finding, dates: SensedDate[]) => Partial<Finding>;

const AROUND_HEARING = 260;
const MOST_YEARS_TO_HEARING = 2;

/** What each kind says besides its number and its date. */
const MORE: Partial<Record<PaperKind, ReadMore>> = {
  examination_report(paper, { right, applicationNo }) {
    const cited = readCited(paper, applicationNo ?? undefined);
    return {
      details: { grounds: readGrounds(paper, right), citedMarks: cited.map(({ value }) => value) },
      highlights: paper.highlights(...cited),
    };
  },
  first_examination_report: (paper, { right }) => ({ details: { grounds: readGrounds(paper, right) } }),
  hearing_notice(paper, { datedOn }, dates) {
    const hearing = chooseHearing(paper, dates, datedOn);
    if (!hearing?.value || (datedOn && hearing.value > addYears(datedOn, MOST_YEARS_TO_HEARING))) return {};
    const typedText = paper.cellOf(hearing).chances ? '' : paper.text;
    return {
      hearingOn: hearing.value,
      details: readHearingDetails(
        paper.after(hearing, AROUND_HEARING).split(/\n.*(?:registrar|faithfully)/i)[0] ?? '',
        typedText,
      ),
      highlights: paper.highlights(hearing),
    };
  },
  opposition(paper) {
    const opponent = findOpponent(paper);
    // Time runs from the Registry's letter that calls for an answer, not from the day the opponent signed.
    const isServed = /counter\W*statement|\bserv(ed|ice of)/i.test(paper.text);
    return {
      details: { opponent: opponent?.value },
      reports: isServed ? undefined : { kind: 'opposition', on: null },
      highlights: paper.highlights(opponent),
    };
  },
  certificate(paper, { right }) {
    const number = right === 'trademark' ? undefined : findRegistrationNo(paper, right);
    return { registrationNo: number?.value, highlights: paper.highlights(number) };
  },
  status_page: (paper, _known, dates) => readStatus(paper, dates),
};

/** One letter, report, certificate or status page, with its enclosures. */
export function readLetter(paper: PaperText): Finding {
  const right = judgeRight(paper);
  const { kind, title } = judgeKind(paper, right);
  const dates = senseDates(paper);
  const citationsFrom = kind === 'examination_report' ? citationsStart(paper) : undefined;
  const number = chooseNumber(paper, right, citationsFrom);
  const other = number && findOtherApplication(paper, right, number.value, citationsFrom);
  const date =
    kind === 'status_page'
      ? agreed(paper, withSense(dates, 'asOn'))
      : kind === 'certificate' && right !== 'copyright'
        ? chooseSealing(paper, dates)
        : chooseOwnDate(paper, dates, kind);
  const due = agreed(paper, withSense(dates, 'due'));
  const known: Finding = {
    kind,
    right,
    applicationNo: number?.value ?? null,
    otherApplicationNo: other?.value,
    // Which date is a paper's own depends on its kind.
    datedOn: (kind !== 'unknown' && date?.value) || null,
    hearingOn: null,
    dueOn: due?.value,
    details: { oppositionNo: findOppositionNo(paper)?.value, journalNo: findJournalNo(paper)?.value },
    pages: paper.pages.map((page) => page.number),
    highlights: paper.highlights(title, number, other, date, due),
  };
  const more = MORE[kind]?.(paper, known, dates) ?? {};
  return {
    ...known,
    ...more,
    details: { ...known.details, ...more.details },
    highlights: [...known.highlights, ...(more.highlights ?? [])],
  };
}
