import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { Vehicle } from '../../services/generated';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';

interface VehicleTilesProps {
  vehicles: Vehicle[];
  selectedId: string;
  onSelect: (vehicleId: string) => void;
  onAdd: () => void;
}

export function VehicleTiles({
  vehicles,
  selectedId,
  onSelect,
  onAdd,
}: VehicleTilesProps): ReactNode {
  const styles = useStyles();
  const { t, language } = useLocale();

  /** The plate tells two cars of one model apart. */
  function formatCaption(vehicle: Vehicle): string | number {
    const sharesModel = vehicles.some(
      ({ id, model }) => id !== vehicle.id && model === vehicle.model,
    );
    return (sharesModel && vehicle.plate) || vehicle.year;
  }

  return (
    <View style={styles.tiles}>
      {vehicles.map((vehicle) => {
        const isSelected = vehicle.id === selectedId;
        return (
          <Touchable
            key={vehicle.id}
            hasHaptics
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(vehicle.id)}
            style={[styles.tile, styles.vehicle, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? 'car' : 'car-outline'}
              color={isSelected ? 'primary' : 'text'}
            />
            <Column fill>
              <AppText variant="label" numberOfLines={2}>
                {language === 'ja' ? vehicle.modelJa : vehicle.model}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {formatCaption(vehicle)}
              </AppText>
            </Column>
          </Touchable>
        );
      })}
      <Touchable aria-label={t('bookings.request.addVehicle')} onPress={onAdd} style={styles.tile}>
        <Icon name="add" size={22} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  vehicle: { flexGrow: 1, flexBasis: 112, paddingVertical: spacing.xs },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
