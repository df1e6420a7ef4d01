import { randomUUID } from 'node:crypto';

import { getButton, getText, openApp, openTab } from '../support/app';
import { addJoinedPlayer, createTeam } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { captureScreen, test } from '../support/screenshots';

test.beforeEach(() => setServerClock('2027-03-11T08:30:00Z'));

test("a new team's lists", async ({ page }) => {
  const { coach, teamId } = await createTeam();
  await openApp(page, coach, { teamId, path: '/alerts' });
  await getText(page, 'No alerts yet').waitFor();
  await captureScreen(page, 'alert-history-empty');

  await page.goto('/weekly-summaries/2027-03-01');
  await getText(page, 'No forms that week').waitFor();
  await captureScreen(page, 'weekly-summary-empty');

  await page.goto('/settings');
  await getButton(page, /^Tags/).click();
  await getText(page, 'No tags yet').waitFor();
  await captureScreen(page, 'tags-empty');

  await page.goto('/settings');
  await getButton(page, /^Player invites/).click();
  await getText(page, 'No players yet').waitFor();
  await captureScreen(page, 'player-invites-empty');
});

test("a new player's lists", async ({ page }) => {
  await openApp(page, await addJoinedPlayer(await createTeam(), 'Bea Ibáñez'));
  await openTab(page, 'History');
  await getText(page, 'No wellness yet').waitFor();
  await captureScreen(page, 'history-empty');

  await page.goto('/not-saved');
  await getText(page, 'Everything is saved').waitFor();
  await captureScreen(page, 'not-saved-empty');

  await page.goto(`/sessions/${randomUUID()}`);
  await getText(page, 'This session is gone').waitFor();
  await captureScreen(page, 'session-gone');
});
