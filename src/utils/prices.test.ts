import { formatTypicalRange, overlapsTypicalRange } from './prices';

test('equal quartiles are shown as one amount', () => {
  expect(formatTypicalRange({ p25: 8800, p75: 8800 })).toBe('¥8,800');
});

test.each([
  [{ from: 0, to: 10000 }, false],
  [{ from: 10000, to: 20000 }, true],
  [{ from: 20000, to: 30000 }, true],
  [{ from: 20000 }, true],
  [{ from: 30000 }, false],
])('whether bin %j overlaps 10,000 to 20,000 is %s', (bin, expected) => {
  expect(overlapsTypicalRange(bin, { p25: 10000, p75: 20000 })).toBe(expected);
});
