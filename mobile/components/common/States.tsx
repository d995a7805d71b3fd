import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { isWithdrawn, messageOf, OfflineError } from '@/lib/api/errors';
import { AppText } from './AppText';
import type { Action } from '@/lib/controls';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from '@/constants/icons';
import { IconSquare } from './IconSquare';
import { Notice } from './Notice';
import { Stack } from './Stack';
import { say } from '@mohar/domain/wording/phrase';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.state}>
      <IconSquare icon={icon} tone="grey" size={64} round />
      <Stack gap="xs" style={styles.words}>
        <AppText variant="heading" center>
          {title}
        </AppText>
        {message ? (
          <AppText color="muted" center>
            {message}
          </AppText>
        ) : null}
      </Stack>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

export function LoadingState({ label = say('shell.loading') }: { label?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack accessible role="progressbar" aria-label={label} style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.link} />
      <AppText variant="caption">{label}</AppText>
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => unknown }): ReactNode {
  const title = messageOf(error);
  const action = onRetry && { label: say('common.retry'), onPress: onRetry };
  if (error instanceof OfflineError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={title}
        message={say('offline.needsConnection')}
        action={action}
      />
    );
  }
  if (isWithdrawn(error)) {
    return <EmptyState icon="search-outline" title={title} message={say('shell.withdrawn')} />;
  }
  return <Notice tone="red" title={say('shell.failed')} message={title} action={action} />;
}

export interface QueryLike<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Cached data outlasts a failed refetch, unless the server says that it is no longer the user's. */
export function hasUsableData<Data>(query: QueryLike<Data>): query is QueryLike<Data> & { data: Data } {
  return query.data !== undefined && !isWithdrawn(query.error);
}

export function QueryState<Data>({
  query,
  children,
}: {
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (hasUsableData(query)) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={() => query.refetch()} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: space.xxl },
  words: { maxWidth: 400 },
  action: { alignSelf: 'center', minWidth: 0, paddingHorizontal: space.xl, marginTop: space.xs },
});
