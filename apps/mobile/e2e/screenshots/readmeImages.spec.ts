import path from 'node:path';

import type { Browser } from '@playwright/test';

import { answerWellnessItems, getButton, getText, openDemoApp, openTab } from '../support/app';
import { demoTest, takeScreenshot } from '../support/screenshots';

const IMAGE_DIRECTORY = path.resolve(__dirname, '../../../../docs/images');
const ROW_STYLE = `
  main { display: flex; width: max-content; gap: 24px; padding: 24px; background: #2a313b }
  img { width: 390px; border-radius: 32px }`;

/** Writes `screenshots` side by side to `docs/images/<name>.png`. */
async function saveImageRow(browser: Browser, name: string, screenshots: Buffer[]): Promise<void> {
  const page = await browser.newPage({
    isMobile: false,
    deviceScaleFactor: 1,
    viewport: { width: 1800, height: 1000 },
  });
  const images = screenshots.map(
    (screenshot) => `<img src="data:image/png;base64,${screenshot.toString('base64')}">`,
  );
  await page.setContent(`<style>${ROW_STYLE}</style><main>${images.join('')}</main>`);
  await page.getByRole('main').screenshot({ path: path.join(IMAGE_DIRECTORY, `${name}.png`) });
  await page.close();
}

demoTest("the README's staff screens", async ({ page, browser }) => {
  await openDemoApp(page, 'coach@squadwell.test');
  await getText(page, /Needs attention/).waitFor();
  const dashboard = await takeScreenshot(page);

  await openTab(page, 'Reports');
  await getButton(page, 'Export Excel').waitFor();
  const report = await takeScreenshot(page);

  await openTab(page, 'Players');
  await getButton(page, /Amir Bakker.*Keeper/).waitFor();
  const players = await takeScreenshot(page);

  await page.getByRole('searchbox').fill('Tomás');
  await getButton(page, /Tomás Reyes.*Midfielder/).click();
  await getText(page, 'Recent entries').waitFor();
  const profile = await takeScreenshot(page);

  await saveImageRow(browser, 'staff', [dashboard, players, profile, report]);
});

demoTest("the README's player screens", async ({ page, browser }) => {
  await openDemoApp(page, 'player@squadwell.test');
  await getButton(page, 'Submit wellness').click();
  await answerWellnessItems(page, [4, 5, 3, 4, 5]);
  const wellnessForm = await takeScreenshot(page);

  await page.goto('/');
  await getButton(page, / left/).first().click();
  await page.getByRole('radio', { name: '7, Very hard' }).click();
  const rpeForm = await takeScreenshot(page);

  await openDemoApp(page, 'giasantoro@squadwell.test');
  await getText(page, /^Submitted$/).waitFor();
  const home = await takeScreenshot(page);

  await openTab(page, 'History');
  await getText(page, 'Recent entries').waitFor();
  const history = await takeScreenshot(page);

  await saveImageRow(browser, 'player', [home, wellnessForm, rpeForm, history]);
});
