import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@mohar/domain/india/dates';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { consultationsService } from '@/services/consultationsApi';
import { useApiQuery } from './useApi';

const TICK_MS = 2 * SECOND_MS;

/** The server's time, since a phone's clock can be hours out. Null until the server has answered. */
export function useServerNow(): Date | null {
  const isShown = useIsFocused();
  const { data, dataUpdatedAt } = useApiQuery(consultationsService.clock, undefined, {
    enabled: isShown,
    persist: false,
    refetchInterval: MINUTE_MS,
  });
  const [deviceNow, setDeviceNow] = useState(Date.now);

  useEffect(() => {
    if (!isShown) return;
    const ticker = setInterval(() => setDeviceNow(Date.now()), TICK_MS);
    return () => clearInterval(ticker);
  }, [isShown]);

  return data ? addMilliseconds(data.now, Math.max(0, deviceNow - dataUpdatedAt)) : null;
}
