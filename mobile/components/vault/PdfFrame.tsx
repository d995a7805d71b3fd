import type { VaultDocument } from '@mohar/domain/documents/contract';
import type { ReactNode } from 'react';

/** Phones open a PDF in the system's viewer. */
export const SHOWS_PDF_IN_PAGE: boolean = false;

export function PdfFrame(_props: { document: VaultDocument }): ReactNode {
  return null;
}
