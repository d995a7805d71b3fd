import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useResponsive } from '@/hooks/useResponsive';
import { Stack } from './Stack';

export function Columns({ main, side }: { main: ReactNode; side: ReactNode }): ReactNode {
  const { isDesktop } = useResponsive();
  return (
    <Stack gap="lg" style={isDesktop && styles.beside}>
      <Stack gap="lg" grow={isDesktop}>
        {main}
      </Stack>
      {side ? (
        <Stack gap="lg" style={isDesktop && styles.side}>
          {side}
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row' }, side: { width: '36%', minWidth: 300 } });
