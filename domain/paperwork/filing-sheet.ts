import { RIGHTS } from '../rights/rights';
import type { FilingSheet } from './contract';
import type { Filing } from './filing';

export function filingSheetOf(filing: Filing): FilingSheet {
  return RIGHTS[filing.intake.type].application.filingSheet(filing);
}
