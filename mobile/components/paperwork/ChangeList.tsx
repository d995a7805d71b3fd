import type { Change } from '@mohar/domain/paperwork/amendments';
import { say, word, type Words } from '@mohar/domain/wording/phrase';
import { diffArrays } from 'diff/lib/diff/array.js';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Row, Stack } from '@/components/common';
import { radius, space } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface Stretch {
  text: string;
  isChanged: boolean;
}

/** Split at spaces only, since the library's own word splitter takes Indian scripts apart letter by letter. */
function compareWords({ from, to }: Change): Record<'was' | 'now', Stretch[]> {
  const split = (value: Words | null): string[] => (value ? word(value).split(/(\s+)/) : []);
  const parts = diffArrays(split(from), split(to));
  const without = (side: 'added' | 'removed'): Stretch[] =>
    parts
      .filter((part) => !part[side])
      .map(({ value, added, removed }) => ({ text: value.join(''), isChanged: added || removed }));
  return { was: without('added'), now: without('removed') };
}

function Version({ when, stretches }: { when: 'was' | 'now'; stretches: Stretch[] }): ReactNode {
  const tone = when === 'was' ? 'red' : 'green';
  const { tint } = useTheme().tones[tone];
  return (
    <Row align="flex-start" gap="sm" style={[styles.version, { backgroundColor: tint }]}>
      <AppText variant="strong" tone={tone} style={styles.when}>
        {say(`paperwork.change.${when}`)}
      </AppText>
      <AppText grow color={stretches.length > 0 ? 'text' : 'body'}>
        {stretches.length === 0 && say('intake.none')}
        {stretches.map(({ text, isChanged }, index) =>
          isChanged ? (
            <AppText key={index} tone={tone} weight="semibold" style={when === 'was' && styles.struck}>
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
    </Row>
  );
}

export function ChangeList({ changes }: { changes: Change[] }): ReactNode {
  return changes.map((change) => {
    const label = word(change.label);
    const versions = compareWords(change);
    return (
      <Stack key={label} role="group" aria-label={say('paperwork.change', { label })} gap="xs">
        <AppText variant="overline">{label}</AppText>
        <Version when="was" stretches={versions.was} />
        <Version when="now" stretches={versions.now} />
      </Stack>
    );
  });
}

const styles = StyleSheet.create({
  version: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.control },
  when: { minWidth: 36, flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
