import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { CouponOffer, Discount } from '../../services/generated';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Gradient } from '../Gradient';
import { formatDiscount } from './formatDiscount';

interface CouponHeroProps extends PropsWithChildren {
  offer: Discount & Pick<CouponOffer, 'title'>;
  isEnded?: boolean;
}

/** The large ticket. Its children go under the gold rule. */
export function CouponHero({ offer, isEnded, children }: CouponHeroProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();

  return (
    <Card style={styles.card}>
      <Gradient name={isEnded ? 'neutral' : 'header'} style={styles.banner}>
        <View style={[styles.purpose, isEnded && styles.endedPurpose]}>
          <AppText variant="caption" weight={600} color={isEnded ? 'onBrand' : 'onGold'}>
            {t(`workTypes.purposes.${offer.purpose}`)}
          </AppText>
        </View>
        <AppText
          variant="largePrice"
          color="onBrand"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.discount}
        >
          {offer.discountType === 'free' ? t('coupons.free') : formatDiscount(offer, t)}
        </AppText>
        <AppText role="heading" variant="bodyLarge" color="onBrand" align="center">
          {offer.title}
        </AppText>
      </Gradient>
      {!!children && <View style={[styles.body, !isEnded && styles.rule]}>{children}</View>}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  banner: { alignItems: 'center', padding: spacing.xl, backgroundColor: colors.brand },
  purpose: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
    backgroundColor: colors.goldBright,
  },
  endedPurpose: { backgroundColor: colors.scrim },
  discount: { marginTop: spacing.sm, fontSize: 42, lineHeight: 54, letterSpacing: -1 },
  body: { gap: spacing.md, padding: spacing.lg },
  rule: { borderTopWidth: 2, borderTopColor: colors.gold },
}));
