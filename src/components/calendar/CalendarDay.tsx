import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';

import { useLocale } from '../../hooks/useLocale';
import { type ColorName, createThemedStyles, MIN_TOUCH_SIZE, radii } from '../../theme';
import { getWeekday } from '../../utils/japanTime';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

type CalendarDayProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

/** Japanese calendars print Sunday in red and Saturday in blue. */
export const WEEKEND_COLORS: Partial<Record<string, ColorName>> = { 0: 'danger', 6: 'info' };

export function CalendarDay({ date, marking = {}, onPress }: CalendarDayProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useLocale();
  if (!date) return null;

  const color = WEEKEND_COLORS[getWeekday(date.dateString)] ?? 'text';
  return (
    <Touchable
      hasHaptics
      role="radio"
      aria-checked={!!marking.selected}
      aria-label={formatDate(date.dateString, 'weekdayMonthDay')}
      disabled={marking.disabled}
      onPress={() => onPress?.(date)}
      style={[styles.touchTarget, marking.disabled && styles.disabled]}
    >
      <View
        style={[styles.day, marking.today && styles.today, marking.selected && styles.selected]}
      >
        <AppText
          variant="bodyLarge"
          weight={marking.disabled ? 400 : 600}
          color={marking.selected ? 'onBrand' : color}
          maxFontSizeMultiplier={1.4}
        >
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
  },
  day: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.brand },
  disabled: { opacity: 0.3 },
}));
