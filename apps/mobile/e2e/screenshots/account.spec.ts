import {
  addVirtualAuthenticator,
  chooseFromLibrary,
  drawLogo,
  drawPhoto,
} from '../support/account';
import { blockApi, getButton, getText, openApp, openTab, signInByEmail } from '../support/app';
import { addJoinedPlayer, createEmail, createTeam } from '../support/arrange';
import { captureScreen, expect, test } from '../support/screenshots';

test('passkeys', async ({ page }) => {
  await addVirtualAuthenticator(page);
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Use a passkey')).toBeVisible();
  await captureScreen(page, 'passkey-sign-in');

  await signInByEmail(page, createEmail());
  await expect(getButton(page, 'Add a passkey')).toBeVisible();
  await captureScreen(page, 'passkey-offer');

  await openTab(page, 'Settings');
  await getButton(page, 'Passkeys').click();
  await expect(getText(page, 'No passkeys yet')).toBeVisible();
  await captureScreen(page, 'passkeys-empty');

  await getButton(page, 'Add a passkey').click();
  await expect(getText(page, 'Not used yet')).toBeVisible();
  await captureScreen(page, 'passkeys');

  await page.goto('/');
  await getButton(page, 'New team').click();
  await expect(page.getByLabel('Your name')).toBeVisible();
  await captureScreen(page, 'new-team-with-name');
});

test("a player's profile and photo", async ({ page }) => {
  const player = await addJoinedPlayer(await createTeam('Riverside U18'), 'Maya Okafor');
  await openApp(page, player, { path: '/settings' });
  await getButton(page, /Maya Okafor/).click();
  await getButton(page, 'Add photo').click();
  await captureScreen(page, 'photo-sheet');

  await blockApi(page);
  await chooseFromLibrary(page, await drawPhoto(page));
  await expect(getButton(page, 'Change photo, pending sync')).toBeVisible();
  await captureScreen(page, 'profile-photo-pending');

  await getButton(page, 'Change photo').click();
  await captureScreen(page, 'photo-sheet-pending');
});

test('a team logo', async ({ page }) => {
  const { coach, teamId } = await createTeam('Riverside U18');
  await openApp(page, coach, { teamId, path: '/settings' });
  await getButton(page, /Riverside U18/)
    .first()
    .click();
  await getButton(page, 'Add logo').click();
  await chooseFromLibrary(page, await drawLogo(page));
  await expect(getButton(page, /^Change logo$/)).toBeVisible();
  await captureScreen(page, 'team-logo');

  await page.goto('/settings');
  await getButton(page, 'Delete account').click();
  await expect(getText(page, 'You still own a team')).toBeVisible();
  await captureScreen(page, 'delete-account-owner');
});

test('privacy and deletion', async ({ page }) => {
  const player = await addJoinedPlayer(await createTeam(), 'Maya Okafor');
  await openApp(page, player, { path: '/settings' });
  await expect(getButton(page, /Maya Okafor/)).toBeVisible();
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-account');

  await getButton(page, 'Privacy').click();
  await captureScreen(page, 'privacy');

  await page.goto('/settings');
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'delete-account');

  await getButton(page, 'Delete my account').click();
  await captureScreen(page, 'delete-account-confirmation');
});
