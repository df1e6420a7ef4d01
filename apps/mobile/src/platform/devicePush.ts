import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { startBackgroundTask, stopBackgroundTask } from './backgroundTask';
import type { Push, PushChannel, PushMessage, PushPermission } from './push';

const TOKEN_KEY = 'pushToken';
const WAS_PROMPTED_KEY = 'pushWasPrompted';

const CHANNELS: Record<PushChannel, { name: string; isUrgent: boolean }> = {
  lowWellness: { name: 'Low-wellness warnings', isUrgent: true },
  sessions: { name: 'Session reminders', isUrgent: true },
  wellness: { name: 'Wellness forms', isUrgent: false },
  rpe: { name: 'RPE forms', isUrgent: false },
  weeklySummary: { name: 'Weekly summary', isUrgent: false },
};

// Without a handler, a notification is discarded while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export const devicePush: Push = {
  getPermission,
  requestPermission: async () => {
    // Android 13 shows no prompt until a channel exists.
    await createChannels();
    await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(WAS_PROMPTED_KEY, 'true');
    return getPermission();
  },
  openSettings: () => Linking.openSettings(),
  getToken: async () => (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID(),
  register: async (token) => {
    await AsyncStorage.setItem(TOKEN_KEY, token);
    await createChannels();
    await startBackgroundTask();
  },
  unregister: async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    await stopBackgroundTask();
  },
  show: async (message) => {
    // On Android, showing a notification leaves a scheduled one with the same id in place.
    await Notifications.cancelScheduledNotificationAsync(message.id);
    await submitRequest(message, { channelId: message.channel });
  },
  schedule: (message, date) =>
    submitRequest(message, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      channelId: message.channel,
      date,
    }),
  listScheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  withdraw: async (id) => {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  onReceive: (handler) => {
    const subscription = Notifications.addNotificationReceivedListener(() => handler());
    return () => subscription.remove();
  },
  onTap: (handler) => {
    const handleResponse = (response: Notifications.NotificationResponse | null) => {
      const payload = response?.notification.request.content.data?.payload;
      if (typeof payload === 'string') {
        Notifications.clearLastNotificationResponse();
        handler(payload);
      }
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

async function getPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) {
    return 'granted';
  }
  // Android reports the same result before its prompt as after the first refusal.
  const wasPrompted = (await AsyncStorage.getItem(WAS_PROMPTED_KEY)) !== null;
  return canAskAgain && !wasPrompted ? 'undetermined' : 'denied';
}

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const [id, { name, isUrgent }] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: isUrgent ? HIGH : DEFAULT,
    });
  }
}

async function submitRequest(
  { id, title, body, payload }: PushMessage,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: 'default', data: { payload } },
    trigger,
  });
}
