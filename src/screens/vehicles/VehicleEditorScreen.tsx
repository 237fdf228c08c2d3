import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { Button } from '../../components/Button';
import { NavigationHeader } from '../../components/NavigationHeader';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { VehicleForm } from '../../components/vehicles/VehicleForm';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { useDeleteVehicle, useVehicles } from '../../hooks/useVehicles';
import type { StackParamList, StackScreenProps } from '../../navigation/types';
import { getSubmitErrorMessage } from '../../services/apiError';
import { showErrorToast, showSuccessToast } from '../../utils/toast';

export function VehicleEditorScreen({ route }: StackScreenProps<'VehicleEditor'>): ReactNode {
  return route.params ? <SavedVehicleEditor {...route.params} /> : <VehicleForm />;
}

function SavedVehicleEditor({
  vehicleId,
  inspectionDue,
}: NonNullable<StackParamList['VehicleEditor']>): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { requestConfirmation } = useAdapters();
  const isOnline = useIsOnline();
  const query = useVehicles();
  const deletion = useDeleteVehicle(vehicleId);
  const vehicle = query.data?.find(({ id }) => id === vehicleId);

  // An effect, so that the form and its discard guard have unmounted first.
  useEffect(() => {
    if (deletion.isSuccess) navigation.goBack();
  }, [deletion.isSuccess, navigation]);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('vehicles.deleteTitle'),
      message: t('vehicles.deleteMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    deletion.mutate(undefined, {
      onSuccess: () => showSuccessToast(t('vehicles.deleted')),
      onError: (error) => showErrorToast(getSubmitErrorMessage(error)),
    });
  }

  if (!vehicle || deletion.isSuccess) {
    return (
      <QueryScreen title={t('vehicles.edit')} query={query}>
        {() => (
          <Screen header={<NavigationHeader title={t('vehicles.edit')} />}>
            <StateMessage icon="car-sport-outline" title={t('vehicles.notFound')} />
          </Screen>
        )}
      </QueryScreen>
    );
  }
  return (
    <VehicleForm vehicle={vehicle} suggestedDueDate={inspectionDue}>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('vehicles.delete')}
        isLoading={deletion.isPending}
        isDisabled={!isOnline}
        onPress={confirmDeletion}
      />
    </VehicleForm>
  );
}
