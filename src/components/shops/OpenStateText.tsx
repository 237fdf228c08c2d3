import type { ReactNode } from 'react';

import { useNow } from '../../contexts/ClockContext';
import { useLocale } from '../../hooks/useLocale';
import { countDaysBetween, toJapanDate } from '../../utils/japanTime';
import { formatTimeOfDay, getOpenState, type ShopSchedule } from '../../utils/openingHours';
import { AppText } from '../AppText';

interface OpenStateTextProps {
  schedule: ShopSchedule;
  variant: 'caption' | 'body';
  suffix?: string;
}

/** "Open · until 19:00" or "Closed · opens Mon 9:00". Nothing when the hours are unknown. */
export function OpenStateText({ schedule, variant, suffix }: OpenStateTextProps): ReactNode {
  const { t, formatDate } = useLocale();
  const now = useNow();
  const state = getOpenState(schedule, now);

  function formatOpening(opensAt: Date): string {
    const dayCount = countDaysBetween(toJapanDate(now), toJapanDate(opensAt));
    if (dayCount === 0) return formatDate(opensAt, 'time');
    return `${formatDate(opensAt, dayCount < 7 ? 'weekday' : 'monthDay')} ${formatDate(opensAt, 'time')}`;
  }

  if (state.status === 'unknown') return null;
  const detail =
    state.status === 'open'
      ? t('shops.until', { time: formatTimeOfDay(state.closes) })
      : state.opensAt && t('shops.opens', { time: formatOpening(state.opensAt) });

  return (
    <AppText variant={variant} color={variant === 'caption' ? 'textMuted' : 'text'}>
      <AppText
        variant={variant}
        weight={600}
        color={state.status === 'open' ? 'success' : 'danger'}
      >
        {t(`shops.${state.status}`)}
      </AppText>
      {[detail, suffix].map((part) => part && ` · ${part}`)}
    </AppText>
  );
}
