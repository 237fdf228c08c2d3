import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useVehicles } from '../../hooks/useVehicles';
import { updateSearch, useSearchStore } from '../../stores/searchStore';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from '../AppText';
import { CarPickerSheet } from '../catalog/CarPickerSheet';
import { SearchBox } from '../form/SearchField';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { layout } from '../Layout';
import { AreaButton } from '../search/AreaButton';
import { Touchable } from '../Touchable';

/** The search bar of work records: the chosen car and the area. */
export function CarSearchBox(): ReactNode {
  const { t, formatCarName } = useLocale();
  const car = useSearchStore((state) => state.workRecordCar);
  const vehiclesQuery = useVehicles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = car ? formatCarName(car) : t('workRecords.anyCar');

  return (
    <SearchBox>
      <Touchable
        aria-label={car ? t('workRecords.changeCar', { car: label }) : label}
        onPress={() => setIsSheetOpen(true)}
        style={[layout.row, styles.carButton]}
      >
        <Icon name="car-outline" color="textMuted" />
        <AppText
          variant="bodyLarge"
          weight={car ? 600 : 400}
          color={car ? 'text' : 'textMuted'}
          numberOfLines={1}
          style={layout.fill}
        >
          {label}
        </AppText>
      </Touchable>
      {car && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            label={t('workRecords.clearCar')}
            onPress={() => updateSearch({ workRecordCar: undefined })}
          />
        </View>
      )}
      <AreaButton />
      {isSheetOpen && (
        <CarPickerSheet
          isModelOptional
          savedCars={vehiclesQuery.data}
          onSelect={(workRecordCar) => updateSearch({ workRecordCar })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </SearchBox>
  );
}

const styles = StyleSheet.create({
  carButton: { flex: 1, gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  clearButton: { marginHorizontal: -spacing.sm, opacity: 0.5 },
});
