import type { ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import type { PhotoUploads } from '../../../hooks/usePhotoUploads';
import { zWorkRecordLayout } from '../../../services/generated/zod.gen';
import { type WorkRecordFormControl, workRecordFormSchema } from '../../../utils/workRecordForm';
import { FormTextField } from '../../form/FormTextField';
import { Notice } from '../../Notice';
import { PhotoSlotsField } from '../../photos/PhotoSlotsField';
import { SegmentedControl } from '../../SegmentedControl';

interface LayoutFieldsProps {
  control: WorkRecordFormControl;
  uploads: PhotoUploads;
}

/** The choice of layout, and the photos and description of the full one. */
export function LayoutFields({ control, uploads }: LayoutFieldsProps): ReactNode {
  const { t } = useLocale();
  const { value: layout, onChange } = useController({ control, name: 'layout' }).field;
  const [photos, description] = useWatch({ control, name: ['photos', 'description'] });
  const { errors } = useFormState({ control, name: 'description' });
  const hasFullContent = photos.length > 0 || description !== '';

  return (
    <>
      <SegmentedControl
        values={zWorkRecordLayout.options}
        selectedValue={layout}
        getLabel={(value) => t(`console.records.layouts.${value}`)}
        onChange={onChange}
      />
      {layout === 'full' ? (
        <PhotoSlotsField photos={photos} uploads={uploads} />
      ) : (
        <Notice
          tone={hasFullContent ? 'warning' : 'neutral'}
          message={t(`console.records.${hasFullContent ? 'simpleWarning' : 'simpleNote'}`)}
        />
      )}
      {(layout === 'full' || errors.description) && (
        <FormTextField
          control={control}
          name="description"
          label={t('console.records.description')}
          placeholder={t('console.records.descriptionPlaceholder')}
          counterLimit={workRecordFormSchema.shape.description.maxLength}
          isOptional
          multiline
        />
      )}
    </>
  );
}
