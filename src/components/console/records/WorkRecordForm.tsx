import type { ReactNode } from 'react';

import { useLocale } from '../../../hooks/useLocale';
import { useOpenConsole } from '../../../hooks/useOpenConsole';
import { usePhotoUploads } from '../../../hooks/usePhotoUploads';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSaveWorkRecord } from '../../../hooks/useShopConsole';
import type { WorkRecord } from '../../../services/generated';
import { showSuccessToast } from '../../../utils/toast';
import {
  type WorkRecordDraft,
  type WorkRecordFormOutput,
  workRecordFormSchema,
} from '../../../utils/workRecordForm';
import { FormScreen } from '../../form/FormScreen';
import { Notice } from '../../Notice';
import { NumberedCard } from '../../NumberedCard';
import { CostFields } from './CostFields';
import { DeleteRecordButton } from './DeleteRecordButton';
import { JobFields } from './JobFields';
import { LayoutFields } from './LayoutFields';

interface WorkRecordFormProps {
  /** Undefined for a new record. */
  recordId?: string;
  draft: WorkRecordDraft;
  note?: string;
}

export function WorkRecordForm({ recordId, draft, note }: WorkRecordFormProps): ReactNode {
  const { t } = useLocale();
  const openConsole = useOpenConsole();
  const saveMutation = useSaveWorkRecord(recordId);
  const form = useSchemaForm(workRecordFormSchema, draft);
  const uploads = usePhotoUploads(
    () => form.getValues('photos'),
    (photos) => form.setValue('photos', photos, { shouldDirty: true }),
  );

  async function saveRecord(values: WorkRecordFormOutput): Promise<WorkRecord> {
    const { layout, title, car, category, performedOn, partsCost, laborCost, description } = values;
    return saveMutation.mutateAsync({
      layout,
      title,
      make: car.make,
      model: car.model,
      category,
      performedOn,
      partsCost,
      laborCost,
      ...(layout === 'full' && { description, photoUrls: await uploads.waitForUrls() }),
    });
  }

  function showSavedRecord(): void {
    showSuccessToast(t(recordId ? 'console.saved' : 'console.records.published'));
    openConsole({ segment: 'records' });
  }

  return (
    <FormScreen
      title={t(recordId ? 'console.records.edit' : 'console.records.create')}
      form={form}
      submitLabel={t(recordId ? 'console.saveChanges' : 'console.records.publish')}
      onSubmit={saveRecord}
      onSuccess={showSavedRecord}
    >
      {!!note && <Notice message={note} />}
      <NumberedCard step={1} title={t('console.records.jobCard')}>
        <JobFields control={form.control} />
      </NumberedCard>
      <NumberedCard step={2} title={t('console.records.costCard')}>
        <CostFields control={form.control} />
      </NumberedCard>
      <NumberedCard step={3} title={t('console.records.layoutCard')}>
        <LayoutFields control={form.control} uploads={uploads} />
      </NumberedCard>
      {!!recordId && <DeleteRecordButton recordId={recordId} />}
    </FormScreen>
  );
}
