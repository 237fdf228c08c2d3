import type { TFunction } from 'i18next';

import type { Discount } from '../../services/generated';
import { formatYen } from '../../utils/numbers';

/** Returns "¥5,000 off", "10% off" or, for a free offer, a label that names the purpose. */
export function formatDiscount({ discountType, value, purpose }: Discount, t: TFunction): string {
  if (discountType === 'free') return t(`coupons.freeOffers.${purpose}`);
  return t('coupons.amountOff', {
    amount: discountType === 'amount' ? formatYen(value) : `${value}%`,
  });
}
