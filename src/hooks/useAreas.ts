import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersContext';
import { type Area, listAreas, listPrefectures, type Prefecture } from '../services/generated';
import type { Position } from '../utils/distance';
import { isCompletePostalCode } from '../utils/postalCode';
import { normalizeDigits } from '../utils/text';

export function usePrefectures(): UseQueryResult<Prefecture[]> {
  return useQuery({
    queryKey: ['prefectures'],
    queryFn: async ({ signal }) => (await listPrefectures({ signal })).items,
    meta: { persist: 'always' },
  });
}

export function usePrefectureAreas(prefectureCode: string): UseQueryResult<Area[]> {
  return useQuery({
    queryKey: ['areas', prefectureCode],
    queryFn: async ({ signal }) => (await listAreas({ query: { prefectureCode }, signal })).items,
  });
}

export type AreaLookup = { source: 'location' } | { source: 'postalCode'; postalCode: string };

export interface AreaMatches {
  areas: Area[];
  /** Null for a postal code, and when the location is denied or unavailable. */
  devicePosition: Position | null;
}

export function useAreaLookup(): UseMutationResult<AreaMatches, Error, AreaLookup> {
  const { locationProvider } = useAdapters();

  async function findByLocation(): Promise<AreaMatches> {
    const devicePosition = await locationProvider.getCurrentPosition();
    const areas = devicePosition ? (await listAreas({ query: devicePosition })).items : [];
    return { areas, devicePosition };
  }

  return useMutation({
    mutationFn: (lookup) =>
      lookup.source === 'location' ? findByLocation() : findByPostalCode(lookup.postalCode),
  });
}

async function findByPostalCode(text: string): Promise<AreaMatches> {
  const query = { postalCode: normalizeDigits(text) };
  const areas = isCompletePostalCode(text) ? (await listAreas({ query })).items : [];
  return { areas, devicePosition: null };
}
