import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useBookings } from '../../hooks/useBookings';
import { useInspection } from '../../hooks/useInspection';
import { useLocale } from '../../hooks/useLocale';
import { useVehicles } from '../../hooks/useVehicles';
import type { Vehicle } from '../../services/generated';
import { flattenPages } from '../../services/queryClient';
import { useUser } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { findInspectionBooking } from '../../utils/nextInspection';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { QueryContent } from '../QueryContent';
import { SkeletonCards } from '../Skeleton';
import { CarIllustration } from './CarIllustration';
import { InspectionProgressBar } from './InspectionProgressBar';

/** Counts down to the earliest inspection, or invites the user to add a vehicle. */
export function InspectionCountdownCard(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const vehiclesQuery = useVehicles();

  if (!user)
    return (
      <InvitationCard
        onPress={() => navigation.navigate('SignIn', { nextRoute: { name: 'VehicleEditor' } })}
      />
    );
  return (
    <QueryContent
      isInline
      query={vehiclesQuery}
      skeleton={<SkeletonCards count={1} imageSize={0} />}
    >
      {([vehicle]) =>
        vehicle ? (
          <CountdownCard vehicle={vehicle} />
        ) : (
          <InvitationCard onPress={() => navigation.navigate('VehicleEditor')} />
        )
      }
    </QueryContent>
  );
}

function CountdownCard({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const navigation = useNavigation();
  const { t, formatDate, formatCarName } = useLocale();
  const { phase, countdown, progress, openShopSearch } = useInspection(vehicle);
  const booking = findInspectionBooking(flattenPages(useBookings('all').data), vehicle);
  const action = booking
    ? {
        label: t('reviews.write.viewBooking'),
        onPress: () => navigation.navigate('BookingDetail', { bookingId: booking.id }),
      }
    : { label: t('vehicles.findShop'), onPress: openShopSearch };
  const date = formatDate(
    vehicle.inspectionDue,
    countdown.kind === 'months' ? 'fullDate' : 'monthDay',
  );

  return (
    <Card isFeatured style={styles.card}>
      <Row gap="sm">
        <Column fill>
          <AppText variant="caption" color="textMuted">
            {t('vehicles.carDueOn', { car: formatCarName(vehicle), date })}
          </AppText>
          <AppText variant="section" color={phase === 'overdue' ? 'danger' : 'text'}>
            {t(`vehicles.headline.${countdown.kind}`, { count: countdown.count })}
          </AppText>
        </Column>
        <Chip kind="button" isSelected {...action} />
      </Row>
      <InspectionProgressBar progress={progress} />
      {phase === 'beforeWindow' && (
        <AppText variant="caption" color="textMuted">
          {t('vehicles.advice.beforeWindow', {
            date: formatDate(vehicle.inspectionWindowStart, 'fullDate'),
          })}
        </AppText>
      )}
    </Card>
  );
}

function InvitationCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useLocale();

  return (
    <Card isFeatured onPress={onPress} style={styles.card}>
      <Row gap="md">
        <Column style={styles.illustration}>
          <CarIllustration />
        </Column>
        <Column fill>
          <AppText variant="cardTitle">{t('vehicles.invitationTitle')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('vehicles.invitationMessage')}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  illustration: { width: 68 },
});
