import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { GuestCard } from '../../components/account/GuestCard';
import { PreferenceRows } from '../../components/account/PreferenceRows';
import { ProfileCard } from '../../components/account/ProfileCard';
import { SignOutRow } from '../../components/account/SignOutRow';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useLocale } from '../../hooks/useLocale';
import { useUser } from '../../stores/sessionStore';

const LEGAL_ROWS = [
  { document: 'terms', icon: 'document-text-outline' },
  { document: 'privacy', icon: 'lock-closed-outline' },
  { document: 'credits', icon: 'library-outline' },
] as const;

export function AccountScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const user = useUser();

  return (
    <Screen header={<PageHeader title={t('common.tabs.Account')} />}>
      {/* The key scrolls back to the top after signing in or out. */}
      <ScrollContent key={user?.id}>
        {user ? <ProfileCard user={user} /> : <GuestCard />}
        {user?.role === 'shop_staff' && (
          <ListGroup>
            <ListRow
              icon="calendar-outline"
              tone="accent"
              title={t('account.myBookings')}
              onPress={() => navigation.navigate('MyBookings')}
            />
            <ListRow
              icon="car-outline"
              tone="accent"
              title={t('vehicles.title')}
              onPress={() => navigation.navigate('MyVehicles')}
            />
          </ListGroup>
        )}
        <SectionHeader title={t('account.preferences')} />
        <PreferenceRows />
        <SectionHeader title={t('account.about')} />
        <ListGroup>
          {LEGAL_ROWS.map(({ document, icon }) => (
            <ListRow
              key={document}
              icon={icon}
              tone="neutral"
              title={t(`legal.${document}.title`)}
              onPress={() => navigation.navigate('LegalDocument', { document })}
            />
          ))}
        </ListGroup>
        {user && (
          <ListGroup>
            <SignOutRow />
            <ListRow
              icon="trash-outline"
              tone="danger"
              title={t('account.deletion.title')}
              onPress={() => navigation.navigate('AccountDeletion')}
            />
          </ListGroup>
        )}
        <AppText variant="caption" color="textMuted" align="center">
          {t('account.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
