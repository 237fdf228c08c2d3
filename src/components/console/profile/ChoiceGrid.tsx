import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../../../theme';
import { AppText } from '../../AppText';
import { Touchable } from '../../Touchable';

const CELL_PADDING = 2;
/** Slightly under 100, so that rounding never wraps the last column. */
const ROW_WIDTH_PERCENT = 99.9;

interface ChoiceGridProps<Value> {
  role: 'radio' | 'checkbox';
  columnCount: number;
  values: readonly Value[];
  selectedValues: readonly Value[];
  getLabel: (value: Value) => string;
  onPress: (value: Value) => void;
}

/** Equal tiles for short labels, such as weekdays and hours. */
export function ChoiceGrid<Value extends string | number>({
  role,
  columnCount,
  values,
  selectedValues,
  getLabel,
  onPress,
}: ChoiceGridProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.grid}>
      {values.map((value) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Touchable
            key={value}
            hasHaptics
            role={role}
            aria-checked={isSelected}
            onPress={() => onPress(value)}
            style={[styles.cell, { width: `${ROW_WIDTH_PERCENT / columnCount}%` }]}
          >
            <View style={[styles.tile, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'primary' : 'textMuted'}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {getLabel(value)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { minWidth: MIN_TOUCH_SIZE, padding: CELL_PADDING },
  tile: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { fontSize: 13 },
}));
