import type { Page } from '@playwright/test';

import { answerWellnessItems, getButton, getText, openApp } from '../support/app';
import { addJoinedPlayer, createTeam, putWellness, type TestTeam } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { recordSocketMessages } from '../support/notifications';
import { startSecondServer } from '../support/secondServer';
import { expect, test } from '../support/test';

async function openLiveDashboard(page: Page, { coach, teamId }: TestTeam): Promise<void> {
  const messages = recordSocketMessages(page);
  await openApp(page, coach, { teamId });
  await expect(getText(page, '0/1')).toBeVisible();
  await expect.poll(() => messages).toContain('{"type":"ready"}');
}

async function submitLowWellness(page: Page): Promise<void> {
  await getButton(page, 'Submit wellness').click();
  await answerWellnessItems(page, [4, 3, 2, 3, 4]);
  await getButton(page, /^Submit$/).click();
}

test("a player's entry appears on the open dashboard", async ({ page, secondPage }) => {
  const team = await createTeam();
  const player = await addJoinedPlayer(team, 'Maya Okafor');
  await openLiveDashboard(page, team);

  await openApp(secondPage, player);
  await submitLowWellness(secondPage);

  await expect(getText(page, '1/1 · 100%')).toBeVisible();
  await expect(getButton(page, /Maya Okafor.*Low wellness/)).toBeVisible();
});

test('the entry also appears when the player uses another server process', async ({
  page,
  secondPage,
}) => {
  const secondServer = await startSecondServer('shared');

  try {
    await setServerClock('2027-03-11T06:00:00Z', secondServer.url);
    await setServerClock('2027-03-11T06:00:00Z');
    const team = await createTeam();
    const player = await addJoinedPlayer(team, 'Maya Okafor');
    await openLiveDashboard(page, team);
    await secondPage.addInitScript((apiUrl) => {
      Object.defineProperty(globalThis, 'devApiUrl', { get: () => apiUrl, set: () => undefined });
    }, secondServer.url);
    const responsePromise = secondPage.waitForResponse(`${secondServer.url}/players/*/wellness/*`);
    await openApp(secondPage, player);
    await submitLowWellness(secondPage);
    await responsePromise;

    await expect(getText(page, '1/1 · 100%')).toBeVisible();
  } finally {
    await secondServer.stop();
  }
});

test("a teammate's socket receives nothing", async ({ page }) => {
  await setServerClock('2027-03-11T06:00:00Z');
  const team = await createTeam();
  const maya = await addJoinedPlayer(team, 'Maya Okafor');
  const teammate = await addJoinedPlayer(team, 'Bea Ibáñez');
  const messages = recordSocketMessages(page);
  await openApp(page, teammate);
  await expect.poll(() => messages).toContain('{"type":"ready"}');

  await putWellness(maya, '2027-03-11', [1, 1, 1, 1, 1]);

  // Messages arrive in commit order, so one for Maya's entry would precede that of the sign-out.
  await teammate.api.POST('/auth/signout');
  await expect(getText(page, 'I coach')).toBeVisible();
  expect(messages.filter((message) => !message.includes('heartbeat'))).toEqual([
    '{"type":"ready"}',
    '{"type":"unauthenticated"}',
  ]);
});

test('the dashboard catches up after a time offline', async ({ page, context }) => {
  await setServerClock('2027-03-11T06:00:00Z');
  const team = await createTeam();
  const player = await addJoinedPlayer(team, 'Maya Okafor');
  await openLiveDashboard(page, team);
  await context.setOffline(true);
  await putWellness(player, '2027-03-11', [4, 4, 4, 4, 4]);

  await context.setOffline(false);

  await expect(getText(page, '1/1 · 100%')).toBeVisible();
});
