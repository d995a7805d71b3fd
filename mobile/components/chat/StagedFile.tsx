import { formatSize } from '@mohar/domain/files/sizes';
import type { ReactNode } from 'react';
import { AppText, IconButton, Row, Stack } from '@/components/common';
import { FileIcon, UploadRow } from '@/components/files';
import type { ComposerState } from '@/hooks/useComposer';

/** The file that will go with the message being written. */
export function StagedFile({ composer }: { composer: ComposerState }): ReactNode {
  const { upload, attachment } = composer;
  if (upload) return <UploadRow upload={upload} />;
  if (!attachment) return null;
  return (
    <Row>
      <FileIcon mime={attachment.mime} />
      <Stack gap="xxs" grow>
        <AppText variant="strong" numberOfLines={1}>
          {attachment.name}
        </AppText>
        <AppText variant="caption">{`${formatSize(attachment.sizeBytes)} · Ready to send`}</AppText>
      </Stack>
      <IconButton
        icon="close"
        label={`Remove ${attachment.name}`}
        onPress={() => composer.attachDocument(null)}
      />
    </Row>
  );
}
