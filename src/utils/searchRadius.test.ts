import { getWiderRadiusKm, widenRadiusToNearest } from './searchRadius';

test('a radius that includes a shop is kept', () => {
  expect(widenRadiusToNearest(7, [40, 2])).toBe(7);
});

test('a radius without a shop widens to the first step that includes one', () => {
  expect(widenRadiusToNearest(10, [40, 18])).toBe(25);
});

test('the radius is kept when no step includes a shop', () => {
  expect(widenRadiusToNearest(10, [80])).toBe(10);
});

test.each([
  [1, 10],
  [10, 50],
  [30, 50],
  [50, undefined],
])('after an empty search within %d km, %s km is offered', (radiusKm, expected) => {
  expect(getWiderRadiusKm(radiusKm)).toBe(expected);
});
