export interface Position {
  lat: number;
  lng: number;
}

export const MIN_RADIUS_KM = 1;
export const DEFAULT_RADIUS_KM = 10;
export const MAX_RADIUS_KM = 50;
export const RADIUS_STEPS_KM = [MIN_RADIUS_KM, 3, 5, DEFAULT_RADIUS_KM, 25, MAX_RADIUS_KM];

const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Position, to: Position): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeFactor =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const sum = haversine(to.lat - from.lat) + latitudeFactor * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(sum));
}

export function formatDistance(distanceKm: number): string {
  return `${distanceKm < 9.95 ? distanceKm.toFixed(1) : Math.round(distanceKm)} km`;
}

/** Returns the radius to offer after an empty search, or undefined at the maximum. */
export function getWiderRadiusKm(radiusKm: number): number | undefined {
  return RADIUS_STEPS_KM.find((stepKm) => stepKm > radiusKm && stepKm >= DEFAULT_RADIUS_KM);
}
