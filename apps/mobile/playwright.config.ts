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

const serveCommand = `serve dev/dist --single --no-request-logging --no-clipboard --no-compression --listen tcp://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  // Tests move the server's clock, which they all share.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: CHROMIUM_PATH },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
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
