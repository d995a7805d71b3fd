import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Accordion, Card } from '@/components/common';
import { space } from '@/constants/layout';

/** A card of what few people need, kept to its title until it is asked for. */
export function Fold(props: ComponentProps<typeof Accordion>): ReactNode {
  return (
    <Card flush style={styles.card}>
      <Accordion {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
