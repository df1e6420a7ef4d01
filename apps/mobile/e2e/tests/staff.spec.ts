import { answerWellnessItems, getButton, getText, openApp, openTab } from '../support/app';
import {
  addJoinedPlayer,
  addPlayer,
  createTeam,
  getBody,
  putWellness,
  signInUser,
} from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { expect, test } from '../support/test';

const TODAY = '2027-03-11';

test.beforeEach(() => setServerClock(`${TODAY}T08:30:00Z`));

test('a coach adds a player, whose copied invite code works', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { coach, teamId } = await createTeam();
  await openApp(page, coach, { teamId });

  await getButton(page, 'Add players').click();
  await page.getByLabel('Name', { exact: true }).fill('Maya Okafor');
  await getButton(page, 'New tag').click();
  await page.getByLabel('Tag name').fill('Rehab');
  await getButton(page, 'Create tag').click();
  await expect(page.getByRole('checkbox', { name: 'Rehab' })).toBeChecked();
  await getButton(page, 'Add and get invite code').click();
  await getButton(page, 'Copy').click();
  await expect(getText(page, 'Code copied')).toBeVisible();
  const code = await page.evaluate(() => navigator.clipboard.readText());

  const { api } = await signInUser();
  const membership = await getBody(api.POST('/invites/redeem', { body: { code } }));
  expect(membership).toMatchObject({ teamId, role: 'player' });
});

test('an alert stays listed once seen, and leaves when it is resolved', async ({ page }) => {
  const team = await createTeam();
  await putWellness(await addJoinedPlayer(team, 'Maya Okafor'), TODAY, [4, 3, 2, 3, 4]);
  await openApp(page, team.coach, team);
  const alertRow = getButton(page, /Maya Okafor.*Low wellness/);
  await expect(alertRow.getByLabel('New')).toBeVisible();

  await alertRow.click();
  await expect(getText(page, "Below the team's threshold of 60.")).toBeVisible();
  await page.goBack();
  await expect(alertRow).toBeVisible();
  await expect(alertRow.getByLabel('New')).toBeHidden();
  await alertRow.click();
  await getButton(page, 'Mark as resolved').click();

  await expect(getText(page, 'No open alerts')).toBeVisible();
});

test("a coach enters a form on a player's behalf", async ({ page }) => {
  const team = await createTeam();
  await addPlayer(team, 'Maya Okafor');
  await openApp(page, team.coach, team);

  await getButton(page, 'Enter for them').click();
  await page.getByRole('button', { name: 'Maya Okafor', exact: true }).click();
  await answerWellnessItems(page, [4, 4, 4, 4, 4]);
  await getButton(page, /^Submit/).click();

  await expect(getText(page, '1/1 · 100%')).toBeVisible();
});

test('an archived player is left out of the count until they are restored', async ({ page }) => {
  const team = await createTeam();
  await addJoinedPlayer(team, 'Maya Okafor');
  await addJoinedPlayer(team, 'Finn Murray');
  await openApp(page, team.coach, team);

  await getButton(page, /Maya Okafor/).click();
  await getButton(page, 'Player options').click();
  await getButton(page, 'Archive player').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Archive' }).click();
  await expect(getButton(page, 'Restore player')).toBeVisible();
  await page.goBack();
  await expect(getText(page, '0/1 · 0%')).toBeVisible();

  await openTab(page, 'Players');
  await page.getByRole('radio', { name: 'Archived' }).click();
  await getButton(page, /Maya Okafor/).click();
  await getButton(page, 'Restore player').click();
  await page.goBack();
  await openTab(page, 'Dashboard');
  await expect(getText(page, '0/2 · 0%')).toBeVisible();
});

test.describe('on a device far behind UTC', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a picked birth date keeps its day', async ({ page }) => {
    const team = await createTeam();
    const { playerId } = await addJoinedPlayer(team, 'Maya Okafor');
    const params = { path: { id: playerId } };
    await team.coach.api.PUT('/players/{id}', {
      params,
      body: { name: 'Maya Okafor', birthDate: '2009-05-20', tagIds: [] },
    });
    await openApp(page, team.coach, team);
    await getButton(page, /Maya Okafor/).click();
    await getButton(page, 'Player options').click();
    await getButton(page, 'Edit player').click();

    await getButton(page, /^Birth date/).click();
    await page.getByRole('radio', { name: '15 May' }).click();
    await getButton(page, 'Save changes').click();

    await expect(getText(page, 'Changes saved')).toBeVisible();
    const { player } = await getBody(team.coach.api.GET('/players/{id}/profile', { params }));
    expect(player.birthDate).toBe('2009-05-15');
  });
});

test('closing the player form asks before it discards typed text', async ({ page }) => {
  const { coach, teamId } = await createTeam();
  await openApp(page, coach, { teamId });
  await getButton(page, 'Add players').click();
  await page.getByLabel('Name', { exact: true }).fill('Maya');

  await getButton(page, /^Close$/).click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Maya');
});
