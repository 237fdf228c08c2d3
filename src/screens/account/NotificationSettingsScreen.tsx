import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Notice } from '../../components/Notice';
import { PushDeniedNotice } from '../../components/notifications/PushDeniedNotice';
import { ToggleRow } from '../../components/notifications/ToggleRow';
import { UpcomingReminders } from '../../components/notifications/UpcomingReminders';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { zLeadDays } from '../../services/generated/zod.gen';

const LEAD_DAYS_OPTIONS = zLeadDays.options.map((option) => option.value);

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const reminders = useReminderSettings();
  const { permission, requestPush } = usePushRegistration();

  return (
    <Screen header={<NavigationHeader title={t('notifications.settings')} />}>
      <ScrollContent isRefreshable>
        <ListGroup>
          <ToggleRow
            role="switch"
            icon="notifications-outline"
            title={t('notifications.reminders')}
            subtitle={t('notifications.remindersHint')}
            isChecked={reminders.isEnabled}
            isDisabled={!isOnline}
            onChange={reminders.setEnabled}
          />
        </ListGroup>
        <PushDeniedNotice />
        {reminders.isEnabled && permission === 'undetermined' && (
          <Notice
            message={t('notifications.pushUndetermined')}
            action={{ label: t('notifications.allowPush'), onPress: requestPush }}
          />
        )}
        <SectionHeader title={t('notifications.leadDaysTitle')} />
        <ListGroup>
          {LEAD_DAYS_OPTIONS.map((leadDays) => (
            <ToggleRow
              key={leadDays}
              role="checkbox"
              title={t('notifications.leadDays', { count: leadDays })}
              subtitle={t(`notifications.leadDaysHints.${leadDays}`)}
              isChecked={reminders.selectedLeadDays.includes(leadDays)}
              isDisabled={!isOnline || !reminders.isEnabled}
              onChange={() => reminders.toggleLeadDays(leadDays)}
            />
          ))}
        </ListGroup>
        <SectionHeader title={t('notifications.upcoming')} />
        <UpcomingReminders />
        <AppText variant="caption" color="textMuted" align="center">
          {t('notifications.bookingNote')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
