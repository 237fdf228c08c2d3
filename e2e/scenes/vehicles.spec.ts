import { createPage, sampleVehicle } from '../../dev/stub/samples';
import { addCalendarDays, toJapanDate } from '../../src/utils/japanTime';
import { ApiClient } from '../support/ApiClient';
import { test } from '../support/fixtures';

test('vehicles as a guest', async ({ phone, t, captureScene }) => {
  await phone.launch();
  await phone.getByText(t('vehicles.invitationTitle')).waitFor();
  await captureScene('vehicles-home-invitation');
  await phone.openTab(t('common.tabs.Vehicles'));
  await captureScene('vehicles-guest');
});

test('saved vehicles', async ({ phone, t, captureScene }) => {
  await phone.launch('/', { client: ApiClient.forTestLogin('owner') });
  await phone.getByRole('button', t('vehicles.findShop')).waitFor();
  await captureScene('vehicles-home-countdown');
  await phone.openTab(t('common.tabs.Vehicles'));
  await captureScene('vehicles');
  await phone.setOffline(true);
  await captureScene('vehicles-offline');
  await phone.setOffline(false);
  await phone.tapButton(/品川 300/);
  await captureScene('vehicle-editor');
  await phone.tapButton(new RegExp(`^${t('vehicles.dueDate')}`));
  await captureScene('vehicle-editor-day');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('vehicles.delete'));
  await captureScene('vehicle-editor-delete');
});

test('a first vehicle', async ({ phone, t, captureScene }) => {
  await phone.launch('/vehicles', { client: await ApiClient.signIn() });
  await phone.getByText(t('vehicles.emptyTitle')).waitFor();
  await captureScene('vehicles-empty');
  await phone.tapButton(t('vehicles.add'));
  await captureScene('vehicle-editor-new');
  await phone.tapButton(t('common.save'));
  await captureScene('vehicle-editor-invalid');
  await phone.tapButton(new RegExp(`^${t('vehicles.year')}`));
  await captureScene('vehicle-editor-year');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(new RegExp(`^${t('vehicles.dueDate')}`));
  await captureScene('vehicle-editor-month');
});

test('an overdue vehicle', async ({ phone, t, captureScene }) => {
  const inspectionDue = addCalendarDays(toJapanDate(new Date()), -3);
  await phone.interceptApi('/vehicles', createPage([{ ...sampleVehicle, inspectionDue }]));
  await phone.launch('/account/vehicles', { client: ApiClient.forTestLogin('owner') });
  await phone.getByText(t('vehicles.advice.overdue')).waitFor();
  await captureScene('vehicles-overdue');
  await phone.tapButton(t('common.back'));
  await captureScene('vehicles-home-overdue');
});

test('vehicles without an answer', async ({ phone, t, captureScene }) => {
  await phone.interceptApi('/vehicles', 'fail');
  await phone.launch('/vehicles', { client: ApiClient.forTestLogin('owner') });
  await phone.getByText(t('common.loadFailed')).waitFor();
  await captureScene('vehicles-failed');
  await phone.interceptApi('/vehicles', 'hang');
  await phone.tapButton(t('common.retry'));
  await captureScene('vehicles-loading', { isLoading: true });
});
