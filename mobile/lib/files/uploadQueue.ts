import { say } from '@mohar/domain/wording/phrase';
import { toast } from '@/lib/toast';
import { onReconnect } from '../api/connectivity';
import { OfflineError } from '../api/errors';
import { storageKey } from '../api/session';
import { newId } from '../newId';
import { createStore, type Store } from '../store';
import { beginWork } from '../unfinishedWork';
import type { FileFacts } from './pickedFile';
import type { UploadOptions } from './uploadFile';

export interface Upload {
  id: string;
  file: FileFacts;
  /** From 0 to 1, or null while it waits its turn. */
  progress: number | null;
  error: unknown;
  cancel: () => void;
  retry: () => void;
}

type Send = (controls: Required<Pick<UploadOptions, 'onProgress' | 'signal'>>) => Promise<void>;

export interface UploadQueue extends Store<Upload[]> {
  add: (file: FileFacts, send: Send) => void;
}

/** A network that always cuts a large file must not be sent it for ever. */
const MAX_RESUMPTIONS = 3;

/** Sends files one at a time, and goes on when the user leaves the screen. A finished upload leaves the list. */
export function createUploadQueue(): UploadQueue {
  const uploads = createStore<Upload[]>([]);
  let lastTurn = Promise.resolve();
  let watchers = 0;

  function add(file: FileFacts, send: Send): void {
    const id = newId();
    const accountId = storageKey();
    const stop = new AbortController();
    const endWork = beginWork();
    const change = (changes: Partial<Upload>): void =>
      uploads.set(uploads.get().map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
    let resumptions = 0;
    const stopResuming = onReconnect(() => {
      const wasCutOff = uploads.get().find((upload) => upload.id === id)?.error instanceof OfflineError;
      if (wasCutOff && resumptions++ < MAX_RESUMPTIONS) retry();
    });

    function leave(): void {
      stopResuming();
      endWork();
      uploads.set(uploads.get().filter((upload) => upload.id !== id));
    }

    function cancel(): void {
      stop.abort();
      leave();
    }

    async function run(): Promise<void> {
      // A file that was still waiting at sign-out must not go to the next account's vault.
      if (stop.signal.aborted || storageKey() !== accountId) return leave();
      change({ progress: 0 });
      try {
        await send({ signal: stop.signal, onProgress: (progress) => change({ progress }) });
        leave();
      } catch (error) {
        change({ error });
        if (watchers === 0 && !stop.signal.aborted)
          toast.error(error, say('uploads.failed', { name: file.name }));
      }
    }

    function retry(): void {
      change({ progress: null, error: null });
      lastTurn = lastTurn.then(run);
    }

    uploads.set([...uploads.get(), { id, file, progress: null, error: null, cancel, retry }]);
    retry();
  }

  function subscribe(listener: () => void): () => void {
    const unsubscribe = uploads.subscribe(listener);
    watchers += 1;
    return () => {
      watchers -= 1;
      unsubscribe();
    };
  }

  return { ...uploads, subscribe, add };
}
