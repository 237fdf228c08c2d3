import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  createPage,
  sampleArticle,
  sampleCoupon,
  sampleOwner,
  sampleShop,
  sampleWorkRecord,
} from '../../../dev/stub/samples';
import {
  adapters,
  advanceTime,
  api,
  launchApp,
  pressButton,
  pressRadio,
  restartApp,
  setOnline,
  user,
} from '../../../test/testApp';
import { updateSearch } from '../../stores/searchStore';

const SECTION_ROUTES = ['GET /coupons', 'GET /workrecords', 'GET /articles', 'GET /ads'];
const ONE_MINUTE_MS = 60_000;

function expectAllSectionsVisible() {
  for (const { title } of [sampleCoupon, sampleWorkRecord, sampleArticle]) {
    expect(screen.getByText(title)).toBeVisible();
  }
}

describe('on a second launch with a slow server', () => {
  beforeEach(async () => {
    await launchApp();
    await screen.findByText(sampleArticle.title);
    await advanceTime(ONE_MINUTE_MS);
    api.setFault({ kind: 'delay', delayMs: ONE_MINUTE_MS });
    await restartApp();
  });

  test('Home is drawn from the cache before any response', expectAllSectionsVisible);

  test('every section sends its request without waiting for another', () => {
    const requestCounts = SECTION_ROUTES.map((route) => api.getRequests(route).length);

    expect(requestCounts).toEqual([2, 2, 2, 2]);
  });
});

test('Home stays in the stored cache after many searches', async () => {
  await launchApp({ route: 'Search' });
  for (const segment of ['coupons', 'workRecords']) {
    for (let radiusKm = 1; radiusKm <= 7; radiusKm++) {
      await act(async () => updateSearch({ segment, radiusKm }));
      await advanceTime(100);
    }
  }

  await setOnline(false);
  await restartApp();

  expectAllSectionsVisible();
});

test('a failed section leaves the others usable', async () => {
  api.setFault({ kind: 'fail' }, 'GET /coupons');
  await launchApp();
  await screen.findByText("Couldn't load. Retry.");

  await pressButton(/Rear bumper scratch repaired/);

  expect(await screen.findByRole('button', { name: 'Book similar work' })).toBeVisible();
});

test('Retry loads a failed section', async () => {
  api.setFault({ kind: 'fail' }, 'GET /coupons');
  await launchApp();
  await screen.findByText("Couldn't load. Retry.");
  api.clearFaults();

  await pressButton('Retry');

  expect(await screen.findByText(sampleCoupon.title)).toBeVisible();
});

test('a section whose refetch fails keeps its cards and offers Retry', async () => {
  await launchApp();
  await advanceTime(ONE_MINUTE_MS);
  api.setFault({ kind: 'fail' }, 'GET /coupons');

  await restartApp();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expectAllSectionsVisible();
});

test('at most ten coupons are shown', async () => {
  const coupons = Array.from({ length: 12 }, (_, index) => ({
    ...sampleCoupon,
    id: `${index + 1}`,
  }));
  api.setResponse('GET /coupons', createPage(coupons));

  await launchApp();

  expect(await screen.findAllByText(sampleCoupon.title)).toHaveLength(10);
});

test.each([
  ['Coupons nearby', 'GET /coupons', sampleCoupon],
  ['Recent work', 'GET /workrecords', sampleWorkRecord],
])(
  'See all of %s has results when the nearest shop is 22 km away',
  async (section, route, sample) => {
    const item = { ...sample, shop: { ...sampleShop, lat: sampleShop.lat + 0.2 } };
    api.setResponse(route, ({ query }) => createPage(Number(query.radiusKm) > 22 ? [item] : []));
    await launchApp();
    await screen.findByText(item.title);

    await pressButton(`See all, ${section}`);

    expect(await screen.findByRole('button', { name: '25 km' })).toBeVisible();
    expect(await screen.findByText(item.title)).toBeOnTheScreen();
  },
);

describe('the ad', () => {
  const ad = {
    id: '81',
    placement: 'home',
    imageUrl: `/photos/${'8'.repeat(32)}`,
    targetUrl: 'https://example.com/tires',
    altText: 'Winter tires',
  };
  const findAdLink = () => screen.findByRole('link', { name: 'Ad: Winter tires' });

  beforeEach(() => api.setResponse('GET /ads', createPage([ad])));

  test('is labelled', async () => {
    await launchApp();

    expect(await screen.findByText('Ad')).toBeVisible();
  });

  test('opens its target outside the app', async () => {
    await launchApp();

    await user.press(await findAdLink());

    expect(adapters.linkOpener.openUrl).toHaveBeenCalledWith(ad.targetUrl);
  });

  test('does not open a target that is not https', async () => {
    api.setResponse('GET /ads', createPage([{ ...ad, targetUrl: 'http://example.com/tires' }]));
    await launchApp();

    await user.press(await findAdLink());

    expect(adapters.linkOpener.openUrl).not.toHaveBeenCalled();
  });

  test('can be reported', async () => {
    await launchApp({ account: sampleOwner });
    await pressButton('Report this ad');
    await pressRadio(/misleading/i);

    await pressButton('Send report');

    expect(api.getRequests('POST /reports')[0].body).toEqual({
      targetType: 'ad',
      targetId: ad.id,
      reason: 'misleading',
    });
  });

  test('is removed when its image fails to load', async () => {
    await launchApp();

    fireEvent(within(await findAdLink()).UNSAFE_getByType(Image), 'error');

    expect(screen.queryByText('Ad')).toBeNull();
  });

  test('shows nothing when its request fails', async () => {
    api.setFault({ kind: 'fail' }, 'GET /ads');

    await launchApp();
    await screen.findByText(sampleArticle.title);

    expect(screen.queryByText(/^Ad$|Couldn't load/)).toBeNull();
  });
});
