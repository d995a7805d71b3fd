import { useEffect, useState } from 'react';
import type { RecordStore } from '@/lib/offline/records';

/** The store's records, kept up to date. Undefined until they are first read. */
export function useRecords<Body>(store: RecordStore<Body>): Body[] | undefined {
  const [records, setRecords] = useState<Body[]>();
  useEffect(() => {
    const read = (): void => void store.list().then(setRecords);
    read();
    return store.subscribe(read);
  }, [store]);
  return records;
}
