import { MAX_EVIDENCE } from '@mohar/domain/copies/contract';
import type { VaultDocument } from '@mohar/domain/documents/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { IconButton, Stack } from '@/components/common';
import { DocumentRow, UploadCard } from '@/components/files';
import { FieldFrame, useField } from '@/components/form';
import { type FileChoice, isKept } from '@/lib/files/pickedFile';
import type { UploadQueue } from '@/lib/files/uploadQueue';
import { type Store, useStore } from '@/lib/store';
import type { ReportForm } from './reportForm';

interface Props {
  form: ReportForm;
  queue: UploadQueue;
  gathered: Store<VaultDocument[]>;
}

export function ScreenshotsField({ form, queue, gathered }: Props): ReactNode {
  const { onChange, error, anchor } = useField(form, 'documentIds');
  const files = useStore(gathered);
  const label = say('copies.evidence.field');
  const allBut = (file: VaultDocument): VaultDocument[] => gathered.get().filter(({ id }) => id !== file.id);

  function keep(kept: VaultDocument[]): void {
    gathered.set(kept);
    onChange(kept.map(({ id }) => id));
  }

  function add(file: FileChoice | null): void {
    if (file && !isKept(file)) keep([...allBut(file), file]);
  }

  return (
    <FieldFrame label={label} error={error} anchor={anchor}>
      <Stack gap="sm">
        {files.map((file) => (
          <DocumentRow
            key={file.id}
            document={file}
            trailing={
              <IconButton
                icon="close"
                label={say('copies.evidence.drop', { name: file.name })}
                onPress={() => keep(allBut(file))}
              />
            }
          />
        ))}
        {files.length < MAX_EVIDENCE && (
          <UploadCard
            multiple
            label={label}
            hint={say('copies.evidence.add')}
            folder="evidence"
            compact={files.length > 0}
            queue={queue}
            error={error}
            value={null}
            onChange={add}
          />
        )}
      </Stack>
    </FieldFrame>
  );
}
