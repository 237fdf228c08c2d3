import { parsePercent, parseYen } from './amounts';

test.each([
  '12000',
  '12,000',
  ' 12 000 ',
  '１２０００',
  '１２，０００円',
  '１２、０００',
  '¥12,000',
  '￥　１２０００',
  '\\12,000',
  '¥12,000-',
  '12000 yen',
])('parseYen reads "%s" as 12000', (text) => {
  expect(parseYen(text)).toBe(12000);
});

test.each(['', '円', '12.5', '12.000', '12,5', '1e3', '0x10', '1万', '10%', '100-200', '1円2'])(
  'parseYen rejects "%s"',
  (text) => {
    expect(parseYen(text)).toBeUndefined();
  },
);

test.each(['-500', '－５００', 'ー500'])('parseYen keeps the sign of "%s"', (text) => {
  expect(parseYen(text)).toBe(-500);
});

test.each(['10', '10%', '１０％'])('parsePercent reads "%s" as 10', (text) => {
  expect(parsePercent(text)).toBe(10);
});

test('parsePercent rejects a yen amount', () => {
  expect(parsePercent('10円')).toBeUndefined();
});
