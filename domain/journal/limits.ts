import { MB } from '../files/sizes';

/** A whole issue has about 12,000 pages, at about 15 KB a page. */
export const MAX_JOURNAL_BYTES = 500 * MB;
export const MAX_JOURNAL_PAGES = 20_000;

export const MAX_REGISTER_TABLE_BYTES = 50 * MB;
export const MAX_REGISTER_TABLE_ROWS = 200_000;

export const MAX_MARK_LENGTH = 300;
