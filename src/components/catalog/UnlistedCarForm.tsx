import type { ReactNode } from 'react';
import { z } from 'zod';

import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { CarName } from '../../services/generated';
import { zVehicleInput } from '../../services/generated/zod.gen';
import { Button } from '../Button';
import { FormTextField } from '../form/FormTextField';

const carSchema = z.object({
  make: z.string().trim().pipe(zVehicleInput.shape.make),
  model: z.string().trim().pipe(zVehicleInput.shape.model),
});

const optionalModelSchema = carSchema.extend({
  model: z
    .string()
    .trim()
    .pipe(zVehicleInput.shape.model.or(z.literal(''))),
});

interface UnlistedCarFormProps {
  defaultValues: Pick<CarName, 'make' | 'model'>;
  isModelOptional: boolean;
  onSubmit: (car: CarName) => void;
}

export function UnlistedCarForm({
  defaultValues,
  isModelOptional,
  onSubmit,
}: UnlistedCarFormProps): ReactNode {
  const { t } = useLocale();
  const form = useSchemaForm(isModelOptional ? optionalModelSchema : carSchema, defaultValues);
  const submitForm = form.handleSubmit(({ make, model }) =>
    onSubmit({ make, model, makeJa: make, modelJa: model }),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="make"
        label={t('catalog.make')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('model')}
      />
      <FormTextField
        control={form.control}
        name="model"
        label={t('catalog.model')}
        isOptional={isModelOptional}
        autoCapitalize="words"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('catalog.useCar')} onPress={submitForm} />
    </>
  );
}
