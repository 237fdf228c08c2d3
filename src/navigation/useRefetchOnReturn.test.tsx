import { screen } from '@testing-library/react-native';

import { createPage, sampleShop } from '../../dev/stub/samples';
import { advanceTime, api, launchApp, openRoute, pressButton } from '../../test/testApp';

const ONE_MINUTE_MS = 60_000;

async function leaveSearchFor(route) {
  await launchApp({ route: 'Search' });
  await screen.findByText('Kanda Motors');
  await openRoute(route);
  api.setResponse('GET /shops', createPage([{ ...sampleShop, name: 'Garage Hongo' }]));
}

test('returning to a tab refetches its stale data', async () => {
  await leaveSearchFor('Account');
  await advanceTime(ONE_MINUTE_MS);

  await openRoute('Search');

  expect(await screen.findByText('Garage Hongo')).toBeVisible();
});

test('closing a pushed screen refetches the stale data under it', async () => {
  await leaveSearchFor('Articles');
  await advanceTime(ONE_MINUTE_MS);

  await pressButton('Back');

  expect(await screen.findByText('Garage Hongo')).toBeVisible();
});

test('returning at once does not refetch', async () => {
  await leaveSearchFor('Account');

  await openRoute('Search');
  await advanceTime(1000);

  expect(api.getRequests('GET /shops')).toHaveLength(1);
});
