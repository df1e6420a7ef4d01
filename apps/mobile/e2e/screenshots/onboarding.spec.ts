import { getButton, getText, openApp, openTab } from '../support/app';
import {
  addJoinedPlayer,
  addPlayer,
  createTeam,
  putWellness,
  signInUser,
} from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { captureScreen, expect, test } from '../support/screenshots';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'I coach')).toBeVisible();
  await captureScreen(page, 'welcome');

  await getButton(page, 'I coach').click();
  await page.getByLabel('Email address').fill('alex.kim@example.com');
  await captureScreen(page, 'sign-in-email');

  await getButton(page, 'Email me a code').click();
  await page.getByLabel('6-digit code').fill('000000');
  await expect(getText(page, 'Code not valid')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');
});

test('a user without a team', async ({ page }) => {
  const { inviteCode } = await addPlayer(await createTeam('Riverside U18'), 'Bea Ibáñez');
  await openApp(page, await signInUser());
  await expect(getText(page, 'Create your first team')).toBeVisible();
  await captureScreen(page, 'team-list-empty');

  await getButton(page, 'New team').click();
  await expect(page.getByLabel('Team name')).toBeVisible();
  await captureScreen(page, 'new-team');

  await getButton(page, /^Time zone:/).click();
  await captureScreen(page, 'time-zone-picker');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await getButton(page, 'Close').click();
  await getButton(page, 'Join a team').click();
  await page.getByLabel('Invite code').fill(inviteCode);
  await captureScreen(page, 'join-code');

  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Join team')).toBeVisible();
  await captureScreen(page, 'join-confirmation');
});

test('a coach with a long team name', async ({ page }) => {
  await setServerClock('2027-03-11T08:30:00Z');
  const team = await createTeam('Wolverhampton & District Athletic Association Under-18 Girls');
  await addPlayer(team, 'Finn Murray');
  await putWellness(await addJoinedPlayer(team, 'Maya Okafor'), '2027-03-11', [4, 3, 2, 3, 4]);
  await openApp(page, team.coach);
  await expect(getText(page, '2 players')).toBeVisible();
  await captureScreen(page, 'team-list');

  await getButton(page, /Wolverhampton/).click();
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');
});
