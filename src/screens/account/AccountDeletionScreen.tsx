import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useDeleteAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useUser } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { showSubmitErrorToast, showSuccessToast } from '../../utils/toast';

const OWNER_CONSEQUENCES = [
  { subject: 'vehicles', icon: 'car-outline' },
  { subject: 'bookings', icon: 'calendar-outline' },
  { subject: 'reviews', icon: 'star-outline' },
] as const;
const STAFF_CONSEQUENCES = [
  ...OWNER_CONSEQUENCES,
  { subject: 'shop', icon: 'storefront-outline' },
] as const;

export function AccountDeletionScreen(): ReactNode {
  const { t } = useLocale();
  const user = useUser();
  const isOnline = useIsOnline();
  const { requestConfirmation } = useAdapters();
  const { mutateAsync: deleteAccount, isPending } = useDeleteAccount();
  const consequences = user?.role === 'shop_staff' ? STAFF_CONSEQUENCES : OWNER_CONSEQUENCES;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    try {
      await deleteAccount();
      showSuccessToast(t('account.deletion.deleted'));
    } catch (error) {
      showSubmitErrorToast(error);
    }
  }

  return (
    <Screen
      header={<NavigationHeader title={t('account.deletion.title')} />}
      footer={
        <Button
          variant="danger"
          label={t('account.deletion.submit')}
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={confirmDeletion}
        />
      }
    >
      <ScrollContent>
        <Column gap="sm" style={styles.intro}>
          <IconDisc icon="warning-outline" tone="danger" size={72} />
          <AppText role="heading" variant="section" align="center">
            {t('account.deletion.heading')}
          </AppText>
          <AppText color="textMuted" align="center">
            {t('account.deletion.intro', { email: user?.email ?? '' })}
          </AppText>
        </Column>
        <ListGroup>
          {consequences.map(({ subject, icon }) => (
            <ListRow
              key={subject}
              icon={icon}
              tone="neutral"
              title={t(`account.deletion.${subject}`)}
              subtitle={t(`account.deletion.${subject}Effect`)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', paddingVertical: spacing.md },
});
