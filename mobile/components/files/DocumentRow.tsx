import type { VaultDocument } from '@mohar/domain/documents/contract';
import { formatSize } from '@mohar/domain/files/sizes';
import { formatInstant } from '@mohar/domain/india/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, SplitRow, Touchable } from '@/components/common';
import { space } from '@/constants/layout';
import { navigate } from '@/lib/navigation/navigate';
import { FileIcon } from './FileIcon';

interface Props {
  document: VaultDocument;
  /** In place of its size and date. */
  hint?: string;
  /** Replaces the chevron. It may hold buttons of its own. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

function sizeAndDay({ sizeBytes, uploadedAt }: VaultDocument): string {
  return `${formatSize(sizeBytes)} · ${formatInstant(uploadedAt, 'D MMM YYYY')}`;
}

export function DocumentRow({ document, hint, trailing, onPress }: Props): ReactNode {
  return (
    <SplitRow gap="xs" end={trailing}>
      <Touchable
        onPress={onPress ?? (() => navigate('Document', { documentId: document.id }))}
        style={styles.main}
      >
        <FileIcon mime={document.mime} />
        <View style={styles.words}>
          <AppText variant="strong" numberOfLines={2}>
            {document.name}
          </AppText>
          <AppText variant="caption">{hint ?? sizeAndDay(document)}</AppText>
        </View>
        {!trailing && <Icon name="chevron-forward" size={18} />}
      </Touchable>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
