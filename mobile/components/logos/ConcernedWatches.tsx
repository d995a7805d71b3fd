import type { ConcernedWatch } from '@mohar/domain/journal/logos-contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, ListRow, QueryState, Row, Stack, StatusChip } from '@/components/common';
import { DocumentImage } from '@/components/files';
import { radius } from '@/constants/layout';
import { useConcernedWatches } from '@/hooks/useLogos';

interface Props {
  entryId: string;
  onAlert: (watch: ConcernedWatch) => void;
}

export function ConcernedWatches({ entryId, onAlert }: Props): ReactNode {
  const watches = useConcernedWatches(entryId);
  return (
    <Stack gap="xs">
      <AppText variant="overline" heading>
        Your clients’ marks in the same class
      </AppText>
      <QueryState query={watches}>
        {() =>
          watches.items.map((watch) => (
            <Row key={watch.id}>
              {watch.logoDocumentId ? (
                <DocumentImage
                  documentId={watch.logoDocumentId}
                  label={`Logo of ${watch.subject}`}
                  style={styles.logo}
                />
              ) : null}
              <Stack grow>
                <ListRow
                  title={watch.subject}
                  hint={watch.clientName}
                  trailing={
                    watch.isAlerted ? (
                      <StatusChip label="Alerted" tone="green" icon="checkmark" />
                    ) : (
                      <Button
                        label="Alert"
                        aria-label={`Alert the owner of ${watch.subject}`}
                        icon="notifications-outline"
                        variant="outlined"
                        compact
                        onPress={() => onAlert(watch)}
                      />
                    )
                  }
                />
              </Stack>
            </Row>
          ))
        }
      </QueryState>
      {watches.hasMore && (
        <Button label="Show more" variant="text" loading={watches.isLoadingMore} onPress={watches.loadMore} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ logo: { width: 56, height: 56, borderRadius: radius.control } });
