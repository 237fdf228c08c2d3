import type { ReactNode } from 'react';

import { NavigationHeader } from '../../components/NavigationHeader';
import { QueryScreen } from '../../components/QueryScreen';
import { ReviewForm } from '../../components/reviews/ReviewForm';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';
import { useBooking } from '../../hooks/useBookings';
import { useLocale } from '../../hooks/useLocale';
import type { StackScreenProps } from '../../navigation/types';
import { useUser } from '../../stores/sessionStore';
import { canReviewBooking } from '../../utils/bookingRules';

export function WriteReviewScreen({
  navigation,
  route,
}: StackScreenProps<'WriteReview'>): ReactNode {
  const { t } = useLocale();
  const user = useUser();
  const bookingQuery = useBooking(route.params.bookingId);

  return (
    <QueryScreen title={t('reviews.write.title')} query={bookingQuery}>
      {(booking) =>
        booking.userId === user?.id && canReviewBooking(booking) ? (
          <ReviewForm booking={booking} />
        ) : (
          <Screen header={<NavigationHeader title={t('reviews.write.title')} />}>
            <ScrollContent>
              <StateMessage
                icon="star-outline"
                title={t(
                  booking.reviewRating
                    ? 'reviews.write.alreadyReviewed'
                    : 'reviews.write.notReviewable',
                )}
                action={{
                  label: t('reviews.write.viewBooking'),
                  onPress: () => navigation.popTo('BookingDetail', route.params),
                }}
              />
            </ScrollContent>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
