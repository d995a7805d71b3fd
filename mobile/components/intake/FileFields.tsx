import type { FileKind } from '@mohar/domain/files/file-kinds';
import { MAX_DRAWINGS } from '@mohar/domain/intake/patent';
import type { ReactNode } from 'react';
import { LoadingState, Notice } from '@/components/common';
import { UploadCard } from '@/components/files';
import { FieldFrame, useField } from '@/components/form';
import { useApiQuery } from '@/hooks/useApi';
import { isWithdrawn } from '@/lib/api/errors';
import { fileIdOf, type IntakeSectionProps, replaceFile } from '@/lib/intake/intakeForm';
import { useStore } from '@/lib/store';
import { documentsService } from '@/services/documentsApi';

const DRAWING_KINDS: readonly FileKind[] = ['pdf', 'jpg', 'png'];

interface CardProps extends IntakeSectionProps {
  label: string;
  /** What the empty card says. */
  prompt: string;
  kinds?: readonly FileKind[];
  error?: string;
  compact?: boolean;
}

function FileCard({
  form,
  files,
  fileId,
  prompt,
  ...card
}: CardProps & { fileId: string | null }): ReactNode {
  const chosen = useStore(files.chosen).find((file) => fileIdOf(file) === fileId);
  // An intake copied from a matter names its files by id alone.
  const isUnknown = fileId !== null && !chosen;
  const stored = useApiQuery(
    documentsService.get,
    { params: { documentId: fileId ?? '' } },
    { enabled: isUnknown },
  );
  const isGone = isWithdrawn(stored.error);

  if (isUnknown && (isGone || !stored.data)) {
    if (!stored.error) return <LoadingState />;
    return (
      <Notice
        tone={isGone ? 'amber' : 'blue'}
        message={isGone ? 'This file is no longer in the vault.' : 'A file from the vault is attached.'}
        action={{ label: 'Choose another', onPress: () => replaceFile({ form, files }, fileId, null) }}
      />
    );
  }
  return (
    <UploadCard
      {...card}
      hint={prompt}
      folder="applications"
      threadId={files.threadId}
      keepOffline={!files.threadId}
      value={chosen ?? stored.data ?? null}
      onChange={(next) => replaceFile({ form, files }, fileId, next)}
    />
  );
}

interface FileFieldProps extends CardProps {
  name: 'logoDocumentId' | 'workDocumentId';
  hint: string;
  optional?: boolean;
}

export function FileField({ name, hint, optional, ...card }: FileFieldProps): ReactNode {
  const { value, error, anchor } = useField(card.form, name);
  return (
    <FieldFrame label={card.label} hint={hint} optional={optional} error={error} anchor={anchor}>
      <FileCard {...card} error={error} fileId={typeof value === 'string' ? value : null} />
    </FieldFrame>
  );
}

export function DrawingsField(section: IntakeSectionProps): ReactNode {
  const { value, error, anchor } = useField(section.form, 'drawingDocumentIds');
  const slots = [...((value ?? []) as string[]), null].slice(0, MAX_DRAWINGS);
  return (
    <FieldFrame
      label="Drawings"
      hint="Sketches and photos are enough to start"
      optional
      error={error}
      anchor={anchor}
    >
      {slots.map((fileId, index) => (
        <FileCard
          {...section}
          key={fileId ?? 'new'}
          fileId={fileId}
          label={`Drawing ${index + 1}`}
          kinds={DRAWING_KINDS}
          prompt={index === 0 ? 'Add a drawing' : 'Add another drawing'}
          compact={index > 0}
        />
      ))}
    </FieldFrame>
  );
}
