import { createPage } from '../../dev/stub/samples';
import { ApiClient } from '../support/ApiClient';
import { findDemoBooking, getStaffShopId } from '../support/bookings';
import { test } from '../support/fixtures';

test('write review', async ({ phone, t, captureScene }) => {
  const booking = await findDemoBooking('completed');
  await phone.launch(`/bookings/${booking.id}/review`, { client: ApiClient.forTestLogin('owner') });
  await phone.tapButton(t('reviews.write.submit'));
  await captureScene('review-write-errors');
  await phone.tapRadio(t('reviews.stars', { count: 4 }));
  await phone.fillField(t('reviews.write.text'), 'A clear estimate, and ready the same day.');
  await captureScene('review-write');
});

test('shop reviews', async ({ phone, t, captureScene }) => {
  const matchAnyAuthor = (key) => new RegExp(t(key, { author: '.+' }));
  await phone.launch(`/shops/${getStaffShopId()}`, { client: await ApiClient.signIn() });
  await phone
    .getByRole('button', matchAnyAuthor('reviews.options'))
    .first()
    .scrollIntoViewIfNeeded();
  await captureScene('review-section');
  await phone.tapButton(`${t('common.seeAll')}, ${t('reviews.title')}`);
  await captureScene('review-list');
  await phone.tapButton(matchAnyAuthor('reviews.options'));
  await captureScene('review-menu');
  await phone.tapButton(t('reviews.report.titles.review'));
  await phone.tapRadio(t('reviews.report.reasons.spam'));
  await captureScene('review-report');
});

test('shop without reviews', async ({ phone, t, captureScene }) => {
  const shopPath = `/shops/${getStaffShopId()}`;
  await phone.interceptApi(shopPath, { ...(await new ApiClient().get(shopPath)), reviewCount: 0 });
  await phone.interceptApi(`${shopPath}/reviews`, createPage([]));
  await phone.launch(`${shopPath}/reviews`);
  await phone.getByText(t('reviews.emptyTitle')).waitFor();
  await captureScene('review-list-empty');
});

test('hidden authors', async ({ phone, t, captureScene }) => {
  const client = await ApiClient.signIn();
  const author = ApiClient.forTestLogin('owner').session.user;
  await client.send('PUT', `/hidden-authors/${author.id}`);
  await phone.launch('/account/hidden-authors', { client });
  await phone.getByText(t('reviews.hiddenAuthors.message')).waitFor();
  await captureScene('review-hidden-authors');
  await phone.tapButton(new RegExp(author.displayName));
  await phone.getByText(t('reviews.hiddenAuthors.emptyTitle')).waitFor();
  await captureScene('review-hidden-authors-empty');
});
