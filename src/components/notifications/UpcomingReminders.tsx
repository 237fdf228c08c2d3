import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useUpcomingReminders } from '../../hooks/useUpcomingReminders';
import { useVehicles } from '../../hooks/useVehicles';
import type { Reminder } from '../../services/generated';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { QueryContent } from '../QueryContent';
import { SkeletonRows } from '../Skeleton';

export function UpcomingReminders(): ReactNode {
  const { t } = useLocale();
  const remindersQuery = useUpcomingReminders();

  return (
    <QueryContent isInline query={remindersQuery} skeleton={<SkeletonRows />}>
      {(reminders) =>
        reminders.length > 0 ? (
          <ListGroup>
            {reminders.map((reminder) => (
              <ReminderRow key={reminder.id} reminder={reminder} />
            ))}
          </ListGroup>
        ) : (
          <Notice tone="neutral" message={t('notifications.noUpcoming')} />
        )
      }
    </QueryContent>
  );
}

function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const { t, formatDate, formatCarName } = useLocale();
  const vehicle = useVehicles().data?.find(({ id }) => id === reminder.vehicleId);

  return (
    <ListRow
      title={`${formatDate(reminder.fireAt, 'fullDate')} · ${formatDate(reminder.fireAt, 'time')}`}
      subtitle={vehicle && formatCarName(vehicle)}
      value={t('notifications.leadDays', { count: reminder.leadDays })}
    />
  );
}
