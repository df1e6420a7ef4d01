import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { buildMembership, buildTeam, buildUser, PLAYER_ID } from '../../../testSupport/fixtures';
import {
  fillField,
  openTab,
  pressButton,
  setOnline,
  submitWellness,
} from '../../../testSupport/interactions';
import { navigateTo, renderApp, renderPlayerHome } from '../../../testSupport/renderApp';

async function confirmDeletion() {
  navigateTo('DeleteAccount');
  await pressButton('Delete my account');
  await fillField('Type delete to confirm', 'delete');
  await pressButton('Delete for good');
}

test('a new display name shows in Settings', async () => {
  server.on('PUT /me', buildUser({ displayName: 'Alex Morgan' }));
  await renderApp();
  await openTab('Settings');
  await pressButton(/Alex Kim/);

  await fillField('Your name', ' Alex Morgan ');
  await pressButton('Save name');

  expect(await screen.findByText('Alex Morgan')).toBeOnTheScreen();
  expect(server.getRequestBodies('PUT /me')).toEqual([{ displayName: 'Alex Morgan' }]);
});

test('a failed rename keeps the typed name', async () => {
  await renderApp();
  navigateTo('Profile');
  await fillField('Your name', 'Alex Morgan');
  setOnline(false);

  await pressButton('Save name');

  expect(await screen.findByText(/Can't reach Squadwell/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex Morgan');
});

test('a new coach gives their name with their first team', async () => {
  server.on('PUT /me', buildUser());
  server.on('POST /teams', buildTeam());
  await renderApp({ membership: null, user: buildUser({ displayName: 'alex' }) });
  await pressButton('New team');

  await fillField('Team name', 'U18');
  await fillField('Your name', 'Alex Kim');
  await pressButton('Create team');

  await waitFor(() => expect(server.getRequests('POST /teams')).toHaveLength(1));
  expect(server.getRequestBodies('PUT /me')).toEqual([{ displayName: 'Alex Kim' }]);
});

test('a failed download is explained and shares nothing', async () => {
  const shareFile = jest.fn();
  server.on('GET /me/export', createErrorResponse(503, 'unavailable'));
  await renderApp({ services: { fileSharing: { shareFile, deleteSharedFiles: jest.fn() } } });
  await openTab('Settings');

  await pressButton(/Download my data/);

  expect(await screen.findByText(/Squadwell is unavailable/)).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
});

test('signing out on all devices also signs this one out', async () => {
  server.on('POST /auth/signout/all', null);
  await renderApp();
  await openTab('Settings');

  await pressButton('Sign out on all devices');
  await pressButton('Sign out everywhere');

  expect(await screen.findByText('I coach')).toBeOnTheScreen();
});

test('signing out on all devices fails visibly while offline', async () => {
  await renderApp();
  await openTab('Settings');
  setOnline(false);

  await pressButton('Sign out on all devices');
  await pressButton('Sign out everywhere');

  expect(await screen.findByText(/Can't reach Squadwell/)).toBeOnTheScreen();
  expect(screen.queryByText('I coach')).toBeNull();
});

test('an owner cannot delete their account', async () => {
  await renderApp();

  navigateTo('DeleteAccount');

  expect(await screen.findByText('You still own a team')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('a refused deletion keeps the user signed in', async () => {
  server.on('DELETE /me', createErrorResponse(409, 'userOwnsTeam'));
  await renderApp({ membership: buildMembership('staff') });

  await confirmDeletion();

  expect(await screen.findByText('Transfer or delete each team you own first.')).toBeOnTheScreen();
});

test('deletion erases unsent entries from the phone', async () => {
  const listOutboxKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('outbox/'));
  server.on('DELETE /me', null);
  await renderPlayerHome();
  navigateTo('WellnessForm', { playerId: PLAYER_ID });
  await submitWellness();
  expect(await listOutboxKeys()).toHaveLength(1);

  await confirmDeletion();

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(await listOutboxKeys()).toEqual([]);
});
