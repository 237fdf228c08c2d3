import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useSearchArea } from '../../hooks/useSearchArea';
import type { Shop } from '../../services/generated';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, layout, Row } from '../Layout';
import { PURPOSE_APPEARANCE } from '../purposeAppearance';
import { Tag } from '../Tag';
import { TextButton } from '../TextButton';

export function ShopHeading({ shop }: { shop: Shop }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const distance = useSearchArea().formatDistanceTo(shop);

  return (
    <Column>
      <AppText role="heading" variant="pageTitle">
        {shop.name}
      </AppText>
      <Row gap="xs" style={[layout.wrap, styles.ratingRow]}>
        {shop.reviewCount > 0 ? (
          <>
            <Icon name="star" size={15} color="gold" />
            <AppText variant="label" weight={700}>
              {shop.ratingAvg.toFixed(1)}
            </AppText>
            <TextButton
              label={t('shops.reviewCount', { count: shop.reviewCount })}
              onPress={() => navigation.navigate('ShopReviews', { shopId: shop.id })}
            />
          </>
        ) : (
          <AppText color="textMuted">{t('shops.noReviews')}</AppText>
        )}
        <AppText color="textMuted">· {distance}</AppText>
      </Row>
      <Row gap="xs" style={layout.wrap}>
        {shop.purposes.map((purpose) => (
          <Tag
            key={purpose}
            tone={PURPOSE_APPEARANCE[purpose].tone}
            label={t(`workTypes.purposes.${purpose}`)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  ratingRow: {
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.sm,
    marginBottom: -2,
  },
});
