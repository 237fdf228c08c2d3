import { fireEvent, screen } from '@testing-library/react-native';

import { createPage, sampleShop } from '../../../dev/stub/samples';
import {
  advanceTime,
  api,
  launchApp,
  openRoute,
  pressButton,
  pressRadio,
  restartApp,
  setOnline,
  user,
} from '../../../test/testApp';
import * as openingHours from '../../utils/openingHours';

const getLastQuery = () => api.getRequests('GET /shops').at(-1).query;
const getKeywordField = () => screen.getByPlaceholderText('Shop name or job');

test('a result shows the distance and the open state', async () => {
  await launchApp({ route: 'Search' });

  expect(await screen.findByRole('button', { name: /Kanda Motors/ })).toHaveTextContent(
    /1\.2 km.*Open · until 19:00/,
  );
});

test('submitting a job word applies its filter', async () => {
  await launchApp({ route: 'Search' });

  await user.type(getKeywordField(), 'しゃけん', { submitEditing: true });
  await advanceTime(0);

  expect(getLastQuery().purpose).toBe('inspection');
  expect(getLastQuery().query).toBeUndefined();
});

test('text that is being typed survives a refresh of the results', async () => {
  api.setFault({ kind: 'delay', delayMs: 500 });
  await launchApp({ route: 'Search' });

  fireEvent.changeText(getKeywordField(), 'しゃけん');
  await screen.findByText('Kanda Motors');

  expect(getKeywordField()).toHaveDisplayValue('しゃけん');
});

test('a keystroke does not render the result rows again', async () => {
  await launchApp({ route: 'Search' });
  await screen.findByText('Kanda Motors');
  const getOpenState = jest.spyOn(openingHours, 'getOpenState');

  fireEvent.changeText(getKeywordField(), 'kan');

  expect(getOpenState).not.toHaveBeenCalled();
});

test('a superseded search is aborted', async () => {
  api.setFault({ kind: 'delay', delayMs: 5000 }, 'GET /shops');
  await launchApp({ route: 'Search' });

  fireEvent.changeText(getKeywordField(), 'kanda');
  await advanceTime(400);

  expect(api.getRequests('GET /shops').map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('the filter sheet applies its draft', async () => {
  await launchApp({ route: 'Search' });

  await pressButton('Filters');
  await pressRadio('Repair');
  await pressRadio('Engine');
  await pressRadio('Rating');
  await pressButton('Show 1 shop');

  expect(screen.getByRole('button', { name: 'Engine' })).toBeVisible();
  expect(getLastQuery()).toMatchObject({ purpose: 'repair', repairType: 'engine', sort: 'rating' });
});

test('the repair type Other tells the user to phone', async () => {
  await launchApp({
    route: 'Search',
    search: { shopJob: { purpose: 'repair', repairType: 'other' } },
  });

  expect(
    await screen.findByText('For repairs not on this list, phone the shop directly.'),
  ).toBeVisible();
});

test('the map also shows the note for Other', async () => {
  await launchApp({
    route: 'Search',
    search: { shopJob: { purpose: 'repair', repairType: 'other' } },
  });

  await pressButton('Map');

  expect(screen.getByText(/phone the shop directly/)).toBeVisible();
});

test('a search from Home replaces an unsubmitted job word', async () => {
  await launchApp({ route: 'Search' });
  fireEvent.changeText(getKeywordField(), 'oil');
  await openRoute('Home');

  await pressButton('Inspection');

  expect(getKeywordField()).toHaveDisplayValue('');
});

test('an empty search offers a wider radius', async () => {
  api.setResponse('GET /shops', ({ query }) =>
    createPage(query.radiusKm === '1' ? [] : [sampleShop]),
  );
  await launchApp({ route: 'Search', search: { radiusKm: 1 } });
  await screen.findByText('No shops match. Widen the radius.');

  await pressButton('Search within 10 km');

  expect(await screen.findByText('Kanda Motors')).toBeVisible();
});

test('a failed next page keeps the loaded rows', async () => {
  api.setResponse('GET /shops', () => {
    api.setFault({ kind: 'fail' }, 'GET /shops');
    return createPage([sampleShop], 'next');
  });

  await launchApp({ route: 'Search' });

  expect(await screen.findByText("Couldn't load. Retry.")).toBeVisible();
  expect(screen.getByText('Kanda Motors')).toBeVisible();
});

test('tapping a map pin shows that shop', async () => {
  api.setResponse(
    'GET /shops',
    createPage([sampleShop, { ...sampleShop, id: '2', name: 'Garage Hongo', lat: 35.7 }]),
  );
  await launchApp({ route: 'Search' });
  await pressButton('Map');

  await pressButton('Garage Hongo');

  expect(screen.getByText('Garage Hongo')).toBeVisible();
});

test('the last results show under the banner after an offline restart', async () => {
  await launchApp({ route: 'Search', search: { shopJob: { purpose: 'inspection' } } });
  await screen.findByText('Kanda Motors');

  await setOnline(false);
  await restartApp();
  await openRoute('Search');

  expect(await screen.findByText('Kanda Motors')).toBeVisible();
  expect(screen.getByText('Offline')).toBeVisible();
});
