import type { LinkingOptions } from '@react-navigation/native';

import type { StackParamList } from './types';

export const deepLinks: LinkingOptions<StackParamList> = {
  prefixes: ['machipit://'],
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
      BookingRequest: 'shops/:shopId/book',
      WorkRecordDetail: 'workrecords/:workRecordId',
      CouponDetail: 'coupons/:couponId',
      Articles: 'articles',
      ArticleReader: 'articles/:articleId',
      SignIn: 'sign-in',
      LegalDocument: 'legal/:document(terms|privacy|credits)',
      Notifications: 'notifications',
      NotificationSettings: 'account/notifications',
      ProfileEditor: 'account/profile',
      HiddenAuthors: 'account/hidden-authors',
      AccountDeletion: 'account/delete',
      MyVehicles: 'account/vehicles',
      MyBookings: 'account/bookings',
      VehicleEditor: 'vehicles/edit',
      BookingDetail: 'bookings/:bookingId',
      WriteReview: 'bookings/:bookingId/review',
      WorkRecordEditor: 'console/workrecord',
      CouponEditor: 'console/coupon',
      ShopProfileEditor: 'console/profile',
    },
  },
};
