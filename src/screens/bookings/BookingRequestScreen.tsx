import type { ReactNode } from 'react';

import { BookingRequestForm } from '../../components/bookingRequest/BookingRequestForm';
import { NavigationHeader } from '../../components/NavigationHeader';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonCards } from '../../components/Skeleton';
import { StateMessage } from '../../components/StateMessage';
import { useLinks } from '../../hooks/useLinks';
import { useLocale } from '../../hooks/useLocale';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { useShop } from '../../hooks/useShops';
import { useStartBooking } from '../../hooks/useStartBooking';
import type { StackScreenProps } from '../../navigation/types';
import type { Booking } from '../../services/generated';
import { useUser } from '../../stores/sessionStore';
import { showSuccessToast } from '../../utils/toast';

export function BookingRequestScreen({
  navigation,
  route,
}: StackScreenProps<'BookingRequest'>): ReactNode {
  const { t } = useLocale();
  const user = useUser();
  const shopQuery = useShop(route.params.shopId);
  const { canBook } = useStartBooking();
  const { dialPhone } = useLinks();
  const { requestPush } = usePushRegistration();
  const title = t('bookings.request.defaultTitle');

  function finishRequest(booking: Booking): void {
    const params = { newBookingId: booking.id };
    if (user?.role === 'shop_staff') navigation.popTo('MyBookings', params);
    else navigation.popTo('Tabs', { screen: 'Bookings', params });
    showSuccessToast(t('bookings.toasts.requested'));
    void requestPush();
  }

  return (
    <QueryScreen title={title} query={shopQuery} skeleton={<SkeletonCards imageSize={0} />}>
      {(shop) =>
        canBook(shop) ? (
          <BookingRequestForm
            key={shop.id}
            shop={shop}
            prefill={route.params}
            onSuccess={finishRequest}
          />
        ) : (
          <Screen header={<NavigationHeader title={title} />}>
            <ScrollContent>
              <StateMessage
                icon="call-outline"
                title={t('bookings.request.unavailable')}
                message={`${shop.name} · ${shop.phone}`}
                action={{ label: t('shops.callToBook'), onPress: () => dialPhone(shop.phone) }}
              />
            </ScrollContent>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
