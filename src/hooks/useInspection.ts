import { useNow } from '../contexts/ClockContext';
import type { Vehicle } from '../services/generated';
import { getInspectionStatus, type InspectionStatus } from '../utils/inspectionStatus';
import { toJapanDate } from '../utils/japanTime';
import { useOpenSearch } from './useOpenSearch';

interface Inspection extends InspectionStatus {
  openShopSearch(): void;
}

/** Returns today's inspection status of `vehicle`, and the action that leads to inspection shops. */
export function useInspection(vehicle: Vehicle): Inspection {
  const openSearch = useOpenSearch();

  return {
    ...getInspectionStatus(vehicle, toJapanDate(useNow())),
    openShopSearch: () => openSearch({ segment: 'shops', shopJob: { purpose: 'inspection' } }),
  };
}
