import { calculateDistanceKm, formatDistance, getWiderRadiusKm } from './distance';

test('Tokyo Station is 403 km from Osaka Station', () => {
  expect(
    calculateDistanceKm({ lat: 35.6812, lng: 139.7671 }, { lat: 34.7025, lng: 135.4959 }),
  ).toBeCloseTo(403, 0);
});

test.each([
  [1.24, '1.2 km'],
  [9.97, '10 km'],
  [23.6, '24 km'],
])('%d km is shown as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

test.each([
  [1, 10],
  [10, 25],
  [30, 50],
  [50, undefined],
])('after an empty search within %d km, %s km is offered', (radiusKm, expected) => {
  expect(getWiderRadiusKm(radiusKm)).toBe(expected);
});
