import { fireEvent, screen } from '@testing-library/react-native';

import { server } from '../../../testSupport/fakeServer';
import { buildMembership, buildPlayerHome, NOW, PLAYER_ID } from '../../../testSupport/fixtures';
import { fillField, openTab, pressButton, setOnline } from '../../../testSupport/interactions';
import {
  navigateTo,
  renderApp,
  renderPlayerHome,
  renderPlayerProfile,
} from '../../../testSupport/renderApp';
import {
  buildParticipant,
  buildSession,
  serveSessionDetail,
  SESSION_ID,
} from '../../../testSupport/sessionFixtures';
import { buildPlayerProfile } from '../../../testSupport/staffFixtures';

const OUT = { status: 'out', note: 'Knee', expectedReturnDate: '2027-03-18', since: NOW } as const;

beforeEach(() => server.on('PUT /players/{id}/availability', null));

async function fillOutForm() {
  await pressButton(/Available/);
  fireEvent.press(await screen.findByRole('radio', { name: /Owes no RPE/ }));
  fireEvent.press(screen.getByRole('radio', { name: '1 week' }));
  await fillField('Staff note', 'Knee');
}

test('staff mark a player as out with a note and a return date', async () => {
  await renderPlayerProfile();
  await fillOutForm();

  await pressButton('Save availability');

  expect(server.getRequestBodies('PUT /players/{id}/availability')).toEqual([
    { status: 'out', note: 'Knee', expectedReturnDate: '2027-03-18' },
  ]);
});

test('a failed save keeps the note', async () => {
  await renderPlayerProfile();
  await fillOutForm();
  setOnline(false);

  await pressButton('Save availability');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Knee')).toBeOnTheScreen();
});

test('a return date that has passed reads as overdue', async () => {
  const availability = { ...OUT, expectedReturnDate: '2027-03-09' };

  await renderPlayerProfile(buildPlayerProfile({ availability }));

  expect(await screen.findByText('Was due back Tue, Mar 9')).toBeOnTheScreen();
});

test('a player who is out is not listed as missing', async () => {
  serveSessionDetail(buildSession(), [
    buildParticipant('Amir'),
    { ...buildParticipant('Maya'), availability: OUT },
  ]);
  await renderApp();

  navigateTo('SessionDetail', { sessionId: SESSION_ID });

  expect(await screen.findByText('Out · 1')).toBeOnTheScreen();
  expect(screen.getByText('Missing · 1')).toBeOnTheScreen();
});

test('Player home asks a player who is out for no RPE', async () => {
  const sessions = [buildSession({ isExcused: true })];
  const availability = { status: 'out', expectedReturnDate: null } as const;

  await renderPlayerHome(buildPlayerHome({ availability, sessions }));

  expect(await screen.findByText("You're marked as out")).toBeOnTheScreen();
  expect(screen.queryByText('How hard was it?')).toBeNull();
});

test('the session list asks a player who is out for no rating', async () => {
  server.on('GET /teams/{id}/sessions', {
    items: [buildSession({ isExcused: true })],
    nextCursor: null,
  });
  await renderApp({ membership: buildMembership('player') });
  await openTab('Sessions');

  fireEvent.press(await screen.findByRole('radio', { name: 'Past' }));

  expect(await screen.findByRole('button', { name: /Pressing/ })).not.toHaveTextContent(/Rate it/);
});

test('a hidden note that is too long does not block the status Available', async () => {
  await renderPlayerProfile(buildPlayerProfile({ availability: OUT }));
  navigateTo('Availability', { playerId: PLAYER_ID });
  await fillField('Staff note', 'a'.repeat(281));
  fireEvent.press(screen.getByRole('radio', { name: /Trains and plays as usual/ }));

  await pressButton('Save availability');

  expect(server.getRequestBodies('PUT /players/{id}/availability')).toEqual([
    { status: 'available', note: '', expectedReturnDate: null },
  ]);
});
