import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AccountDeletionScreen } from '../screens/account/AccountDeletionScreen';
import { HiddenAuthorsScreen } from '../screens/account/HiddenAuthorsScreen';
import { LegalDocumentScreen } from '../screens/account/LegalDocumentScreen';
import { NotificationInboxScreen } from '../screens/account/NotificationInboxScreen';
import { NotificationSettingsScreen } from '../screens/account/NotificationSettingsScreen';
import { ProfileEditorScreen } from '../screens/account/ProfileEditorScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { AreaPickerScreen } from '../screens/area/AreaPickerScreen';
import { ArticleListScreen } from '../screens/articles/ArticleListScreen';
import { ArticleReaderScreen } from '../screens/articles/ArticleReaderScreen';
import { BookingDetailScreen } from '../screens/bookings/BookingDetailScreen';
import { BookingListScreen } from '../screens/bookings/BookingListScreen';
import { BookingRequestScreen } from '../screens/bookings/BookingRequestScreen';
import { WriteReviewScreen } from '../screens/bookings/WriteReviewScreen';
import { CouponEditorScreen } from '../screens/console/CouponEditorScreen';
import { ShopProfileEditorScreen } from '../screens/console/ShopProfileEditorScreen';
import { WorkRecordEditorScreen } from '../screens/console/WorkRecordEditorScreen';
import { CouponDetailScreen } from '../screens/coupons/CouponDetailScreen';
import { ShopDetailScreen } from '../screens/shops/ShopDetailScreen';
import { ShopLocationScreen } from '../screens/shops/ShopLocationScreen';
import { ShopReviewsScreen } from '../screens/shops/ShopReviewsScreen';
import { VehicleEditorScreen } from '../screens/vehicles/VehicleEditorScreen';
import { VehicleListScreen } from '../screens/vehicles/VehicleListScreen';
import { ShopWorkRecordsScreen } from '../screens/workRecords/ShopWorkRecordsScreen';
import { WorkRecordDetailScreen } from '../screens/workRecords/WorkRecordDetailScreen';
import { useUser } from '../stores/sessionStore';
import { useSettingsStore } from '../stores/settingsStore';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

/** From iOS 26 a swipe anywhere goes back by default, which competes with panning a map. */
const MAP_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** A screen exists only while the user may see it, so signing out closes the private ones. */
export function StackNavigator(): ReactNode {
  const hasArea = useSettingsStore((state) => state.area !== null);
  const user = useUser();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!hasArea && <Stack.Screen name="FirstLaunch" component={AreaPickerScreen} />}
      {hasArea && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AreaPicker" component={AreaPickerScreen} />
          <Stack.Screen name="ShopDetail" component={ShopDetailScreen} />
          <Stack.Screen
            name="ShopLocation"
            component={ShopLocationScreen}
            options={MAP_SCREEN_OPTIONS}
          />
          <Stack.Screen name="ShopReviews" component={ShopReviewsScreen} />
          <Stack.Screen name="ShopWorkRecords" component={ShopWorkRecordsScreen} />
          <Stack.Screen name="WorkRecordDetail" component={WorkRecordDetailScreen} />
          <Stack.Screen name="CouponDetail" component={CouponDetailScreen} />
          <Stack.Screen name="Articles" component={ArticleListScreen} />
          <Stack.Screen name="ArticleReader" component={ArticleReaderScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
          <Stack.Screen name="Notifications" component={NotificationInboxScreen} />
        </Stack.Group>
      )}
      {hasArea && user && (
        <Stack.Group>
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
          <Stack.Screen name="HiddenAuthors" component={HiddenAuthorsScreen} />
          <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
          <Stack.Screen name="MyVehicles" component={VehicleListScreen} />
          <Stack.Screen name="VehicleEditor" component={VehicleEditorScreen} />
          <Stack.Screen name="MyBookings" component={BookingListScreen} />
          <Stack.Screen name="BookingRequest" component={BookingRequestScreen} />
          <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
          <Stack.Screen name="WriteReview" component={WriteReviewScreen} />
        </Stack.Group>
      )}
      {hasArea && user?.role === 'shop_staff' && (
        <Stack.Group>
          <Stack.Screen name="WorkRecordEditor" component={WorkRecordEditorScreen} />
          <Stack.Screen name="CouponEditor" component={CouponEditorScreen} />
          <Stack.Screen
            name="ShopProfileEditor"
            component={ShopProfileEditorScreen}
            options={MAP_SCREEN_OPTIONS}
          />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
