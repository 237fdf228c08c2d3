import { TextInput } from 'react-native';

import { expoPhotoPicker } from '../../src/adapters/expoPhotoPicker';
import type {
  Adapters,
  LinkOpener,
  LocationProvider,
  TokenStorage,
  Unsubscribe,
} from '../../src/adapters/types';
import { BlankMap } from '../../src/components/map/BlankMap';
import { showSuccessToast } from '../../src/utils/toast';
import { requestDialogConfirmation } from './ConfirmationDialog';
import { IframeHtmlView } from './IframeHtmlView';
import { createPreviewPushGateway } from './previewPushGateway';
import { SESSION_TOKEN_KEY } from './storageKeys';

const POSITION_TIMEOUT_MS = 10_000;

const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(SESSION_TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(SESSION_TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(SESSION_TOKEN_KEY),
};

const locationProvider: LocationProvider = {
  getCurrentPosition: () =>
    new Promise((resolve) => {
      // The browser's own timeout does not count the time spent at its permission prompt.
      setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
      );
    }),
};

const linkOpener: LinkOpener = {
  openUrl: async (url) => showSuccessToast(`A phone would open ${url}`),
  openSettings: async () => showSuccessToast('A phone would open its system settings'),
};

function onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe {
  const subscription = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => listener(navigator.onLine), {
      signal: subscription.signal,
    });
  }
  listener(navigator.onLine);
  return () => subscription.abort();
}

export function createBrowserAdapters(apiUrl: string): Adapters {
  return {
    getCurrentTime: () => new Date(),
    onConnectivityChange,
    requestConfirmation: requestDialogConfirmation,
    tokenStorage,
    locationProvider,
    pushGateway: createPreviewPushGateway(apiUrl),
    linkOpener,
    photoPicker: expoPhotoPicker,
    ShopMap: BlankMap,
    HtmlView: IframeHtmlView,
    SheetTextInput: TextInput,
  };
}
