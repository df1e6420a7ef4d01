import { openApp } from '../support/app';
import { addJoinedPlayer, createTeam } from '../support/arrange';
import { expect, test } from '../support/test';

test("a link opens a player's tab on a device with no cache", async ({ page }) => {
  const player = await addJoinedPlayer(await createTeam(), 'Bea Ibáñez');

  await openApp(page, player, { path: '/history' });

  await expect(page.getByRole('tab', { name: 'History', selected: true })).toBeVisible();
});

test('a link opens a staff screen on a device with no cache', async ({ page }) => {
  const { coach, teamId } = await createTeam();

  await openApp(page, coach, { teamId, path: '/alerts' });

  await expect(page.getByText('No alerts yet')).toBeVisible();
});
