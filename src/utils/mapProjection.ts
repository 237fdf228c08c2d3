import { KM_PER_DEGREE, type Position, RADIANS_PER_DEGREE } from './distance';

/** Kilometres east and north of an origin, on a plane that is accurate at city scale. */
export interface PlaneOffset {
  eastKm: number;
  northKm: number;
}

const MIN_VISIBLE_RADIUS_KM = 0.4;
const FIT_MARGIN = 1.2;

function getKmPerLongitudeDegree(origin: Position): number {
  return KM_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
}

export function projectPosition(origin: Position, position: Position): PlaneOffset {
  return {
    eastKm: (position.lng - origin.lng) * getKmPerLongitudeDegree(origin),
    northKm: (position.lat - origin.lat) * KM_PER_DEGREE,
  };
}

export function offsetPosition(origin: Position, offset: PlaneOffset): Position {
  return {
    lat: origin.lat + offset.northKm / KM_PER_DEGREE,
    lng: origin.lng + offset.eastKm / getKmPerLongitudeDegree(origin),
  };
}

/** Returns half the side of a square around `center` that shows every position. */
export function calculateFitRadiusKm(center: Position, positions: Position[]): number {
  const extentsKm = positions
    .map((position) => projectPosition(center, position))
    .flatMap(({ eastKm, northKm }) => [Math.abs(eastKm), Math.abs(northKm)]);
  return Math.max(MIN_VISIBLE_RADIUS_KM, ...extentsKm) * FIT_MARGIN;
}
