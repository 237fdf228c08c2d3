export interface Position {
  lat: number;
  lng: number;
}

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

export function formatDistanceKm(distanceKm: number): string {
  return `${distanceKm < 9.95 ? distanceKm.toFixed(1) : Math.round(distanceKm)} km`;
}
