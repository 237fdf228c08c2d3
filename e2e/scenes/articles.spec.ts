import { createPage } from '../../dev/stub/samples';
import { test } from '../support/fixtures';

test('articles', async ({ phone, captureScene }) => {
  const firstArticle = phone.getByRole('button', /min read|約\d+分/).first();
  const reader = phone.page.frameLocator('iframe');
  await phone.launch('/articles');
  await firstArticle.waitFor();
  await captureScene('article-list');
  await firstArticle.click();
  await reader.getByRole('heading', { level: 1 }).waitFor();
  await captureScene('article-reader');
  await reader
    .getByRole('heading', { level: 2 })
    .first()
    .evaluate((heading) => heading.scrollIntoView());
  await captureScene('article-reader-body');
});

test('articles before any is published', async ({ phone, t, captureScene }) => {
  await phone.interceptApi('/articles', createPage([]));
  await phone.launch('/articles');
  await phone.getByText(t('articles.emptyTitle')).waitFor();
  await captureScene('article-list-empty');
});

test('an article without an answer', async ({ phone, t, captureScene }) => {
  await phone.interceptApi('/articles/1', 'fail');
  await phone.launch('/articles/1');
  await phone.getByText(t('common.loadFailed')).waitFor();
  await captureScene('article-reader-failed');
  await phone.interceptApi('/articles/1', 'hang');
  await phone.tapButton(t('common.retry'));
  await captureScene('article-reader-loading', { isLoading: true });
});
