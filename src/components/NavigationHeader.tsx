import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../hooks/useLocale';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './Layout';
import { PageHeader } from './PageHeader';

interface NavigationHeaderProps {
  title: string;
  /** An IconButton on the right. */
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function NavigationHeader({ title, action }: NavigationHeaderProps): ReactNode {
  return (
    <PageHeader style={styles.header}>
      <BackButton />
      <AppText
        role="heading"
        variant="cardTitle"
        align="center"
        numberOfLines={1}
        style={layout.fill}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </PageHeader>
  );
}

export function BackButton({ variant }: { variant?: 'floating' | 'onBrand' }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();

  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: 0,
    paddingBottom: 2,
  },
  action: { minWidth: MIN_TOUCH_SIZE },
});
