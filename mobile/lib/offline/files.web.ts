import { storageKey } from '../api/session';
import type { fileStore as phoneFileStore } from './files';

// In a browser SQLite takes many seconds over a large file, and every draft's save would wait behind it.

function storeName(accountId: string): string {
  return `mohar.files.${accountId}`;
}

async function openStore(): Promise<Cache | undefined> {
  const accountId = storageKey();
  return accountId ? caches.open(storeName(accountId)) : undefined;
}

export const fileStore: typeof phoneFileStore = {
  async put(id, bytes) {
    await (await openStore())?.put(`/${id}`, new Response(bytes as Uint8Array<ArrayBuffer>));
  },
  async get(id) {
    const stored = await (await openStore())?.match(`/${id}`);
    return stored ? new Uint8Array(await stored.arrayBuffer()) : null;
  },
  async remove(id) {
    await (await openStore())?.delete(`/${id}`);
  },
  async eraseAccount(accountId) {
    for (const name of await caches.keys())
      if (name.startsWith(storeName(accountId))) await caches.delete(name);
  },
};
