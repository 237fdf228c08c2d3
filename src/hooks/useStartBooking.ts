import { useNavigation } from '@react-navigation/native';

import type { BookingRequestParams } from '../navigation/types';
import type { Purpose, ShopSummary } from '../services/generated';
import { useUser } from '../stores/sessionStore';

interface BookingEntry {
  /** False when the user has to call instead: no staff account, job not offered, or their own shop. */
  canBook(shop: ShopSummary, service?: Purpose): boolean;
  /** Opens the booking form, after sign-in for a guest. */
  startBooking(request: BookingRequestParams): void;
}

export function useStartBooking(): BookingEntry {
  const navigation = useNavigation();
  const user = useUser();

  return {
    canBook: (shop, service) =>
      shop.acceptsBookings &&
      user?.shopId !== shop.id &&
      (!service || shop.purposes.includes(service)),
    startBooking(request) {
      if (user) navigation.navigate('BookingRequest', request);
      else
        navigation.navigate('SignIn', { nextRoute: { name: 'BookingRequest', params: request } });
    },
  };
}
