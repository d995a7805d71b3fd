import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Button, NavyCard, Row, Stack } from '@/components/common';
import { radius, space } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles } from '@/hooks/useTheme';
import { navigate } from '@/lib/navigation/navigate';

const STEPS = ['package', 'details', 'filing'] as const;

export function FirstFiling(): ReactNode {
  const styles = useStyles();
  const { isWide } = useResponsive();
  return (
    <>
      <NavyCard style={styles.card}>
        <AppText variant="title" color="onHeader" heading>
          {say('home.first')}
        </AppText>
        {STEPS.map((step, index) => (
          <Row key={step}>
            <View style={styles.number}>
              <AppText variant="strong" color="onHeader" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </AppText>
            </View>
            <Stack gap="xxs" grow>
              <AppText variant="strong" color="onHeader">
                {say(`home.first.${step}`)}
              </AppText>
              <AppText variant="caption" color="onHeaderMuted">
                {say(`home.first.${step}.hint`)}
              </AppText>
            </Stack>
          </Row>
        ))}
        <Button
          label={say('home.first.start')}
          variant="accent"
          compact={isWide}
          onPress={() => navigate('Packages', { service: 'trademark' })}
        />
      </NavyCard>
      <Button label={say('guide.unsure')} variant="outlined" onPress={() => navigate('Guide')} />
      <Button
        label={say('tracking.add.prompt')}
        variant="outlined"
        onPress={() => navigate('TrackApplication')}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: 20, gap: space.lg },
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.headerControl,
  },
}));
