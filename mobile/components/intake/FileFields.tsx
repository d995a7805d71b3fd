import type { FileKind } from '@mohar/domain/files/file-kinds';
import { MAX_DRAWINGS } from '@mohar/domain/intake/patent';
import type { AnswerName } from '@mohar/domain/rights/definition';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { LoadingState, Notice } from '@/components/common';
import { UploadCard } from '@/components/files';
import { FieldFrame, useField } from '@/components/form';
import { useApiQuery } from '@/hooks/useApi';
import { isWithdrawn } from '@/lib/api/errors';
import { isKept } from '@/lib/files/pickedFile';
import { fileIdOf, type IntakeSectionProps, replaceFile } from '@/lib/intake/intakeForm';
import { useStore } from '@/lib/store';
import { documentsService } from '@/services/documentsApi';

const DRAWING_KINDS: readonly FileKind[] = ['pdf', 'jpg', 'png'];

interface CardProps extends IntakeSectionProps {
  name: AnswerName;
  label: string;
  /** What the empty card says. */
  prompt: string;
  kinds?: readonly FileKind[];
  error?: string;
  compact?: boolean;
  figure?: ReactNode;
  /** Shown once the file is in the vault. */
  below?: (documentId: string) => ReactNode;
}

function FileCard({
  form,
  files,
  name,
  fileId,
  prompt,
  below,
  ...card
}: CardProps & { fileId: string | null }): ReactNode {
  const chosen = useStore(files.chosen).find((file) => fileIdOf(file) === fileId);
  // An intake copied from a matter names its files by id alone.
  const isUnknown = fileId !== null && !chosen;
  const isUploaded = fileId !== null && !(chosen && isKept(chosen));
  const stored = useApiQuery(
    documentsService.get,
    { params: { documentId: fileId ?? '' } },
    { enabled: isUploaded, staleTime: 0 },
  );
  const isGone = isWithdrawn(stored.error);

  if (isGone || (isUnknown && !stored.data)) {
    if (!stored.error) return <LoadingState />;
    const gone = chosen ? say('checkout.fileGone', { name: chosen.name }) : say('intake.file.gone');
    return (
      <Notice
        tone={isGone ? 'amber' : 'blue'}
        message={isGone ? gone : say('intake.file.attached')}
        action={{
          label: say('intake.file.another'),
          onPress: () => replaceFile({ form, files }, name, fileId, null),
        }}
      />
    );
  }
  return (
    <>
      <UploadCard
        {...card}
        hint={prompt}
        folder="applications"
        threadId={files.threadId}
        keepOffline={!files.threadId}
        value={chosen ?? stored.data ?? null}
        onChange={(next) => replaceFile({ form, files }, name, fileId, next)}
      />
      {isUploaded && below?.(fileId)}
    </>
  );
}

interface FileFieldProps extends CardProps {
  hint?: string;
  optional?: boolean;
}

export function FileField({ hint, optional, ...card }: FileFieldProps): ReactNode {
  const { value, error, anchor } = useField(card.form, card.name);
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
      label={say('patent.files')}
      hint={say('intake.drawings.hint')}
      optional
      error={error}
      anchor={anchor}
    >
      {slots.map((fileId, index) => (
        <FileCard
          {...section}
          key={fileId ?? 'new'}
          name="drawingDocumentIds"
          fileId={fileId}
          label={say('intake.drawing', { number: index + 1 })}
          kinds={DRAWING_KINDS}
          prompt={index === 0 ? say('intake.drawing.add') : say('intake.drawing.another')}
          compact={index > 0}
        />
      ))}
    </FieldFrame>
  );
}
