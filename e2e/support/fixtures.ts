import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { createInstance } from 'i18next';

import { i18nOptions } from '../../src/i18n/resources';
import { lengthenNames } from './longNames';
import { Phone } from './Phone';

const SETTLE_DELAY_MS = 400;

async function waitUntilSettled(page, isLoading) {
  if (!isLoading)
    await expect(page.getByRole('progressbar', { name: /^(Loading|読み込み中)$/ })).toHaveCount(0);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include('#root')
    .options({ iframes: false })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These two concern a browser's keyboard focus order, which a phone does not have.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Fails the test on an uncaught or logged error in the app. */
async function providePhone(page, provide) {
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  page.on('console', (message) => {
    const isNetworkFailure = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isNetworkFailure) pageErrors.push(message.text());
  });
  // Without its socket, Metro's refresh indicator never covers the app.
  await page.routeWebSocket('**/hot', () => {});
  await provide(new Phone(page));
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  expect(pageErrors).toEqual([]);
}

export const test = base.extend({
  hasLongNames: [false, { option: true }],

  phone: async ({ page, hasLongNames }, provide) => {
    if (hasLongNames) await lengthenNames(page);
    await providePhone(page, provide);
  },

  /** Another user's phone, with its own storage. */
  secondPhone: async ({ browser }, provide) => {
    const page = await browser.newPage();
    await providePhone(page, provide);
    await page.close();
  },

  /** The app's translator, in the project's language. */
  t: async ({ locale }, provide) => {
    await provide(await createInstance().init({ ...i18nOptions, lng: locale.slice(0, 2) }));
  },

  /** Checks the current state for accessibility violations or, in a screenshot project, saves it. */
  captureScene: async ({ page }, provide, { project }) => {
    await provide(async (name, { isLoading = false } = {}) => {
      await waitUntilSettled(page, isLoading);
      if (project.name === 'accessibility') {
        expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
      } else {
        await page.screenshot({
          path: `screenshots/${project.name.replace('screenshots-', '')}/${name}.png`,
        });
      }
    });
  },
});

export { expect };
