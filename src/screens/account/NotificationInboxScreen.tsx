import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { UnreadSummary } from '../../components/notifications/UnreadSummary';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { SkeletonCards } from '../../components/Skeleton';
import { StateMessage } from '../../components/StateMessage';
import { useLocale } from '../../hooks/useLocale';
import { useNotifications, useUnreadCount } from '../../hooks/useNotifications';
import type { StackScreenProps } from '../../navigation/types';
import type { Notification } from '../../services/generated';
import { useUser } from '../../stores/sessionStore';

function renderNotificationCard({ item }: { item: Notification }): ReactElement {
  return <NotificationCard notification={item} />;
}

export function NotificationInboxScreen({
  navigation,
}: StackScreenProps<'Notifications'>): ReactNode {
  const { t } = useLocale();
  const user = useUser();
  const notificationsQuery = useNotifications();
  const unreadCount = useUnreadCount();
  const settingsButton = user && (
    <IconButton
      icon="settings-outline"
      label={t('notifications.settings')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );

  return (
    <Screen
      query={notificationsQuery}
      header={<NavigationHeader title={t('notifications.title')} action={settingsButton} />}
    >
      {user ? (
        <PagedList
          query={notificationsQuery}
          renderItem={renderNotificationCard}
          header={unreadCount > 0 && <UnreadSummary unreadCount={unreadCount} />}
          skeleton={<SkeletonCards imageSize={44} />}
          emptyState={
            <StateMessage
              icon="notifications-outline"
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyMessage')}
              action={{
                label: t('notifications.openVehicles'),
                onPress: () => navigation.navigate('MyVehicles'),
              }}
            />
          }
        />
      ) : (
        <SignInPrompt
          icon="notifications-outline"
          title={t('notifications.guestTitle')}
          message={t('notifications.guestMessage')}
        />
      )}
    </Screen>
  );
}
