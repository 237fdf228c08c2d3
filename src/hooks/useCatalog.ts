import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { type CatalogMake, getCatalog } from '../services/generated';

export function useCatalog(): UseQueryResult<CatalogMake[]> {
  return useQuery({
    queryKey: ['catalog'],
    queryFn: async ({ signal }) => (await getCatalog({ signal })).makes,
    staleTime: millisecondsInDay,
    meta: { persist: 'always' },
  });
}
