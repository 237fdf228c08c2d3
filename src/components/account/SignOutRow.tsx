import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useSignOut } from '../../hooks/useAccount';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { ListRow } from '../ListRow';

export function SignOutRow(): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { requestConfirmation } = useAdapters();
  const { mutateAsync: signOut, isPending } = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    try {
      await signOut();
      showSuccessToast(t('account.signedOut'));
    } catch {
      showErrorToast(t('account.signOutFailed'));
    }
  }

  return (
    <ListRow
      icon="log-out-outline"
      tone="neutral"
      title={t('account.signOut')}
      accessory={
        isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : undefined
      }
      onPress={isPending ? undefined : confirmSignOut}
    />
  );
}
