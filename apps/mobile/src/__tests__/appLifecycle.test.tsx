import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { createErrorResponse, server } from '../../testSupport/fakeServer';
import { buildUser } from '../../testSupport/fixtures';
import { advanceTime, fillField, pressButton, setOnline } from '../../testSupport/interactions';
import { navigateTo, renderApp, restartApp } from '../../testSupport/renderApp';
import { createOutboxStorage } from '../sync/outboxStorage';

afterEach(() => jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null));

test('the link that launched the app does not reopen after a sign-out', async () => {
  const services = await renderApp();
  server.on('POST /invites/preview', createErrorResponse(404, 'codeNotValid'));
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`${services.apiUrl}/join/K7MPX4QA`);
  restartApp(services);
  await screen.findByText('Enter your invite code');
  server.on('POST /auth/signout/all', null);
  navigateTo('Tabs', { screen: 'Settings' }, { pop: true });

  await pressButton('Sign out on all devices');
  await pressButton('Sign out everywhere');

  expect(await screen.findByText('I coach')).toBeOnTheScreen();
});

test('losing a team deletes the exported files', async () => {
  const { fileSharing } = await renderApp();
  server.on('GET /me', { user: buildUser(), memberships: [] });

  await advanceTime(60_000);
  setOnline(false);
  setOnline(true);

  await waitFor(() => expect(fileSharing.deleteSharedFiles).toHaveBeenCalled());
});

test('returning to the foreground reads the connectivity again', async () => {
  await renderApp();
  const listeners = jest
    .mocked(AppState)
    .addEventListener.mock.calls.filter(([event]) => event === 'change');

  act(() => listeners.forEach(([, listener]) => listener('active')));

  expect(NetInfo.refresh).toHaveBeenCalled();
});

test('a sheet is hidden while another screen is on top of its own', async () => {
  await renderApp();
  navigateTo('NewTeam');
  await pressButton(/^Time zone/);

  navigateTo('Privacy');

  expect(screen.queryByPlaceholderText('Search', { includeHiddenElements: true })).toBeNull();
});

test('a double tap on the save button queues one write', async () => {
  await renderApp();
  navigateTo('NewSession', {});
  await fillField('Title', 'Pressing');
  const button = screen.getByRole('button', { name: 'Save session' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(0);

  expect(await createOutboxStorage(buildUser().id).load()).toHaveLength(1);
});

test('a dialog hides the screen behind it from screen readers', async () => {
  await renderApp();
  navigateTo('Tabs', { screen: 'Settings' });

  await pressButton('Sign out');

  expect(screen.queryByRole('tab', { name: 'Settings' })).toBeNull();
});
