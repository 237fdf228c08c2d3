import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';

import { SessionEffects } from '../components/account/SessionEffects';
import { SheetHost } from '../components/SheetHost';
import { useUser } from '../stores/sessionStore';
import { useTheme } from '../theme';
import { deepLinks } from './deepLinks';
import { navigationRef } from './navigationRef';
import { StackNavigator } from './StackNavigator';
import { useRefetchOnReturn } from './useRefetchOnReturn';

export function AppNavigation(): ReactNode {
  const { colors, isDark } = useTheme();
  const user = useUser();
  const [isReady, setIsReady] = useState(false);
  useRefetchOnReturn(isReady);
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
      <SheetHost>
        <StackNavigator />
      </SheetHost>
      {isReady && user && <SessionEffects key={user.id} />}
    </NavigationContainer>
  );
}
