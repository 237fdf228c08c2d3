import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useVehicles } from '../../hooks/useVehicles';
import type { Booking } from '../../services/generated';
import { suggestNextInspectionDue } from '../../utils/nextInspection';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { Column, Row } from '../Layout';

/** After a completed inspection, offers the next due date until the vehicle has it. */
export function NextInspectionOffer({ booking }: { booking: Booking }): ReactNode {
  const navigation = useNavigation();
  const { t, formatDate, formatCarName } = useLocale();
  const vehicle = useVehicles().data?.find(({ id }) => id === booking.vehicleId);
  const inspectionDue = vehicle && suggestNextInspectionDue(booking, vehicle);

  if (!vehicle || !inspectionDue) return null;
  return (
    <Card isFeatured>
      <Row gap="md">
        <IconDisc icon="notifications" tone="accent" />
        <Column fill>
          <AppText role="heading" variant="cardTitle">
            {t('bookings.nextInspection.title')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('bookings.nextInspection.message', {
              vehicle: formatCarName(vehicle),
              date: formatDate(inspectionDue, 'fullDate'),
            })}
          </AppText>
        </Column>
      </Row>
      <Button
        isCompact
        variant="outline"
        label={t('bookings.nextInspection.action')}
        onPress={() =>
          navigation.navigate('VehicleEditor', { vehicleId: vehicle.id, inspectionDue })
        }
      />
    </Card>
  );
}
