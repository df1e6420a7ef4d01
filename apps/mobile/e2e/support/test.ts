import {
  type Browser,
  type BrowserContext,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';

import { setServerClock } from './devServer';
import { API_URL } from './environment';

export interface TestOptions {
  /** The server's time at the start of each test. It defaults to the real time. */
  startTime: string | undefined;
}

interface Fixtures extends TestOptions {
  /** The server that the test's devices use. */
  apiUrl: string;
  /** A second device, with its own storage. */
  secondPage: Page;
  thirdPage: Page;
  /** The uncaught errors of all pages. Any of them fails the test. */
  pageErrors: Error[];
  clockReset: undefined;
}

export const test = baseTest.extend<Fixtures>({
  startTime: [undefined, { option: true }],
  apiUrl: API_URL,
  pageErrors: async ({}, provide) => {
    const errors: Error[] = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },
  context: async ({ context, apiUrl, pageErrors }, provide) => {
    await prepareContext(context, apiUrl, pageErrors);
    await provide(context);
  },
  secondPage: ({ browser, apiUrl, pageErrors }, provide) =>
    provideDevice(browser, apiUrl, pageErrors, provide),
  thirdPage: ({ browser, apiUrl, pageErrors }, provide) =>
    provideDevice(browser, apiUrl, pageErrors, provide),
  clockReset: [
    async ({ apiUrl, startTime }, provide) => {
      await setServerClock(startTime ?? new Date().toISOString(), apiUrl);
      await provide(undefined);
    },
    { auto: true },
  ],
});

export { expect };

async function provideDevice(
  browser: Browser,
  apiUrl: string,
  pageErrors: Error[],
  provide: (page: Page) => Promise<void>,
): Promise<void> {
  const context = await browser.newContext();
  await prepareContext(context, apiUrl, pageErrors);
  await provide(await context.newPage());
  await context.close();
}

async function prepareContext(
  context: BrowserContext,
  apiUrl: string,
  pageErrors: Error[],
): Promise<void> {
  context.on('weberror', (webError) => pageErrors.push(webError.error()));
  await context.addInitScript((url) => {
    globalThis.devApiUrl = url;
  }, apiUrl);
}
