import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { buildMembership, buildTeam, buildUser, TODAY } from '../../../testSupport/fixtures';
import { advanceTime, fillField, pressButton } from '../../../testSupport/interactions';
import { navigateTo, renderApp, restartApp } from '../../../testSupport/renderApp';

function serveTeamCard(date: string) {
  const wellnessCompletion = { completed: 12, expected: 18, percent: 66 };
  server.on('GET /teams', {
    items: [
      {
        team: buildTeam(),
        role: 'owner',
        date,
        playerCount: 18,
        wellnessCompletion,
        attentionCount: 3,
      },
    ],
    nextCursor: null,
  });
}

async function submitNewTeam(name: string) {
  await renderApp({ membership: null });
  await pressButton('New team');
  await fillField('Team name', name);
  await pressButton('Create team');
}

test("a card shows the player count and today's completion", async () => {
  serveTeamCard(TODAY);
  await renderApp();

  navigateTo('TeamList');

  expect(await screen.findByText('18 players · Owner')).toBeOnTheScreen();
  expect(screen.getByText('12/18 · 66%', { includeHiddenElements: true })).toBeOnTheScreen();
});

test("yesterday's completion is not shown as today's", async () => {
  serveTeamCard('2027-03-10');
  await renderApp();

  navigateTo('TeamList');

  await screen.findByText('18 players · Owner');
  expect(screen.queryByText(/12\/18/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('a 422 shows on the field that it names, and keeps the text', async () => {
  server.on(
    'POST /teams',
    createErrorResponse(422, 'invalidInput', { details: { field: 'name' } }),
  );

  await submitNewTeam('U18');

  expect(await screen.findByText(/Squadwell can't accept this/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('U18');
});

test('a second attempt to create a team repeats its id', async () => {
  await submitNewTeam('U18');
  await screen.findByText(/Can't reach Squadwell/);

  await pressButton('Create team');

  await waitFor(() => expect(server.getRequests('POST /teams')).toHaveLength(2));
  const [firstBody, secondBody] = server.getRequestBodies('POST /teams');
  expect(secondBody).toEqual(firstBody);
});

test('a used invite code shows "Code not valid"', async () => {
  server.on('POST /invites/preview', createErrorResponse(404, 'codeNotValid'));
  await renderApp({ membership: null });

  navigateTo('JoinTeam', { code: 'K7PM2XQD' });

  expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
});

test('a staff member without a name can give one when joining', async () => {
  const invite = {
    teamName: 'U18',
    role: 'staff',
    playerName: null,
    staffNames: [] as string[],
  } as const;
  server.on('POST /invites/preview', invite);
  server.on('POST /invites/redeem', buildMembership('staff'));
  server.on('PUT /me', buildUser({ displayName: 'Priya Nair' }));
  const services = await renderApp({ membership: null });
  server.on('GET /me', { user: buildUser({ displayName: 'alex' }), memberships: [] });
  restartApp(services);
  await advanceTime(2_000);
  navigateTo('JoinTeam', { code: 'K7PM2XQD' });

  await fillField('Your name', 'Priya Nair');
  await pressButton('Join team');

  await waitFor(() => expect(server.getRequests('POST /invites/redeem')).toHaveLength(1));
  expect(server.getRequestBodies('PUT /me')).toEqual([{ displayName: 'Priya Nair' }]);
});

test('a removed member is taken out of the team and its open screens', async () => {
  await renderApp({ membership: buildMembership('staff') });
  server.on('GET /me', { user: buildUser(), memberships: [] });
  server.on('GET /players/{id}/home', createErrorResponse(403, 'membershipRemoved'));

  navigateTo('WellnessForm', { playerId: 'player-1', playerName: 'Bea' });

  expect(await screen.findByText('Create your first team')).toBeOnTheScreen();
});
