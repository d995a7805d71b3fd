import { isOrganisation, type KnownOwner } from '@mohar/domain/intake/owner';
import { BLANK, type Panel, type PdfContent } from '../../pdf/blocks';

export type Wording = Pick<PdfContent, 'title' | 'subtitle' | 'head' | 'isBare' | 'blocks'>;

export function ownerSignature(title: string, { ownerName, applicantType, signatory }: KnownOwner): Panel {
  if (!isOrganisation(applicantType)) return { title, lines: [ownerName] };
  return { title, lines: [signatory ?? `Name and post: ${BLANK}`, `For ${ownerName}`] };
}
