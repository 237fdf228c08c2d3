import type { ReactNode } from 'react';

import { useAdapters } from '../../../contexts/AdaptersContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLocale } from '../../../hooks/useLocale';
import { useSetCouponActive } from '../../../hooks/useShopConsole';
import type { Coupon } from '../../../services/generated';
import { showSubmitErrorToast, showSuccessToast } from '../../../utils/toast';
import { TextButton } from '../../TextButton';

export function CouponActivationButton({ coupon }: { coupon: Coupon }): ReactNode {
  const { t } = useLocale();
  const { requestConfirmation } = useAdapters();
  const isOnline = useIsOnline();
  const activation = useSetCouponActive(coupon.id);
  const label = t(coupon.active ? 'console.coupons.deactivate' : 'console.coupons.reactivate');

  function confirmDeactivation(): Promise<boolean> {
    return requestConfirmation({
      title: t('console.coupons.deactivateTitle'),
      message: t('console.coupons.deactivateMessage'),
      confirmLabel: t('console.coupons.deactivate'),
      cancelLabel: t('common.cancel'),
    });
  }

  async function toggleActive(): Promise<void> {
    if (coupon.active && !(await confirmDeactivation())) return;
    try {
      const { active } = await activation.mutateAsync(!coupon.active);
      showSuccessToast(t(active ? 'console.coupons.reactivated' : 'console.coupons.deactivated'));
    } catch (error) {
      showSubmitErrorToast(error);
    }
  }

  return (
    <TextButton
      icon={coupon.active ? 'pause-circle-outline' : 'play-circle-outline'}
      color={coupon.active ? 'textMuted' : 'success'}
      label={label}
      accessibilityLabel={`${label}, ${coupon.title}`}
      isDisabled={!isOnline || activation.isPending}
      onPress={toggleActive}
    />
  );
}
