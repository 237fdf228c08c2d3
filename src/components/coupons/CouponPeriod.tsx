import type { ReactNode } from 'react';

import { useCouponValidity } from '../../hooks/useCouponValidity';
import { useLocale } from '../../hooks/useLocale';
import type { Coupon } from '../../services/generated';
import { getCalendarYear } from '../../utils/calendarMonth';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { layout, Row } from '../Layout';
import { Tag } from '../Tag';

const EXPIRY_WARNING_DAY_COUNT = 7;

/** The validity dates, with the days that remain or the reason that the coupon is not current. */
export function CouponPeriod({ coupon }: { coupon: Coupon }): ReactNode {
  const { t, formatDate } = useLocale();
  const { validFrom, validTo } = coupon;
  const isWithinOneYear = getCalendarYear(validFrom) === getCalendarYear(validTo);

  return (
    <Row gap="sm" style={[layout.spaceBetween, layout.wrap]}>
      <Row gap="sm" style={layout.shrink}>
        <Icon name="calendar-outline" size={16} />
        <AppText variant="label" style={layout.shrink}>
          {t(isWithinOneYear ? 'coupons.periodWithinYear' : 'coupons.period', {
            from: formatDate(validFrom, 'fullDate'),
            to: formatDate(validTo, 'fullDate'),
            fromMonthDay: formatDate(validFrom, 'monthDay'),
            toMonthDay: formatDate(validTo, 'monthDay'),
          })}
        </AppText>
      </Row>
      <ValidityTag coupon={coupon} />
    </Row>
  );
}

function ValidityTag({ coupon }: { coupon: Coupon }): ReactNode {
  const { t } = useLocale();
  const { state, remainingDayCount, summary } = useCouponValidity(coupon);

  if (state === 'ended') return <Tag label={summary} />;
  if (state === 'scheduled') return <Tag tone="info" label={summary} />;
  if (remainingDayCount === 0) return <Tag tone="warning" label={t('coupons.lastDay')} />;
  return (
    <Tag
      tone={remainingDayCount <= EXPIRY_WARNING_DAY_COUNT ? 'warning' : 'success'}
      label={t('coupons.daysLeft', { count: remainingDayCount })}
    />
  );
}
