import { hasWording, toggleWording } from '@mohar/domain/classes/filing-wording';
import type { ReactNode } from 'react';
import { AppText, Icon, Row, Stack, Touchable } from '@/components/common';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { makeStyles, useTheme } from '@/hooks/useTheme';

interface Props {
  wordings: readonly string[];
  description: string;
  onChange: (description: string) => void;
}

export function WordingChips({ wordings, description, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  if (wordings.length === 0) return null;
  return (
    <Stack gap="sm">
      <AppText variant="caption">Tap to add filing wording to your description</AppText>
      <Row wrap gap="sm">
        {/* By the alphabet, so that a chip stays put when adding it changes their ranks. */}
        {[...wordings].sort().map((wording) => {
          const added = hasWording(description, wording);
          const ink = added ? 'onPrimary' : 'link';
          return (
            <Touchable
              key={wording}
              role="checkbox"
              aria-checked={added}
              aria-label={wording}
              onPress={() => onChange(toggleWording(description, wording))}
              style={[styles.chip, added && styles.added]}
            >
              <Icon name={added ? 'checkmark' : 'add'} size={18} color={colors[ink]} />
              <AppText variant="label" color={ink}>
                {wording}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
  added: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
