import { randomUUID } from 'node:crypto';

import { getButton, getText, openApp } from '../support/app';
import { addJoinedPlayer, addPlayer, createTeam, putWellness } from '../support/arrange';
import { listEmails, setServerClock } from '../support/devServer';
import {
  listPushes,
  recordShownTitles,
  resetPushPermission,
  waitForFirstInbox,
} from '../support/notifications';
import { expect, test } from '../support/test';

const WARNING_TITLE = 'U18: a player needs your attention';

test('acceptance check 8: only the 2 assigned players of 10 get the reminder', async ({
  page,
  secondPage,
}) => {
  await setServerClock('2027-03-11T12:00:00Z');
  const team = await createTeam();
  const assignedPlayer = await addJoinedPlayer(team, 'Player 0');
  const unassignedPlayer = await addJoinedPlayer(team, 'Player 9');
  const players = [assignedPlayer];
  for (let index = 1; index < 9; index++) {
    players.push(await addJoinedPlayer(team, `Player ${index}`));
  }
  players.push(unassignedPlayer);
  for (const { api, playerId } of players) {
    await api.POST('/device-tokens', { body: { token: playerId, platform: 'ios' } });
  }
  const playerIds = players.slice(0, 2).map(({ playerId }) => playerId);
  await team.coach.api.POST('/teams/{id}/sessions', {
    params: { path: { id: team.teamId } },
    body: {
      id: randomUUID(),
      title: 'Keeper drills',
      type: 'training',
      startsAt: '2027-03-11T17:30:00Z',
      plannedMinutes: 60,
      allPlayers: false,
      playerIds,
      reminderMinutes: 30,
    },
  });
  const assignedTitles = recordShownTitles(page);
  const unassignedTitles = recordShownTitles(secondPage);
  await openApp(page, assignedPlayer);
  await openApp(secondPage, unassignedPlayer);
  await Promise.all([waitForFirstInbox(page), waitForFirstInbox(secondPage)]);

  await setServerClock('2027-03-11T17:00:00Z');

  await getButton(page, 'Notification: U18: Keeper drills').click();
  await expect(page.getByRole('heading', { name: 'Session', exact: true })).toBeVisible();
  const tokens = (await listPushes())
    .filter(({ title }) => title === 'U18: Keeper drills')
    .map(({ token }) => token);
  expect(players.map(({ playerId }) => playerId).filter((id) => tokens.includes(id))).toEqual(
    playerIds,
  );
  expect(assignedTitles).toEqual(['U18: Keeper drills']);
  expect(unassignedTitles).toEqual([]);
});

test('acceptance check 11: denied permission shows a banner that opens settings', async ({
  page,
}) => {
  await openApp(page, await addJoinedPlayer(await createTeam(), 'Bea Ibáñez'));
  await resetPushPermission(page);

  await getButton(page, 'Turn on notifications').click();
  await getButton(page, "Don't allow").click();
  await page.reload();

  await expect(getText(page, 'Notifications are off')).toBeVisible();
  await getButton(page, 'Open settings').click();
  await expect(page.getByRole('dialog', { name: /System settings/ })).toBeVisible();
});

test('a warning that the phone showed opens the player and is not emailed', async ({ page }) => {
  await setServerClock('2027-03-11T06:00:00Z');
  const team = await createTeam();
  const player = await addJoinedPlayer(team, 'Maya Okafor');
  await addPlayer(team, 'Bea Ibáñez');
  await openApp(page, team.coach);
  await waitForFirstInbox(page);
  const receipt = page.waitForResponse('**/notifications/received');

  await putWellness(player, '2027-03-11', [4, 3, 2, 3, 4]);
  await getButton(page, `Notification: ${WARNING_TITLE}`).click();

  await expect(page.getByRole('heading', { name: 'Maya Okafor' })).toBeVisible();
  await receipt;
  await setServerClock('2027-03-11T06:05:00Z');
  expect(await listEmails(team.coach.email)).toEqual([]);
});

test('Remind missing reaches the player, whose tap opens the form', async ({
  page,
  secondPage,
}) => {
  await setServerClock('2027-03-11T06:00:00Z');
  const team = await createTeam();
  await addPlayer(team, 'Finn Murray');
  await openApp(secondPage, await addJoinedPlayer(team, 'Bea Ibáñez'));
  await waitForFirstInbox(secondPage);
  await openApp(page, team.coach, { teamId: team.teamId });

  await getButton(page, 'Remind missing').click();

  // The snackbar and the banner both disappear after a few seconds.
  await Promise.all([
    expect(getText(page, 'Reminded 1 player. 1 player has no account yet.')).toBeVisible(),
    getButton(secondPage, 'Notification: U18: how are you today?').click(),
  ]);
  await expect(secondPage.getByTestId('Sleep 4')).toBeVisible();
});

test("Monday's summary opens from the inbox", async ({ page }) => {
  await setServerClock('2027-03-10T06:00:00Z');
  const team = await createTeam();
  await putWellness(await addJoinedPlayer(team, 'Maya Okafor'), '2027-03-10', [4, 3, 2, 3, 4]);
  await setServerClock('2027-03-15T09:00:00Z');
  await openApp(page, team.coach, { teamId: team.teamId });

  await getButton(page, /^Inbox/).click();
  await getButton(page, /Your weekly summary/).click();

  await expect(page.getByRole('heading', { name: '8 Mar to 14 Mar' })).toBeVisible();
  await expect(getButton(page, /Maya Okafor\s*1 alert\s*avg 55/)).toBeVisible();
});
