import { screen, waitFor } from '@testing-library/react-native';

import { createPage, sampleOwner, sampleReview, sampleShop } from '../../../dev/stub/samples';
import { api, launchApp, pressButton, pressRadio } from '../../../test/testApp';

const openReviews = (account) =>
  launchApp({ route: 'ShopReviews', params: { shopId: sampleShop.id }, account });

test.each([
  ['with no display name', { authorName: '' }, 'Car owner'],
  ['whose account is deleted', { authorName: undefined, userId: undefined }, 'Former member'],
])('an author %s gets a general name', async (_, author, expectedName) => {
  api.setResponse('GET /shops/{id}/reviews', createPage([{ ...sampleReview, ...author }]));

  await openReviews();

  expect(await screen.findByText(expectedName)).toBeVisible();
});

test('a report names the review and the reason', async () => {
  await openReviews(sampleOwner);
  await pressButton(/^Options for the review/);
  await pressButton(/Report review/);
  await pressRadio(/Spam or scam/);

  await pressButton('Send report');

  await screen.findByText("Thanks. We'll look into it.");
  expect(api.getRequests('POST /reports')[0].body).toEqual({
    targetType: 'review',
    targetId: sampleReview.id,
    reason: 'spam',
  });
});

test('a guest who reports a review is offered sign-in', async () => {
  await openReviews();
  await pressButton(/^Options for the review/);

  await pressButton(/Report review/);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test("the user's own review has no menu", async () => {
  api.setResponse(
    'GET /shops/{id}/reviews',
    createPage([{ ...sampleReview, userId: sampleOwner.id }]),
  );
  await openReviews(sampleOwner);

  await screen.findByText(sampleReview.text);

  expect(screen.queryByRole('button', { name: /^Options for the review/ })).toBeNull();
});

test("hiding an author removes the author's reviews from the list", async () => {
  await openReviews(sampleOwner);
  await pressButton(/^Options for the review/);
  api.setResponse('GET /shops/{id}/reviews', createPage([]));

  await pressButton(/Hide this author/);

  await waitFor(() => expect(screen.queryByText(sampleReview.text)).toBeNull());
  expect(api.getRequests('PUT /hidden-authors/{id}')[0].path).toBe('/hidden-authors/43');
});

test('unhiding an author removes the author from Hidden authors', async () => {
  api.setResponse('GET /hidden-authors', createPage([{ id: '43', displayName: 'Prius commuter' }]));
  await launchApp({ route: 'HiddenAuthors', account: sampleOwner });
  await screen.findByText('Prius commuter');
  api.setResponse('GET /hidden-authors', createPage([]));

  await pressButton('Unhide Prius commuter');

  expect(await screen.findByText('No hidden authors')).toBeVisible();
  expect(api.getRequests('DELETE /hidden-authors/{id}')[0].path).toBe('/hidden-authors/43');
});
