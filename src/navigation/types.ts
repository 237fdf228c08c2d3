import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BookingInput, CalendarDate, CouponState } from '../services/generated';

/** The shop to book, and the fields to prefill. */
export type BookingRequestParams = Pick<BookingInput, 'shopId'> &
  Partial<Pick<BookingInput, 'service' | 'category' | 'couponId' | 'vehicleId' | 'note'>>;

export type ConsoleSegment = 'requests' | 'records' | 'coupons' | 'profile';

export type TabParamList = {
  Home: undefined;
  Search: { shouldFocusKeyword?: boolean } | undefined;
  Bookings: { newBookingId: string } | undefined;
  Vehicles: undefined;
  Console: { segment?: ConsoleSegment; couponState?: CouponState } | undefined;
  Account: undefined;
};

export type StackParamList = {
  FirstLaunch: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AreaPicker: undefined;
  ShopDetail: Pick<BookingRequestParams, 'shopId' | 'service' | 'category'>;
  ShopLocation: { shopId: string };
  ShopReviews: { shopId: string };
  ShopWorkRecords: { shopId: string };
  WorkRecordDetail: { workRecordId: string };
  CouponDetail: { couponId: string };
  Articles: undefined;
  ArticleReader: { articleId: string };
  SignIn: { bookingRequest: BookingRequestParams } | undefined;
  LegalDocument: { document: 'terms' | 'privacy' | 'credits' };
  Notifications: undefined;
  NotificationSettings: undefined;
  ProfileEditor: undefined;
  HiddenAuthors: undefined;
  AccountDeletion: undefined;
  /** Staff reach their own vehicles and bookings from Account, since they have no such tabs. */
  MyVehicles: undefined;
  MyBookings: { newBookingId: string } | undefined;
  VehicleEditor: { vehicleId: string; inspectionDue?: CalendarDate } | undefined;
  BookingRequest: BookingRequestParams;
  BookingDetail: { bookingId: string };
  WriteReview: { bookingId: string };
  WorkRecordEditor: { workRecordId?: string; bookingId?: string } | undefined;
  CouponEditor: { couponId: string } | undefined;
  ShopProfileEditor: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends StackParamList {}
  }
}
