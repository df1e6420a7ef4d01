import { act, screen } from '@testing-library/react-native';

import { FakePush } from '../../../testSupport/FakePush';
import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { buildMembership } from '../../../testSupport/fixtures';
import { advanceTime, pressButton, setOnline } from '../../../testSupport/interactions';
import {
  buildInboxItem,
  serveNotifications,
  WARNING,
  WELLNESS_REMINDER,
} from '../../../testSupport/notificationFixtures';
import { navigateTo, renderApp } from '../../../testSupport/renderApp';
import { buildAlertDetail, buildDashboard } from '../../../testSupport/staffFixtures';
import { navigationRef } from '../../navigation/AppNavigation';

describe('the inbox', () => {
  test('counts only current, unread notifications on the bell', async () => {
    serveNotifications([
      buildInboxItem(WARNING),
      buildInboxItem({ ...WARNING, id: 'read' }, { isRead: true }),
      buildInboxItem(WELLNESS_REMINDER, { isCurrent: false }),
    ]);

    await renderApp();

    expect(await screen.findByRole('button', { name: 'Inbox, 1 new' })).toBeOnTheScreen();
  });

  test('lists a notification with its team and time', async () => {
    serveNotifications([buildInboxItem(WARNING, { createdAt: '2027-03-10T07:42:00Z' })]);
    await renderApp();

    await pressButton(/^Inbox/);

    expect(await screen.findByText('A player needs your attention')).toBeOnTheScreen();
    expect(screen.getByText(/^U18 · Yesterday · 0?7:42/)).toBeOnTheScreen();
  });

  test('marks its notifications as read when the user leaves', async () => {
    serveNotifications([buildInboxItem(WARNING)]);
    await renderApp();
    await pressButton('Inbox, 1 new');

    act(() => navigationRef.goBack());
    await advanceTime(0);

    expect(server.getRequestBodies('POST /notifications/read')).toEqual([{ ids: ['warning-1'] }]);
  });

  test.each([
    ['that it shows', '2027-03-11T07:42:00Z', [{ ids: ['warning-1'] }]],
    ['of another day', '2027-03-10T07:42:00Z', []],
    ['that is newer than its data', '2027-03-11T08:31:00Z', []],
  ])(
    'opening an alert, with a warning %s from %s, marks %j as read',
    async (_case, createdAt, expected) => {
      serveNotifications([buildInboxItem(WARNING, { createdAt })]);
      server.on('GET /alerts/{id}', buildAlertDetail());
      await renderApp();
      await screen.findByRole('button', { name: 'Inbox, 1 new' });

      navigateTo('AlertDetail', { alertId: 'alert-1' });
      await screen.findByText("Below the team's threshold of 60.");
      await advanceTime(0);

      expect(server.getRequestBodies('POST /notifications/read')).toEqual(expected);
    },
  );

  test('leads to the toggles while it is empty', async () => {
    serveNotifications();
    await renderApp();
    navigateTo('Inbox');

    await pressButton('Choose your notifications');

    expect(
      await screen.findAllByLabelText(/(warnings|completion|summary|reminders)$/),
    ).toHaveLength(5);
  });
});

describe.each(['player', 'owner'] as const)('the home screen of the role %s', (role) => {
  test('asks for permission only after a press', async () => {
    const push = new FakePush('undetermined');
    await renderApp({ membership: buildMembership(role), services: { push } });
    expect(push.requestPermission).not.toHaveBeenCalled();

    await pressButton('Turn on notifications');

    expect(push.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('links to system settings until permission is granted there', async () => {
    const push = new FakePush('denied');
    await renderApp({ membership: buildMembership(role), services: { push } });

    await pressButton('Open settings');
    await advanceTime(0);

    expect(push.openSettings).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('Remind missing', () => {
  const ROUTE = 'POST /teams/{id}/remind-missing';

  async function renderDashboard(completed: number) {
    const wellnessCompletion = { completed, expected: 2, percent: completed * 50 };
    const rpeCompletion = { completed: 0, expected: 0, percent: null };
    server.on(
      'GET /teams/{id}/dashboard',
      buildDashboard({ playerCount: 2, wellnessCompletion, rpeCompletion }),
    );
    await renderApp();
    await screen.findByText('Wellness');
  }

  test('says who it reached and who has no account', async () => {
    server.on(ROUTE, { remindedCount: 5, noAccountCount: 1 });
    await renderDashboard(1);

    await pressButton('Remind missing');

    expect(
      await screen.findByText('Reminded 5 players. 1 player has no account yet.'),
    ).toBeOnTheScreen();
  });

  test('says when it works again', async () => {
    server.on(
      ROUTE,
      createErrorResponse(429, 'rateLimited', { details: { retryAfterSeconds: 2500 } }),
    );
    await renderDashboard(1);

    await pressButton('Remind missing');

    expect(await screen.findByText(/You can send another in 42 min/)).toBeOnTheScreen();
  });

  test('says that it needs the server while offline', async () => {
    await renderDashboard(1);
    setOnline(false);

    await pressButton('Remind missing');

    expect(await screen.findByText(/Can't reach Squadwell/)).toBeOnTheScreen();
  });

  test('is absent when every form is in', async () => {
    await renderDashboard(2);

    expect(screen.queryByRole('button', { name: 'Remind missing' })).toBeNull();
  });
});
