import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useLocale } from '../../hooks/useLocale';
import { useVehicles } from '../../hooks/useVehicles';
import type { BookingForm } from '../../utils/bookingForm';
import { toJapanDate } from '../../utils/japanTime';
import { SlotWarning } from '../bookings/SlotWarning';

/** Flags an inspection slot after the selected vehicle's due date, and otherwise renders nothing. */
export function DueDateWarning({ form, slot }: { form: BookingForm; slot: string }): ReactNode {
  const { t, formatDate } = useLocale();
  const [vehicleId, service] = useWatch({ control: form.control, name: ['vehicleId', 'service'] });
  const dueDate = useVehicles().data?.find(({ id }) => id === vehicleId)?.inspectionDue;

  if (service !== 'inspection' || !slot || !dueDate || toJapanDate(slot) <= dueDate) return null;

  const date = formatDate(dueDate, 'monthDay');
  return <SlotWarning message={t('bookings.request.slotAfterDueDate', { date })} />;
}
