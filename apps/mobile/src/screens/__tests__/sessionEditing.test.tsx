import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { server } from '../../../testSupport/fakeServer';
import { PLAYER_ID } from '../../../testSupport/fixtures';
import {
  announceTeamChange,
  fillField,
  openTab,
  pressButton,
  setOnline,
} from '../../../testSupport/interactions';
import { navigateTo, renderApp } from '../../../testSupport/renderApp';
import { buildSession, serveSessionDetail, SESSION_ID } from '../../../testSupport/sessionFixtures';
import { buildRosterPlayer, STARTERS_TAG } from '../../../testSupport/staffFixtures';

const CREATE_ROUTE = 'POST /teams/{id}/sessions';
const UPDATE_ROUTE = 'PUT /sessions/{id}';
const DELETE_ROUTE = 'DELETE /sessions/{id}';

beforeEach(() => {
  server.on('GET /teams/{id}/sessions', { items: [], nextCursor: null });
  server.on('GET /teams/{id}/roster', {
    date: '2027-03-11',
    tags: [STARTERS_TAG],
    players: [
      buildRosterPlayer({ tagIds: [STARTERS_TAG.id] }),
      buildRosterPlayer({ id: 'player-2', name: 'Kofi Danso' }),
    ],
  });
  server.on(CREATE_ROUTE, buildSession());
  server.on(UPDATE_ROUTE, buildSession());
  server.on(DELETE_ROUTE, null);
  serveSessionDetail(buildSession({ seriesId: 'series-1', startsAt: '2027-03-16T17:00:00Z' }));
});

async function openNewSession() {
  await renderApp();
  await openTab('Sessions');
  await pressButton('New session');
  await fillField('Title', 'Passing');
}

async function chooseSessionOption(label: string) {
  await renderApp();
  navigateTo('SessionDetail', { sessionId: SESSION_ID });
  await pressButton('Session options');
  await pressButton(new RegExp(label));
}

async function saveNewSession() {
  await pressButton('Save session');
  await waitFor(() => expect(server.getRequests(CREATE_ROUTE)).toHaveLength(1));
  return server.getRequestBodies(CREATE_ROUTE)[0];
}

test('a new session needs only a title', async () => {
  await openNewSession();

  expect(await saveNewSession()).toMatchObject({
    title: 'Passing',
    type: 'training',
    startsAt: '2027-03-11T17:00:00.000Z',
    plannedMinutes: 90,
    allPlayers: true,
    reminderMinutes: 60,
    repeat: null,
  });
});

test('a blank title shows an error', async () => {
  await openNewSession();
  await fillField('Title', ' ');

  await pressButton('Save session');

  expect(await screen.findByText('Give the session a title.')).toBeOnTheScreen();
});

test('a tag selects its players', async () => {
  await openNewSession();
  fireEvent.press(screen.getByRole('radio', { name: 'Selected players' }));

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Starters · 1' }));
  await pressButton('Done · 1 chosen');

  expect(await saveNewSession()).toMatchObject({ allPlayers: false, playerIds: [PLAYER_ID] });
});

test('a repeat starts on the first of its weekdays', async () => {
  await openNewSession();
  fireEvent(screen.getByLabelText('Repeat weekly'), 'valueChange', true);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Mon' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Thu' }));

  expect(await saveNewSession()).toMatchObject({
    startsAt: '2027-03-15T17:00:00.000Z',
    repeat: { weekdays: [1], until: '2027-06-03' },
  });
});

test('a session saved offline is listed as pending', async () => {
  await openNewSession();
  setOnline(false);

  await pressButton('Save session');

  expect(await screen.findByRole('button', { name: /Passing/ })).toHaveTextContent(/Pending sync/);
});

test('closing the editor with changes asks first', async () => {
  await openNewSession();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an edit of a series can apply to the following sessions', async () => {
  await chooseSessionOption('Edit session');
  await fillField('Title', 'Passing');

  await pressButton('Save changes');
  await pressButton(/This and the following/);

  await waitFor(() => expect(server.getRequests(UPDATE_ROUTE)).toHaveLength(1));
  expect(server.getRequests(UPDATE_ROUTE)[0]?.url.search).toBe('?scope=thisAndFollowing');
});

test('a duplicate is a week later', async () => {
  await chooseSessionOption('Duplicate session');

  expect(await saveNewSession()).toMatchObject({
    title: 'Pressing',
    startsAt: '2027-03-23T17:00:00.000Z',
  });
});

test('deletion waits for confirmation', async () => {
  await chooseSessionOption('Delete session');
  expect(server.getRequests(DELETE_ROUTE)).toHaveLength(0);

  await pressButton('Delete');

  await waitFor(() => expect(server.getRequests(DELETE_ROUTE)).toHaveLength(1));
});

test("an edit keeps a colleague's change to a field that it did not touch", async () => {
  serveSessionDetail(buildSession());
  await chooseSessionOption('Edit session');
  await fillField('Title', 'Passing');
  serveSessionDetail(buildSession({ startsAt: '2027-03-12T18:00:00Z' }));
  await announceTeamChange();

  await pressButton('Save changes');

  expect(server.getRequestBodies(UPDATE_ROUTE)).toMatchObject([
    { title: 'Passing', startsAt: '2027-03-12T18:00:00.000Z' },
  ]);
});
