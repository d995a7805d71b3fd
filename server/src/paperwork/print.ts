import { notFound } from '@mohar/domain/contract/refusal';
import { titleOf } from '@mohar/domain/intake/intake';
import type { Filing } from '@mohar/domain/paperwork/filing';
import type { Printout } from '@mohar/domain/paperwork/papers';
import { findMatterFor } from '../matters/find-matter';
import { renderPdf } from '../pdf/render-pdf';
import type { Work } from '../platform/work';
import { findFiling } from './find-filing';
import { affidavit } from './printouts/affidavit';
import { authorisation } from './printouts/authorisation';
import { filingSheet } from './printouts/filing-sheet';
import { noObjection } from './printouts/no-objection';
import type { Wording } from './printouts/wording';

/** Each gives null for a filing that has no use for it. */
const WORDINGS: Record<Printout, (filing: Filing) => Wording | null> = {
  authorisation,
  affidavit,
  no_objection: noObjection,
  filing_sheet: filingSheet,
};

function wordingOf(filing: Filing, printout: Printout): Wording {
  const wording = WORDINGS[printout](filing);
  if (!wording) throw notFound('paper');
  return wording;
}

/** Refuses unless this user may have the printout and it can be made. */
export async function requirePrintout(
  work: Work,
  userId: string,
  { matterId, printout }: { matterId: string; printout: Printout },
  officeAddress: string,
): Promise<void> {
  const matter = await findMatterFor(work, userId, matterId);
  if (printout === 'filing_sheet' && userId !== matter.expertId) throw notFound('paper');
  wordingOf(await findFiling(work, matterId, officeAddress), printout);
}

/** Made afresh each time, so that it follows amendments and a change of expert. */
export function print(filing: Filing, printout: Printout, now: Date): Promise<Buffer> {
  const wording = wordingOf(filing, printout);
  return renderPdf({ ...wording, footer: `${wording.title}: ${titleOf(filing.intake)}`, createdAt: now });
}
