import { type InfiniteData, QueryClient, type QueryKey } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query on the phone: `always`, or `recent` for the latest few of its kind. */
      persist?: 'always' | 'recent';
    };
  }
}

export const STALE_TIME_MS = 30_000;
const UNUSED_QUERY_LIFETIME_MS = 24 * 60 * 60_000;

/** The first element of every query key whose data depends on who is signed in. */
export const ACCOUNT_SCOPE = 'account';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, staleTime: STALE_TIME_MS, gcTime: UNUSED_QUERY_LIFETIME_MS },
    // By default a mutation waits while offline and is sent later. Nothing may be sent silently.
    mutations: { retry: false, networkMode: 'always' },
  },
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Options that every cursor-paged `useInfiniteQuery` spreads. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <ListPage extends Page<unknown>>(lastPage: ListPage) => lastPage.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Looks for the item `id` in every cached paged list under `queryKey`. */
export function findCachedListItem<Item extends { id: string }>(
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => flattenPages(data))
    .find((item) => item.id === id);
}
