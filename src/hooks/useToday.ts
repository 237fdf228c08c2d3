import { useNow } from '../contexts/ClockContext';
import type { CalendarDate } from '../services/generated';
import { toJapanDate } from '../utils/japanTime';

/** Returns today's date in Japan. */
export function useToday(): CalendarDate {
  return toJapanDate(useNow());
}
