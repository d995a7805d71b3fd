import { MINUTE_MS } from '@mohar/domain/india/dates';
import { useEffect, useState } from 'react';

/** The device's time, read again at each interval. */
export function useNow(intervalMs: number = MINUTE_MS): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
