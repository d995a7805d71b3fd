import { dayInIndia } from '../india/dates';
import { phrase, type Phrase, say } from '../wording/phrase';
import {
  isSampled,
  type PastImport,
  type ReportFormat,
  type RowOutcome,
  type RowPlace,
  SAMPLE_ROWS,
} from './contract';

export function outcomeHeading(outcome: RowOutcome, count: number): string {
  return isSampled(outcome) && count > SAMPLE_ROWS
    ? say('portfolio.sampledHeading', {
        heading: phrase('portfolio.heading', { outcome }),
        count: SAMPLE_ROWS,
      })
    : say('portfolio.heading', { outcome });
}

export function describePlace({ line, sheet }: RowPlace): Phrase {
  return sheet ? phrase('portfolio.lineOfSheet', { line, sheet }) : phrase('portfolio.line', { line });
}

export function reportFileName(format: ReportFormat): string {
  return `${say('portfolio.report')}.${format}`;
}

export function describeImport({ total, added, updated, waiting, importedAt }: PastImport): string {
  const summary = say('portfolio.imports.summary', { added, updated, day: dayInIndia(importedAt) });
  const count = total - added - updated - waiting;
  return count > 0 ? `${summary}\n${say('portfolio.imports.leftOut', { count })}` : summary;
}
