import { getCouponState } from './couponValidity';

const coupon = { validFrom: '2027-02-01', validTo: '2027-02-28' };

test.each([
  ['2027-01-31', 'scheduled'],
  ['2027-02-01', 'current'],
  ['2027-02-28', 'current'],
  ['2027-03-01', 'ended'],
])('on %s a coupon for February is %s', (today, expectedState) => {
  expect(getCouponState(coupon, today)).toBe(expectedState);
});

test('an inactive coupon is ended within its validity', () => {
  expect(getCouponState({ ...coupon, active: false }, '2027-02-10')).toBe('ended');
});
