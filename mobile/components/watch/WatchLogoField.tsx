import { IMAGE_KINDS } from '@mohar/domain/files/file-kinds';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { QueryState } from '@/components/common';
import { UploadCard } from '@/components/files';
import { type AppForm, FieldFrame, type FieldName, useField } from '@/components/form';
import { useLogoDocument } from '@/hooks/useLogos';
import { type FileChoice, isKept } from '@/lib/files/pickedFile';

export function WatchLogoField<Values extends { logoDocumentId?: string | null }>({
  form,
}: {
  form: AppForm<Values>;
}): ReactNode {
  const { value, onChange, error, anchor } = useField(form, 'logoDocumentId' as FieldName<Values>);
  const documentId = typeof value === 'string' ? value : '';
  const document = useLogoDocument(documentId);
  const label = say('logos.field.label');
  const card = (logo: FileChoice | null): ReactNode => (
    <UploadCard
      compact
      label={label}
      hint={say('logos.field.prompt')}
      kinds={IMAGE_KINDS}
      folder="applications"
      error={error}
      value={logo}
      onChange={(next) => onChange(next && !isKept(next) ? next.id : null)}
    />
  );
  return (
    <FieldFrame label={label} hint={say('logos.field.watchHint')} optional error={error} anchor={anchor}>
      {documentId ? <QueryState query={document}>{card}</QueryState> : card(null)}
    </FieldFrame>
  );
}
