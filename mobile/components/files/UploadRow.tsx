import { formatSize } from '@mohar/domain/files/sizes';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, IconButton, ProgressBar, Row, Stack } from '@/components/common';
import { isRefusal, messageOf } from '@/lib/api/errors';
import type { Upload } from '@/lib/files/uploadQueue';
import { FileIcon } from './FileIcon';

interface Props {
  upload: Omit<Upload, 'id'>;
  /** Why it has not started. */
  waiting?: string;
}

// Sending the same file again cannot get past these.
const FINAL_REFUSALS = ['file_too_large', 'wrong_file_kind', 'empty_file', 'file_gone'];

export function UploadRow({ upload: { file, progress, error, cancel, retry }, waiting }: Props): ReactNode {
  const canRetry = Boolean(error) && !FINAL_REFUSALS.some((code) => isRefusal(error, code));
  const sent =
    progress === 1
      ? say('uploads.saving')
      : say('uploads.progress', {
          percent: Math.floor((progress ?? 0) * 100),
          size: formatSize(file.sizeBytes),
        });
  return (
    <Row gap="xs">
      <Row grow>
        <FileIcon mime={file.mime} />
        <Stack gap="xxs" grow>
          <AppText variant="strong" numberOfLines={1}>
            {file.name}
          </AppText>
          {error ? (
            <AppText role="alert" variant="caption" color="danger">
              {messageOf(error)}
            </AppText>
          ) : (
            <>
              {progress !== null && (
                <ProgressBar label={say('uploads.underWay', { name: file.name })} value={progress} />
              )}
              <AppText variant="caption">
                {progress === null ? (waiting ?? say('uploads.waiting')) : sent}
              </AppText>
            </>
          )}
        </Stack>
      </Row>
      <Row gap="xs">
        {canRetry && (
          <Button
            label={say('common.retry')}
            aria-label={say('uploads.retry', { name: file.name })}
            variant="text"
            onPress={retry}
          />
        )}
        <IconButton icon="close" label={say('uploads.cancel', { name: file.name })} onPress={cancel} />
      </Row>
    </Row>
  );
}
