import { screen } from '@testing-library/react-native';

import { sampleArticle } from '../../../dev/stub/samples';
import {
  api,
  launchApp,
  openRoute,
  pressButton,
  restartApp,
  setOnline,
} from '../../../test/testApp';
import { darkColors } from '../../theme';

const params = { articleId: sampleArticle.id };

/** The fake HtmlView renders its document as text. */
async function findDocument() {
  return (await screen.findByText(/^<!doctype html>/)).props.children;
}

test('the list opens an article with its body as HTML', async () => {
  await launchApp({ route: 'Articles' });

  await pressButton(/What an inspection costs/);

  expect(await findDocument()).toContain(sampleArticle.body);
});

test("articles are listed in the app's language", async () => {
  await launchApp({ route: 'Articles', settings: { language: 'ja' } });

  expect(api.getRequests('GET /articles').at(-1).query.language).toBe('ja');
});

test.each(['title', 'summary'])('markup in the %s stays text', async (field) => {
  api.setResponse('GET /articles/{id}', { ...sampleArticle, [field]: '<b>Oil & tires' });

  await launchApp({ route: 'ArticleReader', params });

  const document = await findDocument();
  expect(document).toContain('&#60;b&#62;Oil &#38; tires');
  expect(document).not.toContain('<b>');
});

test('the document follows the dark theme', async () => {
  await launchApp({ route: 'ArticleReader', params, settings: { appearance: 'dark' } });

  expect(await findDocument()).toContain(`background: ${darkColors.background}`);
});

test('an article that was read opens after an offline restart', async () => {
  await launchApp({ route: 'ArticleReader', params });
  await findDocument();

  await setOnline(false);
  await restartApp();
  await openRoute('ArticleReader', params);

  expect(await findDocument()).toContain(sampleArticle.body);
});
