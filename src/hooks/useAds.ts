import { useQuery } from '@tanstack/react-query';

import { type AdPlacement, type AdSlot, listAds } from '../services/generated';

/** Keeps the same ad while the user scrolls and refines a search. */
const AD_STALE_TIME_MS = 10 * 60_000;

/** Returns undefined while loading, after a failure, and when `placement` has no ad. */
export function useAd(placement: AdPlacement): AdSlot | undefined {
  const { data } = useQuery({
    queryKey: ['ads', placement],
    queryFn: ({ signal }) => listAds({ query: { placement }, signal }),
    staleTime: AD_STALE_TIME_MS,
  });

  return data?.items[0];
}
