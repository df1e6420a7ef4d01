import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { buildMembership } from '../../../testSupport/fixtures';
import { advanceTime, openTab, pressButton } from '../../../testSupport/interactions';
import { renderApp } from '../../../testSupport/renderApp';
import { buildSession } from '../../../testSupport/sessionFixtures';
import { sessionViewStore } from '../../features/sessions/sessionViewStore';

const LIST_ROUTE = 'GET /teams/{id}/sessions';
const endedSession = buildSession({ completion: { completed: 15, expected: 18, percent: 83 } });
const match = buildSession({ id: 'match', title: 'Away match', startsAt: '2027-03-13T11:00:00Z' });

beforeEach(() => {
  void sessionViewStore.setState({ view: 'list' });
  server.on(LIST_ROUTE, ({ url }) => ({
    items: url.searchParams.get('period') === 'past' ? [endedSession] : [match],
    nextCursor: null,
  }));
  server.on('GET /teams/{id}/calendar', { items: [endedSession, match], nextCursor: null });
});

async function openSessions(membership = buildMembership('owner')) {
  await renderApp({ membership });
  await openTab('Sessions');
}

test('the list starts with the upcoming sessions', async () => {
  await openSessions();

  expect(await screen.findByText('Away match')).toBeOnTheScreen();
  expect(screen.queryByText('Pressing')).toBeNull();
});

test('a past session shows its RPE completion', async () => {
  await openSessions();

  fireEvent.press(await screen.findByRole('radio', { name: 'Past' }));

  expect(await screen.findByText('RPE 15/18')).toBeOnTheScreen();
});

test("a time names the team's zone when the device's differs", async () => {
  await openSessions(buildMembership('owner', { timeZone: 'Asia/Tokyo' }));

  expect(await screen.findByText('20:00 Tokyo time · 90 min · Whole team')).toBeOnTheScreen();
});

test('an empty list offers to add a session', async () => {
  server.on(LIST_ROUTE, { items: [], nextCursor: null });

  await openSessions();

  expect(await screen.findByText('No sessions scheduled')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a session' })).toBeOnTheScreen();
});

test('a failed list offers a retry', async () => {
  server.on(LIST_ROUTE, createErrorResponse(500, 'internal'));

  await openSessions();
  await advanceTime(5000);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a player has no button to add a session', async () => {
  await openSessions(buildMembership('player'));

  await screen.findByText('Away match');

  expect(screen.queryByRole('button', { name: 'New session' })).toBeNull();
});

test('a read-only team cannot add a session', async () => {
  await openSessions(buildMembership('owner', { readOnlyReason: 'archived' }));

  expect(await screen.findByRole('button', { name: 'New session' })).toBeDisabled();
});

test('the calendar lists only the chosen day', async () => {
  await openSessions();
  await pressButton('Show calendar');

  fireEvent.press(await screen.findByRole('radio', { name: 'Saturday, March 13, 1 session' }));

  expect(screen.getByText('Away match')).toBeOnTheScreen();
  expect(screen.queryByText('Pressing')).toBeNull();
});
