import { useMemo } from 'react';

import { useNow } from '../contexts/ClockContext';
import type { BookingRequestParams } from '../navigation/types';
import type { Shop } from '../services/generated';
import { useUser } from '../stores/sessionStore';
import {
  type BookingForm,
  createBookingDraft,
  createBookingFormSchema,
} from '../utils/bookingForm';
import { findCachedCoupon } from './useCoupons';
import { useSchemaForm } from './useSchemaForm';

export function useBookingForm(shop: Shop, prefill: BookingRequestParams): BookingForm {
  const user = useUser();
  const now = useNow();
  const schema = useMemo(() => createBookingFormSchema(now, findCachedCoupon), [now]);

  return useSchemaForm(schema, createBookingDraft(shop, prefill, user));
}
