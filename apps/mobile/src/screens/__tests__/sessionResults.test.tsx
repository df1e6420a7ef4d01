import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import {
  fillField,
  pressButton,
  setOnline,
  waitForRequestBodies,
} from '../../../testSupport/interactions';
import { navigateTo, renderApp } from '../../../testSupport/renderApp';
import {
  buildParticipant,
  buildSession,
  serveSessionDetail,
  SESSION_ID,
} from '../../../testSupport/sessionFixtures';

const BATCH_ROUTE = 'POST /sessions/{id}/rpe/batch';

beforeEach(() => {
  server.on(BATCH_ROUTE, { items: [], nextCursor: null });
  serveSessionDetail(buildSession(), [
    buildParticipant('Amir', { rpe: 7, minutes: 90, load: 630 }),
    buildParticipant('Bea', { rpe: 4, minutes: 30, load: 120 }),
    buildParticipant('Chloé', { absent: true, rpe: null, minutes: null, load: null }),
    buildParticipant('Dara'),
    buildParticipant('Elif'),
  ]);
});

async function openDetail() {
  await renderApp();
  navigateTo('SessionDetail', { sessionId: SESSION_ID });
}

async function openTeamForm() {
  await openDetail();
  await pressButton('Enter RPE and absence');
}

test('an absent player is not a missing form', async () => {
  await openDetail();

  expect(await screen.findByText('2/4 · 50%')).toBeOnTheScreen();
  expect(screen.getByText('Missing · 2')).toBeOnTheScreen();
});

test('the detail shows the spread of RPE', async () => {
  await openDetail();

  expect(await screen.findByLabelText('1 player at RPE 4, 1 player at RPE 7')).toBeOnTheScreen();
});

test('the mean load leaves out absent and missing players', async () => {
  await openDetail();

  expect(await screen.findByText('375 AU')).toBeOnTheScreen();
});

test('a session that does not exist says so', async () => {
  server.on('GET /sessions/{id}', createErrorResponse(404, 'notFound'));

  await openDetail();

  expect(await screen.findByText('This session is gone')).toBeOnTheScreen();
});

test('the team form sends only the changed rows', async () => {
  await openTeamForm();
  await fillField('RPE of Dara', '8');
  await fillField('Minutes of Dara', '25');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Elif was absent' }));

  await pressButton('Save 2 players');

  expect(await waitForRequestBodies(BATCH_ROUTE)).toEqual([
    {
      entries: [
        { playerId: 'Dara', rpe: 8, minutes: 25 },
        { playerId: 'Elif', absent: true },
      ],
      deletedPlayerIds: [],
    },
  ]);
});

test('an invalid RPE shows its error beside the row', async () => {
  await openTeamForm();
  await fillField('RPE of Dara', '11');

  await pressButton('Save 1 player');

  expect(screen.getByText('RPE is a whole number from 0 to 10.')).toBeOnTheScreen();
});

test('clearing a row deletes its entry after confirmation', async () => {
  await openTeamForm();
  await fillField('RPE of Bea', '');
  await fillField('Minutes of Bea', '');

  await pressButton('Save 1 player');
  await pressButton('Delete');

  expect(await waitForRequestBodies(BATCH_ROUTE)).toEqual([
    { entries: [], deletedPlayerIds: ['Bea'] },
  ]);
});

test('RPE entered offline counts at once in the detail', async () => {
  await openTeamForm();
  setOnline(false);
  await fillField('RPE of Dara', '8');

  await pressButton('Save 1 player');

  expect(await screen.findByText('3/4 · 75%')).toBeOnTheScreen();
});
