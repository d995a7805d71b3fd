import type { Brand } from '@mohar/domain/brands/contract';
import { answersToFill } from '@mohar/domain/brands/fill-classes';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, SectionCard, Stack } from '@/components/common';
import { useStartPurchase } from '@/hooks/useStartPurchase';

export function BrandGaps({ brand }: { brand: Brand }): ReactNode {
  const startPurchase = useStartPurchase();
  const { gaps, name } = brand;
  const fill = (): Promise<void> =>
    startPurchase({
      offer: { grants: 'filing', variant: 'mark' },
      isBrand: true,
      intake: answersToFill(brand),
      title: name,
    });
  return (
    <SectionCard
      icon="shield-half-outline"
      tone="amber"
      title={say('brands.gaps')}
      hint={say('brands.gaps.hint')}
    >
      {gaps.length === 0 && <AppText color="body">{say('brands.gaps.none')}</AppText>}
      {gaps.map(({ form, niceClass, reason }) => (
        <Stack key={`${form} ${niceClass}`} gap="xxs">
          <AppText variant="strong">{say('brands.mark', { form, niceClass })}</AppText>
          <AppText variant="caption">{reason}</AppText>
        </Stack>
      ))}
      <Button
        label={say('brands.gaps.fill', { count: gaps.length })}
        variant={gaps.length > 0 ? 'primary' : 'outlined'}
        onPress={fill}
      />
    </SectionCard>
  );
}
