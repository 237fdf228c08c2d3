import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';

import { SessionEffects } from '../components/account/SessionEffects';
import { useUser } from '../stores/sessionStore';
import { useTheme } from '../theme';
import { deepLinks } from './deepLinks';
import { navigationRef } from './navigationRef';
import { StackNavigator } from './StackNavigator';

export function AppNavigation(): ReactNode {
  const { colors, isDark } = useTheme();
  const user = useUser();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.brand,
    },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={deepLinks}
      onReady={() => setIsReady(true)}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <StackNavigator />
      </BottomSheetModalProvider>
      {isReady && user && <SessionEffects key={user.id} />}
    </NavigationContainer>
  );
}
