import type { DataOf, ServerEvent } from '@mohar/domain/contract/socket';
import { useEffect, useEffectEvent } from 'react';
import { onSocketEvent } from '@/lib/api/socket';

export function useSocketEvent<E extends ServerEvent>(event: E, handler: (data: DataOf<E>) => void): void {
  const handle = useEffectEvent(handler);
  useEffect(() => onSocketEvent(event, (data) => handle(data)), [event]);
}
