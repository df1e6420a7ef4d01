import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createFakePhotoFiles } from '../../../testSupport/accountFakes';
import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { buildWellnessEntry, PLAYER_ID } from '../../../testSupport/fixtures';
import {
  advanceTime,
  pressButton,
  setOnline,
  signOut,
  submitWellness,
} from '../../../testSupport/interactions';
import {
  navigateTo,
  renderApp,
  renderPlayerHome,
  renderPlayerProfile,
  restartApp,
} from '../../../testSupport/renderApp';
import { buildPlayer, buildPlayerProfile } from '../../../testSupport/staffFixtures';
import type { Services } from '../../platform/services';

const PHOTO_URL = '/media/photo-1';

function openProfile(photoUrl: string | null, services?: Partial<Services>) {
  return renderPlayerProfile(buildPlayerProfile({ player: buildPlayer({ photoUrl }) }), services);
}

async function choosePhoto() {
  await pressButton('Add photo');
  await pressButton('Choose from library');
}

function getPhotoSource() {
  const image = screen.queryByTestId('image of Maya Okafor', { includeHiddenElements: true });
  return (image?.props.source as { uri: string }[] | undefined)?.[0];
}

test('a stored photo is requested with the bearer token', async () => {
  await openProfile(PHOTO_URL);

  expect(getPhotoSource()).toEqual({
    uri: 'https://api.squadwell.test/media/photo-1',
    headers: { Authorization: 'Bearer token-1' },
  });
});

test('an uploaded photo replaces its local copy', async () => {
  const fileNames = new Set<string>();
  await openProfile(null, { photoFiles: createFakePhotoFiles(fileNames) });
  server.on('POST /media', () => {
    const player = buildPlayer({ photoUrl: PHOTO_URL });
    server.on('GET /players/{id}/profile', buildPlayerProfile({ player }));
    return { url: PHOTO_URL };
  });

  await choosePhoto();

  await waitFor(() =>
    expect(getPhotoSource()?.uri).toBe('https://api.squadwell.test/media/photo-1'),
  );
  expect(fileNames.size).toBe(0);
});

test('a failed upload keeps the local image and is retried', async () => {
  await openProfile(null);
  server.on('POST /media', createErrorResponse(503, 'mediaUnavailable'));
  await choosePhoto();

  await advanceTime(1_000);

  expect(getPhotoSource()?.uri).toMatch(/^file:\/\/\/documents\//);
  expect(server.getRequests('POST /media').length).toBeGreaterThan(1);
});

test('a photo taken offline is uploaded after a restart', async () => {
  const services = await openProfile(null);
  server.on('POST /media', { url: PHOTO_URL });
  setOnline(false);
  await choosePhoto();
  await screen.findByRole('button', { name: 'Change photo, pending sync' });

  restartApp(services);
  setOnline(true);

  await waitFor(() => expect(server.getRequests('POST /media')).toHaveLength(1));
});

test('a failing upload does not delay a wellness entry', async () => {
  server.on('POST /media', createErrorResponse(503, 'mediaUnavailable'));
  server.on('PUT /players/{id}/wellness/{date}', buildWellnessEntry());
  await renderPlayerHome();
  navigateTo('Profile');
  await choosePhoto();

  navigateTo('WellnessForm', { playerId: PLAYER_ID });
  await submitWellness();

  await waitFor(() =>
    expect(server.getRequests('PUT /players/{id}/wellness/{date}')).toHaveLength(1),
  );
});

test('a refused upload is explained and gives initials', async () => {
  await openProfile(null);
  server.on('POST /media', createErrorResponse(413, 'payloadTooLarge'));

  await choosePhoto();

  expect(
    await screen.findByText("Maya Okafor's photo wasn't saved. That is too large to send."),
  ).toBeOnTheScreen();
  expect(getPhotoSource()).toBeUndefined();
});

test('denied camera access gives initials and a link to the system settings', async () => {
  await openProfile(null, {
    photoPicker: { pickImage: () => Promise.resolve({ status: 'denied' }) },
  });

  await pressButton('Add photo');
  await pressButton('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByText('MO', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('removing a photo deletes it on the server', async () => {
  await openProfile(PHOTO_URL);
  server.on('DELETE /players/{id}/photo', null);

  await pressButton('Change photo');
  await pressButton('Remove photo');

  await waitFor(() => expect(server.getRequests('DELETE /players/{id}/photo')).toHaveLength(1));
});

test('sign-out clears the image cache', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  await renderApp();

  await signOut();

  await waitFor(() => expect(clearDiskCache).toHaveBeenCalledTimes(1));
});
