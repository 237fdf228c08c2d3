import { screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { cannedResponses } from '../../../dev/stub/cannedResponses';
import { createPage, sampleOwner, sampleShop, sampleWorkRecord } from '../../../dev/stub/samples';
import {
  api,
  fillField,
  launchApp,
  openRoute,
  pressButton,
  pressRadio,
  restartApp,
  setOnline,
} from '../../../test/testApp';
import { navigationRef } from '../../navigation/navigationRef';

const TYPICAL_RANGE = '¥18,000 – ¥34,000';
const prius = { make: 'Toyota', model: 'Prius', makeJa: 'トヨタ', modelJa: 'プリウス' };

function openSearch(filters, options) {
  return launchApp({ route: 'Search', search: { segment: 'workRecords', ...filters }, ...options });
}

function openDetail(overrides, options) {
  const record = { ...sampleWorkRecord, id: '12', ...overrides };
  api.setResponse('GET /workrecords/{id}', record);
  return launchApp({ route: 'WorkRecordDetail', params: { workRecordId: record.id }, ...options });
}

function getSearchedCar() {
  const { make, model } = api.getRequests('GET /workrecords').at(-1).query;
  return { make, model };
}

test.each([
  ['full', 1],
  ['simple', 0],
])('the card of a %s record has %i photos', async (layout, expectedCount) => {
  const thumbnailUrl = `/photos/${'1'.repeat(32)}/thumbnail`;
  api.setResponse('GET /workrecords', createPage([{ ...sampleWorkRecord, layout, thumbnailUrl }]));

  await openSearch();

  const card = await screen.findByRole('button', { name: /Rear bumper scratch repaired/ });
  expect(within(card).UNSAFE_queryAllByType(Image)).toHaveLength(expectedCount);
});

describe('the car filter', () => {
  test('takes a make and then a model', async () => {
    await openSearch();
    await pressButton('Make or model');

    await pressButton('Toyota');
    await pressButton('Aqua');

    expect(getSearchedCar()).toEqual({ make: 'Toyota', model: 'Aqua' });
  });

  test('takes a make alone', async () => {
    await openSearch();
    await pressButton('Make or model');

    await pressButton('Honda');
    await pressButton('All Honda models');

    expect(getSearchedCar()).toEqual({ make: 'Honda', model: undefined });
  });

  test("offers the user's saved cars, also without the catalogue", async () => {
    api.setFault({ kind: 'fail' }, 'GET /catalog');
    api.setResponse('GET /workrecords', createPage([]));
    await openSearch({}, { account: sampleOwner });
    await pressButton('Make or model');

    await pressButton('Toyota Prius');

    expect(getSearchedCar()).toEqual({ make: 'Toyota', model: 'Prius' });
  });

  test('takes an unlisted car as trimmed text', async () => {
    await openSearch();
    await pressButton('Make or model');
    await pressButton(/Car not listed/);
    await fillField('Make', ' Lotus ');
    await fillField('Model', 'Elise');

    await pressButton('Use this car');

    expect(getSearchedCar()).toEqual({ make: 'Lotus', model: 'Elise' });
  });

  test('refuses an unlisted model of more than 50 characters', async () => {
    await openSearch();
    await pressButton('Make or model');
    await pressButton(/Car not listed/);
    await fillField('Make', 'Lotus');
    await fillField('Model', 'x'.repeat(51));

    await pressButton('Use this car');

    expect(await screen.findByText(/50 characters/)).toBeVisible();
  });

  test('can be cleared', async () => {
    await openSearch({ workRecordCar: prius });

    await pressButton('Clear car');

    expect(getSearchedCar()).toEqual({ make: undefined, model: undefined });
  });
});

describe('price statistics', () => {
  test('follow a common job of the prompt', async () => {
    await openSearch();

    await pressButton('Oil change');

    expect(await screen.findByText(TYPICAL_RANGE)).toBeVisible();
  });

  test('are requested for the car and the job chosen in the sheet', async () => {
    await openSearch({ workRecordCar: prius });
    await pressButton('More jobs');

    await pressRadio('Glass coating');

    expect(api.getRequests('GET /price-statistics')).toMatchObject([
      { query: { make: 'Toyota', model: 'Prius', category: 'glass_coating', radiusKm: '10' } },
    ]);
  });

  test('state their scope and record count', async () => {
    await openSearch({ workRecordCategory: 'engine' });

    expect(await screen.findByText('Typical total near you, tax included')).toBeVisible();
    expect(screen.getByText('Middle half of 37 records')).toBeVisible();
  });

  test('say when they are nationwide', async () => {
    const statistics = cannedResponses['GET /price-statistics'];
    api.setResponse('GET /price-statistics', { ...statistics, scope: 'nationwide' });

    await openSearch({ workRecordCategory: 'engine' });

    expect(await screen.findByText(/this covers all of Japan/)).toBeVisible();
  });

  test('offer all cars when one model has too few records', async () => {
    const statistics = cannedResponses['GET /price-statistics'];
    api.setResponse('GET /price-statistics', ({ query }) =>
      query.model ? { scope: 'nationwide', recordCount: 2 } : statistics,
    );
    await openSearch({ workRecordCategory: 'engine', workRecordCar: prius });
    await screen.findByText('Too few records for a typical total');

    await pressButton('Include all cars');

    expect(await screen.findByText(TYPICAL_RANGE)).toBeVisible();
  });

  test('of inspections say that statutory fees are extra', async () => {
    await openSearch({ workRecordCategory: 'inspection' });

    expect(await screen.findByText(/^Statutory fees .* are extra/)).toBeVisible();
  });

  test('leave the records listed when they fail', async () => {
    api.setFault({ kind: 'fail' }, 'GET /price-statistics');

    await openSearch({ workRecordCategory: 'engine' });

    await screen.findByText("Couldn't load. Retry.");
    expect(screen.getByText(sampleWorkRecord.title)).toBeOnTheScreen();
  });

  test("load again with the list's Retry", async () => {
    api.setFault({ kind: 'fail' });
    await openSearch({ workRecordCategory: 'engine' });
    await screen.findByText("Couldn't load. Retry.");
    api.clearFaults();

    await pressButton('Retry');

    expect(await screen.findByText(TYPICAL_RANGE)).toBeVisible();
  });

  test('show after an offline restart', async () => {
    await openSearch({ workRecordCategory: 'engine' });
    await screen.findByText(TYPICAL_RANGE);

    await setOnline(false);
    await restartApp();
    await openRoute('Search');

    expect(screen.getByText(TYPICAL_RANGE)).toBeVisible();
  });
});

describe('the detail', () => {
  test('shows the description in the full layout', async () => {
    await openDetail({ layout: 'full' });

    expect(await screen.findByText(sampleWorkRecord.description)).toBeVisible();
  });

  test('hides photos and description in the simple layout', async () => {
    await openDetail({ layout: 'simple', photoUrls: [`/photos/${'1'.repeat(32)}`] });

    await screen.findByText('Total');

    expect(screen.queryByLabelText('Photos')).toBeNull();
    expect(screen.queryByText(sampleWorkRecord.description)).toBeNull();
  });

  test('of an inspection says that statutory fees are extra', async () => {
    await openDetail({ category: 'inspection' });

    expect(await screen.findByText(/^Statutory fees .* are extra/)).toBeVisible();
  });

  test('starts a booking for the same job', async () => {
    await openDetail({}, { account: sampleOwner });

    await pressButton('Book similar work');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'BookingRequest',
      params: { shopId: sampleShop.id, service: 'repair', category: 'scratch_dent' },
    });
  });

  test('of the category Other can be booked at a shop that only fits parts', async () => {
    await openDetail({ category: 'other', shop: { ...sampleShop, purposes: ['parts_install'] } });

    expect(await screen.findByRole('button', { name: 'Book similar work' })).toBeVisible();
  });

  test('opens offline from a cached list', async () => {
    await openSearch();
    await screen.findByText(sampleWorkRecord.title);
    await setOnline(false);

    await pressButton(/Rear bumper scratch repaired/);

    expect(screen.getByText(sampleWorkRecord.description)).toBeVisible();
  });

  test('leads to the typical total for the same job and model', async () => {
    await openDetail();

    await pressButton('Compare prices for this job');

    expect(api.getRequests('GET /price-statistics')).toMatchObject([
      { query: { model: 'Prius', category: 'scratch_dent' } },
    ]);
  });
});

test("a shop's section leads to all of its records", async () => {
  api.setResponse('GET /workrecords', { ...createPage([sampleWorkRecord]), totalCount: 48 });
  await launchApp({ route: 'ShopDetail', params: { shopId: sampleShop.id } });

  await pressButton('See all 48, Work records');

  expect(await screen.findByText('48 records from Kanda Motors')).toBeVisible();
});
