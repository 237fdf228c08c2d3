import { request } from '@playwright/test';

import { ApiClient } from './ApiClient';
import { APP_URL } from './environment';

const BUILD_TIMEOUT_MS = 900_000;

/** Metro builds on the first request, which can exceed the timeouts of a test and of Node's fetch. */
async function buildAppBundle() {
  const metro = await request.newContext({
    baseURL: APP_URL,
    timeout: BUILD_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  const html = await (await metro.get('/')).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await metro.get(bundlePath);
  await metro.dispose();
}

/** Signs the test logins in once, since a new code for an email replaces the previous one. */
export default async function setUpTests() {
  const [owner, staff] = await Promise.all([
    ApiClient.signIn('owner@example.com'),
    ApiClient.signIn('staff@example.com'),
    buildAppBundle(),
  ]);
  process.env.E2E_SESSIONS = JSON.stringify({ owner: owner.session, staff: staff.session });
}
