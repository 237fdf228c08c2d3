import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { z } from 'zod';

import { zCouponState, zId, zPurpose } from '../services/generated/zod.gen';
import { useSessionStore } from '../stores/sessionStore';
import type { ConsoleSegment, StackParamList } from './types';

/** The screens that a guest reaches after signing in. */
const ACCOUNT_PATHS = {
  NotificationSettings: 'account/notifications',
  ProfileEditor: 'account/profile',
  HiddenAuthors: 'account/hidden-authors',
  AccountDeletion: 'account/delete',
  MyVehicles: 'account/vehicles',
  MyBookings: 'account/bookings',
  VehicleEditor: 'vehicles/edit',
  BookingRequest: 'shops/:shopId/book',
  BookingDetail: 'bookings/:bookingId',
  WriteReview: 'bookings/:bookingId/review',
};

/** The query parameters that a link may carry. */
const QUERY_SCHEMAS = {
  service: zPurpose,
  couponId: zId,
  bookingId: zId,
  workRecordId: zId,
  vehicleId: z.uuid(),
  segment: z.enum(['requests', 'records', 'coupons', 'profile'] satisfies ConsoleSegment[]),
  couponState: zCouponState,
};

/** Screens trust their params, and any query parameter becomes one, even over a path parameter. */
function removeInvalidParameters(path: string): string {
  const [pathname = '', query] = path.split('?');
  const parameters = new URLSearchParams(query);
  const validPairs = Object.entries(QUERY_SCHEMAS)
    .filter(([name, schema]) => schema.safeParse(parameters.get(name)).success)
    .map(([name]) => `${name}=${parameters.get(name)}`);
  return validPairs.length > 0 ? `${pathname}?${validPairs.join('&')}` : pathname;
}

export const deepLinks: LinkingOptions<StackParamList> = {
  prefixes: ['machipit://'],
  getStateFromPath(path, config) {
    const state = getStateFromPath(removeInvalidParameters(path), config);
    const route = state?.routes.at(-1);
    const isGuest = useSessionStore.getState().user === null;
    if (isGuest && route && route.name in ACCOUNT_PATHS) {
      const nextRoute = { name: route.name, params: route.params };
      return { index: 1, routes: [{ name: 'Tabs' }, { name: 'SignIn', params: { nextRoute } }] };
    }
    return state;
  },
  config: {
    // A linked screen opens above the tabs, so Back always has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Search: 'search',
          Bookings: 'bookings',
          Vehicles: 'vehicles',
          Console: 'console',
          Account: 'account',
        },
      },
      FirstLaunch: 'welcome',
      AreaPicker: 'area',
      ShopDetail: 'shops/:shopId',
      ShopLocation: 'shops/:shopId/map',
      ShopReviews: 'shops/:shopId/reviews',
      ShopWorkRecords: 'shops/:shopId/workrecords',
      WorkRecordDetail: 'workrecords/:workRecordId',
      CouponDetail: 'coupons/:couponId',
      Articles: 'articles',
      ArticleReader: 'articles/:articleId',
      SignIn: 'sign-in',
      LegalDocument: 'legal/:document(terms|privacy|credits)',
      Notifications: 'notifications',
      ...ACCOUNT_PATHS,
      WorkRecordEditor: 'console/workrecord',
      CouponEditor: 'console/coupon',
      ShopProfileEditor: 'console/profile',
    },
  },
};
