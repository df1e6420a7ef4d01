import { render, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { server } from '../../../testSupport/fakeServer';
import { createFakeServices } from '../../../testSupport/fakeServices';
import { pressButton } from '../../../testSupport/interactions';
import { buildInvite } from '../../../testSupport/inviteFixtures';
import { navigateTo, renderApp } from '../../../testSupport/renderApp';
import { buildPlayer, buildPlayerProfile } from '../../../testSupport/staffFixtures';
import type { Schemas } from '../../api/types';
import { App } from '../../App';

const EMAIL_ROUTE = 'POST /invites/{id}/email';
const EXPIRED_INVITE = buildInvite({ inviteCode: 'EXPRD234', expiresAt: '2027-03-11T08:30:00Z' });

async function openInvites(invitesByName: Record<string, Schemas['Invite'] | null>) {
  const pending = Object.entries(invitesByName).map(([name, invite]) => ({
    player: { id: name, name, photoUrl: null },
    invite,
  }));
  server.on('GET /teams/{id}/invites', { playerCount: 18, pending });
  await renderApp();
  navigateTo('InvitePlayers');
}

test('sharing all invites leaves out expired codes', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openInvites({ Amir: buildInvite(), Bea: EXPIRED_INVITE });

  await pressButton('Share all invites');

  expect(share).toHaveBeenCalledWith({
    message:
      'Join U18 on Squadwell. Open the link under your own name, or enter your code in the app.\n\n' +
      'Amir: K7MP-X4QA\nhttps://squadwell.example.com/join/K7MPX4QA',
  });
});

test('expired and missing codes can be renewed together', async () => {
  await openInvites({ Amir: null, Bea: EXPIRED_INVITE });

  await screen.findByText('2 codes have expired.');
  await pressButton('Renew');

  expect(server.getRequests('POST /teams/{id}/invites/renew')).toHaveLength(1);
});

test('emailing all invites skips those already sent or without an address', async () => {
  server.on(EMAIL_ROUTE, buildInvite({ emailStatus: 'sent' }));
  await openInvites({
    Amir: buildInvite({ id: 'sent', email: 'amir@example.com', emailStatus: 'sent' }),
    Bea: buildInvite({ id: 'unsent', email: 'bea@example.com' }),
    Gia: buildInvite({ id: 'no-address' }),
  });

  await pressButton('Email 1 invite');

  expect(server.getRequests(EMAIL_ROUTE).map(({ url }) => url.pathname)).toEqual([
    '/invites/unsent/email',
  ]);
});

test('emailing all invites stops at the first mail failure', async () => {
  server.on(EMAIL_ROUTE, buildInvite({ emailStatus: 'failed' }));
  await openInvites({
    Amir: buildInvite({ email: 'amir@example.com' }),
    Bea: buildInvite({ email: 'bea@example.com' }),
  });

  await pressButton('Email 2 invites');

  expect(await screen.findByText('0 of 2 emails sent')).toBeOnTheScreen();
  expect(server.getRequests(EMAIL_ROUTE)).toHaveLength(1);
});

test('a failed email is reported beside the code, which still works', async () => {
  const invite = buildInvite({ email: 'maya@example.com', emailStatus: 'failed' });
  const player = buildPlayer({ hasAccount: false, invite });
  server.on('GET /players/{id}/profile', buildPlayerProfile({ player }));
  await renderApp();

  navigateTo('PlayerInvite', { playerId: player.id });

  expect(await screen.findByText(/We couldn't email maya@example.com/)).toBeOnTheScreen();
  expect(screen.getByText('K7MP-X4QA')).toBeOnTheScreen();
});

test('an invite link starts the signed-out app on its code', async () => {
  const services = createFakeServices();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`${services.apiUrl}/join/K7MPX4QA`);

  render(<App services={services} />);

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7MPX4QA');
});
