import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Button, NavyCard, Row, Stack } from '@/components/common';
import { radius, space } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles } from '@/hooks/useTheme';
import { navigate } from '@/lib/navigation/navigate';

const STEPS = [
  { title: 'Choose a package', hint: 'The price includes government fees.' },
  { title: 'Tell us the details', hint: 'Your draft is saved as you type.' },
  { title: 'An expert files it', hint: 'Follow each step here, and ask anything.' },
];

export function FirstFiling(): ReactNode {
  const styles = useStyles();
  const { isWide } = useResponsive();
  return (
    <NavyCard style={styles.card}>
      <AppText variant="title" color="onHeader" heading>
        Start your first filing
      </AppText>
      {STEPS.map(({ title, hint }, index) => (
        <Row key={title}>
          <View style={styles.number}>
            <AppText variant="strong" color="onHeader" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
          <Stack gap="xxs" grow>
            <AppText variant="strong" color="onHeader">
              {title}
            </AppText>
            <AppText variant="caption" color="onHeaderMuted">
              {hint}
            </AppText>
          </Stack>
        </Row>
      ))}
      <Button
        label="File a trademark"
        variant="accent"
        compact={isWide}
        onPress={() => navigate('Packages', { service: 'trademark' })}
      />
    </NavyCard>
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
