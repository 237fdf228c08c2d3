import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { User } from '../../services/generated';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { PushDeniedNotice } from '../notifications/PushDeniedNotice';

export function ReminderSummaryRow({ user }: { user: User }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const isEnabled = user.remindersEnabled && user.reminderLeadDays.length > 0;
  const others = user.reminderLeadDays.slice(0, -1).join(t('common.listSeparator'));
  const last = user.reminderLeadDays.at(-1);
  const leadDays = others ? t('vehicles.leadDaysList', { others, last }) : last;
  const state = isEnabled ? 'remindersOn' : 'remindersOff';

  return (
    <>
      <ListGroup>
        <ListRow
          icon={isEnabled ? 'notifications-outline' : 'notifications-off-outline'}
          tone={isEnabled ? 'primary' : 'neutral'}
          title={t(`vehicles.${state}.title`)}
          subtitle={t(`vehicles.${state}.subtitle`, { leadDays })}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListGroup>
      {isEnabled && <PushDeniedNotice />}
    </>
  );
}
