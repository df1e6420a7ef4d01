import {
  getButton,
  getText,
  openApp,
  openDemoApp,
  openTab,
  waitForCachedText,
} from '../support/app';
import { addJoinedPlayer, createTeam, putWellness } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { resetPushPermission } from '../support/notifications';
import { captureScreen, demoTest, expect, test } from '../support/screenshots';

test("a coach's inbox and toggles", async ({ page }) => {
  await setServerClock('2027-03-14T07:00:00Z');
  const team = await createTeam();
  const maya = await addJoinedPlayer(team, 'Maya Okafor');
  await addJoinedPlayer(team, 'Bea Ibáñez');
  await setServerClock('2027-03-14T11:00:00Z');
  await setServerClock('2027-03-15T09:00:00Z');
  await setServerClock('2027-03-15T09:42:00Z');
  await putWellness(maya, '2027-03-15', [4, 3, 2, 3, 4]);
  await openApp(page, team.coach, { teamId: team.teamId });

  await getButton(page, 'Inbox, 2 new').click();
  await expect(getText(page, 'A player needs your attention')).toBeVisible();
  await captureScreen(page, 'inbox');

  await page.goto('/settings/notifications');
  await expect(getText(page, 'Low-wellness warnings')).toBeVisible();
  await captureScreen(page, 'notification-settings-staff');
});

demoTest("the demo team's weekly summary", async ({ page }) => {
  await openDemoApp(page, 'coach@squadwell.test');
  await waitForCachedText(page, '"memberships"');

  await page.goto('/weekly-summaries/2027-03-01');
  await expect(getText(page, /Worth a conversation/)).toBeVisible();
  await captureScreen(page, 'weekly-summary');

  await getText(page, /Last synced/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'weekly-summary-charts');
});

test("a player's notifications", async ({ page }) => {
  await setServerClock('2027-03-11T07:00:00Z');
  const team = await createTeam('Riverside Athletic Academy under-18 girls');
  await openApp(page, await addJoinedPlayer(team, 'Bea Ibáñez'), { path: '/inbox' });
  await expect(getText(page, 'Nothing here yet')).toBeVisible();
  await captureScreen(page, 'inbox-empty');

  await page.goto('/');
  await resetPushPermission(page);
  await expect(getButton(page, 'Turn on notifications')).toBeVisible();
  await captureScreen(page, 'player-home-permission-prompt');

  await getButton(page, 'Turn on notifications').click();
  await getButton(page, "Don't allow").click();
  await expect(getText(page, 'Notifications are off')).toBeVisible();
  await captureScreen(page, 'player-home-permission-denied');

  await setServerClock('2027-03-11T08:00:00Z');
  await getButton(page, 'Inbox, 1 new').click();
  await expect(getText(page, /girls · Today · 08:00/)).toBeVisible();
  await captureScreen(page, 'inbox-long-text');

  await page.goto('/');
  await openTab(page, 'Settings');
  await getButton(page, /^Notifications/).click();
  await expect(getText(page, 'Wellness reminder')).toBeVisible();
  await captureScreen(page, 'notification-settings-player');
});
