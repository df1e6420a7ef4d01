import type { Page } from '@playwright/test';

import { blockApi, getButton, getText, openApp, openDemoApp, openTab } from '../support/app';
import { addJoinedPlayer, createTeam, putWellness } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { captureScreen, demoTest, test } from '../support/screenshots';

async function openDemoTeam(page: Page) {
  await openDemoApp(page, 'coach@squadwell.test');
  await getText(page, /Needs attention/).waitFor();
}

demoTest('dashboard and alerts', async ({ page }) => {
  await openDemoTeam(page);
  await captureScreen(page, 'dashboard');

  await getButton(page, 'Enter for them').click();
  await captureScreen(page, 'dashboard-enter-for-them');
  await getButton(page, /^Close$/).click();
  await captureScreen(page, 'dashboard-end');

  await getButton(page, 'All alerts').click();
  const alertRow = getButton(page, /Maya Okafor.*Low wellness.*Today/);
  await alertRow.waitFor();
  await captureScreen(page, 'alert-history');

  await alertRow.click();
  await getText(page, 'Timeline').waitFor();
  await captureScreen(page, 'alert-detail');
  await captureScreen(page, 'alert-detail-timeline', getText(page, 'Timeline'));
});

demoTest('players and a profile', async ({ page }) => {
  await openDemoTeam(page);
  await openTab(page, 'Players');
  await getButton(page, /Amir Bakker.*Keeper/).waitFor();
  await captureScreen(page, 'players');

  await page.getByRole('searchbox').fill('zz');
  await captureScreen(page, 'players-no-match');

  await page.getByRole('searchbox').fill('Jonas');
  await getButton(page, /Jonas Lind.*Striker/).click();
  const chart = page.getByRole('img', { name: /last 28 days/ });
  await chart.waitFor();
  await captureScreen(page, 'player-profile');

  await page.getByRole('checkbox', { name: /Chart Sleep/ }).click();
  await chart.tap();
  await captureScreen(page, 'player-profile-item');

  await getButton(page, /^Today/).click();
  await captureScreen(page, 'wellness-entry');
  await getButton(page, /^Close$/).click();

  await getButton(page, 'Player options').click();
  await captureScreen(page, 'player-options');
  await getButton(page, 'Archive player').click();
  await captureScreen(page, 'player-archive');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Player options').click();
  await getButton(page, 'Disconnect account').click();
  await captureScreen(page, 'player-disconnect');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Player options').click();
  await getButton(page, 'Edit player').click();
  await page.getByRole('checkbox', { name: 'Starters' }).waitFor();
  await captureScreen(page, 'player-edit');

  await getButton(page, /^Birth date/).click();
  await captureScreen(page, 'date-picker');

  await getButton(page, /March 2027.*year/).click();
  await captureScreen(page, 'date-picker-years');
});

test('a new team', async ({ page }) => {
  const team = await createTeam();
  await openApp(page, team.coach, team);
  await getText(page, '0 players').waitFor();
  await captureScreen(page, 'dashboard-empty');

  await openTab(page, 'Players');
  await getText(page, 'No players yet').waitFor();
  await captureScreen(page, 'players-empty');

  await getButton(page, 'Add your first player').click();
  await getButton(page, 'Add and get invite code').click();
  await captureScreen(page, 'player-add-invalid');

  await page.getByLabel('Name', { exact: true }).fill('Maya Okafor');
  await getButton(page, 'New tag').click();
  await page.getByLabel('Tag name').fill('Starters');
  await captureScreen(page, 'tag-new');

  await getButton(page, 'Create tag').click();
  await getButton(page, 'Add and get invite code').click();
  await page.getByTestId('invite-code').waitFor();
  await captureScreen(page, 'player-invite');

  await getButton(page, 'Done').click();
  await getButton(page, /Maya Okafor/).click();
  await getText(page, 'No wellness yet').waitFor();
  await captureScreen(page, 'player-profile-new');
});

test('long names', async ({ page }) => {
  await setServerClock('2027-03-11T08:30:00Z');
  const team = await createTeam('Borussia Mönchengladbach Academy Under-18 Development Side');
  const player = await addJoinedPlayer(
    team,
    'Maximiliana Alexandrina Wolfeschlegelsteinhausen-Featherston',
  );
  await putWellness(player, '2027-03-11', [1, 2, 2, 3, 1]);
  await openApp(page, team.coach, team);
  await getText(page, 'Low wellness').waitFor();
  await captureScreen(page, 'dashboard-long-names');

  await openTab(page, 'Players');
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, 'players-long-names');

  await getButton(page, /Maximiliana/).click();
  await getText(page, 'Recent entries').waitFor();
  await captureScreen(page, 'player-profile-long-names');
});

demoTest('an unreachable server', async ({ page }) => {
  await openDemoTeam(page);
  await blockApi(page);
  await getButton(page, 'All alerts').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'alert-history-error');
});

demoTest("a player's history and appearance", async ({ page }) => {
  await openDemoApp(page, 'player@squadwell.test');
  await openTab(page, 'History');
  await getText(page, 'Recent entries').waitFor();
  await captureScreen(page, 'history');

  await getButton(page, 'All entries').click();
  await getButton(page, /^Yesterday/).waitFor();
  await captureScreen(page, 'wellness-entries');

  await page.goto('/settings');
  await getButton(page, /Appearance/).click();
  await captureScreen(page, 'appearance');
});

test('a form on behalf of a player, and an archived player', async ({ page }) => {
  const team = await createTeam();
  await addJoinedPlayer(team, 'Maya Okafor');
  await openApp(page, team.coach, { teamId: team.teamId, path: '/players' });
  await getButton(page, /Maya Okafor/).click();
  await getButton(page, /^Enter .* for Maya/).click();
  await page.getByTestId('Mood 1').waitFor();
  await captureScreen(page, 'wellness-form-staff');

  await getButton(page, /^Close$/).click();
  await getButton(page, 'Player options').click();
  await getButton(page, 'Archive player').click();
  await getButton(page, /^Archive$/).click();
  await getText(page, "They're left out").waitFor();
  await captureScreen(page, 'player-profile-archived');
});
