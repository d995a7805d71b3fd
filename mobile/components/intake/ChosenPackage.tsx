import { say } from '@mohar/domain/wording/phrase';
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
          label={say('common.change')}
          aria-label={say('intake.package.change')}
          variant="outlined"
          compact
          onPress={() => navigate('Packages', { service: draft.service, draftId: draft.id })}
        />
      }
    >
      <Stack gap="xxs" grow>
        <AppText variant="strong">{offer?.name ?? draft.packageName}</AppText>
        {offer && (
          <AppText variant="caption">{say('intake.package.price', { price: offer.priceInr })}</AppText>
        )}
      </Stack>
    </SplitRow>
  );
}
