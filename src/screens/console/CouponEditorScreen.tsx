import type { ReactNode } from 'react';

import { CouponForm } from '../../components/console/coupons/CouponForm';
import { EditorLoader } from '../../components/console/EditorLoader';
import { useCoupon } from '../../hooks/useCoupons';
import { useLocale } from '../../hooks/useLocale';
import { useShop } from '../../hooks/useShops';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/types';
import { useUser } from '../../stores/sessionStore';
import { createCouponDraft, toCouponFormValues } from '../../utils/couponForm';

export function CouponEditorScreen({ route }: StackScreenProps<'CouponEditor'>): ReactNode {
  const couponId = route.params?.couponId;
  const shopId = useUser()?.shopId;

  if (couponId) return <ExistingCouponEditor key={couponId} couponId={couponId} />;
  return shopId ? <NewCouponEditor shopId={shopId} /> : null;
}

function ExistingCouponEditor({ couponId }: { couponId: string }): ReactNode {
  const { t } = useLocale();
  const couponQuery = useCoupon(couponId);

  return (
    <EditorLoader title={t('console.coupons.edit')} query={couponQuery}>
      {(coupon) => (
        <CouponForm couponId={couponId} shop={coupon.shop} draft={toCouponFormValues(coupon)} />
      )}
    </EditorLoader>
  );
}

function NewCouponEditor({ shopId }: { shopId: string }): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const shopQuery = useShop(shopId);

  return (
    <EditorLoader title={t('console.coupons.create')} query={shopQuery}>
      {(shop) => <CouponForm shop={shop} draft={createCouponDraft(today, shop.purposes[0])} />}
    </EditorLoader>
  );
}
