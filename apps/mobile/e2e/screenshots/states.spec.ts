import type { Page } from '@playwright/test';

import { getButton, getText, openApp, openTab } from '../support/app';
import { addJoinedPlayer, addPlayer, createTeam, putWellness } from '../support/arrange';
import { setPlan, setServerClock } from '../support/devServer';
import { API_URL } from '../support/environment';
import { captureScreen, test } from '../support/screenshots';

const TODAY = '2027-03-11';
const SCREEN_DATA_ROUTE = new RegExp(`^${API_URL}/(teams|players)/[^/]+/|^${API_URL}/reports`);
const STAFF_TABS = ['Dashboard', 'Players', 'Sessions', 'Reports'];
const FIRST_NAMES = 'Amir Bea Chloé Dev Ella Finn Gia Hugo Isla Jonas'.split(' ');
const LAST_NAMES = 'Adeyemi Bakker Costa Danso Evans Fischer García Haddad Ito Jensen'.split(' ');

test.beforeEach(() => setServerClock(`${TODAY}T08:30:00Z`));

/** Leaves the requests for a screen's data unanswered. */
async function stallScreenData(page: Page): Promise<void> {
  await page.route(SCREEN_DATA_ROUTE, () => undefined);
}

test('loading, for staff', async ({ page }) => {
  const team = await createTeam();
  await stallScreenData(page);
  await openApp(page, team.coach, team);

  for (const tabName of STAFF_TABS) {
    await openTab(page, tabName);
    await captureScreen(page, `${tabName.toLowerCase()}-loading`);
  }
});

test('loading, for a player', async ({ page }) => {
  await stallScreenData(page);
  await openApp(page, await addJoinedPlayer(await createTeam(), 'Bea Ibáñez'));
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'player-home-loading');
});

test('errors', async ({ page }) => {
  const team = await createTeam();
  await page.route(SCREEN_DATA_ROUTE, (route) => route.abort());
  await openApp(page, team.coach, team);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'dashboard-error');

  await openApp(page, await addJoinedPlayer(team, 'Bea Ibáñez'));
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'player-home-error');
});

test('a crash', async ({ page }) => {
  const team = await createTeam();
  // A response without its lists makes the screen throw while it renders.
  await page.route(`${API_URL}/teams/*/dashboard*`, (route) => route.fulfill({ json: {} }));
  await openApp(page, team.coach, team);
  await getButton(page, 'Restart').waitFor();
  await captureScreen(page, 'crash');
});

test('offline', async ({ page, context }) => {
  const team = await createTeam();
  await addPlayer(team, 'Bea Ibáñez');
  await openApp(page, team.coach, team);
  await getButton(page, 'Add players, done').waitFor();
  await captureScreen(page, 'dashboard-getting-started');

  await context.setOffline(true);
  await captureScreen(page, 'dashboard-offline');
  await openTab(page, 'Reports');
  await getText(page, "This isn't saved on your phone yet").waitFor();
  await captureScreen(page, 'reports-offline');
});

test('a read-only team', async ({ page }) => {
  const team = await createTeam();
  const player = await addJoinedPlayer(team, 'Maya Okafor');
  await putWellness(player, TODAY, [4, 3, 2, 3, 4]);
  await team.coach.api.POST('/teams/{id}/archive', { params: { path: { id: team.teamId } } });
  await openApp(page, team.coach, team);
  await getText(page, /Needs attention/).waitFor();
  await captureScreen(page, 'dashboard-read-only');

  await openTab(page, 'Players');
  await getButton(page, /Maya Okafor/).click();
  await getText(page, 'Recent entries').waitFor();
  await captureScreen(page, 'player-profile-read-only');

  await openApp(page, player, team);
  await getText(page, 'Your week').waitFor();
  await captureScreen(page, 'player-home-read-only');
});

test('100 players', async ({ page }) => {
  const team = await createTeam('Academy');
  await setPlan(team.coach.email, 'club');
  const names = FIRST_NAMES.flatMap((first) => LAST_NAMES.map((last) => `${first} ${last}`));
  for (const [index, name] of names.entries()) {
    const { playerId } = await addPlayer(team, name);
    const sleep = index % 14 === 0 ? 1 : 3 + (index % 3);
    if (index % 5 !== 4) {
      await putWellness({ ...team.coach, playerId }, TODAY, [sleep, 5, 3 + (index % 2), 4, 4]);
    }
  }
  await openApp(page, team.coach, team);
  await getText(page, '80/100 · 80%').waitFor();
  await captureScreen(page, 'dashboard-100-players');
  await captureScreen(page, 'dashboard-100-players-end', getText(page, /^Next session/));

  await openTab(page, 'Players');
  await page.getByPlaceholder('Search 100 players').waitFor();
  await captureScreen(page, 'players-100');

  await openTab(page, 'Reports');
  await captureScreen(page, 'reports-100-players', getText(page, /^Players · /));
});
