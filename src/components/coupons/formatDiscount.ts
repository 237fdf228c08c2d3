import type { TFunction } from 'i18next';

import type { Discount } from '../../services/generated';
import { formatYen } from '../../utils/numbers';

/** Returns "¥5,000" or "10%". A free offer has no amount. */
export function formatDiscountAmount({ discountType, value }: Discount): string {
  return discountType === 'amount' ? formatYen(value) : `${value}%`;
}

/** Returns "¥5,000 off", "10% off" or, for a free offer, a label that names the purpose. */
export function formatDiscount(discount: Discount, t: TFunction): string {
  return discount.discountType === 'free'
    ? t(`coupons.freeOffers.${discount.purpose}`)
    : t('coupons.amountOff', { amount: formatDiscountAmount(discount) });
}
