import { screen } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { fillField, pressButton, setOnline } from '../../../testSupport/interactions';
import { buildInvite } from '../../../testSupport/inviteFixtures';
import { navigateTo, renderApp } from '../../../testSupport/renderApp';
import { buildPlayer, buildPlayerProfile, STARTERS_TAG } from '../../../testSupport/staffFixtures';

const ADD_ROUTE = 'POST /teams/{id}/players';
const SUBMIT_LABEL = 'Add and get invite code';

const player = buildPlayer({
  hasAccount: false,
  inviteCode: 'K7MPX4QA',
  invite: buildInvite(),
});

beforeEach(async () => {
  server.on('GET /teams/{id}/tags', { items: [STARTERS_TAG], nextCursor: null });
  server.on(ADD_ROUTE, player);
  server.on('GET /players/{id}/profile', buildPlayerProfile({ player }));
  await renderApp();
  navigateTo('AddPlayer');
  await fillField('Name', ' Maya Okafor ');
});

test('adding a player shows their invite code', async () => {
  await pressButton(SUBMIT_LABEL);

  expect(await screen.findByText('K7MP-X4QA')).toBeOnTheScreen();
});

test('text is trimmed and empty optional fields are sent as null', async () => {
  await pressButton(SUBMIT_LABEL);

  expect(server.getRequestBodies(ADD_ROUTE)).toMatchObject([
    { name: 'Maya Okafor', position: null, email: null, tagIds: [] },
  ]);
});

test('a tag created in the form is assigned to the player', async () => {
  server.on('POST /teams/{id}/tags', { id: 'tag-2', label: 'Rehab', color: '#3CC8F0' });

  await pressButton('New tag');
  await fillField('Tag name', 'Rehab');
  await pressButton('Create tag');
  await pressButton(SUBMIT_LABEL);

  expect(server.getRequestBodies(ADD_ROUTE)).toMatchObject([{ tagIds: ['tag-2'] }]);
});

test('a new tag with an existing label selects the existing tag', async () => {
  await screen.findByRole('checkbox', { name: 'Starters' });

  await pressButton('New tag');
  await fillField('Tag name', 'starters');
  await pressButton('Create tag');

  expect(screen.getByRole('checkbox', { name: 'Starters' })).toBeChecked();
});

test('a name of 61 characters is refused on the device', async () => {
  await fillField('Name', 'a'.repeat(61));

  await pressButton(SUBMIT_LABEL);

  expect(await screen.findByText('Use 60 characters or fewer.')).toBeOnTheScreen();
  expect(server.getRequests(ADD_ROUTE)).toEqual([]);
});

test('offline, the form shows the error and keeps its text', async () => {
  setOnline(false);

  await pressButton(SUBMIT_LABEL);

  expect(await screen.findByText(/Can't reach Squadwell/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Maya Okafor ');
});

test('a retry sends the same player id', async () => {
  server.on(ADD_ROUTE, createErrorResponse(503, 'unavailable'));

  await pressButton(SUBMIT_LABEL);
  await pressButton(SUBMIT_LABEL);

  const bodies = server.getRequestBodies(ADD_ROUTE);
  expect(bodies).toEqual([bodies[0], bodies[0]]);
});
