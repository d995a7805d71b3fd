import type { Step } from '@mohar/domain/matters/steps';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/common';
import { radius } from '@/constants/layout';
import { makeStyles } from '@/hooks/useTheme';

export function StepSegments({ steps }: { steps: Step[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs">
      {steps.map(({ milestone, state }) => (
        <View
          key={milestone}
          style={[styles.segment, state === 'done' && styles.done, state === 'current' && styles.current]}
        />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  segment: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colors.divider },
  done: { backgroundColor: colors.link },
  current: { backgroundColor: colors.accentBright },
}));
