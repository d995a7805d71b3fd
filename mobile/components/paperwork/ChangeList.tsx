import type { Change } from '@mohar/domain/paperwork/amendments';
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
function compareWords({ from, to }: Change): Record<'Was' | 'Now', Stretch[]> {
  const parts = diffArrays(from?.split(/(\s+)/) ?? [], to?.split(/(\s+)/) ?? []);
  const without = (side: 'added' | 'removed'): Stretch[] =>
    parts
      .filter((part) => !part[side])
      .map(({ value, added, removed }) => ({ text: value.join(''), isChanged: added || removed }));
  return { Was: without('added'), Now: without('removed') };
}

function Version({ when, stretches }: { when: 'Was' | 'Now'; stretches: Stretch[] }): ReactNode {
  const tone = when === 'Was' ? 'red' : 'green';
  const { tint } = useTheme().tones[tone];
  return (
    <Row align="flex-start" gap="sm" style={[styles.version, { backgroundColor: tint }]}>
      <AppText variant="strong" tone={tone} style={styles.when}>
        {when}
      </AppText>
      <AppText grow color={stretches.length > 0 ? 'text' : 'body'}>
        {stretches.length === 0 && 'None'}
        {stretches.map(({ text, isChanged }, index) =>
          isChanged ? (
            <AppText key={index} tone={tone} weight="semibold" style={when === 'Was' && styles.struck}>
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
    const versions = compareWords(change);
    return (
      <Stack key={change.label} role="group" aria-label={`Change to ${change.label}`} gap="xs">
        <AppText variant="overline">{change.label}</AppText>
        <Version when="Was" stretches={versions.Was} />
        <Version when="Now" stretches={versions.Now} />
      </Stack>
    );
  });
}

const styles = StyleSheet.create({
  version: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.control },
  when: { minWidth: 36, flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
