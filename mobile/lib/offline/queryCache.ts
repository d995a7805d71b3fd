import type { User } from '@mohar/domain/accounts/fields';
import { DAY_MS } from '@mohar/domain/india/dates';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { isWithdrawn } from '../api/errors';
import { accessKey, currentSession } from '../api/session';
import { eraseFileCopies } from '../files/deviceFiles';
import { contractFingerprint } from './contractFingerprint';
import { eraseAccountRows } from './database';
import { recordStore } from './records';

const KEPT_FOR_MS = 90 * DAY_MS;
/** Every kept page is fetched again, one after another, when its list next opens. */
const KEPT_PAGES = 5;

const cache = recordStore<string>('cache');

function firstPagesOnly(data: Partial<InfiniteData<unknown>> | null): unknown {
  return data?.pages && data.pageParams
    ? { pages: data.pages.slice(0, KEPT_PAGES), pageParams: data.pageParams.slice(0, KEPT_PAGES) }
    : data;
}

export interface DeviceCache {
  options: Omit<PersistQueryClientOptions, 'queryClient'>;
  /** Lets it save, until the returned function is called or the session ends. */
  open: () => () => void;
}

export function deviceCacheFor(user: User): DeviceCache {
  let isOpen = false;

  function open(): () => void {
    isOpen = true;
    const stopWatching = currentSession.subscribe(() => {
      if (accessKey() === accessKey(user)) return;
      isOpen = false;
      // A revoked device keeps the account's unsent work, but nothing that came from the server.
      void eraseAccountRows(user.id, ['cache']);
      eraseFileCopies();
    });
    return () => {
      isOpen = false;
      stopWatching();
    };
  }

  const options: DeviceCache['options'] = {
    persister: createAsyncStoragePersister({
      key: 'queries',
      throttleTime: 300,
      storage: {
        getItem: cache.get,
        removeItem: cache.remove,
        // A throttled save can come after its account has left.
        setItem: async (key, json) => isOpen && cache.put(key, json),
      },
    }),
    maxAge: KEPT_FOR_MS,
    buster: contractFingerprint(),
    dehydrateOptions: {
      serializeData: firstPagesOnly,
      // The default drops a query whose refetch failed, which offline is every one of them.
      shouldDehydrateQuery: ({ state, meta }) =>
        meta?.persist === true &&
        state.data !== undefined &&
        !isWithdrawn(state.error) &&
        Date.now() - state.dataUpdatedAt < KEPT_FOR_MS,
    },
  };

  return { options, open };
}
