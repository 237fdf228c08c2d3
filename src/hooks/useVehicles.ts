import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  deleteVehicle,
  listVehicles,
  saveVehicle,
  type Vehicle,
  type VehicleInput,
} from '../services/generated';
import { ignoreRefusal } from '../services/ignoreRefusal';
import { ACCOUNT_SCOPE, queryClient } from '../services/queryClient';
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

/** Returns a function that replaces or removes one cached vehicle. */
function useVehicleListUpdate(): (vehicleId: string, replacement?: Vehicle) => void {
  const queryKey = useAccountQueryKey('vehicles');

  return (vehicleId, replacement) => {
    queryClient.setQueryData<Vehicle[]>(queryKey, (vehicles) =>
      vehicles
        ?.filter(({ id }) => id !== vehicleId)
        .concat(replacement ?? [])
        .sort((first, second) => first.inspectionDue.localeCompare(second.inspectionDue)),
    );
  };
}

/** Runs after a failure too, because a request that timed out may still have been applied. */
function invalidateVehicles(): void {
  void queryClient.invalidateQueries({ queryKey: [ACCOUNT_SCOPE, 'vehicles'] });
}

export function useSaveVehicle(vehicleId: string): UseMutationResult<Vehicle, Error, VehicleInput> {
  const updateList = useVehicleListUpdate();

  return useMutation({
    mutationFn: (body) => saveVehicle({ path: { id: vehicleId }, body }),
    onSuccess: (vehicle) => updateList(vehicle.id, vehicle),
    onSettled: invalidateVehicles,
  });
}

export function useDeleteVehicle(vehicleId: string): UseMutationResult<void, Error, void> {
  const updateList = useVehicleListUpdate();

  return useMutation({
    mutationFn: () => ignoreRefusal(deleteVehicle({ path: { id: vehicleId } }), 'not_found'),
    onSuccess: () => updateList(vehicleId),
    onSettled: invalidateVehicles,
  });
}
