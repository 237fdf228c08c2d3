import type { ReactNode } from 'react';

import { useCoupon } from '../../hooks/useCoupons';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { formatDiscount } from '../coupons/formatDiscount';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { layout, Row } from '../Layout';
import { Touchable } from '../Touchable';

interface AddCouponButtonProps {
  couponCount: number;
  onPress: () => void;
}

export function AddCouponButton({ couponCount, onPress }: AddCouponButtonProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();

  return (
    <Touchable onPress={onPress} style={[layout.row, styles.strip, styles.empty]}>
      <Icon name="pricetag-outline" size={16} color="accent" />
      <AppText variant="label" color="accent" style={styles.label}>
        {t('bookings.request.addCoupon', { couponCount })}
      </AppText>
      <Icon name="chevron-forward" size={16} color="accent" />
    </Touchable>
  );
}

interface AttachedCouponProps {
  couponId: string;
  onRemove: () => void;
}

export function AttachedCoupon({ couponId, onRemove }: AttachedCouponProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const coupon = useCoupon(couponId).data;

  return (
    <Row style={[styles.strip, styles.attached]}>
      <Icon name="pricetag" size={16} color="accent" />
      <AppText variant="label" color="accent" style={styles.label}>
        {coupon ? `${formatDiscount(coupon, t)} · ${coupon.title}` : t('bookings.request.coupon')}
      </AppText>
      <IconButton icon="close" label={t('bookings.request.removeCoupon')} onPress={onRemove} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { gap: spacing.sm, minHeight: 48, paddingLeft: spacing.md, borderRadius: radii.field },
  empty: {
    paddingRight: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.gold,
  },
  attached: { backgroundColor: colors.accentTint },
  label: { flex: 1, paddingVertical: spacing.sm },
}));
