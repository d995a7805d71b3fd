import { line, optional, wholeNumber } from './fields';

export const DEFAULT_PAGE_SIZE = 20;

/** Spread into the query of every list endpoint. */
export const pageQuery = {
  cursor: optional(line('Not a valid cursor', 600)),
  limit: optional(wholeNumber('Ask for 1 to 100 rows', 1, 100)),
};

export interface PageQuery {
  cursor?: string | null;
  limit?: number | null;
}

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
