import { getButton, getText, openApp, openTab } from '../support/app';
import { addJoinedPlayer, createTeam, getBody, signInUser } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { resetPushPermission } from '../support/notifications';
import { captureScreen, expect, test } from '../support/screenshots';

test("a coach's notifications", async ({ page }) => {
  const coach = await signInUser('coach@squadwell.test');
  const { memberships } = await getBody(coach.api.GET('/me'));
  await openApp(page, coach, { teamId: memberships[0]?.teamId });
  await expect(getButton(page, 'Remind missing')).toBeVisible();
  await captureScreen(page, 'dashboard-remind-missing');

  await getButton(page, /^Inbox/).click();
  await expect(getText(page, /a player needs your attention/).first()).toBeVisible();
  await captureScreen(page, 'inbox');

  const { items } = await getBody(coach.api.GET('/notifications'));
  const summary = items.find(({ message }) => message.kind === 'weeklySummary');
  await page.goto(`/weekly-summaries/${summary?.message.date}`);
  await expect(getText(page, /Worth a conversation/)).toBeVisible();
  await captureScreen(page, 'weekly-summary');
  await getText(page, /Last synced/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'weekly-summary-charts');

  await page.goto('/settings/notifications');
  await expect(getText(page, 'Low-wellness warnings')).toBeVisible();
  await captureScreen(page, 'notification-settings-staff');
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
  await expect(getText(page, /girls: how are you today/)).toBeVisible();
  await captureScreen(page, 'inbox-long-text');

  await page.goto('/');
  await openTab(page, 'Settings');
  await getButton(page, /^Notifications/).click();
  await expect(getText(page, 'Wellness reminder')).toBeVisible();
  await captureScreen(page, 'notification-settings-player');
});
