import type { StepDetails } from '@mohar/domain/docket/step-details';
import type { Finding, PaperKind } from '@mohar/domain/inbox/finding';
import { withSense } from './choose-dates';
import { OFFICES, type SensedDate } from './date-senses';
import { agreed, cue, type Found, gist, type PaperText } from './paper-text';

const CLOCK = String.raw`(?:[01]?\d|2[0-3])(?:[:.][0-5]\d ?(?:[ap]\.?m\b|hrs|hours)|:[0-5]\d| ?[ap]\.?m\b)`;
const TIME = new RegExp(String.raw`(?<![\d:])(?!00:00)${CLOCK}(?:\.? ?(?:to|-) ?${CLOCK})?`, 'i');
const PLACE = new RegExp(
  String.raw`video ?conferenc(?:e|ing)|(?:(?:trade ?marks? registry|patent office),? ?(?:at )?)?(?:${OFFICES})`,
  'i',
);
const LINK = /https:\/\/[^\s<>"]{4,400}[\w/=]/gi;
const MEETING = /webex|meet|zoom|teams|\bvc|hearing/i;

/** From the words around a hearing's date. A link is never taken from a scan, where one wrong letter breaks it. */
export function readHearingDetails(words: string, typedText: string): StepDetails {
  const line = words.replace(/\s+/g, ' ');
  return {
    hearingTime: TIME.exec(line)?.[0],
    hearingPlace: PLACE.exec(line)?.[0],
    hearingLink: typedText.match(LINK)?.find((link) => MEETING.test(link) && !/\.aspx/i.test(link)),
  };
}

export function findOpponent(paper: PaperText): Found<string> | undefined {
  return paper.capture(
    /(?:name of (?:the )?opponent|opponent(?:['’]?s)?(?: name)?) ?(?::\s*|\t)([^\t\n,]{3,120})/i,
    /(?:(?:filed|opposed|lodged|given)\s(?:on\s\S+\s)?by|received\sfrom)\s((?:M\/[sS]\.?\s?)?[A-Z][\w&'’-]*(?:(?:(?<=Pvt|PVT|Co|\b[A-Z])\.)?\s(?:[A-Z][\w&'’-]*|&)){0,8})/,
  );
}

export function findOppositionNo(paper: PaperText): Found<string> | undefined {
  const found = paper.capture(/opp(?:osition|n)?\.? ?(?:no|number)\W{0,5}((?:[A-Z]{3} ?- ?)?\d{5,8})(?!\d)/i);
  return agreed(paper, found ? [found] : []);
}

export function findJournalNo(paper: PaperText): Found<string> | undefined {
  return paper.capture(/journal ?(?:no|number)\W{0,5}(\d{4})(?!\d)/i);
}

const STATUSES: [RegExp, PaperKind][] = [
  [cue('^registered', '^protection granted', '^granted'), 'certificate'],
  [cue('^opposed'), 'opposition'],
  [cue('advertised'), 'advertisement'],
  [cue('^accepted'), 'acceptance'],
  [cue('hearing'), 'hearing_notice'],
  [cue('^objected', '^exam(?:ination)? report'), 'examination_report'],
  [cue('^formalit[a-z]+ fail'), 'formalities_notice'],
  [cue('^refused'), 'refusal'],
  [cue('^abandoned'), 'abandonment'],
];

/** A status page dates only a certificate and an advertisement. */
export function readStatus(paper: PaperText, dates: SensedDate[]): Pick<Finding, 'reports' | 'highlights'> {
  const status = paper.capture(/status ?:\s*([^\t\n]{3,60})/i, /^status\t([^\t\n]{3,60})/im);
  const [, kind = 'status_page'] = STATUSES.find(([words]) => words.test(gist(status?.value ?? ''))) ?? [];
  const inRow = (heading: RegExp): SensedDate[] =>
    withSense(dates, 'certificate', 'journal', 'headed').filter((date) =>
      heading.test(paper.cellOf(date).neighbours[0]?.text ?? ''),
    );
  const date = agreed(
    paper,
    kind === 'certificate' ? inRow(/certificate/i) : [],
    kind === 'advertisement' ? inRow(/publi|journal/i) : [],
  );
  return { reports: { kind, on: date?.value ?? null }, highlights: paper.highlights(status, date) };
}
