import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useBookingForm } from '../../hooks/useBookingForm';
import { useCreateBooking } from '../../hooks/useCreateBooking';
import { useLocale } from '../../hooks/useLocale';
import type { BookingRequestParams } from '../../navigation/types';
import { isRefusal } from '../../services/apiError';
import type { Booking, Shop } from '../../services/generated';
import { MAX_NOTE_LENGTH } from '../../utils/bookingForm';
import { FormScreen } from '../form/FormScreen';
import { FormTextField } from '../form/FormTextField';
import { NumberedCard } from '../NumberedCard';
import { CouponField } from './CouponField';
import { ServiceFields } from './ServiceFields';
import { SlotFields } from './SlotFields';
import { VehicleField } from './VehicleField';

interface BookingRequestFormProps {
  shop: Shop;
  prefill: BookingRequestParams;
  onSuccess: (booking: Booking) => void;
}

export function BookingRequestForm({
  shop,
  prefill,
  onSuccess,
}: BookingRequestFormProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const form = useBookingForm(shop, prefill);
  const { mutateAsync: createBooking, error } = useCreateBooking();
  const sentBookingId = isRefusal(error, 'idempotency_key_reused') && error.problem.bookingId;
  const errorAction = sentBookingId
    ? {
        label: t('bookings.request.viewSentRequest'),
        onPress: () => navigation.navigate('BookingDetail', { bookingId: sentBookingId }),
      }
    : undefined;

  return (
    <FormScreen
      title={t('bookings.request.title', { shop: shop.name })}
      form={form}
      submitLabel={t('bookings.request.submit')}
      errorAction={errorAction}
      onSubmit={createBooking}
      onSuccess={onSuccess}
    >
      <NumberedCard step={1} title={t('bookings.request.vehicle')}>
        <VehicleField form={form} />
      </NumberedCard>
      <NumberedCard step={2} title={t('bookings.request.service')}>
        <ServiceFields form={form} shop={shop} prefilledCategory={prefill.category} />
        <CouponField form={form} shopId={shop.id} />
      </NumberedCard>
      <NumberedCard step={3} title={t('bookings.request.slots')}>
        <SlotFields form={form} schedule={shop} />
      </NumberedCard>
      <NumberedCard step={4} title={t('bookings.request.note')}>
        <FormTextField
          multiline
          isLabelHidden
          control={form.control}
          name="note"
          label={t('bookings.request.note')}
          placeholder={t('bookings.request.notePlaceholder')}
          counterLimit={MAX_NOTE_LENGTH}
        />
      </NumberedCard>
      <NumberedCard step={5} title={t('bookings.request.contact')}>
        <FormTextField
          isOptional
          control={form.control}
          name="contactName"
          label={t('bookings.request.contactName')}
          hint={t('bookings.request.contactNameHint')}
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('contactPhone')}
        />
        <FormTextField
          isOptional
          control={form.control}
          name="contactPhone"
          label={t('bookings.request.contactPhone')}
          hint={t('bookings.request.contactPhoneHint')}
          autoComplete="tel"
          keyboardType="phone-pad"
        />
      </NumberedCard>
    </FormScreen>
  );
}
