import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { useToday } from '../../hooks/useToday';
import type { Notification, NotificationKind } from '../../services/generated';
import type { Tone } from '../../theme';
import { countDaysBetween, toJapanDate } from '../../utils/japanTime';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Column, layout, Row } from '../Layout';
import { Tag } from '../Tag';

const MAX_RECENT_AGE_DAYS = 30;

const KIND_APPEARANCE: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  inspection_reminder: { icon: 'alarm', tone: 'primary' },
  booking_requested: { icon: 'calendar', tone: 'warning' },
  booking_confirmed: { icon: 'checkmark-circle', tone: 'success' },
  booking_declined: { icon: 'close-circle', tone: 'danger' },
  booking_cancelled: { icon: 'remove-circle', tone: 'neutral' },
  booking_removed: { icon: 'person-remove', tone: 'neutral' },
  booking_completed: { icon: 'construct', tone: 'info' },
};

export function NotificationCard({ notification }: { notification: Notification }): ReactNode {
  const { t, formatDate } = useLocale();
  const openNotification = useOpenNotification();
  const ageInDays = countDaysBetween(toJapanDate(notification.createdAt), useToday());

  return (
    <Card
      isFeatured={!notification.read}
      onPress={() => openNotification(notification)}
      style={styles.card}
    >
      <IconDisc {...KIND_APPEARANCE[notification.kind]} />
      <Column fill gap="xs">
        <Row gap="sm">
          <AppText variant="cardTitle" weight={notification.read ? 600 : 700} style={layout.fill}>
            {notification.title}
          </AppText>
          {!notification.read && <Tag tone="primary" label={t('notifications.unread')} />}
        </Row>
        <AppText color={notification.read ? 'textMuted' : 'text'}>{notification.body}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatDate(
            notification.createdAt,
            ageInDays > MAX_RECENT_AGE_DAYS ? 'fullDate' : 'monthDayTime',
          )}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
});
