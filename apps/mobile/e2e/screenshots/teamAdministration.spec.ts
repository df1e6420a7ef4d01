import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getButton, getText, openApp, openDemoApp, openTab } from '../support/app';
import { addJoinedPlayer, addPlayer, createTeam } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { API_URL } from '../support/environment';
import { captureScreen, demoTest, expect, test } from '../support/screenshots';
import { addStaffMember } from '../support/staff';

const LONG_TEAM_NAME = 'Borussia Mönchengladbach Frauen Nachwuchsleistungszentrum';

async function openDemoSettings(page: Page): Promise<void> {
  await openDemoApp(page, 'coach@squadwell.test', '/settings');
}

demoTest('team settings', async ({ page }) => {
  await openDemoSettings(page);
  await expect(getButton(page, 'Low-wellness threshold')).toBeVisible();
  await captureScreen(page, 'settings-owner');

  await getButton(page, 'team details').click();
  await expect(page.getByLabel('Team name')).toBeVisible();
  await captureScreen(page, 'team-details');

  await getButton(page, 'Close').click();
  await getButton(page, 'Low-wellness threshold').click();
  await expect(getText(page, 'would have been flagged at 60')).toBeVisible();
  await captureScreen(page, 'threshold');

  await getButton(page, 'Close').click();
  await getButton(page, 'Delete team').click();
  await captureScreen(page, 'team-delete');
});

demoTest('tags', async ({ page }) => {
  await openDemoSettings(page);
  await getButton(page, /^Tags/).click();
  await expect(getButton(page, 'Edit Starters')).toBeVisible();
  await captureScreen(page, 'tags');

  await getButton(page, 'Edit Starters').click();
  await expect(page.getByLabel('Tag name')).toBeVisible();
  await captureScreen(page, 'tag-edit');
});

test('staff', async ({ page }) => {
  const team = await createTeam();
  const member = await addStaffMember(team);
  await openApp(page, team.coach, { teamId: team.teamId, path: '/settings' });
  await getButton(page, /^Staff/).click();
  await getButton(page, 'Invite staff').click();
  await page.getByLabel('Their email address').fill('samantha.ortega-whitfield@riverside.example');
  await captureScreen(page, 'staff-invite-form');

  await getButton(page, 'Send invite').click();
  await page.getByTestId('invite-code').waitFor();
  await captureScreen(page, 'staff-invite');

  await page.getByLabel(/back/i).filter({ visible: true }).click();
  await expect(getText(page, 'Invited · 1')).toBeVisible();
  await captureScreen(page, 'staff');

  await getButton(page, member.email).click();
  await expect(getButton(page, 'Make owner')).toBeVisible();
  await captureScreen(page, 'staff-menu');
});

test('player invites', async ({ page }) => {
  const team = await createTeam();
  const { teamId, coach } = team;
  await setServerClock(new Date(Date.now() - 15 * 24 * 60 * 60 * 1000).toISOString());
  await addPlayer(team, 'Kofi Danso');
  await setServerClock(new Date().toISOString());
  await addJoinedPlayer(team, 'Amir Bakker');
  const { inviteCode } = await addPlayer(team, 'Gia Santoro');
  await coach.api.POST('/teams/{id}/players', {
    params: { path: { id: teamId } },
    body: { id: randomUUID(), name: 'Bea Ibáñez', email: 'bea@example.com' },
  });
  await openApp(page, coach, { teamId });
  await openTab(page, 'Players');
  await expect(getText(page, "3 players haven't joined").last()).toBeVisible();
  await captureScreen(page, 'players-not-joined');

  await getButton(page, /^Invite$/).click();
  await expect(getButton(page, 'Renew')).toBeVisible();
  await captureScreen(page, 'player-invites');

  await getButton(page, /Bea Ibáñez.*Emailed/).click();
  await page.getByTestId('invite-code').waitFor();
  await captureScreen(page, 'player-invite-emailed');

  await page.goto(`${API_URL}/join/${inviteCode}`);
  await captureScreen(page, 'invite-landing-page');
});

test('an archived team with a long name', async ({ page }) => {
  const { teamId, coach } = await createTeam(LONG_TEAM_NAME);
  await coach.api.POST('/teams/{id}/archive', { params: { path: { id: teamId } } });
  await coach.api.POST('/teams', { body: { id: randomUUID(), name: 'U16', timeZone: 'UTC' } });
  await openApp(page, coach, { teamId });
  await openTab(page, 'Settings');
  await expect(getButton(page, 'team details')).toBeVisible();
  await captureScreen(page, 'settings-archived');

  await getButton(page, 'team details').click();
  await expect(getText(page, 'Season start')).toBeVisible();
  await captureScreen(page, 'team-details-archived');

  await getButton(page, 'Close').click();
  await getButton(page, 'Switch or add a team').click();
  await expect(getButton(page, 'U16')).toBeVisible();
  await captureScreen(page, 'team-list-archived');
});
