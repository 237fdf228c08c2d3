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
  const query = useBookableCoupons(shopId);
  const [isExpanded, setIsExpanded] = useState(false);
  const coupons = flattenPages(query.data);
  const visibleCoupons = isExpanded ? coupons : coupons.slice(0, PREVIEW_COUPON_COUNT);
  const hasMoreCoupons = coupons.length > visibleCoupons.length || query.hasNextPage;

  function showMoreCoupons(): void {
    if (isExpanded) void query.fetchNextPage();
    else setIsExpanded(true);
  }

  if (query.data && coupons.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('coupons.shopSection')} />
      <QueryContent isInline query={query} skeleton={<CouponSkeleton count={1} />}>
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
      {query.isFetchNextPageError && (
        <LoadFailure isInline error={query.error} onRetry={query.fetchNextPage} />
      )}
      {hasMoreCoupons && !query.isFetchNextPageError && (
        <Button
          isCompact
          variant="outline"
          label={t('coupons.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={showMoreCoupons}
        />
      )}
    </>
  );
}
