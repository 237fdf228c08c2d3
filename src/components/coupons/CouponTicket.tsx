import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCouponValidity } from '../../hooks/useCouponValidity';
import { useLocale } from '../../hooks/useLocale';
import type { CouponOffer } from '../../services/generated';
import { createThemedStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, layout, Row } from '../Layout';
import { formatDiscountAmount } from './formatDiscount';
import { TicketPerforation } from './TicketPerforation';

interface CouponTicketProps {
  offer: CouponOffer;
  subtitle: string;
  onPress?: () => void;
}

export function CouponTicket({ offer, subtitle, onPress }: CouponTicketProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { state, summary } = useCouponValidity(offer);
  const isFree = offer.discountType === 'free';
  const discountColor = state === 'ended' ? 'textMuted' : 'primary';
  const validityColor = state === 'scheduled' ? 'info' : 'textMuted';

  return (
    <Card onPress={onPress} style={styles.ticket}>
      <View style={[styles.discount, state === 'ended' && styles.endedDiscount]}>
        <AppText variant="price" color={discountColor} maxFontSizeMultiplier={1.3}>
          {isFree ? t('coupons.free') : formatDiscountAmount(offer)}
        </AppText>
        {!isFree && (
          <AppText variant="caption" weight={700} color={discountColor} maxFontSizeMultiplier={1.3}>
            {t('coupons.off')}
          </AppText>
        )}
      </View>
      <TicketPerforation color={state === 'ended' ? 'border' : 'gold'} />
      <Column fill style={styles.details}>
        <AppText variant="label" numberOfLines={2}>
          {offer.title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {subtitle}
        </AppText>
        <Row gap="xs" style={styles.validity}>
          <Icon name="time-outline" size={13} color={validityColor} />
          <AppText variant="caption" color={validityColor} style={layout.shrink}>
            {summary}
          </AppText>
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ticket: { flexDirection: 'row', gap: 0, padding: 0, width: '100%', overflow: 'hidden' },
  discount: {
    minWidth: 100,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.accentTint,
  },
  endedDiscount: { backgroundColor: colors.inset },
  details: { gap: 1, justifyContent: 'center', padding: spacing.md },
  validity: { marginTop: 3 },
}));
