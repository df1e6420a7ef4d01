import { fireEvent, screen } from '@testing-library/react-native';

import { server } from '../../../testSupport/fakeServer';
import { TODAY } from '../../../testSupport/fixtures';
import { advanceTime, fillField, pressButton, setOnline } from '../../../testSupport/interactions';
import { buildLoadTrend } from '../../../testSupport/loadFixtures';
import { navigateTo, renderApp, renderPlayerProfile } from '../../../testSupport/renderApp';
import { buildSession, serveSessionDetail, SESSION_ID } from '../../../testSupport/sessionFixtures';
import { buildPlayerProfile, MAYA } from '../../../testSupport/staffFixtures';

const PROJECTION_ROUTE = 'POST /teams/{id}/load-projection';

beforeEach(() => {
  const peak = buildLoadTrend({ date: '2027-03-12', ratio: 1.72, status: 'high' }).metrics;
  server.on(PROJECTION_ROUTE, {
    from: TODAY,
    to: '2027-03-18',
    players: [{ player: MAYA, currentRatio: 1.2, peak }],
    unplannedSessionCount: 0,
  });
});

async function openNewSession() {
  await renderApp();
  navigateTo('NewSession', {});
}

async function choosePlannedRpe(label: string) {
  await pressButton(/^Planned RPE:/);
  fireEvent.press(await screen.findByRole('radio', { name: new RegExp(label) }));
}

test('the editor lists the players whom the plan takes above 1.5', async () => {
  await openNewSession();

  await choosePlannedRpe('7 · Very hard');

  expect(await screen.findByText('1 player would be above 1.5')).toBeOnTheScreen();
  expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
  expect(screen.getByText('1.7')).toBeOnTheScreen();
});

test('saving sends the planned RPE', async () => {
  server.on('POST /teams/{id}/sessions', buildSession());
  await openNewSession();
  await fillField('Title', 'Pressing');
  await choosePlannedRpe('7 · Very hard');

  await pressButton('Save session');

  expect(server.getRequestBodies('POST /teams/{id}/sessions')).toMatchObject([{ plannedRpe: 7 }]);
});

test('an edit of a series can be projected for the following sessions', async () => {
  serveSessionDetail(buildSession({ seriesId: SESSION_ID, plannedRpe: 6 }));
  await renderApp();
  navigateTo('EditSession', { sessionId: SESSION_ID });

  fireEvent.press(await screen.findByRole('radio', { name: 'And following' }));
  await advanceTime(1000);

  expect(server.getRequestBodies(PROJECTION_ROUTE).at(-1)).toMatchObject({
    sessionId: SESSION_ID,
    scope: 'thisAndFollowing',
    plannedRpe: 6,
  });
});

test('offline, the editor says that there is no projection', async () => {
  await openNewSession();
  setOnline(false);

  await choosePlannedRpe('7 · Very hard');

  expect(await screen.findByText(/^Projected load isn't available/)).toBeOnTheScreen();
});

test('the profile compares planned and actual load', async () => {
  const week = { from: '2027-03-05', to: TODAY, sessionCount: 2 };
  const planWeeks = [{ ...week, plannedLoad: 1000, actualLoad: 1200 }];
  await renderPlayerProfile(buildPlayerProfile({ planWeeks }));

  expect(await screen.findByText('+20% vs plan')).toBeOnTheScreen();
});
