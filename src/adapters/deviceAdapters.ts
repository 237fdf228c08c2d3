import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import * as Linking from 'expo-linking';
import { Appearance } from 'react-native';

import { BlankMap } from '../components/map/BlankMap';
import { expoLocationProvider } from './expoLocationProvider';
import { expoPhotoPicker } from './expoPhotoPicker';
import { expoPushGateway } from './expoPushGateway';
import { isMapboxConfigured, MapboxShopMap } from './MapboxShopMap';
import { NativeHtmlView } from './NativeHtmlView';
import { onNetInfoChange } from './onNetInfoChange';
import { requestAlertConfirmation } from './requestAlertConfirmation';
import { secureTokenStorage } from './secureTokenStorage';
import type { Adapters } from './types';

export function createDeviceAdapters(): Adapters {
  return {
    getCurrentTime: () => new Date(),
    onConnectivityChange: onNetInfoChange,
    requestConfirmation: requestAlertConfirmation,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    tokenStorage: secureTokenStorage,
    locationProvider: expoLocationProvider,
    pushGateway: expoPushGateway,
    linkOpener: { openUrl: Linking.openURL, openSettings: Linking.openSettings },
    photoPicker: expoPhotoPicker,
    ShopMap: isMapboxConfigured() ? MapboxShopMap : BlankMap,
    HtmlView: NativeHtmlView,
    SheetTextInput: BottomSheetTextInput,
  };
}
