import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { SignInCodeBanner } from './SignInCodeBanner';
import { createBrowserAdapters } from './standIns/browserAdapters';
import { ConfirmationDialog } from './standIns/ConfirmationDialog';

const NOTCHED_PHONE_MIN_HEIGHT = 740;
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080';
const adapters = createBrowserAdapters(apiUrl);

/** The app in a browser, with a phone's width and insets. */
function Preview(): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <SafeAreaInsetsContext
      value={height >= NOTCHED_PHONE_MIN_HEIGHT ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS}
    >
      <View style={styles.phone}>
        <App apiUrl={apiUrl} adapters={adapters} />
        <SignInCodeBanner apiUrl={apiUrl} />
        <ConfirmationDialog />
      </View>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  phone: {
    flex: 1,
    maxWidth: 430,
    marginHorizontal: 'auto',
    overflow: 'hidden',
    boxShadow: '0 0 0 100vmax #E7E4E1',
  },
});

registerRootComponent(Preview);
