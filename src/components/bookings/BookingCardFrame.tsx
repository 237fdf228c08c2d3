import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../contexts/ClockContext';
import { useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { stripeColors } from '../../theme/stripeColors';
import { getBookingStage } from '../../utils/bookingRules';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Column, Row } from '../Layout';
import { PURPOSE_APPEARANCE } from '../purposeAppearance';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { formatBookingJob } from './formatBooking';
import { STAGE_APPEARANCE } from './stageAppearance';
import { VehicleStrip } from './VehicleStrip';

interface BookingCardFrameProps extends PropsWithChildren {
  booking: Booking;
  subtitle: string;
  /** An IconButton in place of the status tag. */
  action?: ReactNode;
  /** Shows a chevron in place of the status tag and the vehicle. */
  isCompact?: boolean;
}

/** A card with a status stripe. Its summary opens the booking; its children can hold controls. */
export function BookingCardFrame({
  booking,
  subtitle,
  action,
  isCompact,
  children,
}: BookingCardFrameProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { tone } = STAGE_APPEARANCE[getBookingStage(booking, useNow())];

  return (
    <Card style={styles.card}>
      <View style={[StyleSheet.absoluteFill, styles.stripeClip]}>
        <View style={[styles.stripe, { backgroundColor: stripeColors[tone] }]} />
      </View>
      <Touchable
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        style={styles.summary}
      >
        <Row gap="md" style={!!action && styles.besideAction}>
          <IconDisc icon={PURPOSE_APPEARANCE[booking.service].icon} tone={tone} />
          <Column fill>
            <AppText variant="cardTitle">{formatBookingJob(booking, t)}</AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          </Column>
          {isCompact && <Icon name="chevron-forward" size={16} color="textMuted" />}
          {!isCompact && !action && (
            <View style={styles.status}>
              <Tag label={t(`bookings.statuses.${booking.status}`)} tone={tone} />
            </View>
          )}
        </Row>
        {!isCompact && <VehicleStrip vehicle={booking.vehicle} />}
      </Touchable>
      {!!action && <View style={styles.action}>{action}</View>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.lg + spacing.xs },
  stripeClip: { overflow: 'hidden', borderRadius: radii.card, pointerEvents: 'none' },
  stripe: { flex: 1, width: 5 },
  summary: { gap: spacing.md },
  status: { maxWidth: '45%' },
  besideAction: { paddingRight: MIN_TOUCH_SIZE + spacing.sm },
  action: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
