import { getButton, getText, openApp, openDemoApp, openTab } from '../support/app';
import { addJoinedPlayer, addPlayer, createTeam } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { captureScreen, demoTest, test } from '../support/screenshots';
import { scheduleSession } from '../support/sessions';

demoTest('sessions for staff', async ({ page }) => {
  await openDemoApp(page, 'coach@squadwell.test');
  await openTab(page, 'Sessions');
  await getButton(page, /League match/)
    .first()
    .waitFor();
  await captureScreen(page, 'sessions-list');

  await page.getByRole('radio', { name: 'Past' }).click();
  const ratedSession = getButton(page, /Whole team.*RPE \d/).first();
  await ratedSession.waitFor();
  await captureScreen(page, 'sessions-past');

  await ratedSession.click();
  await getText(page, 'Mean load').waitFor();
  await captureScreen(page, 'session-detail');
  await captureScreen(page, 'session-detail-results', getText(page, 'Mean load'));

  await getButton(page, 'Enter RPE and absence').click();
  await page.getByLabel('RPE of Amir Bakker').fill('7');
  await page.getByLabel('RPE of Bea Ibáñez').fill('12');
  await page.getByRole('checkbox', { name: 'Chloé Nguyen was absent' }).click();
  await captureScreen(page, 'team-rpe');
  await getButton(page, 'Save 3 players').click();
  await captureScreen(page, 'team-rpe-error');

  await page.goto('/sessions');
  await getButton(page, 'Show calendar').click();
  await page
    .getByRole('radio', { name: /^Thursday.*2 sessions/ })
    .nth(1)
    .click();
  await captureScreen(page, 'sessions-calendar');

  await getButton(page, /Set pieces/).click();
  await getButton(page, 'Session options').click();
  await captureScreen(page, 'session-options');

  await getButton(page, 'Edit session').click();
  await page.getByLabel('Title').fill('Corners and free kicks');
  await getButton(page, /^Save/).click();
  await getText(page, 'Save changes to').waitFor();
  await captureScreen(page, 'session-edit-scope');
});

demoTest('the session editor', async ({ page }) => {
  await openDemoApp(page, 'coach@squadwell.test');
  await openTab(page, 'Sessions');
  await getButton(page, 'New session').click();
  await page.getByLabel('Title').fill('Finishing under pressure');
  await captureScreen(page, 'session-editor');

  await getButton(page, /^Start:/).click();
  await captureScreen(page, 'time-picker');
  await getButton(page, /^Done/).click();

  await page.getByLabel('Repeat weekly').first().click();
  await page.getByRole('radio', { name: 'Selected players' }).click();
  await page.getByRole('checkbox', { name: /^Keepers/ }).click();
  await captureScreen(page, 'session-editor-players');

  await getButton(page, /^Done/).click();
  await captureScreen(page, 'session-editor-repeat', getText(page, 'Repeat weekly'));
});

demoTest('load on the profile', async ({ page }) => {
  await openDemoApp(page, 'coach@squadwell.test');
  await openTab(page, 'Players');
  await page.getByRole('searchbox').fill('Tomás');
  await getButton(page, /Tomás Reyes/).click();
  await getText(page, '2.0 acute:chronic').waitFor();
  await captureScreen(page, 'profile-load', getText(page, 'Daily load · AU'));

  await getButton(page, 'All RPE').click();
  await page.getByRole('heading', { name: 'RPE entries' }).waitFor();
  await getButton(page, /Set pieces/)
    .first()
    .waitFor();
  await captureScreen(page, 'rpe-entries');
});

demoTest('sessions for a player', async ({ page, context }) => {
  await openDemoApp(page, 'player@squadwell.test');
  const openForm = getButton(page, / left/).first();
  await openForm.waitFor();
  await captureScreen(page, 'player-home-rpe');

  await openForm.click();
  await page.getByRole('radio', { name: '5, Hard' }).click();
  await captureScreen(page, 'rpe-form');

  await context.setOffline(true);
  await getButton(page, /^Submit ·/).click();
  await captureScreen(page, 'player-home-sessions', getText(page, 'Your week'));

  await openTab(page, 'History');
  await captureScreen(page, 'history-load-pending', getText(page, 'Daily load · AU'));
});

test('empty, offline and long-text states', async ({ page, context }) => {
  await setServerClock('2027-03-11T20:00:00Z');
  const team = await createTeam('U18', 'America/Argentina/Buenos_Aires');
  const player = await addJoinedPlayer(team, 'Bea Ibáñez');
  await openApp(page, team.coach, { teamId: team.teamId });
  await openTab(page, 'Sessions');
  await getText(page, 'No sessions scheduled').waitFor();
  await captureScreen(page, 'sessions-empty');

  await scheduleSession(team, '2027-03-11T19:30:00Z', {
    title: 'Regional under-18 cup semi-final against Wolverhampton Wanderers Academy, away',
    notes: 'The coach leaves from the north car park. Bring both kits, a packed lunch and your ID.',
  });
  await openApp(page, player);
  await openTab(page, 'Sessions');
  await getButton(page, /Regional/).waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'sessions-long-text');

  await getButton(page, /Regional/).click();
  await getText(page, 'Your effort').waitFor();
  await captureScreen(page, 'session-detail-player');
});

test('a copy of a session, and a closed RPE form', async ({ page }) => {
  await setServerClock('2027-03-08T08:00:00Z');
  const team = await createTeam();
  const player = await addJoinedPlayer(team, 'Bea Ibáñez');
  const path = `/sessions/${await scheduleSession(team, '2027-03-08T17:30:00Z')}`;
  await setServerClock('2027-03-11T20:00:00Z');
  await openApp(page, team.coach, { teamId: team.teamId, path });
  await getButton(page, 'Session options').click();
  await getButton(page, 'Duplicate session').click();
  await page.getByLabel('Title').waitFor();
  await captureScreen(page, 'session-duplicate');

  await openApp(page, player, { teamId: team.teamId, path: `${path}/rpe` });
  await getText(page, 'This form closed').waitFor();
  await captureScreen(page, 'rpe-form-closed');
});

test('the team RPE form with a player who is out', async ({ page }) => {
  await setServerClock('2027-03-11T08:00:00Z');
  const team = await createTeam();
  await addPlayer(team, 'Bea Ibáñez');
  const { playerId } = await addPlayer(team, 'Maya Okafor');
  await team.coach.api.PUT('/players/{id}/availability', {
    params: { path: { id: playerId } },
    body: { status: 'out' },
  });
  const path = `/sessions/${await scheduleSession(team, '2027-03-11T17:30:00Z')}`;
  await setServerClock('2027-03-11T20:00:00Z');
  await openApp(page, team.coach, { teamId: team.teamId, path });
  await getButton(page, 'Enter RPE and absence').click();
  await getText(page, 'Maya Okafor · Out').waitFor();
  await captureScreen(page, 'team-rpe-out');
});
