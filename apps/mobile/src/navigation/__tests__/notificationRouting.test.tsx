import { act, screen } from '@testing-library/react-native';

import { FakePush } from '../../../testSupport/FakePush';
import { server } from '../../../testSupport/fakeServer';
import { FakeWebSocket } from '../../../testSupport/FakeWebSocket';
import { buildMembership, buildUser } from '../../../testSupport/fixtures';
import { advanceTime } from '../../../testSupport/interactions';
import {
  serveNotifications,
  WARNING,
  WELLNESS_REMINDER,
} from '../../../testSupport/notificationFixtures';
import { navigateTo, renderApp, restartApp } from '../../../testSupport/renderApp';
import type { Schemas } from '../../api/types';
import { navigationRef } from '../AppNavigation';

type Message = Schemas['NotificationMessage'];

const SESSION_MESSAGE = { ...WARNING, playerId: null, sessionId: 'session-1' };

beforeEach(() => serveNotifications());

async function tapMessage(push: FakePush, message: Message) {
  act(() => push.tapMessage(JSON.stringify(message)));
  await advanceTime(0);
}

test.each<[Schemas['Role'], Message, string]>([
  ['owner', WARNING, 'PlayerProfile'],
  ['owner', { ...WARNING, kind: 'wellnessCompletion', playerId: null }, 'Dashboard'],
  ['owner', { ...SESSION_MESSAGE, kind: 'rpeCompletion' }, 'SessionDetail'],
  ['owner', { ...WARNING, kind: 'weeklySummary', date: '2027-03-01' }, 'WeeklySummary'],
  ['player', WELLNESS_REMINDER, 'WellnessForm'],
  ['player', { ...WELLNESS_REMINDER, date: '2027-03-10' }, 'Today'],
  ['player', { ...SESSION_MESSAGE, kind: 'sessionReminder' }, 'SessionDetail'],
  ['player', { ...SESSION_MESSAGE, kind: 'rpeReminder' }, 'RpeForm'],
  ['player', { ...SESSION_MESSAGE, kind: 'sessionCancelled', sessionId: null }, 'Sessions'],
])('tap %# opens its screen for the role %s', async (role, message, routeName) => {
  const push = new FakePush();
  await renderApp({ membership: buildMembership(role), services: { push } });
  navigateTo('Inbox');

  await tapMessage(push, message);

  expect(navigationRef.getCurrentRoute()?.name).toBe(routeName);
});

test('the tap that starts the app opens its screen', async () => {
  const push = new FakePush();
  push.tapMessage(JSON.stringify(WARNING));
  const services = await renderApp();

  restartApp({ ...services, push });
  await advanceTime(2_000);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'PlayerProfile',
    params: { playerId: 'player-1' },
  });
});

test('a reminder for another session leaves the open RPE form beneath its own', async () => {
  const push = new FakePush();
  await renderApp({ membership: buildMembership('player'), services: { push } });
  navigateTo('RpeForm', { sessionId: 'session-2' });

  await tapMessage(push, { ...SESSION_MESSAGE, kind: 'rpeReminder' });

  expect(navigationRef.getRootState()?.routes.slice(1)).toMatchObject([
    { params: { sessionId: 'session-2' } },
    { params: { sessionId: 'session-1' } },
  ]);
});

test('a tap marks the notification as read', async () => {
  const push = new FakePush();
  await renderApp({ services: { push } });

  await tapMessage(push, WARNING);

  expect(server.getRequestBodies('POST /notifications/read')).toEqual([{ ids: ['warning-1'] }]);
});

test('a tap switches to the team of the notification', async () => {
  const push = new FakePush();
  const playerMembership = buildMembership('player', { id: 'team-2' });
  await renderApp({ membership: playerMembership, services: { push } });
  server.on('GET /me', {
    user: buildUser(),
    memberships: [playerMembership, buildMembership('owner')],
  });
  FakeWebSocket.getLatest().receiveMessage({ type: 'membershipsChanged' });
  await advanceTime(0);
  navigateTo('Appearance');

  await tapMessage(push, WARNING);

  expect(navigationRef.getRootState()?.routes.map(({ name }) => name)).toEqual([
    'Tabs',
    'PlayerProfile',
  ]);
});

test('a tap for a team that the user has left says so', async () => {
  const push = new FakePush();
  await renderApp({ services: { push } });

  await tapMessage(push, { ...WARNING, teamId: 'team-2' });

  expect(await screen.findByText("You're no longer in that team.")).toBeOnTheScreen();
});
