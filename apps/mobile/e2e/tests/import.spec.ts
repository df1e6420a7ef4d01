import { getButton, getText, openApp, openTab } from '../support/app';
import { addPlayer, createTeam, getBody } from '../support/arrange';
import { pickImportFile } from '../support/importFile';
import { expect, test } from '../support/test';

test('a pasted list becomes the roster of a new team', async ({ page }) => {
  const { coach, teamId } = await createTeam();
  await openApp(page, coach, { teamId });

  await getButton(page, 'Import a spreadsheet').click();
  await page.getByLabel('Or paste a list').fill('Maya Okafor, Winger\nJonas Lind, Striker');
  await getButton(page, 'Preview').click();
  await getButton(page, 'Import 2 players').click();
  await getButton(page, 'Done').click();
  await openTab(page, 'Players');

  await expect(getText(page, 'Maya Okafor')).toBeVisible();
  await expect(getText(page, 'Striker')).toBeVisible();
});

test('form responses are stored with the chosen date order and scale', async ({ page }) => {
  const team = await createTeam();
  const { playerId } = await addPlayer(team, 'Bea Ibáñez');
  await openApp(page, team.coach, { teamId: team.teamId });
  await getButton(page, 'Import a spreadsheet').click();

  await pickImportFile(page, 'Wellness', 'responses.csv', [
    'Timestamp;Your name;Sleep;Soreness;Fatigue;Stress;Mood',
    '03/04/2025 07:30:00;bea ibanez;5;1;5;5;5',
  ]);
  await page.getByRole('radio', { name: /Day first/ }).click();
  await getButton(page, /^Pain/).click();
  await page.getByRole('radio', { name: /1 to 5, 1 is best/ }).click();
  await expect(getText(page, 'Score 100')).toBeVisible();
  await getButton(page, 'Import 1 wellness entry').click();
  await expect(getText(page, '1 wellness entry imported')).toBeVisible();

  const { items } = await getBody(
    team.coach.api.GET('/players/{id}/wellness', { params: { path: { id: playerId } } }),
  );
  expect(items).toMatchObject([{ date: '2025-04-03', score: 100, source: 'import' }]);
});

test('a file that was imported has nothing new', async ({ page }) => {
  const { coach, teamId } = await createTeam();
  const lines = ['player,date,rpe,minutes', 'Maya,2025-04-03,7,90', 'Maya,2025-04-03,7,90'];
  await openApp(page, coach, { teamId });
  await getButton(page, 'Import a spreadsheet').click();
  await pickImportFile(page, 'RPE', 'load.csv', lines);
  await getButton(page, 'Import 2 RPE entries').click();
  await getButton(page, 'Import wellness history').click();

  await pickImportFile(page, 'RPE', 'load.csv', lines);

  await expect(getButton(page, 'Nothing new to import')).toBeDisabled();
});
