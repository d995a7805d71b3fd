import { hasWording, toggleWording } from '@mohar/domain/classes/filing-wording';
import type { ReactNode } from 'react';
import { AppText, Icon, Row, Stack, Touchable } from '@/components/common';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { say } from '@mohar/domain/wording/phrase';
import { View } from 'react-native';
import type { ClassSuggestion } from '@mohar/domain/classes/contract';
import { currentLanguage } from '@mohar/domain/wording/current-language';

interface Props {
  wordings: readonly string[];
  sources: ClassSuggestion['wordingSources'];
  description: string;
  onChange: (description: string) => void;
}

export function WordingChips({ wordings, sources, description, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isForeign = currentLanguage() !== 'en';
  if (wordings.length === 0) return null;
  return (
    <Stack gap="sm">
      <AppText variant="caption">{say('classes.wording.tap')}</AppText>
      {isForeign && <AppText variant="caption">{say('classes.wording.isEnglish')}</AppText>}
      <Row wrap gap="sm">
        {/* By the alphabet, so that a chip stays put when adding it changes their ranks. */}
        {[...wordings].sort().map((wording) => {
          const added = hasWording(description, wording);
          const ink = added ? 'onPrimary' : 'link';
          const words = isForeign && sources.find((each) => each.wording === wording)?.words.join(', ');
          const source = words ? say('classes.wording.source', { words }) : null;
          return (
            <Touchable
              key={wording}
              role="checkbox"
              aria-checked={added}
              aria-label={[wording, source].filter(Boolean).join(', ')}
              onPress={() => onChange(toggleWording(description, wording))}
              style={[styles.chip, added && styles.added]}
            >
              <Icon name={added ? 'checkmark' : 'add'} size={18} color={colors[ink]} />
              <View style={styles.words}>
                <AppText variant="label" color={ink}>
                  {wording}
                </AppText>
                {source && (
                  <AppText variant="caption" color={ink}>
                    {source}
                  </AppText>
                )}
              </View>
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
  words: { flexShrink: 1, paddingVertical: space.xs },
  added: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
