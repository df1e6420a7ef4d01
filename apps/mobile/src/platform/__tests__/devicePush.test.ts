import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { devicePush } from '../devicePush';
import { defineBackgroundTask } from '../backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
// It has no `getExpoPushTokenAsync` or `getDevicePushTokenAsync`, so a call to either would throw.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual<object>('expo-notifications/build/Notifications.types'),
  ...jest.requireActual<object>('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const foregroundHandler = notifications.setNotificationHandler.mock.calls[0]?.[0];
const MESSAGE = {
  id: 'id-1',
  channel: 'sessions',
  title: 'Title',
  body: 'Body',
  payload: '{}',
} as const;
const RESPONSE = {
  notification: { request: { content: { data: { payload: '{}' } } } },
} as unknown as Notifications.NotificationResponse;

beforeEach(() => jest.clearAllMocks());

function setSystemPermission(permission: { granted: boolean; canAskAgain: boolean }) {
  notifications.getPermissionsAsync.mockResolvedValue(
    permission as Notifications.NotificationPermissionsStatus,
  );
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the system permission %j is %s', async (permission, expected) => {
  setSystemPermission(permission);

  expect(await devicePush.getPermission()).toBe(expected);
});

test('a refusal is denied although Android would prompt again', async () => {
  setSystemPermission({ granted: false, canAskAgain: true });

  expect(await devicePush.requestPermission()).toBe('denied');
});

test('the five channels exist before the prompt, on Android only', async () => {
  setSystemPermission({ granted: true, canAskAgain: true });
  let channelCount;
  notifications.requestPermissionsAsync.mockImplementationOnce(() => {
    channelCount = notifications.setNotificationChannelAsync.mock.calls.length;
    return notifications.getPermissionsAsync();
  });

  await devicePush.requestPermission();

  expect(channelCount).toBe(Platform.select({ android: 5, ios: 0 }));
});

test('a notification is also shown in the foreground', async () => {
  expect(await foregroundHandler?.handleNotification(RESPONSE.notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('a reminder has its id, a date trigger and its channel', async () => {
  const date = new Date('2027-03-12T08:00:00Z');

  await devicePush.schedule(MESSAGE, date);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { title: 'Title', body: 'Body', sound: 'default', data: { payload: '{}' } },
    trigger: { type: 'date', date, channelId: 'sessions' },
  });
});

test('showing a message cancels the scheduled one with its id', async () => {
  await devicePush.show(MESSAGE);

  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id-1');
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ identifier: 'id-1', trigger: { channelId: 'sessions' } }),
  );
});

test('withdrawing covers the schedule and the tray', async () => {
  await devicePush.withdraw('id-1');

  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id-1');
  expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('id-1');
});

test('the registered token is returned from then on', async () => {
  const token = await devicePush.getToken();

  await devicePush.register(token);

  expect(await devicePush.getToken()).toBe(token);
});

test('registering starts the background task', async () => {
  await devicePush.register('token');

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('backgroundSync', {
    minimumInterval: 15,
  });
});

test('unregistering leaves no notification and no task', async () => {
  await devicePush.unregister();

  expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('backgroundSync');
});

test('the tap that started the app is handled and cleared', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  const handler = jest.fn();

  devicePush.onTap(handler);

  expect(handler.mock.calls).toEqual([['{}']]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is handled', () => {
  const handler = jest.fn();
  devicePush.onTap(handler);

  notifications.addNotificationResponseReceivedListener.mock.calls[0]?.[0](RESPONSE);

  expect(handler.mock.calls).toEqual([['{}']]);
});

test('a failed inbox check is reported to the system', async () => {
  defineBackgroundTask(() => Promise.reject(new Error('offline')));
  const executeTask = jest.mocked(TaskManager.defineTask).mock.calls[0]?.[1];

  const result: unknown = await executeTask?.({
    data: null,
    error: null,
    executionInfo: { eventId: '1', taskName: 'backgroundSync' },
  });

  expect(result).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});
