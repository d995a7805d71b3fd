import { VAULT_QUOTA_BYTES } from '@mohar/domain/documents/limits';
import { formatSize } from '@mohar/domain/files/sizes';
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
        minWidth={140}
        end={
          <Button label="Upload" icon="cloud-upload-outline" variant="accent" compact onPress={onUpload} />
        }
      >
        <Stack gap="xxs" grow>
          <AppText variant="caption" color={share < NEARLY_FULL ? 'muted' : 'danger'}>
            {share < NEARLY_FULL ? 'Storage' : 'Running out of room'}
          </AppText>
          <AppText variant="heading">
            {usedBytes === undefined ? `Up to ${quota}` : `${formatSize(usedBytes)} of ${quota}`}
          </AppText>
        </Stack>
        {takesDrops && <AppText variant="caption">Drop files on this page, or</AppText>}
      </SplitRow>
      <ProgressBar label="Storage used" value={share} tone={share < NEARLY_FULL ? 'orange' : 'red'} />
    </Stack>
  );
}
