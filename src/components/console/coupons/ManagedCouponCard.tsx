import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCouponValidity } from '../../../hooks/useCouponValidity';
import { useLocale } from '../../../hooks/useLocale';
import type { Coupon } from '../../../services/generated';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { CouponTicket } from '../../coupons/CouponTicket';
import { Row } from '../../Layout';
import { TextButton } from '../../TextButton';
import { CouponActivationButton } from './CouponActivationButton';

/** A coupon's ticket above the staff's actions on it. */
export function ManagedCouponCard({ coupon }: { coupon: Coupon }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocale();
  const isExpired = useCouponValidity(coupon).remainingDayCount < 0;
  const editLabel = t(isExpired ? 'console.coupons.extend' : 'console.coupons.editShort');

  function openEditor(): void {
    navigation.navigate('CouponEditor', { couponId: coupon.id });
  }

  return (
    <View style={styles.container}>
      <CouponTicket
        offer={coupon}
        subtitle={`${t(`workTypes.purposes.${coupon.purpose}`)} · ${coupon.code}`}
        onPress={openEditor}
      />
      <Row style={styles.actions}>
        <TextButton
          icon={isExpired ? 'calendar-outline' : 'create-outline'}
          label={editLabel}
          accessibilityLabel={`${editLabel}, ${coupon.title}`}
          onPress={openEditor}
        />
        {!isExpired && <CouponActivationButton key={coupon.id} coupon={coupon} />}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
  actions: { flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: spacing.lg },
}));
