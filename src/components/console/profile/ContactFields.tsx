import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import type { Position } from '../../../utils/distance';
import type { ShopProfileFormControl } from '../../../utils/shopProfileForm';
import { FormTextField } from '../../form/FormTextField';
import { PositionField } from './PositionField';

export function ContactFields({ control }: { control: ShopProfileFormControl }): ReactNode {
  const { t } = useLocale();
  const lat = useController({ control, name: 'lat' });
  const lng = useController({ control, name: 'lng' });

  function setPosition(position: Position): void {
    lat.field.onChange(position.lat);
    lng.field.onChange(position.lng);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('console.profile.name')}
        textContentType="organizationName"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('console.profile.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="address"
        label={t('console.profile.address')}
        autoComplete="street-address"
      />
      <PositionField
        value={{ lat: lat.field.value, lng: lng.field.value }}
        error={lat.fieldState.error?.message ?? lng.fieldState.error?.message}
        onChange={setPosition}
      />
    </>
  );
}
