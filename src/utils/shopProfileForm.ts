import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { CalendarDate, Shop } from '../services/generated';
import { zShopInput } from '../services/generated/zod.gen';
import { phoneSchema } from './phone';
import { photoDraftsSchema, toPhotoDrafts } from './photoDrafts';

export const shopProfileFormSchema = zShopInput
  .omit({ photoUrls: true })
  .extend({
    name: z.string().trim().pipe(zShopInput.shape.name),
    phone: phoneSchema.min(1),
    address: z.string().trim().pipe(zShopInput.shape.address),
    photos: photoDraftsSchema,
  })
  // The form keeps the categories of a deselected purpose, but the server refuses them.
  .transform((profile) => ({
    ...profile,
    partCategories: profile.purposes.includes('parts_install') ? profile.partCategories : [],
    repairTypes: profile.purposes.includes('repair') ? profile.repairTypes : [],
  }));

export type ShopProfileFormValues = z.input<typeof shopProfileFormSchema>;
export type ShopProfileFormOutput = z.output<typeof shopProfileFormSchema>;
export type ShopProfileFormControl = Control<ShopProfileFormValues, unknown, ShopProfileFormOutput>;

/** Omits closed dates before `today`, so that they never count towards the limit. */
export function toShopProfileFormValues(shop: Shop, today: CalendarDate): ShopProfileFormValues {
  return {
    name: shop.name,
    phone: shop.phone,
    address: shop.address,
    lat: shop.lat,
    lng: shop.lng,
    hours: shop.hours,
    weeklyHours: shop.weeklyHours,
    closedDates: shop.closedDates.filter((date) => date >= today),
    purposes: shop.purposes,
    partCategories: shop.partCategories,
    repairTypes: shop.repairTypes,
    photos: toPhotoDrafts(shop.photoUrls),
  };
}
