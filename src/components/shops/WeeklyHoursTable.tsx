import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import type { Shop } from '../../services/generated';
import { getWeekday } from '../../utils/japanTime';
import { WEEKDAYS } from '../../utils/openingHours';
import { formatTimeRange } from '../../utils/weeklyHours';
import { AppText } from '../AppText';
import { Column, layout, Row } from '../Layout';

/** A shop's weekly hours, upcoming closed dates and note. */
export function WeeklyHoursTable({ shop }: { shop: Shop }): ReactNode {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const closedDates = shop.closedDates
    .filter((date) => date >= today)
    .map((date) => formatDate(date, 'monthDay'));

  function renderWeekday(weekday: (typeof WEEKDAYS)[number]): ReactNode {
    const hours = shop.weeklyHours.find((entry) => entry.weekday === weekday);
    const weight = weekday === getWeekday(today) ? 700 : 400;
    return (
      <Row key={weekday} style={layout.spaceBetween}>
        <AppText weight={weight}>{t(`common.weekdays.${weekday}`)}</AppText>
        <AppText weight={weight} color={hours ? 'text' : 'textMuted'}>
          {hours ? formatTimeRange(hours) : t('shops.closedAllDay')}
        </AppText>
      </Row>
    );
  }

  return (
    <Column gap="xs">
      {shop.weeklyHours.length > 0 && WEEKDAYS.map(renderWeekday)}
      {closedDates.length > 0 && (
        <AppText variant="caption" color="danger">
          {t('shops.closedDates', { dates: closedDates.join(t('common.listSeparator')) })}
        </AppText>
      )}
      {!!shop.hours && (
        <AppText variant="caption" color="textMuted">
          {shop.hours}
        </AppText>
      )}
    </Column>
  );
}
