import { isOrganisation, type KnownOwner } from '@mohar/domain/intake/owner';
import type { TrademarkIntake } from '@mohar/domain/intake/trademark';
import { BLANK, type Panel, type PdfContent } from '../../pdf/blocks';

export type Wording = Pick<PdfContent, 'title' | 'subtitle' | 'head' | 'blocks'>;

export function ownerSignature(title: string, { ownerName, applicantType, signatory }: KnownOwner): Panel {
  if (!isOrganisation(applicantType)) return { title, lines: [ownerName] };
  return { title, lines: [signatory ?? `Name and post: ${BLANK}`, `For ${ownerName}`] };
}

export function describeMark({ logoDocumentId, markText, niceClass }: TrademarkIntake): string {
  return `the ${logoDocumentId ? 'device' : 'word'} mark “${markText}” in class ${niceClass}`;
}
