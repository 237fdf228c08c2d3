import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listReminders, type Reminder } from '../services/generated';
import { useUser } from '../stores/sessionStore';
import { useAccountQueryKey } from './useAccountQueryKey';

/** Lists the unsent reminders, earliest first, and follows the user's reminder settings. */
export function useUpcomingReminders(): UseQueryResult<Reminder[]> {
  const user = useUser();

  return useQuery({
    queryKey: useAccountQueryKey('reminders', user?.remindersEnabled, user?.reminderLeadDays),
    queryFn: async ({ signal }) =>
      (await listReminders({ signal })).items.filter(({ sent }) => !sent),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}
