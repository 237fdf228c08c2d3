import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../contexts/ClockContext';
import { useLocale } from '../../hooks/useLocale';
import type { Booking } from '../../services/generated';
import { createThemedStyles, spacing, type Tone } from '../../theme';
import { findSlotIndex } from '../../utils/bookingSlots';
import {
  type BookingStep,
  type BookingStepKind,
  listBookingSteps,
} from '../../utils/bookingTimeline';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Column } from '../Layout';
import { type BookingViewer, formatRank } from './formatBooking';
import { STAGE_APPEARANCE } from './stageAppearance';

const STEP_APPEARANCE: Record<BookingStepKind, { icon: IconName; tone: Tone }> = {
  ...STAGE_APPEARANCE,
  requested: { icon: 'checkmark', tone: 'success' },
  completed: { icon: 'checkmark', tone: 'success' },
  awaitingAnswer: { icon: 'hourglass-outline', tone: 'warning' },
  awaitingVisit: { icon: 'construct-outline', tone: 'neutral' },
};

interface BookingTimelineProps {
  booking: Booking;
  viewer: BookingViewer;
}

export function BookingTimeline({ booking, viewer }: BookingTimelineProps): ReactNode {
  const styles = useStyles();
  const { t, formatDate } = useLocale();
  const steps = listBookingSteps(booking, useNow());
  const { confirmedSlot, preferredSlots } = booking;
  const rank = confirmedSlot && formatRank(findSlotIndex(preferredSlots, confirmedSlot), t);

  function formatCaption({ kind, occurredAt }: BookingStep): string | undefined {
    if (kind === 'awaitingAnswer' || kind === 'awaitingVisit') {
      return t(`bookings.timeline.hints.${viewer}.${kind}`);
    }
    return occurredAt && formatDate(occurredAt, 'monthDayTime');
  }

  return (
    <Card style={styles.card}>
      {steps.map((step, index) => {
        const hasNextStep = index < steps.length - 1;
        const caption = formatCaption(step);
        return (
          <View key={step.kind} accessible style={styles.step}>
            <View>
              <IconDisc {...STEP_APPEARANCE[step.kind]} size={32} />
              {hasNextStep && <View style={styles.connector} />}
            </View>
            <Column fill style={[styles.text, hasNextStep && styles.aboveNextStep]}>
              <AppText variant="label">
                {t(`bookings.timeline.${viewer}.${step.kind}`, { rank })}
              </AppText>
              {!!caption && (
                <AppText variant="caption" color="textMuted">
                  {caption}
                </AppText>
              )}
            </Column>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.md },
  connector: { flex: 1, alignSelf: 'center', width: 2, backgroundColor: colors.border },
  text: { justifyContent: 'center' },
  aboveNextStep: { paddingBottom: spacing.lg },
}));
