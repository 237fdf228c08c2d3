import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useController } from 'react-hook-form';

import { useLocale } from '../../hooks/useLocale';
import { useVehicles } from '../../hooks/useVehicles';
import type { Vehicle } from '../../services/generated';
import { radii } from '../../theme';
import type { BookingForm } from '../../utils/bookingForm';
import { Button } from '../Button';
import { FieldError } from '../form/Field';
import { Column } from '../Layout';
import { QueryContent } from '../QueryContent';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { VehicleTiles } from './VehicleTiles';

export function VehicleField({ form }: { form: BookingForm }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const vehiclesQuery = useVehicles();
  const { field, fieldState } = useController({ control: form.control, name: 'vehicleId' });
  const { value: selectedId, onChange } = field;
  const addVehicle = (): void => navigation.navigate('VehicleEditor');
  // Unlike onChange, setValue does not count as unsaved input.
  useAutomaticSelection(vehiclesQuery.data, selectedId, (vehicleId) =>
    form.setValue('vehicleId', vehicleId, { shouldValidate: fieldState.invalid }),
  );

  return (
    <Column gap="xs">
      <QueryContent
        isInline
        query={vehiclesQuery}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={56} radius={radii.field} />
          </Skeleton>
        }
      >
        {(vehicles) =>
          vehicles.length > 0 ? (
            <VehicleTiles
              vehicles={vehicles}
              selectedId={selectedId}
              onSelect={onChange}
              onAdd={addVehicle}
            />
          ) : (
            <Button
              variant="outline"
              icon="add"
              label={t('bookings.request.addVehicle')}
              onPress={addVehicle}
            />
          )
        }
      </QueryContent>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

/** Selects a newly added vehicle or the only one, and clears the selection of a deleted vehicle. */
function useAutomaticSelection(
  vehicles: Vehicle[] | undefined,
  selectedId: string,
  onSelect: (vehicleId: string) => void,
): void {
  const previousVehicles = useRef(vehicles);
  const updateSelection = useEffectEvent((current: Vehicle[], previous: Vehicle[]) => {
    const added = current.find(({ id }) => !previous.some((vehicle) => vehicle.id === id));
    const kept = current.find(({ id }) => id === selectedId || current.length === 1);
    const nextId = (added ?? kept)?.id ?? '';
    if (nextId !== selectedId) onSelect(nextId);
  });

  useEffect(() => {
    if (vehicles) updateSelection(vehicles, previousVehicles.current ?? vehicles);
    previousVehicles.current = vehicles;
  }, [vehicles]);
}
