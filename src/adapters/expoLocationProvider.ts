import * as Location from 'expo-location';

import type { LocationProvider } from './types';

const MAX_POSITION_AGE_MS = 5 * 60_000;
const POSITION_TIMEOUT_MS = 15_000;

/** getCurrentPositionAsync has no timeout of its own, and can wait indefinitely indoors. */
function requestFreshLocation(): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const expoLocationProvider: LocationProvider = {
  async getCurrentPosition() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return null;
    try {
      const location =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await requestFreshLocation());
      return location && { lat: location.coords.latitude, lng: location.coords.longitude };
    } catch {
      return null; // Location services are switched off.
    }
  },
};
