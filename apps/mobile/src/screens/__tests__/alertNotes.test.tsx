import { screen, waitFor } from '@testing-library/react-native';

import { server } from '../../../testSupport/fakeServer';
import { buildMembership, NOW } from '../../../testSupport/fixtures';
import {
  fillField,
  pressButton,
  setOnline,
  waitForRequestBodies,
} from '../../../testSupport/interactions';
import { navigateTo, renderApp } from '../../../testSupport/renderApp';
import {
  buildAlert,
  buildAlertDetail,
  buildDashboard,
  MAYA,
} from '../../../testSupport/staffFixtures';

const WRITE_ROUTE = 'POST /alerts/{id}/notes';
const NOTE = {
  id: 'note-1',
  authorId: 'user-2',
  authorName: 'Priya Nair',
  text: 'Iced the knee',
  createdAt: NOW,
};

async function openAlert(detail = buildAlertDetail()) {
  server.on('GET /alerts/{id}', detail);
  server.on(WRITE_ROUTE, null);
  await renderApp({ membership: buildMembership('staff') });
  navigateTo('AlertDetail', { alertId: 'alert-1' });
  await screen.findByText('Timeline');
}

async function writeNote(text: string) {
  await pressButton('Add note');
  await fillField('What did you do?', text);
}

test('an alert names the items furthest below the baseline, largest drop first', async () => {
  const items = { sleep: 3, pain: 1, fatigue: 4, stress: 4, mood: 5 };
  const baseline = { score: 80, sleep: 4.2, pain: 4.5, fatigue: 4.3, stress: 4, mood: 4 };
  const trigger = { type: 'wellness' as const, items, painRegions: [], threshold: 60, baseline };

  await openAlert(buildAlertDetail({ alert: buildAlert({ trigger }) }));

  const tiles = screen.getAllByText(/^(Sleep|Pain|Fatigue|Stress|Mood) \d$/);
  expect(tiles).toHaveLength(2);
  expect(tiles[0]).toHaveTextContent('Pain 1');
  expect(tiles[1]).toHaveTextContent('Sleep 3');
});

test('a note is sent without its surrounding spaces', async () => {
  await openAlert();

  await writeNote(' Bike only today ');
  await pressButton('Save note');

  expect(await waitForRequestBodies(WRITE_ROUTE)).toMatchObject([{ text: 'Bike only today' }]);
});

test('a note that is written offline shows as pending sync', async () => {
  await openAlert();
  setOnline(false);

  await writeNote('Bike only today');
  await pressButton('Save note');

  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  expect(screen.getByText('Bike only today')).toBeOnTheScreen();
});

test('a blank note is refused', async () => {
  await openAlert();

  await writeNote(' ');
  await pressButton('Save note');

  expect(await screen.findByText('Write what you did.')).toBeOnTheScreen();
});

test('closing a started note asks first', async () => {
  await openAlert();
  await writeNote('Bike');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("staff are not offered the deletion of a colleague's note", async () => {
  await openAlert(buildAlertDetail({ notes: [NOTE] }));

  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Delete note/ })).toBeNull();
});

test('the author deletes their note after a confirmation', async () => {
  server.on('DELETE /alert-notes/{id}', null);
  await openAlert(buildAlertDetail({ notes: [{ ...NOTE, authorId: 'user-1' }] }));

  await pressButton(/^Delete note/);
  await pressButton('Delete');

  await waitFor(() => expect(server.getRequests('DELETE /alert-notes/{id}')).toHaveLength(1));
});

test("a deleted author's note reads as a former staff member's", async () => {
  await openAlert(buildAlertDetail({ notes: [{ ...NOTE, authorId: null, authorName: null }] }));

  expect(screen.getByText('Former staff member')).toBeOnTheScreen();
});

test('the dashboard shows the latest note with its author', async () => {
  const attention = [{ player: MAYA, alerts: [buildAlert()], latestNote: NOTE }];
  server.on('GET /teams/{id}/dashboard', buildDashboard({ attention }));

  await renderApp();

  expect(await screen.findByText('Priya Nair: Iced the knee')).toBeOnTheScreen();
});
