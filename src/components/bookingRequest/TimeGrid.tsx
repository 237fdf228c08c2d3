import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { CalendarDate } from '../../services/generated';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { layout, Row } from '../Layout';
import { Notice } from '../Notice';

const MIN_COLUMN_WIDTH = 68;
const CELL_PADDING = 2;

interface TimeGridProps {
  date: CalendarDate;
  slots: string[];
  chosenSlots: string[];
  onSelect: (slot: string) => void;
}

export function TimeGrid({ date, slots, chosenSlots, onSelect }: TimeGridProps): ReactNode {
  const { t, formatDate } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = MIN_COLUMN_WIDTH * Math.max(1, fontScale) + CELL_PADDING;
  const columnCount = Math.max(2, Math.floor((width - 2 * spacing.lg) / columnWidth));
  const timeLabels = slots.map((slot) => formatDate(slot, 'time'));

  if (slots.length === 0) return <Notice tone="neutral" message={t('bookings.request.noSlots')} />;
  return (
    <View>
      <Row style={[layout.wrap, layout.spaceBetween]}>
        <AppText role="heading" variant="label">
          {formatDate(date, 'weekdayMonthDay')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('bookings.request.timeRange', { from: timeLabels[0], to: timeLabels.at(-1) })}
        </AppText>
      </Row>
      <Row style={[layout.wrap, styles.grid]}>
        {slots.map((slot) => (
          <View key={slot} style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
            <Chip
              kind="button"
              label={formatDate(slot, 'time')}
              isSelected={chosenSlots.includes(slot)}
              onPress={() => onSelect(slot)}
            />
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -CELL_PADDING, marginTop: spacing.xs },
  cell: { paddingHorizontal: CELL_PADDING },
});
