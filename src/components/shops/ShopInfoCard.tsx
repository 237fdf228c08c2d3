import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { Shop } from '../../services/generated';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { WEEKDAYS } from '../../utils/openingHours';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, layout } from '../Layout';
import { ListGroup } from '../ListGroup';
import { Touchable } from '../Touchable';
import { OpenStateText } from './OpenStateText';
import { WeeklyHoursTable } from './WeeklyHoursTable';

/** Opening hours and address. */
export function ShopInfoCard({ shop }: { shop: Shop }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();

  return (
    <ListGroup>
      {shop.weeklyHours.length > 0 ? (
        <ExpandableHours shop={shop} />
      ) : (
        <View style={styles.row}>
          <Icon name="time-outline" />
          <AppText style={layout.fill}>{shop.hours || t('shops.hoursUnknown')}</AppText>
        </View>
      )}
      <Touchable
        onPress={() => navigation.navigate('ShopLocation', { shopId: shop.id })}
        style={styles.row}
      >
        <Icon name="location-outline" />
        <AppText style={layout.fill}>{shop.address}</AppText>
        <AppText variant="label" color="primary">
          {t('shops.map')}
        </AppText>
      </Touchable>
    </ListGroup>
  );
}

function ExpandableHours({ shop }: { shop: Shop }): ReactNode {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const closedWeekdays = WEEKDAYS.filter(
    (weekday) => !shop.weeklyHours.some((hours) => hours.weekday === weekday),
  )
    .map((weekday) => t(`common.weekdays.${weekday}`))
    .join(t('common.listSeparator'));

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Icon name="time-outline" />
        <Column fill>
          <OpenStateText
            schedule={shop}
            variant="body"
            suffix={closedWeekdays && t('shops.closedOn', { weekdays: closedWeekdays })}
          />
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      {isExpanded && (
        <View style={styles.table}>
          <WeeklyHoursTable shop={shop} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
  },
  table: { paddingLeft: 28, paddingBottom: spacing.md },
});
