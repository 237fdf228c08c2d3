import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PageHeader } from '../../components/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SignInPrompt } from '../../components/SignInPrompt';
import { StateMessage } from '../../components/StateMessage';
import { ReminderSummaryRow } from '../../components/vehicles/ReminderSummaryRow';
import { VehicleInspectionCard } from '../../components/vehicles/VehicleInspectionCard';
import { VehicleListSkeleton } from '../../components/vehicles/VehicleListSkeleton';
import { useLocale } from '../../hooks/useLocale';
import { useVehicles } from '../../hooks/useVehicles';
import { useUser } from '../../stores/sessionStore';

export function VehicleListScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const user = useUser();
  const vehiclesQuery = useVehicles();
  const isTab = useRoute().name === 'Vehicles';
  const Header = isTab ? PageHeader : NavigationHeader;
  const addAction = {
    label: t('vehicles.add'),
    onPress: () => navigation.navigate('VehicleEditor'),
  };
  const addButton = !!vehiclesQuery.data?.length && (
    <IconButton icon="add" variant={isTab ? 'filled' : 'plain'} {...addAction} />
  );

  return (
    <Screen
      query={vehiclesQuery}
      header={<Header title={t('vehicles.title')} action={addButton} />}
    >
      {user ? (
        <ScrollContent isRefreshable>
          <QueryContent query={vehiclesQuery} skeleton={<VehicleListSkeleton />}>
            {(vehicles) =>
              vehicles.length > 0 ? (
                <>
                  {vehicles.map((vehicle) => (
                    <VehicleInspectionCard key={vehicle.id} vehicle={vehicle} />
                  ))}
                  <ReminderSummaryRow user={user} />
                </>
              ) : (
                <StateMessage
                  icon="car-sport-outline"
                  title={t('vehicles.emptyTitle')}
                  message={t('vehicles.emptyMessage')}
                  action={addAction}
                />
              )
            }
          </QueryContent>
        </ScrollContent>
      ) : (
        <SignInPrompt
          icon="car-sport-outline"
          title={t('vehicles.invitationTitle')}
          message={t('vehicles.guestMessage')}
        />
      )}
    </Screen>
  );
}
