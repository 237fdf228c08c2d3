import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Adapters } from './adapters/types';
import { CrashFallback } from './components/CrashFallback';
import { ToastHost } from './components/ToastHost';
import { AdaptersContext } from './contexts/AdaptersContext';
import { ClockProvider } from './contexts/ClockContext';
import { ThemeProvider } from './contexts/ThemeProvider';
import { useAppStartup } from './hooks/useAppStartup';
import { AppNavigation } from './navigation/AppNavigation';
import { queryClient } from './services/queryClient';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  apiUrl: string;
  adapters: Adapters;
}

/** The root component. Its entry point supplies the safe area context. */
export function App({ apiUrl, adapters }: AppProps): ReactNode {
  const isReady = useAppStartup(apiUrl, adapters);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView onLayout={SplashScreen.hide}>
      <AdaptersContext value={adapters}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <ClockProvider>
              <KeyboardProvider>
                <ErrorBoundary FallbackComponent={CrashFallback}>
                  <AppNavigation />
                </ErrorBoundary>
                <ToastHost />
              </KeyboardProvider>
            </ClockProvider>
          </ThemeProvider>
        </QueryClientProvider>
      </AdaptersContext>
    </GestureHandlerRootView>
  );
}
