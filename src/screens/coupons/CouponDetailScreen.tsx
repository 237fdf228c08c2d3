import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CouponCode } from '../../components/coupons/CouponCode';
import { CouponHero } from '../../components/coupons/CouponHero';
import { CouponPeriod } from '../../components/coupons/CouponPeriod';
import { Footnote } from '../../components/Footnote';
import { Column } from '../../components/Layout';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { BookOrCallButton } from '../../components/shops/BookOrCallButton';
import { ShopLinkCard } from '../../components/shops/ShopLinkCard';
import { useCoupon } from '../../hooks/useCoupons';
import { useCouponValidity } from '../../hooks/useCouponValidity';
import { useLocale } from '../../hooks/useLocale';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import type { BookingPrefill, StackScreenProps } from '../../navigation/types';
import type { Coupon } from '../../services/generated';

export function CouponDetailScreen({ route }: StackScreenProps<'CouponDetail'>): ReactNode {
  const { t } = useLocale();
  const couponQuery = useCoupon(route.params.couponId);

  return (
    <QueryScreen title={t('coupons.detailTitle')} query={couponQuery}>
      {(coupon) => (
        <Screen
          query={couponQuery}
          header={<NavigationHeader title={t('coupons.detailTitle')} />}
          footer={<CouponAction coupon={coupon} />}
        >
          <CouponContent coupon={coupon} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function toBookingPrefill(coupon: Coupon): BookingPrefill {
  return { service: coupon.purpose, couponId: coupon.id };
}

function CouponContent({ coupon }: { coupon: Coupon }): ReactNode {
  const { t, formatDate } = useLocale();
  const { state } = useCouponValidity(coupon);

  return (
    <ScrollContent isRefreshable>
      {state === 'ended' && <Notice tone="warning" message={t('coupons.endedNote')} />}
      {state === 'scheduled' && (
        <Notice
          tone="info"
          message={t('coupons.scheduledNote', { date: formatDate(coupon.validFrom, 'fullDate') })}
        />
      )}
      <CouponHero offer={coupon} isEnded={state === 'ended'}>
        {state !== 'ended' && <CouponCode code={coupon.code} />}
        <CouponPeriod coupon={coupon} />
      </CouponHero>
      <Card>
        <Column gap="xs">
          <AppText role="heading" variant="cardTitle">
            {t('coupons.terms')}
          </AppText>
          <AppText>{coupon.terms || t('coupons.noTerms')}</AppText>
        </Column>
      </Card>
      <ShopLinkCard
        shop={coupon.shop}
        prefill={state === 'ended' ? undefined : toBookingPrefill(coupon)}
      />
      {coupon.purpose === 'inspection' && <Footnote message={t('workRecords.statutoryFees')} />}
    </ScrollContent>
  );
}

function CouponAction({ coupon }: { coupon: Coupon }): ReactNode {
  const { t } = useLocale();
  const { state } = useCouponValidity(coupon);
  const openSearch = useOpenSearch();

  if (state === 'ended') {
    return (
      <Button
        label={t('coupons.findOthers')}
        onPress={() => openSearch({ segment: 'coupons', couponPurpose: undefined })}
      />
    );
  }
  return (
    <BookOrCallButton
      shop={coupon.shop}
      prefill={toBookingPrefill(coupon)}
      bookLabel={t('coupons.useInBooking')}
    />
  );
}
