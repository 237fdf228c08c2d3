import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useUnreadCount } from '../../hooks/useNotifications';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const MAX_BADGE_COUNT = 99;

export function NotificationBell(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocale();
  const unreadCount = useUnreadCount();

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        variant="onBrand"
        label={
          unreadCount > 0
            ? t('notifications.bellWithUnread', { count: unreadCount })
            : t('notifications.title')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="caption" weight={800} color="onGold" maxFontSizeMultiplier={1.2}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -2,
    right: -spacing.xs,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.goldBright,
    pointerEvents: 'none',
  },
}));
