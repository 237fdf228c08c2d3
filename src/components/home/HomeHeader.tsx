import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useSearchArea } from '../../hooks/useSearchArea';
import { updateSearch } from '../../stores/searchStore';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { BrandHeader } from '../BrandHeader';
import { Icon } from '../Icon';
import { layout, Row } from '../Layout';
import { Logo } from '../Logo';
import { NotificationBell } from '../notifications/NotificationBell';
import { Touchable } from '../Touchable';

export function HomeHeader(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocale();
  const area = useSearchArea();

  function openKeywordSearch(): void {
    updateSearch({ segment: 'shops', shopJob: {} });
    navigation.navigate('Tabs', { screen: 'Search', params: { shouldFocusKeyword: true } });
  }

  return (
    <BrandHeader>
      <Row gap="md">
        <Logo size={40} />
        <Touchable
          aria-label={t('area.changeLabel', { area: area.fullName })}
          onPress={() => navigation.navigate('AreaPicker')}
          style={styles.areaButton}
        >
          <AppText variant="caption" color="onBrandMuted">
            {t('home.yourArea')}
          </AppText>
          <Row gap="xs">
            <AppText variant="cardTitle" color="onBrand" numberOfLines={1} style={layout.shrink}>
              {area.fullName}
            </AppText>
            <Icon name="chevron-down" size={16} color="goldBright" />
          </Row>
        </Touchable>
        <NotificationBell />
      </Row>
      <Touchable onPress={openKeywordSearch} style={styles.searchButton}>
        <Icon name="search-outline" color="textMuted" />
        <AppText variant="bodyLarge" color="textMuted" numberOfLines={1} style={layout.fill}>
          {t('shops.searchPlaceholder')}
        </AppText>
      </Touchable>
    </BrandHeader>
  );
}

const useStyles = createThemedStyles((colors) => ({
  areaButton: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  searchButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
}));
