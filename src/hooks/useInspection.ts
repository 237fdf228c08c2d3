import type { Vehicle } from '../services/generated';
import { getInspectionStatus, type InspectionStatus } from '../utils/inspectionStatus';
import { useOpenSearch } from './useOpenSearch';
import { useToday } from './useToday';

interface Inspection extends InspectionStatus {
  openShopSearch(): void;
}

/** Returns today's inspection status of `vehicle`, and the action that leads to inspection shops. */
export function useInspection(vehicle: Vehicle): Inspection {
  const openSearch = useOpenSearch();

  return {
    ...getInspectionStatus(vehicle, useToday()),
    openShopSearch: () => openSearch({ segment: 'shops', shopJob: { purpose: 'inspection' } }),
  };
}
