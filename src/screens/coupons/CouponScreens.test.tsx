import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createPage, sampleCoupon, sampleOwner, sampleShop } from '../../../dev/stub/samples';
import {
  advanceTime,
  api,
  launchApp,
  pressButton,
  pressRadio,
  setOnline,
} from '../../../test/testApp';
import { navigationRef } from '../../navigation/navigationRef';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const CLOCK_TICK_MS = 60_000;

const openSearch = () => launchApp({ route: 'Search', search: { segment: 'coupons' } });
const openShop = () => launchApp({ route: 'ShopDetail', params: { shopId: sampleShop.id } });

function openDetail(overrides, options) {
  const coupon = { ...sampleCoupon, id: '22', ...overrides };
  api.setResponse('GET /coupons/{id}', coupon);
  return launchApp({ route: 'CouponDetail', params: { couponId: coupon.id }, ...options });
}

function createCoupons(count) {
  return Array.from({ length: count }, (_, index) => ({ ...sampleCoupon, id: `${index + 1}` }));
}

describe('the search', () => {
  test('filters by purpose', async () => {
    await openSearch();

    await pressRadio('Oil change');

    expect(api.getRequests('GET /coupons').at(-1).query.purpose).toBe('oil_change');
  });

  test('shows the last day of a current coupon', async () => {
    await openSearch();

    expect(await screen.findByText('Until Mar 31')).toBeOnTheScreen();
  });

  test('says when a later coupon starts', async () => {
    api.setResponse('GET /coupons', createPage([{ ...sampleCoupon, validFrom: '2027-02-01' }]));

    await openSearch();

    expect(await screen.findByText('Starts Feb 1')).toBeOnTheScreen();
  });

  test('hides a cached coupon once its last day has ended in Japan', async () => {
    await openSearch();
    await screen.findByText(sampleCoupon.title);
    await setOnline(false);

    jest.setSystemTime(new Date('2027-03-31T15:00:00Z'));
    await advanceTime(CLOCK_TICK_MS);

    expect(screen.queryByText(sampleCoupon.title)).toBeNull();
  });

  test('shows one ad in a long list', async () => {
    const ad = {
      id: '81',
      placement: 'coupon_search',
      imageUrl: `/photos/${'8'.repeat(32)}`,
      targetUrl: 'https://example.com/oil',
      altText: 'Engine oil',
    };
    api.setResponse('GET /ads', createPage([ad]));
    api.setResponse('GET /coupons', createPage(createCoupons(12)));

    await openSearch();

    expect(await screen.findAllByText('Ad')).toHaveLength(1);
  });
});

describe('the detail', () => {
  test('copies the code', async () => {
    await openDetail();

    await pressButton('Copy code');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('SHAKEN5000');
  });

  test('says when the code could not be copied', async () => {
    Clipboard.setStringAsync.mockRejectedValueOnce(new Error('Clipboard unavailable'));
    await openDetail();

    await pressButton('Copy code');

    expect(await screen.findByText("Couldn't copy the code.")).toBeOnTheScreen();
  });

  test("keeps the coupon for a booking from the shop's screen", async () => {
    await openDetail({}, { account: sampleOwner });
    await pressButton(/Kanda Motors/);

    await pressButton('Book');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'BookingRequest',
      params: { couponId: '22' },
    });
  });

  test('starts a booking with the coupon and its service', async () => {
    await openDetail({}, { account: sampleOwner });

    await pressButton('Use in booking');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'BookingRequest',
      params: { shopId: sampleShop.id, service: 'inspection', couponId: '22' },
    });
  });

  test.each([
    [{ validTo: '2027-03-31' }, '81 days left'],
    [{ validTo: '2027-01-10' }, '1 day left'],
    [{ validTo: '2027-01-09' }, 'Ends today'],
    [{ validTo: '2027-01-08' }, 'Expired Jan 8'],
    [{ validFrom: '2027-02-01' }, 'Starts Feb 1'],
    [{ active: false }, 'No longer offered'],
  ])('of a coupon with %j says "%s"', async (overrides, expectedText) => {
    await openDetail(overrides);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('of an ended coupon offers neither the code nor a booking', async () => {
    await openDetail({ validTo: '2027-01-08' });

    await screen.findByRole('button', { name: 'Find other coupons' });

    expect(screen.queryByText(/SHAKEN5000|Use in booking/)).toBeNull();
  });

  test('of an inspection coupon says that statutory fees are extra', async () => {
    await openDetail({ purpose: 'inspection' });

    expect(await screen.findByText(/^Statutory fees .* are extra/)).toBeVisible();
  });

  test('opens offline from a cached list', async () => {
    await openSearch();
    await screen.findByText(sampleCoupon.title);
    await setOnline(false);

    await pressButton(/Early inspection deal/);

    expect(screen.getByText('SHAKEN5000')).toBeVisible();
  });
});

describe("a shop's section", () => {
  test('is hidden without coupons', async () => {
    api.setResponse('GET /coupons', createPage([]));

    await openShop();
    await screen.findByText('Rear bumper scratch repaired');

    expect(screen.queryByRole('heading', { name: 'Coupons' })).toBeNull();
  });

  test('expands to all coupons', async () => {
    api.setResponse('GET /coupons', createPage(createCoupons(5)));
    await openShop();

    await pressButton('Show more coupons');

    expect(screen.getAllByText(sampleCoupon.title)).toHaveLength(5);
  });
});
