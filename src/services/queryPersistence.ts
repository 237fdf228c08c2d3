import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import {
  type PersistQueryClientOptions,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import type { Unsubscribe } from '../adapters/types';
import { ACCOUNT_SCOPE, queryClient } from './queryClient';

type StoredQuery = DehydratedState['queries'][number];

/** Raise it when a cached response changes shape. The cache is then fetched again. */
const CACHE_FORMAT_VERSION = '1';
// Android's AsyncStorage cannot read a value above 2 MB, so the stored cache is bounded.
const MAX_RECENT_QUERIES_PER_KIND = 5;
const MAX_STORED_PAGE_COUNT = 2;

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function getQueryKind({ queryKey }: StoredQuery): unknown {
  return queryKey[0] === ACCOUNT_SCOPE ? queryKey[1] : queryKey[0];
}

/** Stores the last good data as a success, also when the latest refetch failed. */
function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const storedData = isPaged(data)
    ? {
        pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: storedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function selectStoredQueries(queries: StoredQuery[]): StoredQuery[] {
  const recentCountByKind = new Map<unknown, number>();
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      if (query.meta?.persist === 'always') return true;
      const recentCount = (recentCountByKind.get(getQueryKind(query)) ?? 0) + 1;
      recentCountByKind.set(getQueryKind(query), recentCount);
      return recentCount <= MAX_RECENT_QUERIES_PER_KIND;
    })
    .map(trimQuery);
}

function createCacheOptions(): PersistQueryClientOptions {
  return {
    queryClient,
    buster: CACHE_FORMAT_VERSION,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'machipit.queryCache',
      serialize: (cache) =>
        JSON.stringify({
          ...cache,
          clientState: { mutations: [], queries: selectStoredQueries(cache.clientState.queries) },
        }),
    }),
  };
}

export function restoreQueryCache(): Promise<void> {
  return persistQueryClientRestore({ ...createCacheOptions(), maxAge: Infinity });
}

export function persistQueryCacheChanges(): Unsubscribe {
  return persistQueryClientSubscribe({
    ...createCacheOptions(),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.persist !== undefined && query.state.data !== undefined,
    },
  });
}
