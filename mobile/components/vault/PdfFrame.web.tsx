import type { VaultDocument } from '@mohar/domain/documents/contract';
import type { ReactNode } from 'react';
import { QueryState } from '@/components/common';
import { radius } from '@/constants/layout';
import { useDocumentUrl } from '@/hooks/useDocuments';

export const SHOWS_PDF_IN_PAGE = navigator.pdfViewerEnabled;

export function PdfFrame({ document }: { document: VaultDocument }): ReactNode {
  const link = useDocumentUrl(document.id);
  return (
    <QueryState query={link}>
      {(url) => <iframe title={document.name} src={`${url}#view=FitH&navpanes=0`} style={FRAME} />}
    </QueryState>
  );
}

const FRAME = { width: '100%', height: 'max(420px, 100vh - 260px)', border: 0, borderRadius: radius.control };
