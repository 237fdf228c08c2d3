export const MIN_RADIUS_KM = 1;
export const DEFAULT_RADIUS_KM = 10;
export const MAX_RADIUS_KM = 50;
export const RADIUS_STEPS_KM = [MIN_RADIUS_KM, 3, 5, DEFAULT_RADIUS_KM, 25, MAX_RADIUS_KM];

/** Returns the radius to offer after an empty search, or undefined at the maximum. */
export function getWiderRadiusKm(radiusKm: number): number | undefined {
  return [DEFAULT_RADIUS_KM, MAX_RADIUS_KM].find((widerKm) => widerKm > radiusKm);
}

/**
 * Returns `radiusKm` if it includes one of `distancesKm`, and otherwise the smallest step that does.
 * When no step does, it returns `radiusKm`.
 */
export function widenRadiusToNearest(radiusKm: number, distancesKm: number[]): number {
  const nearestKm = Math.min(...distancesKm);
  return [radiusKm, ...RADIUS_STEPS_KM].find((candidateKm) => candidateKm >= nearestKm) ?? radiusKm;
}
