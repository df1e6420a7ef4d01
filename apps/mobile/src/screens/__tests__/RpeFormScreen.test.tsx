import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { buildPlayerHome, PLAYER_ID } from '../../../testSupport/fixtures';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  setOnline,
  waitForRequestBodies,
} from '../../../testSupport/interactions';
import { navigateTo, renderPlayerHome } from '../../../testSupport/renderApp';
import { buildRpeEntry, buildSession, SESSION_ID } from '../../../testSupport/sessionFixtures';

const WRITE_ROUTE = 'POST /sessions/{id}/rpe';

async function openHome(session = buildSession()) {
  server.on(WRITE_ROUTE, buildRpeEntry());
  await renderPlayerHome(buildPlayerHome({ sessions: [session] }));
  await screen.findByText('Coming up');
}

async function rateVeryHard() {
  await pressButton(/Pressing/);
  fireEvent.press(await screen.findByRole('radio', { name: '7, Very hard' }));
}

test('three taps send the RPE with the planned minutes', async () => {
  await openHome();
  await rateVeryHard();

  await pressButton('Submit · 630 AU');

  expect(await waitForRequestBodies(WRITE_ROUTE)).toEqual([
    { playerId: PLAYER_ID, rpe: 7, minutes: 90 },
  ]);
});

test('the load follows the actual minutes', async () => {
  await openHome();
  await rateVeryHard();

  await fillField('Minutes', '60');

  expect(screen.getByRole('button', { name: 'Submit · 420 AU' })).toBeEnabled();
});

test('the form cannot be submitted without a rating', async () => {
  await openHome();

  await pressButton(/Pressing/);

  expect(await screen.findByRole('button', { name: 'Choose a rating' })).toBeDisabled();
});

test('a player can say that they did not take part', async () => {
  await openHome();
  await pressButton(/Pressing/);

  await pressButton("I didn't take part");

  expect(await waitForRequestBodies(WRITE_ROUTE)).toEqual([{ playerId: PLAYER_ID, absent: true }]);
});

test('the form starts from the stored entry', async () => {
  await openHome(buildSession({ ownEntry: buildRpeEntry({ rpe: 5, minutes: 60 }) }));

  navigateTo('RpeForm', { sessionId: SESSION_ID });

  expect(await screen.findByRole('button', { name: 'Submit · 300 AU' })).toBeOnTheScreen();
});

test('a closed form says so', async () => {
  await openHome(buildSession({ startsAt: '2027-03-08T17:00:00Z' }));

  navigateTo('RpeForm', { sessionId: SESSION_ID });

  expect(await screen.findByText('This form closed 48 hours after the session.')).toBeOnTheScreen();
});

test('a cached session offers its form offline when it ends', async () => {
  await openHome(buildSession({ startsAt: '2027-03-11T07:02:00Z' }));
  setOnline(false);
  expect(screen.queryByText('How hard was it?')).toBeNull();

  await advanceTime(2 * 60_000);

  expect(screen.getByText('How hard was it?')).toBeOnTheScreen();
});

test('an RPE submitted offline shows as pending on Player home', async () => {
  await openHome();
  setOnline(false);
  await rateVeryHard();

  await pressButton('Submit · 630 AU');

  expect(await screen.findByRole('button', { name: /RPE 7 · 90 min/ })).toHaveTextContent(
    /Pending sync/,
  );
});

test('an RPE submitted offline is on the load chart', async () => {
  await openHome();
  setOnline(false);
  await rateVeryHard();
  await pressButton('Submit · 630 AU');

  await openTab('History');

  expect(await screen.findByLabelText('Daily load. Last 7 days: Today 630 AU.')).toBeOnTheScreen();
});

test('a refused RPE says why and keeps its values', async () => {
  await openHome();
  server.on(WRITE_ROUTE, createErrorResponse(409, 'entryWindowClosed'));
  await rateVeryHard();
  await pressButton('Submit · 630 AU');
  await screen.findByText(/Not saved: RPE for Pressing/);

  navigateTo('RpeForm', { sessionId: SESSION_ID });

  expect(await screen.findByText('This form had already closed.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '7, Very hard' })).toBeChecked();
});
