import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { buildUser } from '../../../testSupport/fixtures';
import { fillField, pressButton } from '../../../testSupport/interactions';
import { navigateTo, renderPlayerHome, renderSignedOutApp } from '../../../testSupport/renderApp';
import { navigationRef } from '../../navigation/AppNavigation';

beforeEach(() => {
  server.on('POST /auth/code/request', null);
  server.on('POST /auth/code/verify', { token: 'token-1', user: buildUser() });
  server.on('GET /me', { user: buildUser(), memberships: [] });
});

async function requestCode(email = 'alex@example.com') {
  await fillField('Email address', email);
  await pressButton('Email me a code');
}

async function startCoachPath() {
  await renderSignedOutApp();
  await pressButton(/I coach/);
}

test('a new coach signs in and is asked to create a team', async () => {
  await startCoachPath();
  await requestCode(' alex@example.com ');

  await fillField('6-digit code', '123 456');

  expect(await screen.findByText('Create your first team')).toBeOnTheScreen();
  expect(server.getRequestBodies('POST /auth/code/verify')).toEqual([
    { email: 'alex@example.com', code: '123456' },
  ]);
});

test('an invalid email address is refused beside its field', async () => {
  await startCoachPath();

  await requestCode('alex.example.com');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
});

test('an unreachable server blocks sign-in and keeps the address', async () => {
  await startCoachPath();
  server.isReachable = false;

  await requestCode();

  expect(await screen.findByText(/Can't reach Squadwell/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('alex@example.com');
});

test('a wrong code shows "Code not valid"', async () => {
  server.on('POST /auth/code/verify', createErrorResponse(401, 'codeNotValid'));
  await startCoachPath();
  await requestCode();

  await fillField('6-digit code', '000000');

  expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
});

test('an invite entered before sign-in opens after it, and names the staff', async () => {
  server.on('POST /invites/preview', {
    teamName: 'U18',
    role: 'player',
    playerName: 'Bea Ibáñez',
    staffNames: ['Alex Kim', 'Sam Osei'],
  });
  await renderSignedOutApp();
  await pressButton(/I have an invite code/);
  await fillField('Invite code', 'k7pm-2xqd');
  await pressButton('Continue');
  await requestCode();

  await fillField('6-digit code', '123456');

  expect(await screen.findByText(/^Alex Kim, Sam Osei/)).toBeOnTheScreen();
  expect(server.getRequestBodies('POST /invites/preview')).toEqual([{ code: 'K7PM2XQD' }]);
});

test('an abandoned invite is not offered to the next user who signs in', async () => {
  await renderSignedOutApp();
  await pressButton(/I have an invite code/);
  await fillField('Invite code', 'K7PM2XQD');
  await pressButton('Continue');
  act(() => navigationRef.dispatch(StackActions.popToTop()));
  await pressButton(/I coach/);
  await requestCode();

  await fillField('6-digit code', '123456');

  expect(await screen.findByText('Create your first team')).toBeOnTheScreen();
  expect(server.getRequests('POST /invites/preview')).toEqual([]);
});

test('a rejected token returns to Welcome with an explanation', async () => {
  await renderPlayerHome();
  server.on('GET /teams', createErrorResponse(401, 'unauthenticated'));

  navigateTo('TeamList');

  expect(await screen.findByText("You've been signed out")).toBeOnTheScreen();
});
