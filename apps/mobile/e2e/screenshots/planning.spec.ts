import type { Locator, Page } from '@playwright/test';

import { getButton, getText, openApp, openTab } from '../support/app';
import { getBody, signInUser } from '../support/arrange';
import { captureScreen, test } from '../support/screenshots';

async function openDemoApp(page: Page, email: string) {
  const user = await signInUser(email);
  const { memberships } = await getBody(user.api.GET('/me'));
  await openApp(page, user, { teamId: memberships[0]?.teamId });
}

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('availability and planned against actual load', async ({ page }) => {
  await openDemoApp(page, 'coach@squadwell.test');
  await scrollToTop(getText(page, /^Out or modified/));
  await captureScreen(page, 'availability-dashboard');

  await openTab(page, 'Players');
  await page.getByRole('radio', { name: 'Rehab' }).click();
  await captureScreen(page, 'availability-roster');

  await getButton(page, /Ruby Walsh.*Winger/).click();
  await getText(page, 'Planned and actual').waitFor();
  await captureScreen(page, 'availability-profile');
  await scrollToTop(getText(page, 'Planned and actual'));
  await captureScreen(page, 'planned-load-profile');

  await getButton(page, /^\W*Modified.*Due back/).click();
  await getButton(page, 'Save availability').waitFor();
  await captureScreen(page, 'availability-form');
  await scrollToTop(page.getByLabel('Staff note'));
  await captureScreen(page, 'availability-form-end');
});

test('a planned session and its projection', async ({ page }) => {
  await openDemoApp(page, 'coach@squadwell.test');
  await openTab(page, 'Sessions');
  await getButton(page, /Small-sided games/)
    .first()
    .click();
  await getText(page, 'Out · 1').waitFor();
  await captureScreen(page, 'availability-session');

  await getButton(page, 'Session options').click();
  await getButton(page, /Edit session/).click();
  await getText(page, /would be above/).waitFor();
  await scrollToTop(getText(page, /^Planned RPE$/));
  await captureScreen(page, 'planned-load-projection');

  await getButton(page, /^Planned RPE:/).click();
  await page.getByRole('radio', { name: '10 · Maximal' }).click();
  await getText(page, /players? would be above/).waitFor();
  await scrollToTop(getText(page, /^Planned RPE$/));
  await captureScreen(page, 'planned-load-projection-high');
});

test('training elsewhere', async ({ page }) => {
  await openDemoApp(page, 'player@squadwell.test');
  await scrollToTop(getText(page, /^Your week$/));
  await captureScreen(page, 'external-training-home');

  await getButton(page, /Log training elsewhere/).click();
  await page.getByRole('radio', { name: 'Another club' }).waitFor();
  await captureScreen(page, 'external-training-form');
  await getButton(page, /^Close$/).click();

  await openTab(page, 'History');
  await getButton(page, 'All RPE').click();
  const entryRow = getButton(page, /School.*Elsewhere/).first();
  await entryRow.scrollIntoViewIfNeeded();
  await captureScreen(page, 'external-training-list');

  await entryRow.click();
  await scrollToTop(getButton(page, 'Delete this training'));
  await captureScreen(page, 'external-training-edit');
});

test('Player home of a player who is out', async ({ page }) => {
  await openDemoApp(page, 'MayaOkafor@squadwell.test');
  await scrollToTop(getText(page, "You're marked as out"));
  await captureScreen(page, 'availability-player-home');
});
