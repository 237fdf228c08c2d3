import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { advanceTime, api, launchApp, openRoute, restartApp, setOnline } from '../../test/testApp';
import { updateSearch } from '../stores/searchStore';
import { queryClient } from './queryClient';

async function loadShopSearch() {
  await launchApp({ route: 'Search' });
  await screen.findByText('Kanda Motors');
}

async function reopenSearchOffline() {
  await setOnline(false);
  await restartApp();
  await openRoute('Search');
}

test('results stay stored after a failed refetch', async () => {
  await loadShopSearch();
  api.setFault({ kind: 'fail' });
  await act(() => queryClient.invalidateQueries());

  await reopenSearchOffline();

  expect(await screen.findByText('Kanda Motors')).toBeVisible();
});

test('results stay stored for months', async () => {
  await loadShopSearch();
  await restartApp();
  jest.setSystemTime(new Date('2027-06-01'));

  await reopenSearchOffline();

  expect(await screen.findByText('Last updated Jan 9, 10:00')).toBeVisible();
});

test('only the five latest shop searches are stored', async () => {
  await loadShopSearch();

  for (const radiusKm of [1, 2, 3, 4, 5, 6]) {
    await act(async () => updateSearch({ radiusKm }));
    await advanceTime(3000);
  }

  const { queries } = JSON.parse(await AsyncStorage.getItem('machipit.queryCache')).clientState;
  const storedRadii = queries
    .filter(({ queryKey }) => queryKey[0] === 'shopSearch')
    .map(({ queryKey }) => queryKey[1].radiusKm);
  expect(storedRadii).toEqual([6, 5, 4, 3, 2]);
});
