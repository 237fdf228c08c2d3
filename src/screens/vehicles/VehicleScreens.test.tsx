import { screen, waitFor } from '@testing-library/react-native';

import { createPage, sampleOwner, sampleVehicle } from '../../../dev/stub/samples';
import {
  adapters,
  api,
  fillField,
  launchApp,
  openRoute,
  pressButton,
  pressRadio,
  restartApp,
  setOnline,
  user,
} from '../../../test/testApp';

const openVehicles = () => launchApp({ route: 'Vehicles', account: sampleOwner });
const listSaveRequests = () => api.getRequests('PUT /vehicles/{id}');

async function openSavedVehicle() {
  await openVehicles();
  await pressButton(/Toyota Prius/);
}

async function fillNewVehicleForm() {
  await launchApp({ route: 'VehicleEditor', account: sampleOwner });
  await pressButton(/^Make and model/);
  await pressButton(/^Honda/);
  await pressButton(/^N-BOX/);
  await pressButton(/^Year/);
  await pressRadio('2027 (Reiwa 9)');
  await pressButton(/^Inspection due date/);
  await pressRadio('2030');
  await pressButton('Jan');
  await pressRadio('Tue, Jan 8');
}

describe('on Home', () => {
  test('the countdown leads to an inspection that is already requested', async () => {
    await launchApp({ account: sampleOwner });

    await pressButton('View booking');

    expect(await screen.findByText('Waiting for the shop')).toBeVisible();
  });

  test('without a booking, the countdown leads to inspection shops', async () => {
    api.setResponse('GET /bookings', createPage([]));
    await launchApp({ account: sampleOwner });
    await screen.findByText('Inspection in 42 days');

    await pressButton('Find a shop');

    await waitFor(() =>
      expect(api.getRequests('GET /shops').at(-1)?.query.purpose).toBe('inspection'),
    );
  });

  test('the countdown names the first day of a window that has not opened', async () => {
    const vehicle = {
      ...sampleVehicle,
      inspectionDue: '2027-04-30',
      inspectionWindowStart: '2027-02-28',
    };
    api.setResponse('GET /vehicles', createPage([vehicle]));

    await launchApp({ account: sampleOwner });

    expect(await screen.findByText(/Inspect from Feb 28, 2027/)).toBeVisible();
  });

  test('an owner with no vehicle is invited to add one', async () => {
    api.setResponse('GET /vehicles', createPage([]));
    await launchApp({ account: sampleOwner });

    await pressButton(/Never miss an inspection/);

    expect(await screen.findByRole('heading', { name: 'Add vehicle' })).toBeVisible();
  });
});

describe('the list', () => {
  test.each([
    ['2028-06-12', '2028-04-12', '17 months left', /Inspect from Apr 12, 2028/],
    ['2027-02-20', '2026-12-20', '42 days left', /Inspect now/],
    ['2027-01-08', '2026-11-08', '1 day overdue', /Don't drive it/],
  ])(
    'a vehicle due %s with a window from %s shows "%s"',
    async (inspectionDue, inspectionWindowStart, expectedCountdown, expectedAdvice) => {
      api.setResponse(
        'GET /vehicles',
        createPage([{ ...sampleVehicle, inspectionDue, inspectionWindowStart }]),
      );

      await openVehicles();

      expect(await screen.findByText(expectedCountdown)).toBeVisible();
      expect(screen.getByText(expectedAdvice)).toBeVisible();
    },
  );

  test('vehicles show after an offline restart', async () => {
    await openVehicles();
    await screen.findByText('42 days left');
    await setOnline(false);

    await restartApp();

    await openRoute('Vehicles');
    expect(await screen.findByText('42 days left')).toBeVisible();
  });
});

describe('the editor', () => {
  test('a new car is saved with a due date three years ahead', async () => {
    await fillNewVehicleForm();

    await pressButton('Save');

    await screen.findByText('Vehicle saved');
    expect(listSaveRequests()[0].body).toEqual({
      make: 'Honda',
      model: 'N-BOX',
      year: 2027,
      plate: '',
      inspectionDue: '2030-01-08',
    });
  });

  test('saving again after a failure cannot add a second vehicle', async () => {
    api.setFault({ kind: 'fail' }, 'PUT /vehicles/{id}');
    await fillNewVehicleForm();
    await pressButton('Save');
    await screen.findByText(/Couldn't send/);
    api.clearFaults();

    await pressButton('Save');

    await screen.findByText('Vehicle saved');
    const [firstRequest, secondRequest] = listSaveRequests();
    expect(secondRequest.path).toBe(firstRequest.path);
  });

  test('car, year and due date are required', async () => {
    await launchApp({ route: 'VehicleEditor', account: sampleOwner });

    await pressButton('Save');

    expect(await screen.findAllByText('This is required.')).toHaveLength(3);
  });

  test('the list shows a saved change without waiting for a refetch', async () => {
    await openSavedVehicle();
    api.setFault({ kind: 'delay', delayMs: 10_000 }, 'GET /vehicles');
    await fillField('Plate', '練馬 500 あ 1');

    await pressButton('Save');

    expect(await screen.findByText('練馬 500 あ 1')).toBeVisible();
  });

  test('saving asks for push permission and sends the device token', async () => {
    await openSavedVehicle();

    await pressButton('Save');

    await waitFor(() =>
      expect(api.getRequests('PATCH /account')[0]?.body.pushToken).toBe(adapters.pushGateway.token),
    );
  });

  test('a failed push registration does not fail the save', async () => {
    jest.spyOn(adapters.pushGateway, 'register').mockRejectedValue(new Error('no push service'));
    await openSavedVehicle();

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'My vehicles' })).toBeVisible();
  });

  test('after an inspection, the next due date is prefilled', async () => {
    const params = { vehicleId: sampleVehicle.id, inspectionDue: '2029-02-20' };
    await launchApp({ route: 'VehicleEditor', params, account: sampleOwner });

    await pressButton('Save');

    await screen.findByText('Vehicle saved');
    expect(listSaveRequests()[0].body.inspectionDue).toBe('2029-02-20');
  });

  test('a deleted vehicle leaves the list', async () => {
    await openSavedVehicle();
    api.setResponse('GET /vehicles', createPage([]));

    await pressButton('Delete vehicle');

    expect(await screen.findByText('No vehicles yet')).toBeVisible();
  });

  test('deleting an edited vehicle asks only once', async () => {
    await openSavedVehicle();
    await user.clear(screen.getByLabelText('Plate'));

    await pressButton('Delete vehicle');
    await screen.findByRole('heading', { name: 'My vehicles' });

    expect(adapters.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  test('deleting a vehicle that the server has already deleted succeeds', async () => {
    api.setFault(
      { kind: 'refuse', problem: { status: 404, code: 'not_found' } },
      'DELETE /vehicles/{id}',
    );
    await openSavedVehicle();

    await pressButton('Delete vehicle');

    expect(await screen.findByText('Vehicle deleted')).toBeOnTheScreen();
  });

  test('a vehicle is not deleted without confirmation', async () => {
    adapters.requestConfirmation.mockResolvedValue(false);
    await openSavedVehicle();

    await pressButton('Delete vehicle');

    expect(api.getRequests('DELETE /vehicles/{id}')).toHaveLength(0);
  });

  test('a vehicle that no longer exists says so', async () => {
    api.setResponse('GET /vehicles', createPage([]));

    await launchApp({
      route: 'VehicleEditor',
      params: { vehicleId: sampleVehicle.id },
      account: sampleOwner,
    });

    expect(await screen.findByText('This vehicle has been deleted')).toBeVisible();
  });
});
