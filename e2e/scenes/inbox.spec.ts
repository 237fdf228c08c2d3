import { createPage } from '../../dev/stub/samples';
import { ApiClient } from '../support/ApiClient';
import { getStaffShopId } from '../support/bookings';
import { test } from '../support/fixtures';

test('requests inbox', async ({ phone, t, captureScene }) => {
  await phone.launch('/console', { client: ApiClient.forTestLogin('staff') });
  await phone.getByRole('button', t('inbox.confirm.action')).waitFor();
  await captureScene('inbox-new');
  await phone.tapButton(t('inbox.confirm.action'));
  await captureScene('inbox-confirm');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('inbox.decline.action'));
  await phone.tapRadio(t('inbox.decline.quickReasons.fullyBooked.label'));
  await captureScene('inbox-decline');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(/Jimny|ジムニー/);
  await captureScene('inbox-detail-requested');
  await phone.tapButton(t('common.back'));
  await phone.tapRadio(new RegExp(`^${t('inbox.views.confirmed')}`));
  await captureScene('inbox-confirmed');
  await phone.tapRadio(t('inbox.views.closed'));
  await captureScene('inbox-past');
  await phone.tapButton(new RegExp(t('bookings.statuses.completed')));
  await captureScene('inbox-detail-completed');
});

test('empty requests inbox while push is denied', async ({ phone, t, captureScene }) => {
  await phone.interceptApi('/bookings', createPage([]));
  await phone.interceptApi(`/shops/${getStaffShopId()}/booking-counts`, { new: 0, confirmed: 0 });
  await phone.launch('/console', {
    client: ApiClient.forTestLogin('staff'),
    pushPermission: 'denied',
  });
  await phone.getByText(t('notifications.pushDenied')).waitFor();
  await captureScene('inbox-empty');
});
