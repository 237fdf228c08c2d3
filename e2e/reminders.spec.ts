import { ApiClient } from './support/ApiClient';
import { test } from './support/clockServer';
import { expect } from './support/fixtures';
import { createVehicle } from './support/vehicles';

test.describe.configure({ mode: 'default' });

async function addPriusDueSeptember30(phone, dueYear) {
  await phone.tapButton('Add vehicle');
  await phone.tapButton(/^Make and model/);
  await phone.tapButton(/^Toyota/);
  await phone.tapButton(/^Prius/);
  await phone.tapButton(/^Year/);
  await phone.tapRadio('2020 (Reiwa 2)');
  await phone.tapButton(/^Inspection due date/);
  await phone.tapRadio(dueYear);
  await phone.tapButton('Sep');
  await phone.tapRadio(/Sep 30$/);
  await phone.tapButton('Save');
  await expect(phone.getByText(`Inspection due Sep 30, ${dueYear}`)).toBeVisible();
}

async function listFireTimes(client) {
  return (await client.get('/reminders')).items.map(({ fireAt }) => new Date(fireAt));
}

test('acceptance check 10: reminder scheduling', async ({ phone, setClock, clockServerUrl }) => {
  await setClock('2025-07-01T12:00:00+09:00');
  const client = await ApiClient.signIn(undefined, clockServerUrl);
  await phone.launch('/account/notifications', { client });
  await phone.getByRole('checkbox', '60 days before').click();
  await phone.getByRole('checkbox', '7 days before').click();
  await phone.tapButton('Back');
  await phone.openTab('Vehicles');

  await addPriusDueSeptember30(phone, '2025');

  // The app saves the lead days in the background.
  await expect.poll(() => listFireTimes(client)).toEqual([new Date('2025-08-31T09:00:00+09:00')]);
  await phone.tapButton(/^Reminders are on/);
  await expect(phone.getByText('Aug 31, 2025 · 9:00')).toBeVisible();
});

test.describe('a reminder that fires while the app is open', () => {
  test.beforeEach(async ({ phone, setClock, clockServerUrl }) => {
    await setClock('2025-08-31T08:59:00+09:00');
    const client = await ApiClient.signIn(undefined, clockServerUrl);
    await createVehicle(client, { inspectionDue: '2025-09-30' });
    await phone.launch('/account/notifications', { client });
    await phone.tapButton('Allow');
    await expect.poll(() => client.get('/account')).toHaveProperty('pushToken');
    await phone.tapButton('Back');
  });

  test('counts as unread', async ({ phone, setClock }) => {
    await setClock('2025-08-31T09:00:00+09:00');

    await expect(phone.getByRole('button', 'Notifications, 1 unread')).toBeVisible();
  });

  test('opens the vehicle from its toast', async ({ phone, setClock }) => {
    await setClock('2025-08-31T09:00:00+09:00');

    await phone.tapButton(/^Inspection due in 30 days/);

    await expect(phone.getByText('30 days left')).toBeVisible();
  });
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the due date is stored as picked and its reminder fires in Japan time', async ({
    phone,
    setClock,
    clockServerUrl,
  }) => {
    await setClock('2027-01-09T12:00:00+09:00');
    const client = await ApiClient.signIn(undefined, clockServerUrl);
    await phone.launch('/vehicles', { client });

    await addPriusDueSeptember30(phone, '2027');

    expect((await client.get('/vehicles')).items[0].inspectionDue).toBe('2027-09-30');
    expect(await listFireTimes(client)).toContainEqual(new Date('2027-08-31T09:00:00+09:00'));
  });
});
