import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { useLocale } from '../../hooks/useLocale';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSaveVehicle } from '../../hooks/useVehicles';
import type { CalendarDate, Vehicle } from '../../services/generated';
import { zCarName, zVehicleInput } from '../../services/generated/zod.gen';
import { showSuccessToast } from '../../utils/toast';
import { DateField } from '../calendar/DateField';
import { CarPickerField } from '../catalog/CarPickerField';
import { FormScreen } from '../form/FormScreen';
import { FormTextField } from '../form/FormTextField';
import { Notice } from '../Notice';
import { NumberedCard } from '../NumberedCard';
import { ModelYearField } from './ModelYearField';

const vehicleFormSchema = zVehicleInput
  .omit({ make: true, model: true })
  .extend({ car: zCarName })
  .transform(({ car, ...fields }) => ({ make: car.make, model: car.model, ...fields }));

interface VehicleFormProps extends PropsWithChildren {
  /** The vehicle to edit. Without it, the form adds one. */
  vehicle?: Vehicle;
  /** Prefills the due date after an inspection. */
  suggestedDueDate?: CalendarDate;
}

export function VehicleForm({ vehicle, suggestedDueDate, children }: VehicleFormProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { requestPush } = usePushRegistration();
  // One id per form, so that saving again after a timeout cannot add a second vehicle.
  const [vehicleId] = useState(() => vehicle?.id ?? randomUUID());
  const { mutateAsync: saveVehicle } = useSaveVehicle(vehicleId);
  const form = useSchemaForm(vehicleFormSchema, {
    car: vehicle,
    year: vehicle?.year,
    plate: vehicle?.plate ?? '',
    inspectionDue: suggestedDueDate ?? vehicle?.inspectionDue,
  });
  const car = useController({ control: form.control, name: 'car' });
  const year = useController({ control: form.control, name: 'year' });
  const dueDate = useController({ control: form.control, name: 'inspectionDue' });

  function handleSaved(): void {
    showSuccessToast(t('vehicles.saved'));
    navigation.goBack();
    void requestPush();
  }

  return (
    <FormScreen
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveVehicle}
      onSuccess={handleSaved}
    >
      {!!suggestedDueDate && <Notice message={t('vehicles.suggestedDueDate')} />}
      <NumberedCard step={1} title={t('vehicles.carStep')}>
        <CarPickerField
          label={t('vehicles.makeAndModel')}
          value={car.field.value}
          error={car.fieldState.error?.message}
          onChange={car.field.onChange}
        />
        <ModelYearField
          value={year.field.value}
          error={year.fieldState.error?.message}
          onChange={year.field.onChange}
        />
        <FormTextField
          isOptional
          control={form.control}
          name="plate"
          label={t('vehicles.plate')}
          placeholder={t('vehicles.platePlaceholder')}
          hint={t('vehicles.plateHint')}
        />
      </NumberedCard>
      <NumberedCard step={2} title={t('vehicles.inspectionStep')}>
        <DateField
          label={t('vehicles.dueDate')}
          hint={t('vehicles.dueDateHint')}
          value={dueDate.field.value}
          error={dueDate.fieldState.error?.message}
          onChange={dueDate.field.onChange}
        />
      </NumberedCard>
      {children}
    </FormScreen>
  );
}
