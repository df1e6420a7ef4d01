import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakePush } from '../../../../testSupport/FakePush';
import { server } from '../../../../testSupport/fakeServer';
import { buildPlayerHome } from '../../../../testSupport/fixtures';
import {
  advanceTime,
  pressButton,
  setOnline,
  signOut,
  submitWellness,
} from '../../../../testSupport/interactions';
import {
  buildInboxItem,
  deliverInbox,
  serveNotifications,
  WARNING,
  WELLNESS_REMINDER,
} from '../../../../testSupport/notificationFixtures';
import {
  navigateTo,
  renderApp,
  renderPlayerHome,
  restartApp,
} from '../../../../testSupport/renderApp';
import { serverClockStore } from '../../../api/serverClock';
import { checkInbox } from '../delivery';
import { toggleStore } from '../toggleStore';

const REMINDER = { message: WELLNESS_REMINDER, dueAt: '2027-03-11T09:00:00Z' };
const THIRTY_MINUTES_MS = 30 * 60_000;

beforeEach(() => void toggleStore.setState(toggleStore.getInitialState()));

async function renderCoach(push = new FakePush()) {
  serveNotifications();
  const services = await renderApp({ services: { push } });
  await advanceTime(0);
  return { push, services };
}

async function renderPlayer(push = new FakePush()) {
  serveNotifications([], [REMINDER]);
  const services = await renderPlayerHome(buildPlayerHome(), { push });
  await advanceTime(0);
  return { push, services };
}

describe('a notification from the server', () => {
  test('is shown and acknowledged', async () => {
    const { push } = await renderCoach();

    await deliverInbox([buildInboxItem(WARNING)]);

    expect(push.shownIds).toEqual(['warning-1']);
    expect(server.getRequestBodies('POST /notifications/received')).toContainEqual({
      ids: ['warning-1'],
    });
  });

  test('is shown once across repeated deliveries, a restart and the background check', async () => {
    const { push, services } = await renderCoach();

    await deliverInbox([buildInboxItem(WARNING)]);
    await deliverInbox([buildInboxItem(WARNING)]);
    restartApp(services);
    await advanceTime(2_000);
    await checkInbox(services);

    expect(push.shownIds).toEqual(['warning-1']);
  });

  test('is shown by the background check while the app is closed', async () => {
    const { push, services } = await renderCoach();
    screen.unmount();
    serveNotifications([buildInboxItem(WARNING)]);

    await checkInbox(services);

    expect(push.shownIds).toEqual(['warning-1']);
  });

  test('is not acknowledged without permission, so that its email goes out', async () => {
    await renderCoach(new FakePush('denied'));

    await deliverInbox([buildInboxItem(WARNING)]);

    expect(server.getRequests('POST /notifications/received')).toEqual([]);
  });

  test('is not shown once it has expired', async () => {
    const { push } = await renderCoach();

    await deliverInbox([buildInboxItem(WARNING, { isCurrent: false })]);

    expect(push.shownIds).toEqual([]);
  });

  test('is not shown when it predates the sign-in on this device', async () => {
    const push = new FakePush();
    serveNotifications([buildInboxItem(WARNING)]);

    await renderApp({ services: { push } });
    await advanceTime(2_000);

    expect(push.shownIds).toEqual([]);
  });

  test('leaves the tray when it is read on another device', async () => {
    const { push } = await renderCoach();
    await deliverInbox([buildInboxItem(WARNING)]);

    await deliverInbox([buildInboxItem(WARNING, { isRead: true })]);

    expect([...push.tray.keys()]).toEqual([]);
  });
});

describe('a reminder', () => {
  test('is shown on time while the app is closed', async () => {
    const { push } = await renderPlayer();
    screen.unmount();

    await advanceTime(THIRTY_MINUTES_MS);

    expect(push.shownIds).toEqual(['reminder-1']);
  });

  test("is scheduled on the device's clock when that is wrong", async () => {
    void serverClockStore.setState({ offsetMs: 600_000 });

    const { push } = await renderPlayer();

    expect(push.schedules.get('reminder-1')?.date).toEqual(new Date('2027-03-11T08:50:00Z'));
  });

  test("is shown once when the server's copy follows it", async () => {
    const { push } = await renderPlayer();
    await advanceTime(THIRTY_MINUTES_MS);

    await deliverInbox([buildInboxItem(WELLNESS_REMINDER)]);

    expect(push.shownIds).toEqual(['reminder-1']);
  });

  test("is shown once when the server's copy precedes it", async () => {
    const { push } = await renderPlayer();

    await deliverInbox([buildInboxItem(WELLNESS_REMINDER)]);
    await advanceTime(THIRTY_MINUTES_MS);

    expect(push.shownIds).toEqual(['reminder-1']);
  });

  test('is withdrawn when the server drops it', async () => {
    const { push } = await renderPlayer();

    await deliverInbox([]);

    expect([...push.schedules.keys()]).toEqual([]);
  });

  test("is withdrawn by a form that is submitted offline, and so is the server's copy", async () => {
    const { push } = await renderPlayer();
    setOnline(false);
    await pressButton(/Submit wellness/);
    await submitWellness();

    await advanceTime(THIRTY_MINUTES_MS);
    setOnline(true);
    await deliverInbox([buildInboxItem(WELLNESS_REMINDER)]);

    expect(push.shownIds).toEqual([]);
  });

  test('is withdrawn at sign-out', async () => {
    const { push } = await renderPlayer();
    await signOut();

    expect([...push.schedules.keys()]).toEqual([]);
  });

  test('is scheduled once permission is granted', async () => {
    const { push } = await renderPlayer(new FakePush('undetermined'));
    expect([...push.schedules.keys()]).toEqual([]);

    await pressButton('Turn on notifications');
    await advanceTime(0);

    expect([...push.schedules.keys()]).toEqual(['reminder-1']);
  });
});

describe('a toggle', () => {
  async function switchOffWellnessReminder() {
    navigateTo('NotificationSettings');
    fireEvent(await screen.findByLabelText('Wellness reminder'), 'valueChange', false);
    await advanceTime(0);
  }

  test('withdraws its reminders, offline too', async () => {
    const { push } = await renderPlayer();
    setOnline(false);

    await switchOffWellnessReminder();

    expect([...push.schedules.keys()]).toEqual([]);
  });

  test('that was changed offline reaches the server on reconnect', async () => {
    await renderPlayer();
    setOnline(false);
    await switchOffWellnessReminder();

    setOnline(true);
    await advanceTime(0);

    expect(server.getRequestBodies('POST /device-tokens').at(-1)).toMatchObject({
      token: 'device-1',
      toggles: {
        wellness: false,
        rpe: true,
        lowWellness: true,
        sessions: true,
        weeklySummary: true,
      },
    });
  });

  test("stops the server's notifications of its kind", async () => {
    const { push } = await renderCoach();
    act(() => void toggleStore.setState({ lowWellness: false }));

    await deliverInbox([buildInboxItem(WARNING)]);

    expect(push.shownIds).toEqual([]);
  });
});
