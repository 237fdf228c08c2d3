import { calculateDistanceKm, formatDistanceKm } from './distance';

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
  expect(formatDistanceKm(distanceKm)).toBe(expected);
});
