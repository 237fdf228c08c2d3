import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Locale } from '../../hooks/useLocale';

const HOURS_IN_DAY = 24;

/** Returns "12 min ago" or "2 h ago", and the date for an instant that is a day or more ago. */
export function formatRequestAge(instant: string, now: Date, { t, formatDate }: Locale): string {
  const minutes = differenceInMinutes(now, instant);
  const hours = differenceInHours(now, instant);
  if (minutes < 1) return t('inbox.elapsed.now');
  if (hours < 1) return t('inbox.elapsed.minutes', { minutes });
  return hours < HOURS_IN_DAY
    ? t('inbox.elapsed.hours', { hours })
    : formatDate(instant, 'monthDay');
}
