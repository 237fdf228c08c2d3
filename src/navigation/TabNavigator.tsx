import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { useBookingCounts } from '../hooks/useBookingCounts';
import { useLocale } from '../hooks/useLocale';
import { AccountScreen } from '../screens/account/AccountScreen';
import { BookingListScreen } from '../screens/bookings/BookingListScreen';
import { ConsoleScreen } from '../screens/console/ConsoleScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { VehicleListScreen } from '../screens/vehicles/VehicleListScreen';
import { useUser } from '../stores/sessionStore';
import { getFontStyle, useTheme } from '../theme';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
  Home: { focused: 'home', unfocused: 'home-outline' },
  Search: { focused: 'search', unfocused: 'search-outline' },
  Bookings: { focused: 'calendar', unfocused: 'calendar-outline' },
  Vehicles: { focused: 'car', unfocused: 'car-outline' },
  Console: { focused: 'storefront', unfocused: 'storefront-outline' },
  Account: { focused: 'person', unfocused: 'person-outline' },
};

export function TabNavigator(): ReactNode {
  const { t, language } = useLocale();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isStaff = useUser()?.role === 'shop_staff';
  const newRequestCount = useBookingCounts().data?.new;

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarBadgeStyle: {
          backgroundColor: colors.goldBright,
          color: colors.onGold,
          fontWeight: '700',
        },
        // The bar has a fixed height, which would clip Android's scaled labels.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: [
          getFontStyle(600, language),
          { fontSize: language === 'ja' ? 10.5 : 11.5, lineHeight: 16 },
        ],
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'focused' : 'unfocused']}
            size={24}
            color={focused ? 'primary' : 'textMuted'}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      {isStaff ? (
        <Tab.Screen
          name="Console"
          component={ConsoleScreen}
          options={{ tabBarBadge: newRequestCount || undefined }}
        />
      ) : (
        <>
          <Tab.Screen name="Bookings" component={BookingListScreen} />
          <Tab.Screen name="Vehicles" component={VehicleListScreen} />
        </>
      )}
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
