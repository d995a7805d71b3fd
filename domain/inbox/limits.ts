import { MB } from '../files/sizes';

/** For one upload, and for all that a ZIP or an e-mail unpacks to. */
export const MAX_DROP_BYTES = 50 * MB;
/** For a saved page, the body of an e-mail or a spreadsheet. */
export const MAX_TEXT_BYTES = 2 * MB;
export const MAX_PAPERS_AT_ONCE = 100;
export const MAX_PAPERS_BEING_READ = 200;
export const MAX_PAPER_PAGES = 300;
export const MAX_SCANNED_PAGES = 60;
export const MAX_CAUSE_LIST_ROWS = 10_000;
export const MAX_SETTLED_AT_ONCE = 10;
export const PAPERS_KEPT_DAYS = 30;
