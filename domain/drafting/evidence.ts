import { MB } from '../files/sizes';
import { startOfDayInIndia } from '../india/dates';
import { financialYearAt } from '../spending/financial-year';
import { type CaseFile, isDisputed } from './case-file';

const RECENT_YEARS = 5;
export const MAX_EVIDENCE_MB = 60;
export const MAX_EVIDENCE_BYTES = MAX_EVIDENCE_MB * MB;
export const EVIDENCE_FILE_NAMES = { use: 'Evidence of use.pdf', copy: 'Annexures.pdf' };

/** Starts the `paper` of a request for one year's proof. */
export const PROOF_OF_USE = 'use_in:';

/** The financial year of first use and the latest five. A proposed mark has only its use since filing, which counts in a dispute alone. */
export function yearsToProve(file: CaseFile): number[] {
  const { right, kind, mark, today } = file;
  if (right !== 'trademark' || kind === 'renewal' || kind === 'maintenance') return [];
  if (mark.isProposed && !isDisputed(file)) return [];
  const usedFrom = mark.isProposed ? mark.filedOn : mark.firstUsedOn;
  const latest = financialYearAt(startOfDayInIndia(today));
  const recent = Array.from({ length: RECENT_YEARS }, (_, at) => latest - RECENT_YEARS + 1 + at);
  if (!usedFrom) return recent;
  const first = financialYearAt(startOfDayInIndia(usedFrom));
  return [first, ...recent.filter((year) => year > first)];
}
