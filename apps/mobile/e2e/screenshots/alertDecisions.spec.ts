import { answerWellnessItems, getButton, getText, openApp, openDemoApp } from '../support/app';
import { addJoinedPlayer, createTeam, getBody } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { captureScreen, demoTest, test } from '../support/screenshots';

test('the body map', async ({ page }) => {
  await openApp(page, await addJoinedPlayer(await createTeam(), 'Maya Okafor'));
  await getButton(page, 'Submit wellness').click();
  await page.getByTestId('Mood 1').waitFor();
  await captureScreen(page, 'wellness-form-empty');

  await answerWellnessItems(page, [3, 2, 3, 4]);
  await captureScreen(page, 'wellness-form-pain');

  await getButton(page, 'Where does it hurt?').click();
  await page.getByRole('group', { name: 'Front' }).getByLabel('Left knee').click();
  await page.getByLabel('Lower back').click();
  await captureScreen(page, 'body-map');

  await getButton(page, 'Show list').click();
  await captureScreen(page, 'body-map-list');
});

demoTest('an alert with a note', async ({ page }) => {
  await openDemoApp(page, 'coach@squadwell.test');
  const attentionRow = getButton(page, /Maya Okafor.*Score.*left knee/);
  await attentionRow.scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-note');

  await attentionRow.click();
  await getText(page, 'Recent entries').waitFor();
  await captureScreen(page, 'player-profile-note');

  await getButton(page, /^Today.*left knee/).click();
  await captureScreen(page, 'wellness-entry-pain');
  await getButton(page, /^Close$/).click();

  await getButton(page, /^\W*Low wellness/).click();
  await getText(page, 'Staff notes').waitFor();
  await captureScreen(page, 'alert-note');

  await getButton(page, 'Add note').click();
  await getButton(page, 'Lighter session').click();
  await captureScreen(page, 'alert-note-form');
});

test('an entry that staff have read', async ({ page }) => {
  await setServerClock('2027-03-11T08:30:00Z');
  const team = await createTeam();
  const player = await addJoinedPlayer(team, 'Maya Okafor');
  await player.api.PUT('/players/{id}/wellness/{date}', {
    params: { path: { id: player.playerId, date: '2027-03-11' } },
    body: { sleep: 3, pain: 1, fatigue: 3, stress: 4, mood: 3, comment: 'Left knee swollen.' },
  });
  const params = { path: { id: player.playerId } };
  const { api } = team.coach;
  const profile = await getBody(api.GET('/players/{id}/profile', { params }));
  const body = { asOf: profile.generatedAt, shownComments: profile.unreadComments };
  await api.POST('/players/{id}/seen', { params, body });

  await openApp(page, player);
  await getText(page, 'Read by staff').waitFor();
  await captureScreen(page, 'player-home-read');
});
