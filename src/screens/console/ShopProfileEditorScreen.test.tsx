import { screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { sampleShop, sampleStaff } from '../../../dev/stub/samples';
import { saveEditor } from '../../../test/consoleSteps';
import {
  adapters,
  api,
  fillField,
  launchApp,
  pressButton,
  pressRadio,
  user,
} from '../../../test/testApp';

const NEW_POSITION = { lat: 35.7, lng: 139.77 };

function openEditor(overrides) {
  api.setResponse('GET /shops/{id}', { ...sampleShop, ...overrides });
  return launchApp({ route: 'ShopProfileEditor', account: sampleStaff });
}

async function pressCheckbox(name) {
  await user.press(await screen.findByRole('checkbox', { name }));
}

const saveChanges = () => saveEditor('PUT /shops/{id}');

test('saving without edits changes no field', async () => {
  await openEditor();

  expect(sampleShop).toMatchObject(await saveChanges());
});

test('the summary shows a saved change', async () => {
  await openEditor();
  await fillField('Address', '1-1 Kanda');
  api.setResponse('GET /shops/{id}', { ...sampleShop, address: '1-1 Kanda' });

  await saveChanges();

  expect(await screen.findByText('1-1 Kanda')).toBeVisible();
});

test('the current location becomes the position', async () => {
  adapters.locationProvider.getCurrentPosition.mockResolvedValue(NEW_POSITION);
  await openEditor();

  await pressButton('Use my location');

  expect(await saveChanges()).toMatchObject(NEW_POSITION);
});

test('a denied location offers the system settings', async () => {
  await openEditor();
  await pressButton('Use my location');

  await pressButton('Settings');

  expect(adapters.linkOpener.openSettings).toHaveBeenCalled();
});

test('a tap on the map becomes the position', async () => {
  adapters.ShopMap = function FakeShopMap({ isInteractive, onPressMap }) {
    return (
      isInteractive && (
        <Pressable
          role="button"
          aria-label="Map surface"
          onPress={() => onPressMap(NEW_POSITION)}
        />
      )
    );
  };
  await openEditor();
  await pressButton('Move pin');

  await pressButton('Map surface');

  expect(await saveChanges()).toMatchObject(NEW_POSITION);
});

test('one time range fills an empty week', async () => {
  await openEditor({ weeklyHours: [] });
  await pressButton('Select all');
  await pressButton('Opening hours, 9:00 – 18:00');
  await pressRadio('8');
  await pressRadio(':30');

  await pressButton('Set 8:30 – 18:00');

  expect((await saveChanges()).weeklyHours).toEqual(
    [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, opens: '08:30', closes: '18:00' })),
  );
});

test('one weekday can have its own hours', async () => {
  const [sunday, ...otherDays] = sampleShop.weeklyHours;
  await openEditor();
  await pressRadio('By day');
  await pressButton(/^Hours on Sun/);
  await pressRadio('Closes 19:00');
  await pressRadio('15');

  await pressButton('Set 9:00 – 15:00');

  expect((await saveChanges()).weeklyHours).toEqual([{ ...sunday, closes: '15:00' }, ...otherDays]);
});

test('different hours are kept when the user declines to replace them', async () => {
  const [sunday, ...otherDays] = sampleShop.weeklyHours;
  const weeklyHours = [{ ...sunday, closes: '15:00' }, ...otherDays];
  adapters.requestConfirmation.mockResolvedValue(false);
  await openEditor({ weeklyHours });

  await pressRadio('Same every day');

  expect((await saveChanges()).weeklyHours).toEqual(weeklyHours);
});

test('hours that close before they open cannot be set', async () => {
  await openEditor();
  await pressButton(/^Opening hours/);

  await pressRadio('20');

  expect(screen.getByText('Set a closing time after the opening time.')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Set 20:00/ })).toBeDisabled();
});

test('several closed dates are picked in one sheet', async () => {
  await openEditor();
  await pressButton('Add dates');
  await pressRadio('Tue, Jan 12');
  await pressRadio('Mon, Jan 11');

  await pressButton('Done');

  expect((await saveChanges()).closedDates).toEqual(['2027-01-11', '2027-01-12']);
});

test('past closed dates are dropped', async () => {
  await openEditor({ closedDates: ['2027-01-08', '2027-01-09'] });

  expect((await saveChanges()).closedDates).toEqual(['2027-01-09']);
});

test('a selected category is saved', async () => {
  await openEditor();

  await pressCheckbox('Suspension');

  expect((await saveChanges()).partCategories).toEqual(['tires_wheels', 'suspension']);
});

test('a deselected purpose is saved without its categories', async () => {
  await openEditor();

  await pressCheckbox('Repair');

  expect((await saveChanges()).repairTypes).toEqual([]);
});

test('a shop needs at least one purpose', async () => {
  await openEditor({ purposes: ['inspection'] });
  await pressCheckbox('Inspection');

  await pressButton('Save changes');

  expect(await screen.findByText('Choose at least 1.')).toBeVisible();
});
