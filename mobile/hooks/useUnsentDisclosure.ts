import type { Disclosure } from '@mohar/domain/drafting/disclosure';
import { useEffect, useState } from 'react';
import { recordStore } from '@/lib/offline/records';
import { toast } from '@/lib/toast';

const store = recordStore<Disclosure>('forms');

export interface UnsentDisclosure {
  /** Only the answers that were changed on this device. Undefined until they have been read. */
  edits: Disclosure | undefined;
  edit: (change: (edits: Disclosure) => Disclosure) => void;
  forget: () => Promise<void>;
}

export function useUnsentDisclosure(matterId: string): UnsentDisclosure {
  const [edits, setEdits] = useState<Disclosure>();
  useEffect(() => {
    store.get(matterId).then((kept) => setEdits(kept ?? {}), toast.error);
  }, [matterId]);
  useEffect(() => {
    if (edits && Object.keys(edits).length > 0) store.put(matterId, edits).catch(toast.error);
  }, [matterId, edits]);
  return {
    edits,
    edit: (change) => setEdits((former = {}) => ({ ...former, ...change(former) })),
    forget: () => store.remove(matterId),
  };
}
