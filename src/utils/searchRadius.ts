import { RADIUS_STEPS_KM } from './distance';

/**
 * Returns `radiusKm` if it includes one of `distancesKm`, and otherwise the smallest step that does.
 * When no step does, it returns `radiusKm`.
 */
export function widenRadiusToNearest(radiusKm: number, distancesKm: number[]): number {
  const nearestKm = Math.min(...distancesKm);
  return [radiusKm, ...RADIUS_STEPS_KM].find((candidateKm) => candidateKm >= nearestKm) ?? radiusKm;
}
