import { VAULT_QUOTA_BYTES } from '@mohar/domain/documents/limits';
import { formatSize } from '@mohar/domain/files/sizes';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { AppText, Button, ProgressBar, SplitRow, Stack } from '@/components/common';
import { useResponsive } from '@/hooks/useResponsive';

const NEARLY_FULL = 0.9;

export function StorageSummary({
  usedBytes,
  onUpload,
}: {
  usedBytes?: number;
  onUpload: () => void;
}): ReactNode {
  const takesDrops = useResponsive().isDesktop && Platform.OS === 'web';
  const share = (usedBytes ?? 0) / VAULT_QUOTA_BYTES;
  const quota = formatSize(VAULT_QUOTA_BYTES);
  return (
    <Stack>
      <SplitRow
        end={
          <Button
            label={say('vault.upload')}
            icon="cloud-upload-outline"
            variant="accent"
            compact
            onPress={onUpload}
          />
        }
      >
        <Stack gap="xxs" grow>
          <AppText variant="caption" color={share < NEARLY_FULL ? 'muted' : 'danger'}>
            {share < NEARLY_FULL ? say('vault.storage') : say('vault.storage.low')}
          </AppText>
          <AppText variant="heading">
            {usedBytes === undefined
              ? say('vault.storage.upTo', { quota })
              : say('vault.storage.share', { used: formatSize(usedBytes), quota })}
          </AppText>
        </Stack>
        {takesDrops && <AppText variant="caption">{say('vault.dropOr')}</AppText>}
      </SplitRow>
      <ProgressBar
        label={say('vault.storage.used')}
        value={share}
        tone={share < NEARLY_FULL ? 'orange' : 'red'}
      />
    </Stack>
  );
}
