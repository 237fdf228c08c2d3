import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { formatRank } from '../bookings/formatBooking';
import { Touchable } from '../Touchable';

interface SlotTabsProps {
  slots: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Shows the three choices so far, and which one the next time fills. */
export function SlotTabs({ slots, selectedIndex, onSelect }: SlotTabsProps): ReactNode {
  const styles = useStyles();
  const { t, formatDate } = useLocale();

  return (
    <View role="tablist" aria-live="polite" style={styles.tabs}>
      {slots.map((slot, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={index}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              variant="caption"
              align="center"
              color={isSelected ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {t('bookings.choice', { rank: formatRank(index, t) })}
            </AppText>
            <AppText
              variant="caption"
              align="center"
              weight={slot ? 700 : 400}
              color={slot ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {slot ? formatDate(slot, 'monthDayTime') : t('bookings.request.slotNotChosen')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { flexDirection: 'row', gap: spacing.xs },
  tab: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.inset,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
