import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radii, shadows, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  values: readonly Value[];
  selectedValue: Value | undefined;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            hasHaptics
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={1.4}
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
  track: { flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.inset },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field - 2,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.card },
}));
