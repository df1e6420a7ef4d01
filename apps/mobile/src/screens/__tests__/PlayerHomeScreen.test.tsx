import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import {
  buildMembership,
  buildPlayerHome,
  buildWellnessEntry,
  buildWellnessTrend,
} from '../../../testSupport/fixtures';
import { advanceTime, setOnline } from '../../../testSupport/interactions';
import { renderApp, restartApp } from '../../../testSupport/renderApp';

const membership = buildMembership('player');
const submittedHome = buildPlayerHome({
  wellness: buildWellnessTrend({
    baseline: { score: 78.6, sleep: 4, pain: 4, fatigue: 4, stress: 4, mood: 4 },
    entries: [buildWellnessEntry({ date: '2027-03-09' }), buildWellnessEntry({ score: 90 })],
  }),
});

beforeEach(() => server.on('GET /players/{id}/home', submittedHome));

test("today's score is compared with the player's usual", async () => {
  await renderApp({ membership });

  expect(await screen.findByText(/11 above your usual/)).toBeOnTheScreen();
});

test('the week counts the days that have an entry', async () => {
  await renderApp({ membership });

  expect(await screen.findByText('2 of 7 days')).toBeOnTheScreen();
});

test("the card moves to the new day at the team's midnight while offline", async () => {
  jest.setSystemTime(new Date('2027-03-11T22:59:00Z'));
  await renderApp({ membership: buildMembership('player', { timeZone: 'Europe/Oslo' }) });
  await screen.findByText('Submitted');
  setOnline(false);

  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: 'Submit wellness' })).toBeEnabled();
});

test('a cold start without a server opens from the cache', async () => {
  const services = await renderApp({ membership });
  await screen.findByText('Submitted');
  await advanceTime(2_000);
  server.isReachable = false;

  restartApp(services);

  expect(await screen.findByText('Morning, Bea')).toBeOnTheScreen();
});

test('the cache survives a failed refetch and a second restart', async () => {
  const services = await renderApp({ membership });
  await screen.findByText('Submitted');
  await advanceTime(60_000);
  server.isReachable = false;
  restartApp(services);
  await screen.findByText('Submitted');
  await advanceTime(10_000);

  restartApp(services);

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

test('the form stays available when the home request fails', async () => {
  server.on('GET /players/{id}/home', createErrorResponse(500, 'internal'));
  await renderApp({ membership });

  expect(await screen.findByRole('button', { name: 'Submit wellness' })).toBeEnabled();
});

test('a read-only team says so and offers no form', async () => {
  server.on('GET /players/{id}/home', buildPlayerHome());
  await renderApp({ membership: buildMembership('player', { readOnlyReason: 'planLimit' }) });

  expect(await screen.findByRole('button', { name: 'Submit wellness' })).toBeDisabled();
  expect(screen.getByText('Read-only team')).toBeOnTheScreen();
});

test('a restart refetches a query that was cached seconds ago', async () => {
  const services = await renderApp({ membership });
  await screen.findByText('Submitted');
  await advanceTime(2_000);
  server.on('GET /players/{id}/home', buildPlayerHome());

  restartApp(services);

  expect(await screen.findByRole('button', { name: 'Submit wellness' })).toBeOnTheScreen();
});

test('an open screen refetches at midnight', async () => {
  jest.setSystemTime(new Date('2027-03-11T23:59:00Z'));
  await renderApp({ membership });
  await screen.findByText('Submitted');

  await advanceTime(60_000);

  await waitFor(() => expect(server.getRequests('GET /players/{id}/home')).toHaveLength(2));
});
