import { openApp } from '../support/app';
import { addJoinedPlayer, createTeam } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { scheduleSession } from '../support/sessions';
import { expect, test } from '../support/test';

for (const viewport of [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
]) {
  test(`at ${viewport.width}x${viewport.height} every RPE rating shows without a scroll`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    const team = await createTeam();
    const player = await addJoinedPlayer(team, 'Bea Ibáñez');
    const sessionId = await scheduleSession(team, '2027-03-11T09:00:00Z');
    await setServerClock('2027-03-11T10:35:00Z');

    await openApp(page, player, { teamId: team.teamId, path: `/sessions/${sessionId}/rpe` });

    await expect(page.getByRole('radio')).toHaveCount(11);
    for (const rating of await page.getByRole('radio').all()) {
      await expect(rating).toBeInViewport({ ratio: 1 });
    }
  });
}
