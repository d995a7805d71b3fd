import type { brandsApi } from '@mohar/domain/brands/contract';
import { formatRupees } from '@mohar/domain/india/money';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, SplitRow, Stack } from '@/components/common';
import type { ApiQuery } from '@/hooks/useApi';
import { useOnline } from '@/hooks/useOnline';
import { messageOf } from '@/lib/api/errors';

interface Props {
  count: number;
  estimate: ApiQuery<typeof brandsApi.estimate>;
}

export function RunningTotal({ count, estimate: { data, error, isPlaceholderData } }: Props): ReactNode {
  const isOnline = useOnline();
  const priced = isOnline && count > 0 ? data : undefined;
  const obstacle = isOnline ? error && messageOf(error) : say('brands.total.offline');
  return (
    <Stack role="status">
      <SplitRow
        end={
          priced && (
            <AppText variant="heading" weight="bold" color={isPlaceholderData ? 'muted' : 'link'}>
              {formatRupees(priced.totalInr)}
            </AppText>
          )
        }
      >
        <Stack gap="xxs" grow>
          <AppText variant="strong">{say('brands.total', { count })}</AppText>
          {priced || obstacle ? (
            <AppText variant="caption">
              {priced ? say('checkout.packages.govFee', { govFee: priced.govFeeInr }) : obstacle}
            </AppText>
          ) : null}
        </Stack>
      </SplitRow>
    </Stack>
  );
}
