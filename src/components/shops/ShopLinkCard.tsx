import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BookingPrefill, StackParamList } from '../../navigation/types';
import type { ShopSummary } from '../../services/generated';
import { radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, layout, Row } from '../Layout';
import { Photo } from '../Photo';
import { Touchable } from '../Touchable';
import { ShopRatingLine } from './ShopRatingLine';

interface ShopLinkCardProps extends PropsWithChildren {
  shop: ShopSummary;
  /** Passed on to a booking that starts from the shop's screen. */
  prefill?: BookingPrefill;
  /** A button in place of the chevron. */
  accessory?: ReactNode;
}

/** Names the shop behind a record, coupon or booking, and opens it. */
export function ShopLinkCard({ shop, prefill, accessory, children }: ShopLinkCardProps): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();

  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Touchable
          onPress={() => navigation.push('ShopDetail', { ...prefill, shopId: shop.id })}
          style={[layout.row, styles.link]}
        >
          <Photo url={shop.thumbnailUrl} placeholderSize={24} style={styles.photo} />
          <Column fill>
            <AppText variant="cardTitle" numberOfLines={2}>
              {shop.name}
            </AppText>
            <ShopRatingLine shop={shop} />
          </Column>
          {!accessory && <Icon name="chevron-forward" size={16} color="textMuted" />}
        </Touchable>
        {accessory}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  link: { flex: 1, gap: spacing.md },
  photo: { width: 52, height: 52, borderRadius: radii.field },
});
