import { fireEvent, screen } from '@testing-library/react-native';

import { createPage, sampleArea } from '../../../dev/stub/samples';
import {
  adapters,
  api,
  launchApp,
  pressButton,
  pressRadio,
  restartApp,
  user,
} from '../../../test/testApp';

const launchFirstTime = () => launchApp({ settings: { area: null } });

test('a postal code typed in full width is looked up as seven digits', async () => {
  await launchFirstTime();

  fireEvent.changeText(screen.getByLabelText('Postal code'), '〒１００ー０００１');

  expect(await screen.findByText('Chiyoda-ku, Tokyo')).toBeVisible();
  expect(api.getRequests('GET /areas')[0].query).toEqual({ postalCode: '1000001' });
});

test('an incomplete postal code points to the lists on submit', async () => {
  await launchFirstTime();

  await user.type(screen.getByLabelText('Postal code'), '100-001', { submitEditing: true });

  expect(await screen.findByText('Choose your area from the list')).toBeVisible();
});

test('a postal code that spans two areas offers both', async () => {
  const areas = [
    { ...sampleArea, id: '23235', cityEn: 'Yatomi-shi' },
    { ...sampleArea, id: '24303', cityEn: 'Kisosaki-cho' },
  ];
  api.setResponse('GET /areas', createPage(areas));
  await launchFirstTime();

  await user.type(screen.getByLabelText('Postal code'), '4980000');

  expect(await screen.findByRole('button', { name: /Yatomi-shi/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /Kisosaki-cho/ })).toBeVisible();
});

test('a denied location points to the lists, which stay open', async () => {
  await launchFirstTime();

  await pressButton('Use current location');

  expect(await screen.findByText('Choose your area from the list')).toBeVisible();
  expect(screen.getByRole('button', { name: /Tokyo/ })).toBeVisible();
});

test('searches run from the device position after the location is used', async () => {
  adapters.locationProvider.getCurrentPosition.mockResolvedValue({ lat: 35.7, lng: 139.76 });
  await launchFirstTime();

  await pressButton('Use current location');
  await screen.findByText('Near Chiyoda-ku');
  await pressButton('Inspection');

  expect(api.getRequests('GET /shops')[0].query).toMatchObject({ lat: '35.7', lng: '139.76' });
});

test('an area chosen from the lists is kept after a restart', async () => {
  await launchFirstTime();
  await pressButton(/Tokyo/);
  await pressButton(/Chiyoda-ku/);

  await restartApp();

  expect(await screen.findByText('Chiyoda-ku, Tokyo')).toBeVisible();
});

test('a region with one prefecture opens its cities', async () => {
  api.setResponse(
    'GET /prefectures',
    createPage([{ code: '01', name: '北海道', nameEn: 'Hokkaido' }]),
  );
  await launchFirstTime();

  await pressRadio('Hokkaido');

  expect(await screen.findByRole('heading', { name: 'Hokkaido' })).toBeVisible();
});
