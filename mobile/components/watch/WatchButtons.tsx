import type { Watch } from '@mohar/domain/watch/contract';
import { canRenew, standingOf } from '@mohar/domain/watch/term';
import type { ReactNode } from 'react';
import { Button } from '@/components/common';
import { useRenewWatch } from '@/hooks/useWatches';
import { navigate } from '@/lib/navigation/navigate';
import { say } from '@mohar/domain/wording/phrase';

export function RenewWatchButton({ watch, onlyWhenDue }: { watch: Watch; onlyWhenDue?: boolean }): ReactNode {
  const renew = useRenewWatch(watch);
  const isDue = standingOf(watch, watch.today) !== 'active';
  if (!canRenew(watch, watch.today) || (onlyWhenDue && !isDue)) return null;
  return (
    <Button
      label={say('watch.renew')}
      aria-label={say('watch.renewNamed', { subject: watch.subject })}
      variant={isDue ? 'accent' : 'text'}
      compact
      onPress={renew}
    />
  );
}

export function LogAlertButton({ watch }: { watch: Watch }): ReactNode {
  if (!watch.active) return null;
  return (
    <Button
      label={say('alerts.log')}
      icon="flag-outline"
      aria-label={say('alerts.logNamed', { subject: watch.subject })}
      variant="outlined"
      compact
      onPress={() => navigate('LogAlert', { watchId: watch.id })}
    />
  );
}
