import { line, optional, wholeNumber } from './fields';
import { phrase } from '../wording/phrase';

export const DEFAULT_PAGE_SIZE = 20;

/** Spread into the query of every list endpoint. */
export const pageQuery = {
  cursor: optional(line(phrase('input.cursor'), 600)),
  limit: optional(wholeNumber(phrase('input.pageSize'), 1, 100)),
};

export interface PageQuery {
  cursor?: string | null;
  limit?: number | null;
}

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
