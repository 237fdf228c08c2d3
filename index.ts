import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createDeviceAdapters } from './src/adapters/deviceAdapters';
import { App } from './src/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');
}
const adapters = createDeviceAdapters();

registerRootComponent(() =>
  createElement(SafeAreaProvider, null, createElement(App, { apiUrl, adapters })),
);
