import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  getButton,
  getText,
  openApp,
  openTab,
  signInByEmail,
  waitForCachedText,
} from '../support/app';
import { addPlayer, createEmail, createTeam, getBody } from '../support/arrange';
import { listEmails } from '../support/devServer';
import { addStaffMember } from '../support/staff';
import { expect, test } from '../support/test';

async function readInviteLink(email: string): Promise<URL> {
  const [invitation] = await listEmails(email);
  return new URL(invitation?.text.match(/http\S+/)?.[0] ?? '');
}

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}

test('a signed-out player joins through the emailed link', async ({ page }) => {
  const { teamId, coach } = await createTeam('Riverside U18');
  const email = createEmail();
  await coach.api.POST('/teams/{id}/players', {
    params: { path: { id: teamId } },
    body: { id: randomUUID(), name: 'Bea Ibáñez', email },
  });

  await page.goto((await readInviteLink(email)).pathname);
  await getButton(page, 'Continue').click();
  await signInByEmail(page, email);
  await getButton(page, /^Join/).last().click();

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('an owner invites a staff member, who joins', async ({ page, secondPage }) => {
  const { teamId, coach } = await createTeam();
  const email = createEmail();
  await openApp(page, coach, { teamId, path: '/settings' });

  await getButton(page, /^Staff/).click();
  await getButton(page, 'Invite staff').click();
  await page.getByLabel('Their email address').fill(email);
  await getButton(page, 'Send invite').click();
  await expect(getText(page, `Emailed to ${email}`)).toBeVisible();
  await secondPage.goto((await readInviteLink(email)).pathname);
  await getButton(secondPage, 'Continue').click();
  await signInByEmail(secondPage, email);
  await getButton(secondPage, /^Join/).last().click();

  await expect(secondPage.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('a removed staff member is taken out of the team, and its cache is cleared', async ({
  page,
  secondPage,
}) => {
  const team = await createTeam();
  await addPlayer(team, 'Maya Okafor');
  const member = await addStaffMember(team);
  await openApp(secondPage, member, { teamId: team.teamId });
  await waitForCachedText(secondPage, 'Maya Okafor');
  await openApp(page, team.coach, { teamId: team.teamId, path: '/settings' });

  await getButton(page, /^Staff/).click();
  await getButton(page, member.email).click();
  await getButton(page, 'Remove from team').click();
  await getButton(page, /^Remove$/).click();

  await expect(getText(secondPage, 'Create your first team')).toBeVisible();
  await expect.poll(() => readStorage(secondPage)).not.toContain('Maya Okafor');
});

test('after a transfer the previous owner is staff', async ({ page }) => {
  const team = await createTeam();
  const member = await addStaffMember(team);
  await openApp(page, team.coach, { teamId: team.teamId, path: '/settings' });

  await getButton(page, /^Staff/).click();
  await getButton(page, member.email).click();
  await getButton(page, 'Make owner').click();
  await getButton(page, 'Transfer team').click();

  await expect(getText(page, /now owns U18/)).toBeVisible();
  await expect(getButton(page, 'Invite staff')).toBeHidden();
});

test('a renamed team shows its new name on the dashboard', async ({ page }) => {
  const { teamId, coach } = await createTeam();
  await openApp(page, coach, { teamId, path: '/settings' });

  await getButton(page, 'U18, team details').click();
  await page.getByLabel('Team name').fill('U19');
  await getButton(page, 'Save').click();
  await openTab(page, 'Dashboard');

  await expect(getButton(page, 'U19, switch team')).toBeVisible();
});

test('an archived team is read-only until it is restored', async ({ page }) => {
  const { teamId, coach } = await createTeam();
  await openApp(page, coach, { teamId, path: '/settings' });

  await getButton(page, 'Archive team').click();
  await getButton(page, /^Archive$/).click();
  await expect(getText(page, 'Read-only team')).toBeVisible();
  await getButton(page, 'Restore team').click();

  await expect(getText(page, 'Read-only team')).toBeHidden();
});

test('an owner deletes a team after typing its name', async ({ page }) => {
  const { teamId, coach } = await createTeam();
  await openApp(page, coach, { teamId, path: '/settings' });

  await getButton(page, 'Delete team').click();
  await page.getByLabel('Type U18 to confirm').fill('U18');
  await getButton(page, 'Delete for good').click();

  await expect(getText(page, 'Create your first team')).toBeVisible();
  expect((await getBody(coach.api.GET('/me'))).memberships).toEqual([]);
});
