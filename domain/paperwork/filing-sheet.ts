import type { FilingSheet } from './contract';
import type { Filing } from './filing';
import { copyrightSheet } from './sheets/copyright';
import { patentSheet } from './sheets/patent';
import { trademarkSheet } from './sheets/trademark';

/** The values that the office's form asks for, in its order and its words. */
export function filingSheetOf({ intake, ...rest }: Filing): FilingSheet {
  switch (intake.type) {
    case 'trademark':
      return trademarkSheet({ ...rest, intake });
    case 'copyright':
      return copyrightSheet({ ...rest, intake });
    case 'patent':
      return patentSheet({ ...rest, intake });
  }
}
