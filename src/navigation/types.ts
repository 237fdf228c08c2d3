import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BookingInput, CalendarDate, CouponState } from '../services/generated';

export type BookingPrefill = Partial<
  Pick<BookingInput, 'service' | 'category' | 'couponId' | 'vehicleId' | 'note'>
>;
export type BookingRequestParams = BookingPrefill & { shopId: string };

/** The screen that replaces the sign-in screen once the user is signed in. */
export interface NextRoute {
  name: keyof StackParamList;
  params?: object;
}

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
  ShopDetail: BookingRequestParams;
  ShopLocation: { shopId: string };
  ShopReviews: { shopId: string };
  ShopWorkRecords: { shopId: string };
  WorkRecordDetail: { workRecordId: string };
  CouponDetail: { couponId: string };
  Articles: undefined;
  ArticleReader: { articleId: string };
  SignIn: { nextRoute: NextRoute } | undefined;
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
