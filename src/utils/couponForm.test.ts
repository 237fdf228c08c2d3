import { couponFormSchema, createCouponDraft, discountSchema } from './couponForm';

test.each([
  ['2027-01-31', '2027-02-28'],
  ['2027-12-01', '2028-01-31'],
  ['2028-01-15', '2028-02-29'],
])('a coupon created on %s runs until %s', (today, expectedValidTo) => {
  expect(createCouponDraft(today)).toMatchObject({ validFrom: today, validTo: expectedValidTo });
});

test.each([
  ['amount', '0', false],
  ['amount', '1', true],
  ['amount', '10,000,000', true],
  ['amount', '10,000,001', false],
  ['percent', '0', false],
  ['percent', '100', true],
  ['percent', '101', false],
])('validity of the %s value "%s" is %s', (discountType, value, isValid) => {
  expect(discountSchema.safeParse({ discountType, value }).success).toBe(isValid);
});

test('a free coupon ignores a value that was typed earlier', () => {
  expect(discountSchema.parse({ discountType: 'free', value: 'abc' }).value).toBe(0);
});

test('a coupon may start and end on the same day', () => {
  const draft = { ...createCouponDraft('2027-01-09'), title: 'Sale', code: 'SALE', value: '500' };

  expect(couponFormSchema.safeParse({ ...draft, validTo: '2027-01-09' }).success).toBe(true);
});

test('one parse reports every invalid field', () => {
  const draft = { ...createCouponDraft('2027-01-09'), validTo: '2027-01-08' };

  const fields = couponFormSchema.safeParse(draft).error.issues.map(({ path }) => path[0]);

  expect(fields.sort()).toEqual(['code', 'title', 'validTo', 'value']);
});
