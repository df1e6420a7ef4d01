import {
  type Browser,
  type BrowserContext,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';

import { setServerClock } from './devServer';
import { API_URL } from './environment';

interface Fixtures {
  /** A second device, with its own storage. */
  secondPage: Page;
  thirdPage: Page;
  /** The uncaught errors of all pages. Any of them fails the test. */
  pageErrors: Error[];
  clockReset: undefined;
}

export const test = baseTest.extend<Fixtures>({
  pageErrors: async ({}, provide) => {
    const errors: Error[] = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },
  context: async ({ context, pageErrors }, provide) => {
    await prepareContext(context, pageErrors);
    await provide(context);
  },
  secondPage: ({ browser, pageErrors }, provide) => provideDevice(browser, pageErrors, provide),
  thirdPage: ({ browser, pageErrors }, provide) => provideDevice(browser, pageErrors, provide),
  clockReset: [
    async ({}, provide) => {
      await provide(undefined);
      await setServerClock(new Date().toISOString());
    },
    { auto: true },
  ],
});

export { expect };

async function provideDevice(
  browser: Browser,
  pageErrors: Error[],
  provide: (page: Page) => Promise<void>,
): Promise<void> {
  const context = await browser.newContext();
  await prepareContext(context, pageErrors);
  await provide(await context.newPage());
  await context.close();
}

async function prepareContext(context: BrowserContext, pageErrors: Error[]): Promise<void> {
  context.on('weberror', (webError) => pageErrors.push(webError.error()));
  await context.addInitScript((apiUrl) => {
    globalThis.devApiUrl = apiUrl;
  }, API_URL);
}
