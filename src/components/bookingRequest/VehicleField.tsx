import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useLocale } from '../../hooks/useLocale';
import { useVehicles } from '../../hooks/useVehicles';
import type { Vehicle } from '../../services/generated';
import { radii } from '../../theme';
import type { BookingForm } from '../../utils/bookingForm';
import { suggestVehicle } from '../../utils/bookingRules';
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
  useAutomaticSelection(form, vehiclesQuery.data);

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

/** Applies `suggestVehicle` whenever the vehicles or the service change. */
function useAutomaticSelection(form: BookingForm, vehicles: Vehicle[] | undefined): void {
  const service = useWatch({ control: form.control, name: 'service' });
  const previousVehicles = useRef(vehicles);

  useEffect(() => {
    if (!vehicles) return;

    const selectedId = form.getValues('vehicleId');
    const vehicleId =
      suggestVehicle(vehicles, previousVehicles.current ?? vehicles, selectedId, service)?.id ?? '';
    previousVehicles.current = vehicles;
    if (vehicleId === selectedId) return;

    // Unlike onChange, setValue does not count as unsaved input.
    form.setValue('vehicleId', vehicleId);
    form.clearErrors('vehicleId');
  }, [form, vehicles, service]);
}
