import { screen } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { buildMembership, buildUser } from '../../../testSupport/fixtures';
import { fillField, pressButton } from '../../../testSupport/interactions';
import { buildInvite } from '../../../testSupport/inviteFixtures';
import { navigateTo, renderApp } from '../../../testSupport/renderApp';
import type { Schemas } from '../../api/types';

const MEMBERS: Schemas['StaffMember'][] = [
  {
    membershipId: buildMembership('owner').id,
    role: 'owner',
    displayName: 'Alex Kim',
    email: 'alex@example.com',
  },
  { membershipId: 'physio', role: 'staff', displayName: 'Priya Nair', email: 'priya@example.com' },
];
const INVITE = buildInvite({ email: 'sam@example.com', emailStatus: 'sent' });

async function openStaff(role: Schemas['Role'] = 'owner') {
  server.on('GET /teams/{id}/staff', { members: MEMBERS, invites: [INVITE] });
  await renderApp({ membership: buildMembership(role) });
  navigateTo('Staff');
}

async function submitInvite(email: string) {
  await pressButton('Invite staff');
  await fillField('Their email address', email);
  await pressButton('Send invite');
}

test('a sent invite shows its code and its email status', async () => {
  server.on('POST /teams/{id}/staff-invites', INVITE);
  await openStaff();

  await submitInvite(' Sam@example.com ');

  expect(await screen.findByText('Emailed to sam@example.com')).toBeOnTheScreen();
  expect(screen.getByText('K7MP-X4QA')).toBeOnTheScreen();
});

test('inviting a member is refused on the field', async () => {
  server.on('POST /teams/{id}/staff-invites', createErrorResponse(409, 'alreadyMember'));
  await openStaff();

  await submitInvite('priya@example.com');

  expect(await screen.findByText('This person is already in the team.')).toBeOnTheScreen();
});

test('an invite can be revoked', async () => {
  server.on('DELETE /staff/{id}', null);
  await openStaff();

  await pressButton(/sam@example.com/);
  await pressButton('Revoke invite');
  await pressButton('Revoke');

  expect(server.getRequests('DELETE /staff/{id}')[0]?.url.pathname).toBe('/staff/invite-K7MPX4QA');
});

test('a cancelled removal sends nothing', async () => {
  await openStaff();

  await pressButton(/Priya Nair/);
  await pressButton('Remove from team');
  await pressButton('Cancel');

  expect(server.getRequests('DELETE /staff/{id}')).toEqual([]);
});

test("a refused transfer names the new owner's plan", async () => {
  const details = { limit: 'newOwnerTeams' } as const;
  server.on('POST /teams/{id}/transfer', createErrorResponse(402, 'planLimitReached', { details }));
  await openStaff();

  await pressButton(/Priya Nair/);
  await pressButton(/Make owner/);
  await pressButton('Transfer team');

  expect(await screen.findByText(/Priya Nair's plan has no room/)).toBeOnTheScreen();
});

test('staff get no controls over other staff', async () => {
  await openStaff('staff');

  await screen.findByText('Priya Nair');
  expect(screen.queryByRole('button', { name: /Priya Nair|Invite staff/ })).toBeNull();
});

test.each([
  ['a removed membership', createErrorResponse(403, 'membershipRemoved')],
  ['a deleted team', createErrorResponse(404, 'notFound')],
])('%s closes the team and tells the user', async (_cause, response) => {
  await renderApp({ membership: buildMembership('staff') });
  server.on('GET /me', { user: buildUser(), memberships: [] });
  server.on('GET /teams/{id}/staff', response);

  navigateTo('Staff');

  expect(await screen.findByText('U18 is no longer one of your teams')).toBeOnTheScreen();
  expect(await screen.findByText('Create your first team')).toBeOnTheScreen();
});
