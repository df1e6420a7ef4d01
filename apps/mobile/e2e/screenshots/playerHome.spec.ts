import { answerWellnessItems, getButton, getText, openApp } from '../support/app';
import { addJoinedPlayer, createTeam, putWellness } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { captureScreen, expect, test } from '../support/screenshots';

test("a player's morning", async ({ page, context }) => {
  await setServerClock('2027-03-01T08:30:00Z');
  const player = await addJoinedPlayer(await createTeam(), 'Bea Ibáñez');
  for (const day of [1, 2, 3, 4, 5, 6, 8, 9, 10]) {
    const date = `2027-03-${String(day).padStart(2, '0')}`;
    await setServerClock(`${date}T08:30:00Z`);
    await putWellness(player, date, [3 + (day % 3), 4, 3 + (day % 2), 4, 5]);
  }
  await setServerClock('2027-03-11T08:30:00Z');
  await openApp(page, player);
  await expect(getText(page, '5 of 7 days')).toBeVisible();
  await captureScreen(page, 'player-home');

  await getButton(page, 'Submit wellness').click();
  await answerWellnessItems(page, [5, 5, 4, 4]);
  await captureScreen(page, 'wellness-form');

  await context.setOffline(true);
  await page.getByTestId('Mood 5').click();
  await getButton(page, /^Submit$/).click();
  await expect(getText(page, 'Pending sync')).toBeVisible();
  await captureScreen(page, 'player-home-offline');

  await context.setOffline(false);
  await expect(getText(page, 'Submitted')).toBeVisible();
  await captureScreen(page, 'player-home-submitted');
});

test('a rejected entry', async ({ page, context }) => {
  await setServerClock('2027-03-11T08:30:00Z');
  await openApp(page, await addJoinedPlayer(await createTeam(), 'Bea Ibáñez'));
  await getButton(page, 'Submit wellness').click();
  await answerWellnessItems(page, [4, 3, 2, 3, 4]);
  await page.getByLabel('Comment').fill('Left calf is still tight after the match.');
  await context.setOffline(true);
  await getButton(page, /^Submit$/).click();
  await expect(getText(page, 'Pending sync')).toBeVisible();
  await setServerClock('2027-03-25T08:30:00Z');

  await context.setOffline(false);
  await getButton(page, 'Review').click();
  await expect(getText(page, 'This form had already closed.')).toBeVisible();
  await captureScreen(page, 'not-saved');
});
