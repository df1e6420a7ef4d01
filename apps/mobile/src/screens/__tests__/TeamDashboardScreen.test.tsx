import { screen } from '@testing-library/react-native';

import { server } from '../../../testSupport/fakeServer';
import { buildMembership, TODAY } from '../../../testSupport/fixtures';
import { pressButton, setOnline, submitWellness } from '../../../testSupport/interactions';
import { renderApp } from '../../../testSupport/renderApp';
import { buildAlert, buildDashboard, MAYA } from '../../../testSupport/staffFixtures';

const DASHBOARD_ROUTE = 'GET /teams/{id}/dashboard';

test('an empty team shows 0 players and leads to adding one', async () => {
  const wellnessCompletion = { completed: 0, expected: 0, percent: null };
  server.on(
    DASHBOARD_ROUTE,
    buildDashboard({ playerCount: 0, joinedPlayerCount: 0, wellnessCompletion }),
  );
  await renderApp();
  await screen.findByText('0 players');

  await pressButton('Add players');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test("it shows today's average and completion", async () => {
  server.on(DASHBOARD_ROUTE, buildDashboard());

  await renderApp();

  expect(await screen.findByLabelText('team avg: 72 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('12/18 · 66%')).toBeOnTheScreen();
});

test('a player with two alerts is listed once, with both kinds and the reason', async () => {
  const alerts = [buildAlert(), buildAlert({ id: 'alert-2', kind: 'earlyWarning' })];
  server.on(
    DASHBOARD_ROUTE,
    buildDashboard({ attention: [{ player: MAYA, alerts, latestNote: null }] }),
  );

  await renderApp();

  expect(await screen.findByRole('button', { name: /Maya Okafor/ })).toHaveTextContent(
    /Score 55 · tired, some pain.*Low wellness.*Early warning/,
  );
});

test('an unread comment is listed although its score is normal', async () => {
  const unreadComments = [{ player: MAYA, date: TODAY, score: 90, comment: 'Exam today' }];
  server.on(DASHBOARD_ROUTE, buildDashboard({ unreadComments }));

  await renderApp();

  expect(await screen.findByText('“Exam today”')).toBeOnTheScreen();
});

test('a form entered offline for a missing player is marked as pending', async () => {
  server.on(DASHBOARD_ROUTE, buildDashboard({ missingPlayers: [MAYA] }));
  await renderApp();
  await pressButton('Enter for them');
  setOnline(false);

  await pressButton(/^Maya Okafor$/);
  await submitWellness();

  expect(
    await screen.findByRole('button', { name: 'Maya Okafor, pending sync' }),
  ).toBeOnTheScreen();
});

test('missing RPE forms lead to the past sessions', async () => {
  const rpeCompletion = { completed: 15, expected: 18, percent: 83 };
  server.on(DASHBOARD_ROUTE, buildDashboard({ rpeCompletion }));
  await renderApp();
  await screen.findByText('3 RPE forms are missing');

  await pressButton('Sessions');

  expect(await screen.findByRole('radio', { name: 'Past' })).toBeChecked();
});

test('a read-only team does not offer entering forms', async () => {
  server.on(DASHBOARD_ROUTE, buildDashboard({ missingPlayers: [MAYA] }));

  await renderApp({ membership: buildMembership('owner', { readOnlyReason: 'archived' }) });

  await screen.findByText('Not checked in · 1');
  expect(screen.queryByRole('button', { name: 'Enter for them' })).toBeNull();
});
