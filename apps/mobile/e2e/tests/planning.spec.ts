import { getButton, getText, openApp, openTab } from '../support/app';
import { addJoinedPlayer, addPlayer, createTeam } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { logLoad, scheduleSession } from '../support/sessions';
import { expect, test } from '../support/test';

test.beforeEach(() => setServerClock('2027-03-01T08:00:00Z'));

test('a player whom the coach marks as out owes no RPE and never sees the note', async ({
  page,
  secondPage,
}) => {
  const team = await createTeam();
  const player = await addJoinedPlayer(team, 'Maya Okafor');
  await scheduleSession(team, '2027-03-01T09:00:00Z');
  await openApp(page, team.coach, { teamId: team.teamId });

  await openTab(page, 'Players');
  await getButton(page, /Maya Okafor/).click();
  await getButton(page, /Available/).click();
  await page.getByRole('radio', { name: /Owes no RPE/ }).click();
  await page.getByRole('radio', { name: '1 week' }).click();
  await page.getByLabel('Staff note').fill('Swollen knee');
  await getButton(page, 'Save availability').click();
  await expect(getButton(page, /Out.*Due back.*8 Mar.*Swollen knee/)).toBeVisible();

  await setServerClock('2027-03-01T12:00:00Z');
  await openApp(secondPage, player);
  await expect(getText(secondPage, "You're marked as out")).toBeVisible();
  await expect(getText(secondPage, /How hard was it|Swollen knee/)).toHaveCount(0);
});

test('the editor projects the ratio that a planned session would give', async ({ page }) => {
  const team = await createTeam();
  const { playerId } = await addPlayer(team, 'Tomás Reyes');
  for (const date of ['2027-03-01', '2027-03-14', '2027-03-21', '2027-03-28']) {
    await logLoad(team, playerId, date, 900);
  }
  const sessionId = await scheduleSession(team, '2027-03-28T16:00:00Z');
  await openApp(page, team.coach, { teamId: team.teamId, path: `/sessions/${sessionId}` });
  await getButton(page, 'Session options').click();
  await getButton(page, /Edit session/).click();

  await getButton(page, /^Planned RPE:/).click();
  await page.getByRole('radio', { name: '10 · Maximal' }).click();

  // On 29 March the first 900 AU has left the 28 days: 1,800 AU against 3,600 AU / 4.
  await expect(getText(page, '1 player would be above 1.5')).toBeVisible();
  await expect(getText(page, /^2\.0$/)).toBeVisible();
  await getButton(page, 'Save changes').click();
  await expect(getText(page, 'Planned RPE 10 · 900 AU')).toBeVisible();
});

test('training logged elsewhere while offline reaches the coach with its label', async ({
  page,
  context,
  secondPage,
}) => {
  const team = await createTeam();
  const player = await addJoinedPlayer(team, 'Bea Ibáñez');
  await openApp(page, player);
  await getButton(page, /Log training elsewhere/).click();
  await context.setOffline(true);

  await page.getByRole('radio', { name: '5, Hard' }).click();
  await getButton(page, 'Save · 300 AU').click();
  await openTab(page, 'History');
  await expect(getButton(page, /School.*Elsewhere.*Pending sync/)).toBeVisible();
  await context.setOffline(false);
  await expect(getText(page, 'Pending sync')).toHaveCount(0);

  const path = `/players/${player.playerId}`;
  await openApp(secondPage, team.coach, { teamId: team.teamId, path });
  await expect(getButton(secondPage, /School.*RPE 5 · 60 min.*Elsewhere.*300/)).toBeVisible();
});
