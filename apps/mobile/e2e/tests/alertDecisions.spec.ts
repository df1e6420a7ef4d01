import { answerWellnessItems, getButton, getText, openApp } from '../support/app';
import { addJoinedPlayer, createTeam, putWellness } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { addStaffMember } from '../support/staff';
import { expect, test } from '../support/test';

const TODAY = '2027-03-11';

test.beforeEach(() => setServerClock(`${TODAY}T08:30:00Z`));

async function createTeamWithAlert() {
  const team = await createTeam();
  const player = await addJoinedPlayer(team, 'Maya Okafor');
  await putWellness(player, TODAY, [3, 1, 3, 4, 3]);
  return { team, player };
}

test("the body map reaches the alert's reason", async ({ page, secondPage }) => {
  const team = await createTeam();
  await openApp(page, await addJoinedPlayer(team, 'Maya Okafor'));
  await getButton(page, 'Submit wellness').click();
  await answerWellnessItems(page, [3, 1, 3, 4, 3]);

  await getButton(page, 'Where does it hurt?').click();
  await page.getByRole('group', { name: 'Front' }).getByLabel('Left knee').click();
  await getButton(page, 'Done').click();
  await getButton(page, /^Submit$/).click();

  await expect(getText(page, 'Submitted')).toBeVisible();
  await openApp(secondPage, team.coach, { teamId: team.teamId });
  await expect(getText(secondPage, 'Score 45 · pain 1, left knee')).toBeVisible();
});

test("a physio's note reaches the coach with its author", async ({ page, secondPage }) => {
  const { team } = await createTeamWithAlert();
  const physio = await addStaffMember(team);
  await physio.api.PUT('/me', { body: { displayName: 'Priya Nair' } });
  await openApp(page, physio, { teamId: team.teamId });

  await getButton(page, /Maya Okafor.*Low wellness/).click();
  await getButton(page, 'Add note').click();
  await page.getByLabel('What did you do?').fill('Iced the knee');
  await getButton(page, 'Save note').click();

  await expect(getButton(page, 'Delete note by Priya Nair')).toBeVisible();
  await openApp(secondPage, team.coach, { teamId: team.teamId });
  await expect(getText(secondPage, 'Priya Nair: Iced the knee')).toBeVisible();
});

test('the player sees that staff opened their entry', async ({ page, secondPage }) => {
  const { team, player } = await createTeamWithAlert();
  await openApp(page, team.coach, { teamId: team.teamId });

  const seenResponse = page.waitForResponse(
    (response) => response.url().endsWith('/seen') && response.request().method() === 'POST',
  );
  await getButton(page, /Maya Okafor.*Low wellness/).click();
  await seenResponse;

  await openApp(secondPage, player);
  await expect(getText(secondPage, 'Read by staff')).toBeVisible();
});

test('the profile shows an unread comment from 40 days ago', async ({ page }) => {
  const team = await createTeam();
  const { api, playerId } = await addJoinedPlayer(team, 'Maya Okafor');
  await api.PUT('/players/{id}/wellness/{date}', {
    params: { path: { id: playerId, date: TODAY } },
    body: { sleep: 5, pain: 5, fatigue: 5, stress: 5, mood: 5, comment: 'Can we talk?' },
  });
  await setServerClock('2027-04-20T08:30:00Z');
  await openApp(page, team.coach, { teamId: team.teamId });

  await getButton(page, /Maya Okafor.*Can we talk/).click();

  await expect(getText(page, /^Can we talk\?$/)).toBeVisible();
});
