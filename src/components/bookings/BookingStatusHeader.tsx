import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useNow } from '../../contexts/ClockContext';
import { useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { createThemedStyles, gradients, radii, spacing } from '../../theme';
import { getBookingStage } from '../../utils/bookingRules';
import { AppText } from '../AppText';
import { Gradient } from '../Gradient';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { type BookingViewer, formatBookingJob } from './formatBooking';
import { STAGE_APPEARANCE } from './stageAppearance';

/** Below this window width, a slot fits on one line only in the smaller headline. */
const MIN_REGULAR_WIDTH = 360;

interface BookingStatusHeaderProps {
  booking: Booking;
  viewer: BookingViewer;
}

export function BookingStatusHeader({ booking, viewer }: BookingStatusHeaderProps): ReactNode {
  const styles = useStyles();
  const { t, formatDate, formatCarName } = useLocale();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const stage = getBookingStage(booking, useNow());
  const { icon, tone } = STAGE_APPEARANCE[stage];

  function formatHeadline(): string {
    if (stage === 'expired') return t('bookings.timesPassed');
    if (stage === 'confirmed' || stage === 'completed') {
      return formatDate(booking.confirmedSlot ?? booking.updatedAt, 'slot');
    }
    return t(`bookings.detail.headlines.${viewer}.${stage}`);
  }

  return (
    <Gradient name={tone} style={[styles.header, { backgroundColor: gradients[tone][0] }]}>
      <Row gap="md">
        <View style={styles.disc}>
          <Icon name={icon} size={28} color="onBrand" />
        </View>
        <Column fill aria-live="polite">
          <AppText variant="label" color="onBrand">
            {t(`bookings.statuses.${booking.status}`)}
          </AppText>
          <AppText
            role="heading"
            variant="pageTitle"
            color="onBrand"
            style={isNarrow ? styles.narrowHeadline : styles.headline}
          >
            {formatHeadline()}
          </AppText>
        </Column>
      </Row>
      <View style={styles.divider} />
      <AppText color="onBrand">
        {formatBookingJob(booking, t)} · {formatCarName(booking.vehicle)}
      </AppText>
    </Gradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: spacing.md, padding: spacing.lg + spacing.xs, borderRadius: radii.sheet },
  disc: { padding: spacing.md, borderRadius: radii.round, backgroundColor: colors.onBrandOverlay },
  headline: { fontSize: 21, lineHeight: 28 },
  narrowHeadline: { fontSize: 17, lineHeight: 24 },
  divider: { height: 1, backgroundColor: colors.onBrandOverlay },
}));
