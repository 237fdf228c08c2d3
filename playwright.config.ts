import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/scripts/chromium';
import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  createServerEnvironment,
} from './e2e/support/environment';

const reuseExistingServer = Boolean(process.env.E2E_REUSE_SERVERS);
const scenes = { testDir: 'e2e/scenes' };

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  globalSetup: './e2e/support/globalSetup.ts',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e', testIgnore: '**/scenes/**' },
    { name: 'accessibility', ...scenes },
    { name: 'screenshots-en-light', ...scenes },
    { name: 'screenshots-ja-dark', ...scenes, use: { locale: 'ja-JP', colorScheme: 'dark' } },
    {
      name: 'screenshots-small',
      ...scenes,
      use: { viewport: { width: 320, height: 568 }, hasLongNames: true },
    },
  ],
  webServer: [
    {
      command: 'npm run --silent dev:areas && go -C server run ./dev -reset',
      url: `${API_URL}/healthz`,
      env: createServerEnvironment(API_PORT),
      timeout: 600_000,
      reuseExistingServer,
    },
    {
      command: `npx expo start dev --localhost --port ${APP_PORT}`,
      url: `${APP_URL}/status`,
      env: {
        EXPO_PUBLIC_API_URL: API_URL,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      timeout: 300_000,
      reuseExistingServer,
    },
  ],
});
