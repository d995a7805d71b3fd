import { formatSize } from '../files/sizes';
import { counted } from '../wording/counted';
import { isSampled, MAX_PORTFOLIO_BYTES, MAX_PORTFOLIO_ROWS, type RowOutcome, SAMPLE_ROWS } from './contract';

export const PORTFOLIO_LIMITS = `CSV or XLSX, up to ${counted(MAX_PORTFOLIO_ROWS, 'row')} and ${formatSize(MAX_PORTFOLIO_BYTES)}`;

export const PORTFOLIO_GUIDE = [
  { label: 'Title, Type and Number', value: 'The type is trademark, patent or copyright' },
  { label: 'Class', value: 'For a trademark. List several as 9, 35' },
  { label: 'Filing date, Registration date and Expiry date', value: 'Day first, such as 05/03/2021' },
  { label: 'Patent fees paid until', value: 'For a patent only' },
];

/** Each follows a count. */
export const OUTCOME_LABELS: Record<RowOutcome, string> = {
  faulty: 'to fix',
  doubtful: 'to check',
  ready: 'ready',
  known: 'already added',
  unregistered: 'not registered',
};

const OUTCOME_HEADINGS: Record<RowOutcome, string> = {
  faulty: 'Left out until fixed',
  doubtful: 'Will be added, but worth checking',
  ready: 'Ready to add',
  known: 'Already added',
  unregistered: 'Not registered, so left out',
};

export function outcomeHeading(outcome: RowOutcome, count: number): string {
  const heading = OUTCOME_HEADINGS[outcome];
  return isSampled(outcome) && count > SAMPLE_ROWS ? `${heading}: the first ${SAMPLE_ROWS}` : heading;
}
