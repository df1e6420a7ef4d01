import type { Page } from '@playwright/test';

import { getButton, getText, openApp, openTab, waitForCachedText } from '../support/app';
import { addJoinedPlayer, createTeam, putWellness } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

const CPU_SLOWDOWN_FACTOR = 4;

async function createTeamWithEntry() {
  await setServerClock('2027-03-11T08:30:00Z');
  const team = await createTeam();
  const player = await addJoinedPlayer(team, 'Maya Okafor');
  await putWellness(player, '2027-03-11', [4, 4, 4, 4, 4]);
  return { team, player };
}

/** No request ever settles, so a screen that waits for a response or a failure stays empty. */
async function restartThrottledWithoutApi(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN_FACTOR });
  await page.route(`${API_URL}/**`, () => undefined);
  await page.addInitScript(() => {
    AbortSignal.timeout = () => new AbortController().signal;
  });
  await page.goto('/');
}

// The throttled start-up is slower than the default timeouts allow on a busy machine.
const expectThrottled = expect.configure({ timeout: 60_000 });
test.use({ actionTimeout: 60_000 });
test.slow();

test('staff screens that were seen before open on a slow phone without the server', async ({
  page,
}) => {
  const { team } = await createTeamWithEntry();
  await openApp(page, team.coach, team);
  await expect(page.getByLabel('team avg: 75 out of 100')).toBeVisible();
  await openTab(page, 'Players');
  await getButton(page, /Maya Okafor/).click();
  await waitForCachedText(page, '"profile"');

  await restartThrottledWithoutApi(page);

  await expectThrottled(page.getByLabel('team avg: 75 out of 100')).toBeVisible();
  await openTab(page, 'Players');
  await getButton(page, /Maya Okafor.*75/).click();
  await expectThrottled(page.getByRole('img', { name: /last 28 days/ })).toBeVisible();
});

test('Player home opens on a slow phone without the server', async ({ page }) => {
  const { player } = await createTeamWithEntry();
  await openApp(page, player);
  await waitForCachedText(page, '"score":75');

  await restartThrottledWithoutApi(page);

  await expectThrottled(page.getByLabel('wellness: 75 out of 100')).toBeVisible();
  await expectThrottled(getText(page, 'Your week')).toBeVisible();
});
