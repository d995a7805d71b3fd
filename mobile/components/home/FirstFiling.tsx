import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { AppText, Button, Row, Stack } from '@/components/common';
import { useResponsive } from '@/hooks/useResponsive';
import { navigate } from '@/lib/navigation/navigate';

export function FirstFiling(): ReactNode {
  const Buttons = useResponsive().isWide ? Row : Stack;
  return (
    <>
      <Stack gap="xs">
        <AppText variant="heading" weight="bold" color="link" heading>
          {say('home.first')}
        </AppText>
        <AppText color="body">{say('home.first.how')}</AppText>
      </Stack>
      <Buttons gap="xs">
        <Button
          label={say('screens.NameCheck')}
          icon="search"
          variant="accent"
          onPress={() => navigate('NameCheck')}
        />
        <Button label={say('guide.unsure')} variant="text" onPress={() => navigate('Guide')} />
      </Buttons>
    </>
  );
}
