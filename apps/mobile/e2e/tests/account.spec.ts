import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  addVirtualAuthenticator,
  chooseFromLibrary,
  drawLogo,
  drawPhoto,
} from '../support/account';
import {
  blockApi,
  getButton,
  getText,
  openApp,
  openTab,
  signInByEmail,
  unblockApi,
} from '../support/app';
import {
  addJoinedPlayer,
  addPlayer,
  createEmail,
  createTeam,
  getBody,
  signInUser,
} from '../support/arrange';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

async function signUpWithPasskey(page: Page) {
  await addVirtualAuthenticator(page);
  await page.goto('/');
  await getButton(page, 'I coach').click();
  await signInByEmail(page, createEmail());
  await getButton(page, 'Add a passkey').click();
  await expect(getText(page, 'Passkey added')).toBeVisible();
  await openTab(page, 'Settings');
}

async function signOutAndUsePasskey(page: Page) {
  await getButton(page, /Sign out$/).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Use a passkey').click();
}

async function openPhotoSheet(page: Page) {
  const team = await createTeam();
  await addPlayer(team, 'Maya Okafor');
  await openApp(page, team.coach, { teamId: team.teamId });
  await openTab(page, 'Players');
  await getButton(page, /Maya Okafor/)
    .last()
    .click();
  await getButton(page, 'Add photo').click();
  return team;
}

/** Resolves to the decoded width of the visible image, or 0 without one. */
function getImageWidth(page: Page) {
  return page
    .locator('img[src^="blob:"], img[src^="data:"]')
    .filter({ visible: true })
    .evaluateAll((images: HTMLImageElement[]) => images.at(-1)?.naturalWidth ?? 0);
}

function waitForUpload(page: Page) {
  return page.waitForResponse((response) => response.url() === `${API_URL}/media`);
}

test('a passkey from the offer signs its user in, and its assertion cannot be replayed', async ({
  page,
  request,
}) => {
  await signUpWithPasskey(page);
  const assertion = page.waitForRequest(`${API_URL}/auth/passkey/assert`);

  await signOutAndUsePasskey(page);

  await expect(page.getByRole('tab', { name: 'Teams' })).toBeVisible();
  const data: unknown = (await assertion).postDataJSON();
  expect((await request.post(`${API_URL}/auth/passkey/assert`, { data })).status()).toBe(401);
});

test('a removed passkey no longer signs in', async ({ page }) => {
  await signUpWithPasskey(page);
  await getButton(page, 'Passkeys').click();
  await getButton(page, /^Remove /).click();
  await getButton(page, 'Remove passkey').click();
  await expect(getText(page, 'No passkeys yet')).toBeVisible();
  await page.goto('/settings');

  await signOutAndUsePasskey(page);

  await expect(getText(page, "That passkey didn't work")).toBeVisible();
});

test('a large photo is compressed, uploaded and shown in the roster on another device', async ({
  page,
  secondPage,
}) => {
  const { coach, teamId } = await openPhotoSheet(page);
  const photo = await drawPhoto(page);
  expect(photo.buffer.length).toBeGreaterThan(1_000_000);
  const upload = waitForUpload(page);

  await chooseFromLibrary(page, photo);

  expect((await upload).status()).toBe(200);
  await openApp(secondPage, coach, { teamId });
  await openTab(secondPage, 'Players');
  await expect.poll(() => getImageWidth(secondPage)).toBeGreaterThanOrEqual(512);
});

test('a failed upload keeps the photo across a restart, and is retried', async ({ page }) => {
  await openPhotoSheet(page);
  await blockApi(page);
  await chooseFromLibrary(page, await drawPhoto(page));
  await expect(getButton(page, 'Change photo, pending sync')).toBeVisible();
  await expect.poll(() => getImageWidth(page)).toBeGreaterThan(0);
  await page.goto('/metadata.json');
  await unblockApi(page);
  const upload = waitForUpload(page);

  await page.goto('/');

  expect((await upload).status()).toBe(200);
});

test('a file that is not an image is refused', async ({ page }) => {
  await openPhotoSheet(page);

  const buffer = Buffer.from('not an image');
  await chooseFromLibrary(page, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer });

  await expect(getText(page, "Squadwell couldn't use that file")).toBeVisible();
});

test('a logo shows on the team card', async ({ page }) => {
  const { coach, teamId } = await createTeam();
  await openApp(page, coach, { teamId, path: '/settings' });
  await getButton(page, /U18/).first().click();
  await getButton(page, 'Add logo').click();
  const upload = waitForUpload(page);

  await chooseFromLibrary(page, await drawLogo(page));

  expect((await upload).status()).toBe(200);
  await page.goto('/teams');
  await expect.poll(() => getImageWidth(page)).toBe(1024);
});

test('"Download my data" shares a JSON file', async ({ page }) => {
  const player = await addJoinedPlayer(await createTeam(), 'Bea Ibáñez');
  await openApp(page, player, { path: '/settings' });
  const download = page.waitForEvent('download');

  await getButton(page, 'Download my data').click();

  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    data: { account: { email: player.email }, players: [{ name: 'Bea Ibáñez' }] },
  });
});

test('signing out on all devices signs another device out', async ({ page, secondPage }) => {
  const user = await signInUser();
  await openApp(secondPage, await signInUser(user.email));
  await expect(secondPage.getByRole('tab', { name: 'Teams' })).toBeVisible();
  await openApp(page, user, { path: '/settings' });

  await getButton(page, 'Sign out on all devices').click();
  await getButton(page, 'Sign out everywhere').click();

  await expect(getButton(page, 'I coach')).toBeVisible();
  await expect(getText(secondPage, "You've been signed out")).toBeVisible();
});

test('a deleted account becomes "Former player" for the coach', async ({ page }) => {
  const team = await createTeam();
  const player = await addJoinedPlayer(team, 'Maya Okafor');
  await openApp(page, player, { path: '/settings' });

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await page.getByLabel('Type delete to confirm').fill('delete');
  await getButton(page, 'Delete for good').click();

  await expect(getText(page, 'Your account has been deleted.')).toBeVisible();
  const params = { path: { id: player.playerId } };
  const profile = await getBody(team.coach.api.GET('/players/{id}/profile', { params }));
  expect(profile.player.name).toBe('Former player');
});

test('an owner is led from account deletion to the settings of their team', async ({ page }) => {
  const { coach } = await createTeam();
  await openApp(page, coach, { path: '/settings' });
  await getButton(page, 'Delete account').click();

  await getButton(page, /Open its settings/).click();

  await expect(getButton(page, /Delete team/)).toBeVisible();
});
