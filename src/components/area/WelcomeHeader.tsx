import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { BrandHeader } from '../BrandHeader';
import { Column } from '../Layout';
import { Logo } from '../Logo';

export function WelcomeHeader(): ReactNode {
  const { t } = useLocale();

  return (
    <BrandHeader>
      <Column gap="lg" style={styles.content}>
        <Logo size={56} />
        <Column gap="sm">
          <AppText role="heading" variant="display" color="onBrand">
            {t('area.headline')}
          </AppText>
          <AppText color="onBrandMuted">{t('area.tagline')}</AppText>
        </Column>
      </Column>
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.sm, paddingTop: spacing.lg },
});
