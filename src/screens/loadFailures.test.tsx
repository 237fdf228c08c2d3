import { screen } from '@testing-library/react-native';

import { sampleOwner, sampleStaff } from '../../dev/stub/samples';
import { advanceTime, api, launchApp, pressButton, pressRadio } from '../../test/testApp';
import { REQUEST_TIMEOUT_MS } from '../services/apiClient';

const LOAD_FAILED = "Couldn't load. Retry.";
const REFUSAL = 'This is no longer available.';

const SCREENS = [
  { name: 'Area picker', request: 'GET /prefectures', route: 'AreaPicker' },
  { name: 'Home', request: 'GET /coupons', route: 'Home' },
  { name: 'Shop search', request: 'GET /shops', route: 'Search' },
  {
    name: 'Work record search',
    request: 'GET /workrecords',
    route: 'Search',
    segment: 'Work records',
  },
  { name: 'Coupon search', request: 'GET /coupons', route: 'Search', segment: 'Coupons' },
  { name: 'Shop detail', request: 'GET /shops/{id}', route: 'ShopDetail', params: { shopId: '1' } },
  {
    name: 'Shop location',
    request: 'GET /shops/{id}',
    route: 'ShopLocation',
    params: { shopId: '1' },
  },
  {
    name: 'Shop reviews',
    request: 'GET /shops/{id}/reviews',
    route: 'ShopReviews',
    params: { shopId: '1' },
  },
  {
    name: 'Shop work records',
    request: 'GET /workrecords',
    route: 'ShopWorkRecords',
    params: { shopId: '1' },
  },
  {
    name: 'Work record detail',
    request: 'GET /workrecords/{id}',
    route: 'WorkRecordDetail',
    params: { workRecordId: '9' },
  },
  {
    name: 'Coupon detail',
    request: 'GET /coupons/{id}',
    route: 'CouponDetail',
    params: { couponId: '9' },
  },
  { name: 'Articles', request: 'GET /articles', route: 'Articles' },
  {
    name: 'Article reader',
    request: 'GET /articles/{id}',
    route: 'ArticleReader',
    params: { articleId: '9' },
  },
  {
    name: 'Notifications',
    request: 'GET /notifications',
    route: 'Notifications',
    account: sampleOwner,
  },
  {
    name: 'Hidden authors',
    request: 'GET /hidden-authors',
    route: 'HiddenAuthors',
    account: sampleOwner,
  },
  { name: 'My vehicles', request: 'GET /vehicles', route: 'Vehicles', account: sampleOwner },
  { name: 'My bookings', request: 'GET /bookings', route: 'Bookings', account: sampleOwner },
  {
    name: 'Booking request',
    request: 'GET /shops/{id}',
    route: 'BookingRequest',
    params: { shopId: '1' },
    account: sampleOwner,
  },
  {
    name: 'Booking detail',
    request: 'GET /bookings/{id}',
    route: 'BookingDetail',
    params: { bookingId: '9' },
    account: sampleOwner,
  },
  {
    name: 'Write review',
    request: 'GET /bookings/{id}',
    route: 'WriteReview',
    params: { bookingId: '9' },
    account: sampleOwner,
  },
  { name: 'Requests inbox', request: 'GET /bookings', route: 'Console', account: sampleStaff },
  {
    name: 'Console records',
    request: 'GET /workrecords',
    route: 'Console',
    segment: 'Records',
    account: sampleStaff,
  },
  {
    name: 'Console coupons',
    request: 'GET /shops/{id}/coupons',
    route: 'Console',
    segment: 'Coupons',
    account: sampleStaff,
  },
  {
    name: 'Console profile',
    request: 'GET /shops/{id}',
    route: 'Console',
    segment: 'Profile',
    account: sampleStaff,
  },
  {
    name: 'Work record editor',
    request: 'GET /workrecords/{id}',
    route: 'WorkRecordEditor',
    params: { workRecordId: '9' },
    account: sampleStaff,
  },
  {
    name: 'Coupon editor',
    request: 'GET /coupons/{id}',
    route: 'CouponEditor',
    params: { couponId: '9' },
    account: sampleStaff,
  },
  {
    name: 'Shop profile editor',
    request: 'GET /shops/{id}',
    route: 'ShopProfileEditor',
    account: sampleStaff,
  },
];

const FAULTS = [
  { outcome: 'delayed', fault: { kind: 'delay', delayMs: 60_000 }, expectedMessage: LOAD_FAILED },
  { outcome: 'failed', fault: { kind: 'fail' }, expectedMessage: LOAD_FAILED },
  {
    outcome: 'refused',
    fault: { kind: 'refuse', problem: { detail: REFUSAL } },
    expectedMessage: REFUSAL,
  },
];

describe.each(SCREENS)('$name', ({ request, segment, ...launchOptions }) => {
  test.each(FAULTS)(
    'reports a $outcome response and recovers on retry',
    async ({ fault, expectedMessage }) => {
      api.setFault(fault, request);
      await launchApp(launchOptions);
      if (segment) await pressRadio(segment);
      await advanceTime(fault.kind === 'delay' ? REQUEST_TIMEOUT_MS : 0);
      expect(await screen.findByText(expectedMessage)).toBeVisible();

      api.clearFaults();
      await pressButton('Retry');
      await advanceTime(100);

      expect(screen.queryByText(expectedMessage)).toBeNull();
      expect(screen.queryByLabelText('Loading')).toBeNull();
    },
  );
});
