import { formatRupees } from '@mohar/domain/india/money';
import type { ReactNode } from 'react';
import { AppText, Button, SplitRow, Stack } from '@/components/common';
import { useCatalogue } from '@/hooks/useCatalogue';
import type { Draft } from '@/lib/drafts/drafts';
import { navigate } from '@/lib/navigation/navigate';

export function ChosenPackage({ draft }: { draft: Draft }): ReactNode {
  const offer = useCatalogue().data?.find(({ id }) => id === draft.packageId);
  return (
    <SplitRow
      minWidth={140}
      end={
        <Button
          label="Change"
          aria-label="Change package"
          variant="outlined"
          compact
          onPress={() => navigate('Packages', { service: draft.service, draftId: draft.id })}
        />
      }
    >
      <Stack gap="xxs" grow>
        <AppText variant="strong">{draft.packageName}</AppText>
        {offer && (
          <AppText variant="caption">{`${formatRupees(offer.priceInr)}, government fees included`}</AppText>
        )}
      </Stack>
    </SplitRow>
  );
}
