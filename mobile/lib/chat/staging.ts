import type { VaultDocument } from '@mohar/domain/documents/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { FileFacts } from '../files/pickedFile';
import { createUploadQueue, type UploadQueue } from '../files/uploadQueue';
import { createStore, type Store } from '../store';

/** A message being written. It outlives its screen, so that a file still on its way is there on return. */
interface Staging {
  text: Store<string | null>;
  attachment: Store<VaultDocument | null>;
  /** A picked file, until its upload ends. */
  awaited: Store<FileFacts | null>;
  uploads: UploadQueue;
}

// Each sign-in has a client of its own, so nothing passes from one account to the next.
const bySignIn = new WeakMap<QueryClient, Record<string, Staging>>();

export function stagingFor(client: QueryClient, threadId: string): Staging {
  const threads = bySignIn.get(client) ?? {};
  bySignIn.set(client, threads);
  return (threads[threadId] ??= {
    text: createStore<string | null>(null),
    attachment: createStore<VaultDocument | null>(null),
    awaited: createStore<FileFacts | null>(null),
    uploads: createUploadQueue(),
  });
}
