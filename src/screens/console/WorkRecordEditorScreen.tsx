import type { ReactNode } from 'react';

import { EditorLoader } from '../../components/console/EditorLoader';
import { WorkRecordForm } from '../../components/console/records/WorkRecordForm';
import { useBooking } from '../../hooks/useBookings';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { useWorkRecord } from '../../hooks/useWorkRecords';
import type { StackScreenProps } from '../../navigation/types';
import type { Booking } from '../../services/generated';
import {
  createDraftFromBooking,
  createWorkRecordDraft,
  toWorkRecordFormValues,
} from '../../utils/workRecordForm';

export function WorkRecordEditorScreen({ route }: StackScreenProps<'WorkRecordEditor'>): ReactNode {
  const { workRecordId, bookingId } = route.params ?? {};
  const { t, formatCarName } = useLocale();
  const today = useToday();
  const recordQuery = useWorkRecord(workRecordId);
  const bookingQuery = useBooking(bookingId);

  function suggestTitle({ category, service, vehicle }: Booking): string {
    const job =
      category && category !== 'other'
        ? t(`workTypes.categories.${category}`)
        : t(`console.records.jobs.${service}`);
    return t('console.records.suggestedTitle', { job, car: formatCarName(vehicle) });
  }

  if (workRecordId) {
    return (
      <EditorLoader key={workRecordId} title={t('console.records.edit')} query={recordQuery}>
        {(record) => <WorkRecordForm recordId={record.id} draft={toWorkRecordFormValues(record)} />}
      </EditorLoader>
    );
  }
  if (bookingId) {
    return (
      <EditorLoader
        key={`booking ${bookingId}`}
        title={t('console.records.create')}
        query={bookingQuery}
      >
        {(booking) => (
          <WorkRecordForm
            note={t('console.records.prefilled')}
            draft={createDraftFromBooking(booking, suggestTitle(booking))}
          />
        )}
      </EditorLoader>
    );
  }
  return <WorkRecordForm draft={createWorkRecordDraft(today)} />;
}
