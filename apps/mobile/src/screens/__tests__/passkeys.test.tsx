import { screen, waitFor } from '@testing-library/react-native';

import { fakePasskeys } from '../../../testSupport/accountFakes';
import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { createFakeServices } from '../../../testSupport/fakeServices';
import { buildUser, NOW } from '../../../testSupport/fixtures';
import { fillField, pressButton } from '../../../testSupport/interactions';
import { navigateTo, renderApp, renderSignedOutApp } from '../../../testSupport/renderApp';
import { passkeyOfferStore } from '../../features/passkeys/passkeyOfferStore';

const OFFER_TITLE = 'Skip the code next time';
const challenge = { challengeId: 'challenge-1', options: {} };
const passkey = { id: 'passkey-1', name: 'iPhone', createdAt: NOW, lastUsedAt: null };

beforeEach(() => {
  void passkeyOfferStore.setState({}, true);
  const signInResponse = { token: 'token-1', user: buildUser() };
  server.on('GET /me', { user: buildUser(), memberships: [] });
  server.on('GET /me/passkeys', { items: [], nextCursor: null });
  server.on('POST /auth/code/request', null);
  server.on('POST /auth/code/verify', signInResponse);
  server.on('POST /auth/passkey/assert/challenge', challenge);
  server.on('POST /auth/passkey/assert', signInResponse);
  server.on('POST /auth/passkey/register/challenge', challenge);
  server.on('POST /auth/passkey/register', passkey);
});

async function openSignIn(overrides = {}) {
  await renderSignedOutApp({
    ...createFakeServices(),
    passkeys: { ...fakePasskeys, ...overrides },
  });
  await pressButton('Sign in');
}

async function enterCode() {
  await fillField('Email address', 'alex@example.com');
  await pressButton('Email me a code');
  await fillField('6-digit code', '123456');
  await screen.findByText('Create your first team');
}

test('a passkey signs the user in without an email address', async () => {
  await openSignIn();

  await pressButton('Use a passkey');

  expect(await screen.findByText('Create your first team')).toBeOnTheScreen();
  expect(server.getRequestBodies('POST /auth/passkey/assert')).toEqual([
    { challengeId: 'challenge-1', credential: { id: 'signed-credential' } },
  ]);
});

test('a cancelled passkey prompt shows no error', async () => {
  await openSignIn({ createAssertion: () => Promise.resolve(null) });

  await pressButton('Use a passkey');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(server.getRequests('POST /auth/passkey/assert')).toEqual([]);
});

test('a refused passkey points to the email code', async () => {
  server.on('POST /auth/passkey/assert', createErrorResponse(401, 'passkeyNotValid'));
  await openSignIn();

  await pressButton('Use a passkey');

  expect(
    await screen.findByText("That passkey didn't work. Sign in with an email code instead."),
  ).toBeOnTheScreen();
});

test('a phone without passkey support gets no passkey button', async () => {
  await openSignIn({ isSupported: () => false });

  await screen.findByLabelText('Email address');
  expect(screen.queryByText('Use a passkey')).toBeNull();
});

test('accepting the offer after a sign-in by code registers a passkey', async () => {
  await openSignIn();
  await enterCode();

  await pressButton('Add a passkey');

  expect(await screen.findByText('Passkey added')).toBeOnTheScreen();
  expect(server.getRequestBodies('POST /auth/passkey/register')).toMatchObject([
    { challengeId: 'challenge-1', credential: { id: 'new-credential' } },
  ]);
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('a declined offer is not repeated at the next sign-in', async () => {
  await openSignIn();
  await enterCode();
  await pressButton('Not now');
  screen.unmount();

  await openSignIn();
  await enterCode();

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('a failure of the authenticator is explained', async () => {
  const createCredential = () => Promise.reject(new Error('NotConfigured'));
  await renderApp({ services: { passkeys: { ...fakePasskeys, createCredential } } });
  navigateTo('Passkeys');

  await pressButton('Add a passkey');

  expect(await screen.findByText(/This phone couldn't add a passkey/)).toBeOnTheScreen();
});

test('a passkey is removed after a confirmation', async () => {
  server.on('GET /me/passkeys', { items: [passkey], nextCursor: null });
  server.on('DELETE /me/passkeys/{id}', null);
  await renderApp();
  navigateTo('Passkeys');

  await pressButton('Remove iPhone');
  await pressButton('Remove passkey');

  await waitFor(() =>
    expect(server.getRequests('DELETE /me/passkeys/{id}')[0]?.url.pathname).toBe(
      '/me/passkeys/passkey-1',
    ),
  );
});
