import type { Area, Highlight } from '@mohar/domain/inbox/finding';
import { toLatinDigits } from '@mohar/domain/india/digits';

/** A run of words with no wide gap in it. */
export interface Cell extends Area {
  text: string;
  /** For a scan: how sure each character is, from 0 to 1. */
  chances?: number[];
}

export interface PaperPage {
  number: number;
  /** Top to bottom, each from left to right. */
  rows: Cell[][];
}

export interface PlacedCell extends Cell {
  page: number;
  row: number;
  /** Where it starts in the paper's text. */
  start: number;
  neighbours: PlacedCell[];
}

/** A stretch of the paper's text, with what it stands for. */
export interface Found<Value> {
  value: Value;
  start: number;
  end: number;
}

const LEAST_DIGIT_CHANCE = 0.75;
const LOOK_BACK = 240;
const ROWS_UP_TO_HEADING = 3;

/** Keeps the length, so that each character keeps its chance and its place. */
function tidy(text: string): string {
  return toLatinDigits(text)
    .replace(/[\u00ad\u2010-\u2015\u2212]/g, '-')
    .replace(/[\s\p{Cc}]/gu, ' ');
}

function foldLookalikes(letters: string): string {
  return letters.replaceAll('l', 'i').replaceAll('rn', 'm');
}

/** Latin letters and digits alone, since scans lose spaces and marks, and Hindi comes out broken. */
export function gist(text: string): string {
  return foldLookalikes(
    text
      .toLowerCase()
      .replace(/(?<=[a-z])0(?!\d)/g, 'o')
      .replace(/(?<=[a-z])1(?=[a-z])/g, 'i')
      .replace(/[^a-z\d]/g, ''),
  );
}

/** Ways to say one thing, as a pattern for a gist. Spaces in them are only for the eye. */
export function cue(...wordings: string[]): RegExp {
  return new RegExp(foldLookalikes(wordings.join('|').replaceAll(' ', '')));
}

/** A cue that must come just before a value. */
export function label(...wordings: string[]): RegExp {
  return cue(`(?:${wordings.join('|')})$`);
}

/** Pages as one text, with a tab between cells and a line for each row. */
export class PaperText {
  readonly text: string = '';
  readonly rows: PlacedCell[][] = [];
  private readonly cellOfCharacter: PlacedCell[] = [];

  constructor(readonly pages: PaperPage[]) {
    for (const { number: page, rows } of pages) {
      for (const [row, cells] of rows.entries()) {
        const neighbours: PlacedCell[] = [];
        for (const cell of cells) {
          const placed = { ...cell, text: tidy(cell.text), page, row, start: this.text.length, neighbours };
          neighbours.push(placed);
          this.text += placed.text + (neighbours.length < cells.length ? '\t' : '\n');
          while (this.cellOfCharacter.length < this.text.length) this.cellOfCharacter.push(placed);
        }
        this.rows.push(neighbours);
      }
    }
  }

  cellOf({ start }: { start: number }): PlacedCell {
    return this.cellOfCharacter[start] as PlacedCell;
  }

  findAll(pattern: RegExp): Found<RegExpExecArray>[] {
    return [...this.text.matchAll(pattern)].map((value) => ({
      value,
      start: value.index,
      end: value.index + value[0].length,
    }));
  }

  /** The first group of the first of these patterns that matches, as one line. */
  capture(...patterns: RegExp[]): Found<string> | undefined {
    const match = patterns.map((pattern) => pattern.exec(this.text)).find(Boolean);
    if (!match?.[1]) return undefined;
    const start = match.index + match[0].lastIndexOf(match[1]);
    return { value: match[1].replace(/\s+/g, ' ').trim(), start, end: start + match[1].length };
  }

  before({ start }: { start: number }): string {
    return this.text.slice(Math.max(0, start - LOOK_BACK), start);
  }

  after({ end }: { end: number }, length: number = 40): string {
    return this.text.slice(end, end + length);
  }

  /** For a value that has a cell to itself: the cells over it, nearest last, where a table has its heading. */
  above(found: Found<unknown>): string[] {
    const cell = this.cellOf(found);
    if (found.start > cell.start || cell.neighbours.length < 2) return [];
    const at = this.rows.indexOf(cell.neighbours);
    return this.rows
      .slice(at - Math.min(cell.row, ROWS_UP_TO_HEADING), at)
      .flatMap((row) => row.find((other) => overlap(cell, other) > 0 && other.text.length < 40)?.text ?? []);
  }

  isLegible(found: Found<unknown>): boolean {
    return [...this.text.slice(found.start, found.end).matchAll(/\d/g)].every(({ index }) => {
      const at = found.start + index;
      const { chances, start } = this.cellOf({ start: at });
      return (chances?.[at - start] ?? 1) >= LEAST_DIGIT_CHANCE;
    });
  }

  highlights(...founds: (Found<unknown> | undefined)[]): Highlight[] {
    return founds
      .filter((found) => found !== undefined)
      .flatMap(({ start, end }) =>
        [...new Set(this.cellOfCharacter.slice(start, end))].map((cell) => {
          const { page, row, text, left, top, width, height } = cell;
          const from = Math.max(0, start - cell.start);
          const words = text.slice(from, end - cell.start);
          const each = width / text.length;
          return {
            page,
            row,
            words,
            area: { left: left + from * each, top, width: words.length * each, height },
          };
        }),
      );
  }
}

/** How much of their widths two cells share. It is negative for the gap between them. */
export function overlap(a: Area, b: Area): number {
  return Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);
}

export function textOfRow(cells: Cell[]): string {
  return cells.map(({ text }) => text).join(' ');
}

/** From the best group that has any, the value on which its legible members agree. */
export function agreed<Value>(paper: PaperText, ...groups: Found<Value>[][]): Found<Value> | undefined {
  const legible = groups.find(({ length }) => length > 0)?.filter((found) => paper.isLegible(found)) ?? [];
  return new Set(legible.map(({ value }) => value)).size === 1 ? legible[0] : undefined;
}
