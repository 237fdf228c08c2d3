import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import {
  addCalendarMonths,
  type CalendarMonth,
  type DateRange,
  getFirstDate,
  overlapsRange,
} from '../../utils/calendarMonth';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { layout, Row } from '../Layout';
import { Touchable } from '../Touchable';

interface CalendarPagerProps {
  month: CalendarMonth;
  range: DateRange;
  onChange: (month: CalendarMonth) => void;
  onPressTitle?: (month: CalendarMonth) => void;
}

/** The month's title between the previous and next buttons. */
export function CalendarPager({
  month,
  range,
  onChange,
  onPressTitle,
}: CalendarPagerProps): ReactNode {
  const { t, formatDate } = useLocale();
  const previousMonth = addCalendarMonths(month, -1);
  const nextMonth = addCalendarMonths(month, 1);
  const monthName = formatDate(getFirstDate(month), 'yearMonth');
  const title = (
    <AppText variant="cardTitle" aria-live="polite" maxFontSizeMultiplier={1.4}>
      {monthName}
    </AppText>
  );

  return (
    <Row style={layout.spaceBetween}>
      <IconButton
        icon="chevron-back"
        label={t('calendar.previousMonth')}
        isDisabled={!overlapsRange(previousMonth, range)}
        onPress={() => onChange(previousMonth)}
      />
      {onPressTitle ? (
        <Touchable
          aria-label={t('calendar.changeMonth', { month: monthName })}
          onPress={() => onPressTitle(month)}
          style={[layout.row, styles.titleButton]}
        >
          {title}
          <Icon name="chevron-down" size={16} color="primary" />
        </Touchable>
      ) : (
        title
      )}
      <IconButton
        icon="chevron-forward"
        label={t('calendar.nextMonth')}
        isDisabled={!overlapsRange(nextMonth, range)}
        onPress={() => onChange(nextMonth)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  titleButton: { gap: spacing.xs, minHeight: MIN_TOUCH_SIZE },
});
