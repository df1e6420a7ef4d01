import type { Page } from '@playwright/test';

import {
  answerWellnessItems,
  blockApi,
  getButton,
  getText,
  openApp,
  openTab,
  unblockApi,
  waitForCachedText,
} from '../support/app';
import { addJoinedPlayer, createTeam, putWellness } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { recordShownTitles } from '../support/notifications';
import { scheduleSession } from '../support/sessions';
import { expect, test } from '../support/test';

test.beforeEach(() => setServerClock('2027-03-11T12:00:00Z'));

/** Restarts the app without a server, `hourCount` hours later on the device's clock. */
async function restartOffline(page: Page, hourCount: number): Promise<void> {
  await blockApi(page);
  await page.clock.setSystemTime(Date.now() + hourCount * 60 * 60 * 1000);
  await page.reload();
}

test('a cold start shows the cached chart with its sync time', async ({ page }) => {
  const team = await createTeam();
  const player = await addJoinedPlayer(team, 'Maya Okafor');
  await putWellness(player, '2027-03-11', [4, 4, 4, 4, 4]);
  await openApp(page, team.coach, { teamId: team.teamId });
  await openTab(page, 'Players');
  await getButton(page, /Maya Okafor/).click();
  await waitForCachedText(page, '"profile"');

  await restartOffline(page, 2.5);

  await expect(page.getByRole('heading', { name: 'Maya Okafor' })).toBeVisible();
  await expect(getText(page, /Last synced 2 h/).first()).toBeVisible();
});

test('Player home moves to the new day', async ({ page }) => {
  const player = await addJoinedPlayer(await createTeam(), 'Maya Okafor');
  await putWellness(player, '2027-03-11', [4, 4, 4, 4, 4]);
  await openApp(page, player);
  await waitForCachedText(page, '"score":75');

  await restartOffline(page, 19);

  await expect(getText(page, /Friday,? 12 March/)).toBeVisible();
  await expect(getButton(page, 'Submit wellness')).toBeVisible();
});

test('a cached session sends its reminder and opens its RPE form when it ends', async ({
  page,
}) => {
  const team = await createTeam();
  await scheduleSession(team, '2027-03-11T15:00:00Z');
  await openApp(page, await addJoinedPlayer(team, 'Maya Okafor'));
  await waitForCachedText(page, 'Log your RPE for Pressing');
  await waitForCachedText(page, '"plannedMinutes":90');
  const shownTitles = recordShownTitles(page);

  await restartOffline(page, 5.1);

  await getButton(page, 'Notification: U18: how hard was it?').click();
  await page.getByRole('radio', { name: '7, Very hard' }).click();
  await getButton(page, 'Submit · 630 AU').click();
  await expect(getText(page, 'Pending sync').first()).toBeVisible();
  expect(shownTitles).toEqual(['U18: how hard was it?']);
});

test('a queued form shows in History, and is sent on returning to the foreground', async ({
  page,
}) => {
  await openApp(page, await addJoinedPlayer(await createTeam(), 'Maya Okafor'));
  await getButton(page, 'Submit wellness').click();
  await answerWellnessItems(page, [4, 4, 4, 4, 4]);
  await blockApi(page);
  await getButton(page, /^Submit$/).click();
  await openTab(page, 'History');
  await expect(getText(page, 'Pending sync').first()).toBeVisible();
  await unblockApi(page);

  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  await expect(getText(page, 'Pending sync')).toHaveCount(0);
});

test('an action that needs the server says so and keeps its text', async ({ page, context }) => {
  const team = await createTeam();
  await openApp(page, team.coach, { teamId: team.teamId, path: '/players' });
  await getButton(page, 'Add player').first().click();
  await page.getByLabel('Name').fill('Finn Murray');
  await context.setOffline(true);

  await getButton(page, /^Add/).last().click();

  await expect(getText(page, /Can't reach Squadwell/)).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveValue('Finn Murray');
});
