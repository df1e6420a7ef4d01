import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  CHROMIUM_PATH,
  DATABASE_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  SKIP_EXPORT,
} from './e2e/support/environment';
import type { TestOptions } from './e2e/support/test';

const serveCommand = `serve dev/dist --single --no-request-logging --no-clipboard --no-compression --listen tcp://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig<TestOptions>({
  // Tests move the server's clock, which they all share.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  // The first step after a page load includes the app's start, over 15 s on a loaded machine.
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 45_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: CHROMIUM_PATH },
    screenshot: 'only-on-failure',
  },
  projects: [
    // A fixed time keeps midnight and the day's reminders out of the tests.
    { name: 'e2e', testDir: 'e2e/tests', use: { startTime: '2027-03-11T06:00:00Z' } },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      name: 'server',
      command: 'cargo run --example dev-server -- --reset',
      cwd: '../server',
      env: { PORT: String(API_PORT), DATABASE_URL },
      url: `${API_URL}/ready`,
      // A first Rust build takes several minutes.
      timeout: 20 * 60_000,
    },
    {
      name: 'app',
      command: SKIP_EXPORT ? serveCommand : `npm run export:preview && ${serveCommand}`,
      env: { NO_UPDATE_CHECK: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: PREVIEW_URL,
      timeout: 10 * 60_000,
    },
  ],
});
