import { getButton, getText, openApp, openTab } from '../support/app';
import { addPlayer, createTeam, getBody } from '../support/arrange';
import { setBillingMode } from '../support/billing';
import { expect, test } from '../support/test';

test('acceptance check 2: New team on Free with 1 team opens the Paywall', async ({ page }) => {
  const { coach } = await createTeam();
  await openApp(page, coach);

  await getButton(page, 'New team').click();

  await expect(page.getByRole('heading', { name: 'Team limit reached' })).toBeVisible();
  expect((await getBody(coach.api.GET('/teams'))).items).toHaveLength(1);
});

test('a purchase after a failed attempt lifts the team limit', async ({ page }) => {
  const { coach } = await createTeam();
  await openApp(page, coach);
  await getButton(page, 'New team').click();
  await setBillingMode(page, 'fail');
  await getButton(page, 'Get Pro').click();
  await expect(getText(page, "The store couldn't complete this")).toBeVisible();

  await setBillingMode(page, 'succeed');
  await getButton(page, 'Get Pro').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'New team').click();
  await page.getByLabel('Team name').fill('U16');
  await getButton(page, 'Create team').click();

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  expect((await getBody(coach.api.GET('/teams'))).items).toHaveLength(2);
});

test('a 16th player on Free opens the Paywall and keeps the typed name', async ({ page }) => {
  const team = await createTeam();
  for (let number = 1; number <= 15; number++) await addPlayer(team, `Player ${number}`);
  await openApp(page, team.coach, { teamId: team.teamId });
  await openTab(page, 'Players');
  await getButton(page, 'Add player').click();
  const nameField = page.getByLabel('Name', { exact: true });
  await nameField.fill('Maya Okafor');

  await getButton(page, 'Add and get invite code').click();

  await expect(page.getByRole('heading', { name: 'Player limit reached' })).toBeVisible();
  await getButton(page, 'Close').last().click();
  await expect(nameField).toHaveValue('Maya Okafor');
});
