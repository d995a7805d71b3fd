import type { Watch } from '@mohar/domain/watch/contract';
import { canRenew, standingOf } from '@mohar/domain/watch/term';
import type { ReactNode } from 'react';
import { Button } from '@/components/common';
import { useRenewWatch } from '@/hooks/useWatches';
import { navigate } from '@/lib/navigation/navigate';

export function RenewWatchButton({ watch, onlyWhenDue }: { watch: Watch; onlyWhenDue?: boolean }): ReactNode {
  const renew = useRenewWatch(watch);
  const isDue = standingOf(watch, watch.today) !== 'active';
  if (!canRenew(watch, watch.today) || (onlyWhenDue && !isDue)) return null;
  return (
    <Button
      label="Renew"
      icon="refresh"
      aria-label={`Renew the watch on ${watch.subject}`}
      variant={isDue ? 'accent' : 'outlined'}
      compact
      onPress={renew}
    />
  );
}

export function LogAlertButton({ watch }: { watch: Watch }): ReactNode {
  if (!watch.active) return null;
  return (
    <Button
      label="Log an alert"
      icon="flag-outline"
      aria-label={`Log an alert on ${watch.subject}`}
      variant="outlined"
      compact
      onPress={() => navigate('LogAlert', { watchId: watch.id })}
    />
  );
}
