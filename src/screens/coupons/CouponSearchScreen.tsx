import type { ReactElement, ReactNode } from 'react';

import { ListAd } from '../../components/ads/ListAd';
import { Chip } from '../../components/Chip';
import { CouponAreaBox } from '../../components/coupons/CouponAreaBox';
import { CouponLink } from '../../components/coupons/CouponLink';
import { CouponSkeleton } from '../../components/coupons/CouponSkeleton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { NoResults } from '../../components/search/NoResults';
import { RadiusChip } from '../../components/search/RadiusChip';
import { SearchHeader } from '../../components/search/SearchHeader';
import { useCouponSearch } from '../../hooks/useCoupons';
import { useLocale } from '../../hooks/useLocale';
import { useSearchArea } from '../../hooks/useSearchArea';
import type { Coupon, Purpose } from '../../services/generated';
import { updateSearch, useSearchStore } from '../../stores/searchStore';

/** Inspection and oil lead, since the last chips are beyond the edge of most phones. */
const PURPOSE_CHIP_ORDER: Purpose[] = ['inspection', 'oil_change', 'repair', 'parts_install'];

function renderCoupon({ item, index }: { item: Coupon; index: number }): ReactElement {
  return (
    <>
      <CouponLink coupon={item} />
      <ListAd placement="coupon_search" rowIndex={index} />
    </>
  );
}

function clearPurpose(): void {
  updateSearch({ couponPurpose: undefined });
}

export function CouponSearchScreen(): ReactNode {
  const { t } = useLocale();
  const { radiusKm, couponPurpose } = useSearchStore();
  const filters = { ...useSearchArea().origin, radiusKm, purpose: couponPurpose };
  const couponsQuery = useCouponSearch(filters);

  return (
    <Screen
      query={couponsQuery}
      header={
        <SearchHeader searchBar={<CouponAreaBox />}>
          <RadiusChip />
          <Chip
            label={t('coupons.allPurposes')}
            isSelected={!couponPurpose}
            onPress={clearPurpose}
          />
          {PURPOSE_CHIP_ORDER.map((purpose) => (
            <Chip
              key={purpose}
              label={t(`workTypes.purposes.${purpose}`)}
              isSelected={purpose === couponPurpose}
              onPress={() => updateSearch({ couponPurpose: purpose })}
            />
          ))}
        </SearchHeader>
      }
    >
      <PagedList
        // A new search starts at the top of the list.
        key={JSON.stringify(filters)}
        query={couponsQuery}
        renderItem={renderCoupon}
        skeleton={<CouponSkeleton count={6} />}
        emptyState={
          <NoResults
            icon="pricetags-outline"
            title={t('coupons.emptyTitle')}
            onClearFilters={couponPurpose && clearPurpose}
          />
        }
      />
    </Screen>
  );
}
