import type { Page } from '@playwright/test';

import {
  answerWellnessItems,
  blockApi,
  getButton,
  getText,
  openApp,
  signInByEmail,
  unblockApi,
  waitForCachedText,
} from '../support/app';
import {
  addJoinedPlayer,
  addPlayer,
  createEmail,
  createTeam,
  getBody,
  putWellness,
  type TestPlayer,
} from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { expect, test } from '../support/test';

test.beforeEach(() => setServerClock('2027-03-11T08:30:00Z'));

async function submitLowEntry(page: Page) {
  await getButton(page, 'Submit wellness').click();
  await answerWellnessItems(page, [4, 3, 2, 3, 4]);
  await getButton(page, /^Submit$/).click();
}

async function listScores({ api, playerId }: TestPlayer) {
  const { items } = await getBody(
    api.GET('/players/{id}/wellness', { params: { path: { id: playerId } } }),
  );
  return items.map(({ score }) => score);
}

test('acceptance check 1: a new coach creates the team U18', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'I coach').click();
  await signInByEmail(page, createEmail());

  await getButton(page, 'New team').click();
  await page.getByLabel('Team name').fill('U18');
  await getButton(page, 'Create team').click();

  await expect(getButton(page, 'Add players')).toBeVisible();
  await expect(getText(page, '0 players')).toBeVisible();
  await page.goto('/teams');
  await expect(getButton(page, /Owner/)).toHaveText([/U18.*0 players/]);
});

test('acceptance check 3: a score of 55 raises a low wellness alert', async ({
  page,
  secondPage,
}) => {
  const team = await createTeam();
  const { inviteCode } = await addPlayer(team, 'Maya Okafor');
  await page.goto('/');
  await getButton(page, 'I have an invite code').click();
  await page.getByLabel('Invite code').fill(inviteCode);
  await getButton(page, 'Continue').click();
  await signInByEmail(page, createEmail());
  await getButton(page, 'Join team').click();

  await submitLowEntry(page);

  await expect(page.getByLabel('wellness: 55 out of 100')).toBeVisible();
  await expect(getText(page, 'Submitted')).toBeVisible();
  await openApp(secondPage, team.coach, team);
  await expect(getButton(secondPage, /Maya Okafor.*Low wellness/)).toBeVisible();
});

test('acceptance check 4: a second submission edits the entry', async ({ page }) => {
  const player = await addJoinedPlayer(await createTeam(), 'Maya Okafor');
  await putWellness(player, '2027-03-11', [4, 3, 2, 3, 4]);
  await openApp(page, player);

  await getButton(page, "Edit today's wellness").click();
  await expect(page.getByRole('slider', { name: 'Fatigue' })).toHaveAttribute('aria-valuenow', '2');
  await page.getByTestId('Fatigue 5').click();
  await getButton(page, 'Save changes').click();

  await expect(page.getByLabel('wellness: 70 out of 100')).toBeVisible();
  await expect.poll(() => listScores(player)).toEqual([70]);
});

test('acceptance check 9: an offline entry is pending, then syncs', async ({
  page,
  context,
  secondPage,
}) => {
  const team = await createTeam();
  await openApp(page, await addJoinedPlayer(team, 'Maya Okafor'));
  await expect(getText(page, 'Maya')).toBeVisible();
  await context.setOffline(true);

  await submitLowEntry(page);
  await expect(getText(page, 'Pending sync')).toBeVisible();
  await context.setOffline(false);

  await expect(getText(page, 'Submitted')).toBeVisible();
  await openApp(secondPage, team.coach, team);
  await expect(getButton(secondPage, /Maya Okafor.*Low wellness/)).toBeVisible();
});

test('a pending entry survives a restart without a server', async ({ page }) => {
  const player = await addJoinedPlayer(await createTeam(), 'Maya Okafor');
  await openApp(page, player);
  await waitForCachedText(page, 'Maya Okafor');
  await blockApi(page);
  await submitLowEntry(page);
  await expect(getText(page, 'Pending sync')).toBeVisible();

  await page.reload();
  await expect(getText(page, 'Pending sync')).toBeVisible();
  await unblockApi(page);

  await expect.poll(() => listScores(player)).toEqual([55]);
});
