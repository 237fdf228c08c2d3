import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import type { User } from '../../services/generated';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Gradient } from '../Gradient';
import { Icon } from '../Icon';
import { Column, layout } from '../Layout';
import { Touchable } from '../Touchable';

export function ProfileCard({ user }: { user: User }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocale();
  const [initial] = [...user.displayName.toUpperCase()];

  return (
    <Touchable
      accessibilityHint={t('account.profile')}
      onPress={() => navigation.navigate('ProfileEditor')}
    >
      <Gradient name="header" style={[layout.row, styles.card]}>
        <View aria-hidden style={styles.avatar}>
          {initial ? (
            <AppText variant="pageTitle" color="onBrand" maxFontSizeMultiplier={1.2}>
              {initial}
            </AppText>
          ) : (
            <Icon name="person" size={26} color="onBrand" />
          )}
        </View>
        <Column fill>
          {user.role === 'shop_staff' && (
            <AppText variant="caption" weight={600} color="goldBright">
              {t('account.staff')}
            </AppText>
          )}
          <AppText variant="section" color="onBrand" numberOfLines={2}>
            {user.displayName || t('account.addName')}
          </AppText>
          <AppText color="onBrandMuted" numberOfLines={1}>
            {user.email}
          </AppText>
          {!!user.phone && <AppText color="onBrandMuted">{user.phone}</AppText>}
        </Column>
        <Icon name="create-outline" size={22} color="goldBright" />
      </Gradient>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 20,
    borderRadius: radii.card,
    backgroundColor: colors.brand,
  },
  avatar: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.gold,
    borderRadius: radii.round,
    backgroundColor: colors.onBrandOverlay,
  },
}));
