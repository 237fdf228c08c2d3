import { Text, TextInput } from 'react-native';

import { FakePushGateway } from '../dev/standIns/FakePushGateway';
import { BlankMap } from '../src/components/map/BlankMap';

/** A phone that is online, denies its location and confirms every dialog. */
export function createFakeAdapters() {
  let storedToken = null;
  let isOnline = true;
  let connectivityListener;

  return {
    setOnline(value) {
      isOnline = value;
      connectivityListener?.(value);
    },
    getCurrentTime: () => new Date(),
    onConnectivityChange(listener) {
      connectivityListener = listener;
      listener(isOnline);
      return () => {};
    },
    requestConfirmation: jest.fn(async () => true),
    tokenStorage: {
      readToken: async () => storedToken,
      writeToken: async (token) => void (storedToken = token),
      deleteToken: async () => void (storedToken = null),
    },
    locationProvider: { getCurrentPosition: jest.fn(async () => null) },
    pushGateway: new FakePushGateway('test-device-token'),
    linkOpener: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    photoPicker: {
      pickPhotos: jest.fn(async () => [{ uri: 'file:///photo.jpg' }]),
      prepareUpload: jest.fn(async () => new Blob(['jpeg'])),
    },
    ShopMap: BlankMap,
    HtmlView: ({ html }) => <Text>{html}</Text>,
    SheetTextInput: TextInput,
  };
}
