import type { Header } from './find-header';

export interface GridRow {
  /** From 1: the line of a text file on which the row starts, or the sheet's row number. */
  line: number;
  cells: string[];
}

/** A file's cells, whatever its format. */
export interface Grid<Key extends string> {
  /** The sheet's name, or '' for a text file. */
  name: string;
  header: Header<Key>;
  /** The rows below the header, parsed as they are asked for. */
  body: Iterable<GridRow>;
}

export interface TableLimits {
  maxRows: number;
  maxBytes: number;
}
