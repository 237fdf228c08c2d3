import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useSearchArea } from '../../hooks/useSearchArea';
import { AppText } from '../AppText';
import { SearchBox } from '../form/SearchField';
import { Icon } from '../Icon';
import { layout } from '../Layout';
import { Touchable } from '../Touchable';

/** The search bar of coupons. They have no keyword, so the whole bar opens the area picker. */
export function CouponAreaBox(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { fullName } = useSearchArea();

  return (
    <Touchable
      aria-label={t('area.changeLabel', { area: fullName })}
      onPress={() => navigation.navigate('AreaPicker')}
    >
      <SearchBox>
        <Icon name="location-outline" color="textMuted" />
        <AppText variant="bodyLarge" weight={600} numberOfLines={1} style={layout.fill}>
          {fullName}
        </AppText>
        <AppText variant="caption" weight={600} color="primary">
          {t('coupons.changeArea')}
        </AppText>
      </SearchBox>
    </Touchable>
  );
}
