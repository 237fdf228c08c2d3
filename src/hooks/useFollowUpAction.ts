import { useNavigation } from '@react-navigation/native';

import type { Booking } from '../services/generated';
import { canReviewBooking } from '../utils/bookingRules';
import { useIsOnline } from './useIsOnline';
import { useLocale } from './useLocale';
import { useRequestAgain } from './useRequestAgain';

interface FollowUpAction {
  icon: 'star' | 'refresh';
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

/** Returns the owner's next step after `booking` has ended: Write review, or else Request again. */
export function useFollowUpAction(booking: Booking): FollowUpAction | undefined {
  const navigation = useNavigation();
  const { t } = useLocale();
  const isDisabled = !useIsOnline();
  const requestAgain = useRequestAgain(booking);

  if (canReviewBooking(booking)) {
    return {
      icon: 'star',
      label: t('reviews.write.title'),
      isDisabled,
      onPress: () => navigation.navigate('WriteReview', { bookingId: booking.id }),
    };
  }
  if (!requestAgain) return undefined;
  return { icon: 'refresh', label: t('bookings.requestAgain'), isDisabled, onPress: requestAgain };
}
