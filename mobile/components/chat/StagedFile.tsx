import { formatSize } from '@mohar/domain/files/sizes';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, IconButton, Row, Stack } from '@/components/common';
import { FileIcon, UploadRow } from '@/components/files';
import type { ComposerState } from '@/hooks/useComposer';

/** The file that will go with the message being written. */
export function StagedFile({ composer }: { composer: ComposerState }): ReactNode {
  const { upload, file, fileProblem } = composer;
  if (upload) return <UploadRow upload={upload} />;
  if (!file) return null;
  return (
    <Row>
      <FileIcon mime={file.mime} />
      <Stack gap="xxs" grow>
        <AppText variant="strong" numberOfLines={1}>
          {file.name}
        </AppText>
        {fileProblem ? (
          <AppText variant="caption" color="danger" role="alert">
            {say(`composer.${fileProblem}`, { name: file.name })}
          </AppText>
        ) : (
          <AppText variant="caption">{say('chat.readyToSend', { size: formatSize(file.sizeBytes) })}</AppText>
        )}
      </Stack>
      <IconButton
        icon="close"
        label={say('files.remove', { name: file.name })}
        onPress={() => composer.attachDocument(null)}
      />
    </Row>
  );
}
