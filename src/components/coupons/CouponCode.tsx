import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, radii, spacing } from '../../theme';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { AppText } from '../AppText';
import { Column, layout, Row } from '../Layout';
import { TextButton } from '../TextButton';

export function CouponCode({ code }: { code: string }): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();

  async function copyCode(): Promise<void> {
    const isCopied = await Clipboard.setStringAsync(code).catch(() => false);
    if (isCopied) showSuccessToast(t('coupons.copied'));
    else showErrorToast(t('coupons.copyFailed'));
  }

  return (
    <Column gap="sm">
      <AppText variant="caption" color="textMuted">
        {t('coupons.code')}
      </AppText>
      <Row gap="sm" style={styles.box}>
        <AppText selectable variant="price" weight={700} style={[layout.fill, styles.code]}>
          {code}
        </AppText>
        <TextButton
          icon="copy-outline"
          label={t('coupons.copy')}
          accessibilityLabel={t('coupons.copyCode')}
          onPress={copyCode}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.gold,
    borderRadius: radii.field,
    backgroundColor: colors.accentTint,
  },
  code: { letterSpacing: 2 },
}));
