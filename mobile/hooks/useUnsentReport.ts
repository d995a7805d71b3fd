import type { InputOf } from '@mohar/domain/contract/endpoint';
import type { copiesApi } from '@mohar/domain/copies/contract';
import type { VaultDocument } from '@mohar/domain/documents/contract';
import { useEffect, useState } from 'react';
import type { TypedValues } from '@/lib/form/appForm';
import { recordStore } from '@/lib/offline/records';
import { toast } from '@/lib/toast';

interface Begun {
  values: TypedValues<InputOf<typeof copiesApi.report>['body']>;
  files: VaultDocument[];
}

export interface UnsentReport {
  /** What the device held when the form opened. Undefined until that has been read. */
  begun: Begun | null | undefined;
  keep: (begun: Begun) => void;
  forget: () => Promise<void>;
  startAgain: () => Promise<void>;
}

const store = recordStore<Begun>('forms');

/** Keeps a report of a copy on the device until it is sent, apart for each record that it is made from. */
export function useUnsentReport(originId: string = 'any'): UnsentReport {
  const id = `${originId}:copy`;
  const [begun, setBegun] = useState<Begun | null>();
  useEffect(() => {
    store.get(id).then(setBegun, () => setBegun(null));
  }, [id]);
  return {
    begun,
    keep: (typed) => void store.put(id, typed).catch(toast.error),
    forget: () => store.remove(id),
    startAgain: () => store.remove(id).then(() => setBegun(null)),
  };
}
