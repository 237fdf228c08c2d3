import * as Location from 'expo-location';

import { expoLocationProvider } from './expoLocationProvider';

jest.mock('expo-location');

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 35.7, longitude: 139.8 },
  });
});

test('the position is returned once permission is granted', async () => {
  expect(await expoLocationProvider.getCurrentPosition()).toEqual({ lat: 35.7, lng: 139.8 });
});

test('a denied permission gives null', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoLocationProvider.getCurrentPosition()).toBeNull();
});

test('disabled location services give null', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await expoLocationProvider.getCurrentPosition()).toBeNull();
});

test('a position that never arrives gives null after the timeout', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = expoLocationProvider.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await position).toBeNull();
});
