import { ApiClient } from './ApiClient';
import { APP_URL } from './environment';

/** Metro builds on the first request, which takes longer than a test may. */
async function buildAppBundle() {
  const html = await (await fetch(APP_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundlePath, APP_URL))).arrayBuffer();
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
