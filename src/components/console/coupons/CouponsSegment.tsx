import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useLocale } from '../../../hooks/useLocale';
import { useShopCoupons } from '../../../hooks/useShopConsole';
import type { Coupon, CouponState } from '../../../services/generated';
import { zCouponState } from '../../../services/generated/zod.gen';
import { Chip, ChipGroup } from '../../Chip';
import { PagedList } from '../../PagedList';
import { Screen } from '../../Screen';
import { StateMessage } from '../../StateMessage';
import { ManagedCouponCard } from './ManagedCouponCard';

interface CouponsSegmentProps {
  shopId: string;
  state: CouponState;
  onChangeState: (state: CouponState) => void;
}

export function CouponsSegment({ shopId, state, onChangeState }: CouponsSegmentProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const couponsQuery = useShopCoupons(shopId, state);

  return (
    <Screen query={couponsQuery}>
      <PagedList
        query={couponsQuery}
        renderItem={renderCoupon}
        header={
          <ChipGroup>
            {zCouponState.options.map((option) => (
              <Chip
                key={option}
                label={t(`console.coupons.states.${option}`)}
                isSelected={option === state}
                onPress={() => onChangeState(option)}
              />
            ))}
          </ChipGroup>
        }
        emptyState={
          <StateMessage
            icon="pricetag-outline"
            title={t(`console.coupons.emptyTitles.${state}`)}
            message={t(`console.coupons.emptyMessages.${state}`)}
            action={{
              label: t('console.coupons.createFirst'),
              onPress: () => navigation.navigate('CouponEditor'),
            }}
          />
        }
      />
    </Screen>
  );
}

function renderCoupon({ item }: { item: Coupon }): ReactElement {
  return <ManagedCouponCard coupon={item} />;
}
