import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useMarkNotificationsRead } from '../../hooks/useNotifications';
import { spacing } from '../../theme';
import { showSubmitErrorToast } from '../../utils/toast';
import { AppText } from '../AppText';
import { layout, Row } from '../Layout';
import { TextButton } from '../TextButton';

export function UnreadSummary({ unreadCount }: { unreadCount: number }): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { mutate: markRead, isPending } = useMarkNotificationsRead();

  function markAllRead(): void {
    markRead({}, { onError: showSubmitErrorToast });
  }

  return (
    <Row style={[layout.spaceBetween, layout.wrap, styles.row]}>
      <AppText variant="label">{t('notifications.unreadCount', { count: unreadCount })}</AppText>
      <TextButton
        icon="checkmark-done"
        label={t('notifications.markAllRead')}
        isDisabled={!isOnline || isPending}
        onPress={markAllRead}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.md },
});
