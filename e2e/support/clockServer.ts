import concurrently from 'concurrently';

import { assertPortIsFree, waitUntilReachable } from '../../dev/scripts/network';
import { ApiClient } from './ApiClient';
import { API_PORT, API_URL, createServerEnvironment } from './environment';
import { test as base } from './fixtures';

const CLOCK_SERVER_PORT = API_PORT + 2;
const START_TIMEOUT_MS = 300_000;

/**
 * Tests that change the clock run against a server of their own. It has one clock and one port,
 * so they belong in one file that runs in order.
 */
export const test = base.extend({
  clockServerUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const url = `http://127.0.0.1:${CLOCK_SERVER_PORT}`;
      await assertPortIsFree(CLOCK_SERVER_PORT, 'E2E_PORT');
      const { commands, result } = concurrently([
        {
          name: 'clock server',
          command: 'go -C server run ./dev -reset',
          env: createServerEnvironment(CLOCK_SERVER_PORT),
        },
      ]);
      await Promise.race([waitUntilReachable(`${url}/healthz`), result]);
      await provide(url);
      commands[0].kill();
      await Promise.allSettled([result]);
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],

  /** Sends the page's API calls to the clock server. */
  page: async ({ page, clockServerUrl }, provide) => {
    await page.route(`${API_URL}/**`, (route) =>
      route.continue({ url: route.request().url().replace(API_URL, clockServerUrl) }),
    );
    await provide(page);
  },

  /** Moves the clocks of the app and the server, which then sends the reminders that are due. */
  setClock: async ({ page, clockServerUrl }, provide) => {
    await provide(async (now) => {
      await page.clock.setSystemTime(now);
      await new ApiClient(undefined, clockServerUrl).send('PUT', '/dev/clock', { now });
    });
  },
});
