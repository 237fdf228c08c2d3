import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isRefusal } from '../services/apiError';
import {
  deleteVehicle,
  listVehicles,
  saveVehicle,
  type Vehicle,
  type VehicleInput,
} from '../services/generated';
import { queryClient } from '../services/queryClient';
import { useUser } from '../stores/sessionStore';
import { useAccountQueryKey } from './useAccountQueryKey';

/** Lists the user's vehicles, earliest due date first. It stays idle for a guest. */
export function useVehicles(): UseQueryResult<Vehicle[]> {
  const user = useUser();

  return useQuery({
    queryKey: useAccountQueryKey('vehicles'),
    queryFn: user ? async ({ signal }) => (await listVehicles({ signal })).items : skipToken,
    meta: { persist: 'always' },
  });
}

/** Returns a function that replaces or removes one cached vehicle, then refetches the list. */
function useVehicleListUpdate(): (vehicleId: string, replacement?: Vehicle) => void {
  const queryKey = useAccountQueryKey('vehicles');

  return (vehicleId, replacement) => {
    queryClient.setQueryData<Vehicle[]>(queryKey, (vehicles) =>
      vehicles
        ?.filter(({ id }) => id !== vehicleId)
        .concat(replacement ?? [])
        .sort((first, second) => first.inspectionDue.localeCompare(second.inspectionDue)),
    );
    void queryClient.invalidateQueries({ queryKey });
  };
}

export function useSaveVehicle(vehicleId: string): UseMutationResult<Vehicle, Error, VehicleInput> {
  const updateList = useVehicleListUpdate();

  return useMutation({
    mutationFn: (body) => saveVehicle({ path: { id: vehicleId }, body }),
    onSuccess: (vehicle) => updateList(vehicle.id, vehicle),
  });
}

export function useDeleteVehicle(vehicleId: string): UseMutationResult<void, Error, void> {
  const updateList = useVehicleListUpdate();

  return useMutation({
    mutationFn: () =>
      deleteVehicle({ path: { id: vehicleId } }).catch((error) => {
        // Another phone, or an attempt that timed out, has already deleted it.
        if (!isRefusal(error, 'not_found')) throw error;
      }),
    onSuccess: () => updateList(vehicleId),
  });
}
