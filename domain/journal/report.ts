import { counted } from '../wording/counted';
import { type JournalReport, type Remark, REMARK_KINDS, type RemarkKind, type Tallies } from './contract';

type Source = JournalReport['source'];
type Reading = Pick<JournalReport, 'source' | 'total' | 'entries' | 'remarks'>;

export const POSITION_NAMES: Record<Source, string> = { journal: 'page', csv: 'line' };

const REMARK_LABELS: Record<RemarkKind, string> = {
  continued: 'Later pages of an entry',
  corrigenda: 'Pages of corrigenda',
  other: 'Other pages',
  unread: 'Unread',
  doubtful: 'Entries to check',
};

function runsOf(ascending: number[]): string {
  const runs: { from: number; to: number }[] = [];
  for (const position of ascending) {
    const run = runs.at(-1);
    if (run?.to === position - 1) run.to = position;
    else runs.push({ from: position, to: position });
  }
  return runs.map(({ from, to }) => (from === to ? from : `${from}–${to}`)).join(', ');
}

/** The remarks must be in the file's order. */
export function tallyRemarks(remarks: Pick<Remark, 'kind' | 'position'>[]): Tallies {
  const tallies = REMARK_KINDS.map((kind) => {
    const positions = remarks.filter((remark) => remark.kind === kind).map(({ position }) => position);
    return [kind, { count: positions.length, positions: runsOf(positions) }];
  });
  return Object.fromEntries(tallies);
}

export function describeReading({ source, total, entries, remarks }: Reading): string {
  const unit = POSITION_NAMES[source];
  const kinds: readonly RemarkKind[] = source === 'journal' ? REMARK_KINDS : ['unread'];
  const lines = kinds.map((kind) => {
    const { count, positions } = remarks[kind];
    return `${REMARK_LABELS[kind]}: ${count}${positions && ` (${unit}${count === 1 ? '' : 's'} ${positions})`}`;
  });
  return [`Read ${counted(total ?? 0, unit)}`, `Entries: ${entries}`, ...lines].join('\n');
}

const NO_ENTRIES: Record<Source, string> = {
  journal:
    'No advertised application was found. Is this a part of the Trade Marks Journal that lists classes?',
  csv: 'No row of this file could be read.',
};

export function whyNothingWasRead({ source, entries, remarks }: Reading): string | null {
  return entries + remarks.corrigenda.count === 0 ? NO_ENTRIES[source] : null;
}
