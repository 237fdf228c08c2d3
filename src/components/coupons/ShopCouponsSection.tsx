import { type ReactNode, useState } from 'react';

import { useBookableCoupons } from '../../hooks/useCoupons';
import { useLocale } from '../../hooks/useLocale';
import { flattenPages } from '../../services/queryClient';
import { Button } from '../Button';
import { LoadFailure } from '../LoadFailure';
import { QueryContent } from '../QueryContent';
import { SectionHeader } from '../SectionHeader';
import { CouponLink } from './CouponLink';
import { CouponSkeleton } from './CouponSkeleton';

const PREVIEW_COUPON_COUNT = 3;

/** Hidden for a shop without coupons. */
export function ShopCouponsSection({ shopId }: { shopId: string }): ReactNode {
  const { t } = useLocale();
  const couponsQuery = useBookableCoupons(shopId);
  const [isExpanded, setIsExpanded] = useState(false);
  const coupons = flattenPages(couponsQuery.data);
  const visibleCoupons = isExpanded ? coupons : coupons.slice(0, PREVIEW_COUPON_COUNT);
  const hasMoreCoupons = coupons.length > visibleCoupons.length || couponsQuery.hasNextPage;

  function showMoreCoupons(): void {
    if (isExpanded) void couponsQuery.fetchNextPage();
    else setIsExpanded(true);
  }

  if (couponsQuery.data && coupons.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('coupons.shopSection')} />
      <QueryContent isInline query={couponsQuery} skeleton={<CouponSkeleton count={1} />}>
        {() =>
          visibleCoupons.map((coupon) => (
            <CouponLink
              key={coupon.id}
              coupon={coupon}
              subtitle={t(`workTypes.purposes.${coupon.purpose}`)}
            />
          ))
        }
      </QueryContent>
      {couponsQuery.isFetchNextPageError && (
        <LoadFailure isInline error={couponsQuery.error} onRetry={couponsQuery.fetchNextPage} />
      )}
      {hasMoreCoupons && !couponsQuery.isFetchNextPageError && (
        <Button
          isCompact
          variant="outline"
          label={t('coupons.showMore')}
          isLoading={couponsQuery.isFetchingNextPage}
          onPress={showMoreCoupons}
        />
      )}
    </>
  );
}
