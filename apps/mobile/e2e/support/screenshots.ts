import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { ALL_RULES, CONTRAST_RULE, findSeriousViolations } from './accessibility';
import { callDevRoute } from './devServer';
import { API_URL, PREVIEW_URL, QUICK_SCREENSHOTS } from './environment';
import { exposeFontScale, scaleText } from './largeText';
import { expect, test as baseTest } from './test';
import { findSmallTargets } from './touchTargets';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../screenshots');

/** A Thursday morning: Wednesday's RPE form is open, and today's sessions are still ahead. */
const DEMO_TIME = '2027-03-11T10:30:00Z';

/** The fake `Push` draws its banner over the screen whenever the scheduler sends something. */
const HIDDEN_PUSH_STYLE = '[aria-label^="Notification:"] { visibility: hidden }';

const ALL_VARIANTS = [
  { colorScheme: 'dark', width: 360, height: 640 },
  { colorScheme: 'light', width: 360, height: 640 },
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
] as const;

/** The app follows the browser's colour scheme in these tests. */
export const test = baseTest.extend({
  storageState: {
    cookies: [],
    origins: [
      {
        origin: PREVIEW_URL,
        localStorage: [
          { name: 'appearance', value: JSON.stringify({ mode: 'system', accent: 'sky' }) },
        ],
      },
    ],
  },
  colorScheme: 'dark',
  page: async ({ page }, provide) => {
    await exposeFontScale(page);
    await provide(page);
  },
});

/**
 * For tests that show the demo team, whose alerts would resolve if the clock moved. Playwright gives
 * tests with this worker fixture their own worker, so no other test runs between them. They share
 * the data, and must not save anything.
 */
export const demoTest = test.extend<object, { demoData: undefined }>({
  demoData: [
    async ({}, provide) => {
      await callDevRoute('POST', '/dev/reset', { now: DEMO_TIME });
      await provide(undefined);
    },
    { scope: 'worker', auto: true, timeout: 180_000 },
  ],
  clockReset: ({}, provide) => provide(undefined),
  page: async ({ page }, provide) => {
    // Opening a profile or an alert would mark it as seen for the later tests.
    await page.route(`${API_URL}/*/*/seen`, () => undefined);
    await provide(page);
  },
});

export { expect };

/**
 * Writes `screenshots/<theme>-<width>x<height>/<name>.png` for both themes and both sizes, and
 * `screenshots/large-text/<name>.png` at 200% text. Fails the test on a serious axe violation or a
 * small touch target. Wait for the screen's content first. `topElement` is scrolled to the top.
 */
export async function captureScreen(page: Page, name: string, topElement?: Locator): Promise<void> {
  async function saveScreenshot(directoryName: string): Promise<void> {
    await topElement?.evaluate((element) => {
      element.style.scrollMarginTop = '24px';
      element.scrollIntoView();
    });
    await takeScreenshot(page, path.join(OUTPUT_DIRECTORY, directoryName, `${name}.png`));
  }

  const variants = QUICK_SCREENSHOTS ? ALL_VARIANTS.slice(0, 1) : ALL_VARIANTS;
  for (const { colorScheme, width, height } of variants) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await saveScreenshot(`${colorScheme}-${width}x${height}`);
    if (width === 360) {
      const rules = colorScheme === 'dark' ? ALL_RULES : CONTRAST_RULE;
      expect
        .soft(await findSeriousViolations(page, rules), `axe: ${name}, ${colorScheme}`)
        .toEqual([]);
    }
  }
  expect.soft(await findSmallTargets(page), `touch targets: ${name}`).toEqual([]);

  const restoreText = await scaleText(page, 2);
  await saveScreenshot('large-text');
  await restoreText();
  await waitForStableRendering(page);
}

/** Captures the viewport once it is stable, and writes it to `filePath` if that is given. */
export async function takeScreenshot(page: Page, filePath?: string): Promise<Buffer> {
  await waitForStableRendering(page);
  return page.screenshot({ path: filePath, style: HIDDEN_PUSH_STYLE });
}

/** Waits until the DOM is the same in two samples, which ends layout and transitions. */
async function waitForStableRendering(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const SAMPLE_FRAME_COUNT = 4;
    const MAX_SAMPLE_COUNT = 20;
    let previousHtml = '';
    for (
      let index = 0;
      index < MAX_SAMPLE_COUNT && previousHtml !== document.body.innerHTML;
      index++
    ) {
      previousHtml = document.body.innerHTML;
      for (let frame = 0; frame < SAMPLE_FRAME_COUNT; frame++) {
        await new Promise(requestAnimationFrame);
      }
    }
  });
}
