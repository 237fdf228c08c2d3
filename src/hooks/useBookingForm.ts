import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '../i18n';
import type { BookingRequestParams } from '../navigation/types';
import type { Shop } from '../services/generated';
import { zBookingInput } from '../services/generated/zod.gen';
import { useUser } from '../stores/sessionStore';
import { listRequestCategories } from '../utils/bookingRules';
import { findDuplicatedSlotIndex } from '../utils/bookingSlots';
import { phoneSchema } from '../utils/phone';
import { PURPOSES } from '../utils/workTypes';
import { useSchemaForm } from './useSchemaForm';

const { shape } = zBookingInput;
const slotSchema = z.string().min(1, { error: () => i18n.t('bookings.request.slotRequired') });

// A cleared choice is null, because react-hook-form reads undefined as "use the default value".
const bookingFormSchema = zBookingInput.extend({
  vehicleId: z.string().min(1, { error: () => i18n.t('bookings.request.vehicleRequired') }),
  service: z.enum(PURPOSES, { error: () => i18n.t('bookings.request.serviceRequired') }),
  category: shape.category.nullable().transform((category) => category ?? undefined),
  couponId: shape.couponId.nullable().transform((couponId) => couponId ?? undefined),
  preferredSlots: z
    .tuple([slotSchema, slotSchema, slotSchema])
    .refine((slots) => slots.every((_, index) => findDuplicatedSlotIndex(slots, index) === -1)),
  contactPhone: phoneSchema,
});

export const MAX_NOTE_LENGTH = shape.note.unwrap().maxLength;

export type BookingForm = UseFormReturn<
  z.input<typeof bookingFormSchema>,
  unknown,
  z.output<typeof bookingFormSchema>
>;

/** Returns the booking form, prefilled with the parts of `prefill` that `shop` offers. */
export function useBookingForm(shop: Shop, prefill: BookingRequestParams): BookingForm {
  const user = useUser();
  const service = shop.purposes.find(
    (purpose) => purpose === prefill.service || shop.purposes.length === 1,
  );
  const categories = listRequestCategories(shop, service, prefill.category);

  return useSchemaForm(bookingFormSchema, {
    shopId: shop.id,
    vehicleId: prefill.vehicleId ?? '',
    service,
    category: categories.find((category) => category === prefill.category) ?? null,
    couponId: prefill.couponId ?? null,
    preferredSlots: ['', '', ''],
    note: prefill.note ?? '',
    contactName: user?.displayName,
    contactPhone: user?.phone,
  });
}
