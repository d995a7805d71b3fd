import type { StepDetails } from '../docket/step-details';
import type { Day } from '../india/dates';
import type { Right } from '../rights/names';

export const PAPER_KINDS = [
  'examination_report',
  'first_examination_report',
  'formalities_notice',
  'hearing_notice',
  'acceptance',
  'advertisement',
  'opposition',
  'counter_statement',
  'refusal',
  'abandonment',
  'certificate',
  'renewal',
  'receipt',
  'status_page',
  'unknown',
] as const;
export type PaperKind = (typeof PAPER_KINDS)[number];

/** In shares of the page's width and height. */
export interface Area {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Words that the reader relied on. Pages count from 1, and rows from 0. */
export interface Highlight {
  page: number;
  row: number;
  words: string;
  area: Area;
}

/** What one paper, or one row of a cause list, says. Whatever is unsure is null. */
export interface Finding {
  kind: PaperKind;
  right: Right;
  applicationNo: string | null;
  /** A second application on the same pages, which may be another client's. */
  otherApplicationNo?: string;
  /** The paper's own date, or a certificate's sealing. */
  datedOn: Day | null;
  hearingOn: Day | null;
  details: StepDetails;
  /** The last day to answer, where the paper prints one. */
  dueOn?: Day | null;
  registrationNo?: string | null;
  /** For a status page: the paper that its status stands for, and that paper's date. */
  reports?: { kind: PaperKind; on: Day | null };
  /** It is one row among other people's, so its paper is never handed to a client. */
  isListed?: boolean;
  pages: number[];
  highlights: Highlight[];
}
