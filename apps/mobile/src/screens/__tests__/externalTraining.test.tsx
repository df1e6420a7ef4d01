import { fireEvent, screen } from '@testing-library/react-native';

import { server } from '../../../testSupport/fakeServer';
import { buildPlayerHome, TODAY } from '../../../testSupport/fixtures';
import { openTab, pressButton, setOnline } from '../../../testSupport/interactions';
import { buildLoadTrend } from '../../../testSupport/loadFixtures';
import { renderPlayerHome } from '../../../testSupport/renderApp';
import { buildRpeEntry } from '../../../testSupport/sessionFixtures';

const PUT_ROUTE = 'PUT /players/{id}/external-training/{entryId}';
const schoolEntry = buildRpeEntry({
  sessionId: null,
  sessionTitle: null,
  externalActivity: 'school',
});

async function openPlayerHome(entries = [schoolEntry]) {
  const load = buildLoadTrend({}, { entries });
  server.on(PUT_ROUTE, schoolEntry);
  await renderPlayerHome(buildPlayerHome({ load }));
  await screen.findByText('Log training elsewhere');
}

async function logClubTraining() {
  await pressButton(/Log training elsewhere/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Another club' }));
  fireEvent.press(screen.getByRole('radio', { name: '5, Hard' }));
  await pressButton('Save · 300 AU');
}

test('the form sends the activity, the date and the effort', async () => {
  await openPlayerHome([]);

  await logClubTraining();

  expect(server.getRequestBodies(PUT_ROUTE)).toEqual([
    { date: TODAY, activity: 'otherClub', rpe: 5, minutes: 60 },
  ]);
});

test('an entry logged offline is listed as elsewhere and pending', async () => {
  await openPlayerHome([]);
  setOnline(false);

  await logClubTraining();
  await openTab('History');

  const row = await screen.findByRole('button', { name: /Another club/ });
  expect(row).toHaveTextContent(/Elsewhere.*Pending sync/);
});

test('a correction replaces the load', async () => {
  await openPlayerHome();
  setOnline(false);
  await openTab('History');
  await pressButton('School');

  fireEvent.press(await screen.findByRole('radio', { name: '5, Hard' }));
  await pressButton('Save · 450 AU');

  expect(await screen.findByLabelText('Daily load. Last 7 days: Today 450 AU.')).toBeOnTheScreen();
});

test('a confirmed deletion removes the load', async () => {
  await openPlayerHome();
  setOnline(false);
  await openTab('History');
  await pressButton('School');

  await pressButton('Delete this training');
  await pressButton('Delete');

  expect(await screen.findByText('No load yet')).toBeOnTheScreen();
});
