import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { removeOldestQuery, type PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { cachedFor } from '../device/storageKeys';
import type { Storage } from '../Services';
import { CACHE_FORMAT, LONGEST_VALUE } from '../sync/chunks';

/** The first part of the key of every query that is kept across restarts. */
export const HISTORY = 'history';

export interface QueryCache {
  client: QueryClient;
  persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>;
}

/** One user's reads of what is not synced. It holds nothing that must not be lost. */
export function createQueryCache(storage: Storage, userId: string): QueryCache {
  const persister = createAsyncStoragePersister({
    storage,
    key: `${cachedFor(userId)}queries`,
    retry: removeOldestQuery,
    serialize(client) {
      const text = JSON.stringify(client);
      // Android would write an oversized value and then fail to read it.
      if (text.length > LONGEST_VALUE) throw new RangeError('The reads are too large to store');
      return text;
    },
  });
  return {
    // Only an answer from the server says that there is signal, so a read is always tried.
    client: new QueryClient({
      defaultOptions: { queries: { gcTime: Infinity, networkMode: 'always', retry: false } },
    }),
    persistOptions: {
      persister,
      maxAge: Infinity,
      buster: String(CACHE_FORMAT),
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }) => queryKey[0] === HISTORY && state.data !== undefined,
      },
    },
  };
}
