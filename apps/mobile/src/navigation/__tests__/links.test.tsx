import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { buildMembership, buildUser } from '../../../testSupport/fixtures';
import { advanceTime, fillField, pressButton, signOut } from '../../../testSupport/interactions';
import { renderApp, renderSignedOutApp } from '../../../testSupport/renderApp';
import { navigationRef } from '../AppNavigation';

const ALERTS_URL = 'squadwell://alerts';
const INVITE_URL = 'squadwell://join/K7PM2XQD';

beforeEach(() => {
  // In development, React Navigation logs each link whose route does not exist yet.
  jest.spyOn(console, 'error').mockImplementation();
  server.on('POST /auth/code/request', null);
  server.on('POST /auth/code/verify', { token: 'token-1', user: buildUser() });
});

function serveRole(role: 'owner' | 'player') {
  server.on('GET /me', { user: buildUser(), memberships: [buildMembership(role)] });
}

async function openLink(url: string) {
  const [, listener] = jest.mocked(Linking).addEventListener.mock.lastCall ?? [];
  act(() => listener?.({ url }));
  await advanceTime(0);
}

async function signIn() {
  await pressButton('Sign in');
  await fillField('Email address', 'alex@example.com');
  await pressButton('Email me a code');
  await fillField('6-digit code', '123456');
  await screen.findByRole('tab', { name: 'Settings' });
  await advanceTime(0);
}

function getRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

test('the link that launches the app opens its screen', async () => {
  jest.mocked(Linking).getInitialURL.mockResolvedValueOnce('squadwell://history');

  await renderApp({ membership: buildMembership('player') });

  expect(await screen.findByRole('tab', { name: 'History', selected: true })).toBeOnTheScreen();
});

test('a link opens once the memberships load, after their first request failed', async () => {
  server.on('GET /me', createErrorResponse(503, 'unavailable'));
  await renderSignedOutApp();
  await openLink('squadwell://history');
  await signIn();

  serveRole('player');
  await advanceTime(5_000);

  expect(getRouteName()).toBe('History');
});

test('a link to a staff screen opens once a team is chosen', async () => {
  serveRole('owner');
  await renderSignedOutApp();
  await signIn();
  await openLink(ALERTS_URL);

  await pressButton(/U18/);

  expect(getRouteName()).toBe('AlertHistory');
});

test('a link that has opened does not open again when a team is chosen', async () => {
  serveRole('owner');
  await renderSignedOutApp();
  await signIn();
  await openLink('squadwell://inbox');
  act(() => navigationRef.goBack());

  await pressButton(/U18/);

  expect(getRouteName()).toBe('Dashboard');
});

test('sign-out discards a pending link', async () => {
  await renderApp({ membership: null });
  await openLink('squadwell://history');

  await signOut();
  serveRole('player');

  await signIn();

  expect(getRouteName()).toBe('Today');
});

test('an invite link that was closed does not open after a sign-in', async () => {
  serveRole('player');
  await renderSignedOutApp();
  await openLink(INVITE_URL);
  await pressButton('Close');

  await signIn();

  expect(getRouteName()).toBe('Today');
});
