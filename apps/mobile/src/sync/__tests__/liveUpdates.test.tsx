import { screen } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { FakeWebSocket } from '../../../testSupport/FakeWebSocket';
import { buildUser, TEAM_ID } from '../../../testSupport/fixtures';
import { advanceTime, setOnline } from '../../../testSupport/interactions';
import { renderApp } from '../../../testSupport/renderApp';
import { buildDashboard } from '../../../testSupport/staffFixtures';

const DASHBOARD_ROUTE = 'GET /teams/{id}/dashboard';
const WELLNESS_EVENT = { type: 'teamChanged', teamId: TEAM_ID, topic: 'wellness' } as const;

/** Returns a function that counts the dashboard requests after the first render. */
async function renderDashboard() {
  server.on(DASHBOARD_ROUTE, buildDashboard());
  await renderApp();
  await advanceTime(0);
  const initialCount = server.getRequests(DASHBOARD_ROUTE).length;
  return () => server.getRequests(DASHBOARD_ROUTE).length - initialCount;
}

test('the token is in the first message and not in the URL', async () => {
  await renderDashboard();
  const socket = FakeWebSocket.getLatest();

  socket.onopen?.();

  expect(socket.url).toBe('wss://api.squadwell.test/live');
  expect(socket.sentMessages).toEqual(['{"token":"token-1"}']);
});

test('a burst of 100 events in 2 seconds causes 3 refetches', async () => {
  const countRefetches = await renderDashboard();

  for (let index = 0; index < 100; index++) {
    FakeWebSocket.getLatest().receiveMessage(WELLNESS_EVENT);
    await advanceTime(19);
  }
  await advanceTime(5_000);

  expect(countRefetches()).toBe(3);
});

test('an event during a slow refetch causes another after it', async () => {
  const countRefetches = await renderDashboard();
  server.on(
    DASHBOARD_ROUTE,
    () => new Promise((resolve) => setTimeout(() => resolve(buildDashboard()), 5_000)),
  );
  FakeWebSocket.getLatest().receiveMessage(WELLNESS_EVENT);
  await advanceTime(2_000);

  FakeWebSocket.getLatest().receiveMessage(WELLNESS_EVENT);

  await advanceTime(2_999);
  expect(countRefetches()).toBe(1);
  await advanceTime(2_000);
  expect(countRefetches()).toBe(2);
});

test("another team's event does not refetch the dashboard", async () => {
  const countRefetches = await renderDashboard();

  FakeWebSocket.getLatest().receiveMessage({ ...WELLNESS_EVENT, teamId: 'team-2' });
  await advanceTime(2_000);

  expect(countRefetches()).toBe(0);
});

test('a reconnect refetches what was missed', async () => {
  const countRefetches = await renderDashboard();
  FakeWebSocket.getLatest().close();
  await advanceTime(1_000);

  FakeWebSocket.getLatest().receiveMessage({ type: 'ready' });
  await advanceTime(0);

  expect(countRefetches()).toBe(1);
});

test('the reconnect delay doubles up to 30 seconds', async () => {
  await renderDashboard();
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(1);

  const delaysInSeconds = [];
  for (let attempt = 0; attempt < 7; attempt++) {
    const socket = FakeWebSocket.getLatest();
    const closeTime = Date.now();
    socket.close();
    while (FakeWebSocket.getLatest() === socket) {
      await advanceTime(1_000);
    }
    delaysInSeconds.push((Date.now() - closeTime) / 1_000);
  }
  randomSpy.mockRestore();

  expect(delaysInSeconds).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('a socket is closed 60 seconds after its last heartbeat', async () => {
  await renderDashboard();
  const socket = FakeWebSocket.getLatest();
  socket.receiveMessage({ type: 'heartbeat' });

  await advanceTime(59_999);
  expect(socket.isClosed).toBe(false);
  await advanceTime(1);
  expect(socket.isClosed).toBe(true);
});

test('no socket opens while offline, and one opens on reconnect', async () => {
  await renderDashboard();
  const initialCount = FakeWebSocket.instances.length;

  setOnline(false);
  await advanceTime(120_000);
  setOnline(true);

  expect(FakeWebSocket.instances.length - initialCount).toBe(1);
});

test('a removed member leaves the team at once', async () => {
  await renderDashboard();
  server.on('GET /me', { user: buildUser(), memberships: [] });

  FakeWebSocket.getLatest().receiveMessage({ type: 'membershipsChanged' });

  expect(await screen.findByText('Create your first team')).toBeOnTheScreen();
});

test('a revoked token signs the user out and closes the socket', async () => {
  await renderDashboard();
  server.on('GET /me', createErrorResponse(401, 'unauthenticated'));

  FakeWebSocket.getLatest().receiveMessage({ type: 'unauthenticated' });

  expect(await screen.findByText('I coach')).toBeOnTheScreen();
  expect(FakeWebSocket.getLatest().isClosed).toBe(true);
});
