import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { DeleteButton } from '../../components/form/DeleteButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';
import { VehicleForm } from '../../components/vehicles/VehicleForm';
import { useLocale } from '../../hooks/useLocale';
import { useDeleteVehicle, useVehicles } from '../../hooks/useVehicles';
import type { StackParamList, StackScreenProps } from '../../navigation/types';
import type { Vehicle } from '../../services/generated';
import { showSuccessToast } from '../../utils/toast';

export function VehicleEditorScreen({
  route: { params },
}: StackScreenProps<'VehicleEditor'>): ReactNode {
  const { t } = useLocale();
  const vehiclesQuery = useVehicles();

  if (!params) return <VehicleForm />;
  return (
    <QueryScreen title={t('vehicles.edit')} query={vehiclesQuery}>
      {(vehicles) => <SavedVehicleEditor {...params} vehicles={vehicles} />}
    </QueryScreen>
  );
}

type SavedVehicleEditorProps = StackParamList['VehicleEditor'] & { vehicles: Vehicle[] };

function SavedVehicleEditor({
  vehicles,
  vehicleId,
  inspectionDue,
}: SavedVehicleEditorProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const deletion = useDeleteVehicle(vehicleId);
  const listedVehicle = vehicles.find(({ id }) => id === vehicleId);
  // Keeps the form on screen while it closes after a deletion.
  const [initialVehicle] = useState(listedVehicle);
  const vehicle = listedVehicle ?? initialVehicle;

  function handleDeleted(): void {
    showSuccessToast(t('vehicles.deleted'));
    navigation.goBack();
  }

  if (!vehicle) {
    return (
      <Screen header={<NavigationHeader title={t('vehicles.edit')} />}>
        <ScrollContent>
          <StateMessage icon="car-sport-outline" title={t('vehicles.notFound')} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <VehicleForm vehicle={vehicle} suggestedDueDate={inspectionDue}>
      <DeleteButton
        label={t('vehicles.delete')}
        confirmation={{ title: t('vehicles.deleteTitle'), message: t('vehicles.deleteMessage') }}
        mutation={deletion}
        onSuccess={handleDeleted}
      />
    </VehicleForm>
  );
}
