import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { Push, PushMessage, PushPermission } from '../../src/platform/push';

const PERMISSION_KEY = 'push/permission';
const TOKEN_KEY = 'push/token';
const SCHEDULE_KEY = 'push/schedule';
const TICK_INTERVAL_MS = 1_000;
const BANNER_DURATION_MS = 8_000;

type ScheduledMessage = PushMessage & { time: number };

interface SystemUi {
  banners: PushMessage[];
  dialog: { title: string; answer: (isAllowed: boolean) => void } | null;
}

/** What `PushOverlay` draws in place of the phone's banners, prompt and settings. */
export const systemUiStore = createStore<SystemUi>(() => ({ banners: [], dialog: null }));

const receiveHandlers = new Set<() => void>();
const tapHandlers = new Set<(payload: string) => void>();

/** Keeps its permission, token and schedule across reloads, as a phone does across restarts. */
export const browserPush: Push = {
  getPermission: async () =>
    ((await AsyncStorage.getItem(PERMISSION_KEY)) as PushPermission | null) ?? 'undetermined',
  requestPermission: () => askForPermission('"Squadwell" would like to send you notifications'),
  openSettings: async () =>
    void (await askForPermission('System settings: Squadwell notifications')),
  getToken: async () => (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID(),
  register: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  unregister: () => Promise.resolve().then(removeAllMessages),
  show: (message) => Promise.resolve().then(() => showMessage(message)),
  schedule: (message, date) =>
    Promise.resolve().then(() => {
      removeMessage(message.id);
      saveSchedule([...loadSchedule(), { ...message, time: date.getTime() }]);
    }),
  listScheduledIds: () => Promise.resolve(loadSchedule().map(({ id }) => id)),
  withdraw: (id) => Promise.resolve().then(() => removeMessage(id)),
  onReceive: (handler) => subscribeHandler(receiveHandlers, handler),
  onTap: (handler) => subscribeHandler(tapHandlers, handler),
};

export function tapMessage({ id, payload }: PushMessage): void {
  hideBanner(id);
  tapHandlers.forEach((handler) => handler(payload));
}

/** Shows scheduled messages when they are due, until the returned function is called. */
export function startScheduler(): () => void {
  const intervalId = setInterval(() => {
    loadSchedule()
      .filter(({ time }) => time <= Date.now())
      .forEach(showMessage);
  }, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

function showMessage(message: PushMessage): void {
  console.info(`Push: ${message.title} | ${message.body}`);
  removeMessage(message.id);
  systemUiStore.setState(({ banners }) => ({ banners: [...banners, message] }));
  setTimeout(() => hideBanner(message.id), BANNER_DURATION_MS);
  receiveHandlers.forEach((handler) => handler());
}

function hideBanner(id: string): void {
  systemUiStore.setState(({ banners }) => ({
    banners: banners.filter((banner) => banner.id !== id),
  }));
}

function removeMessage(id: string): void {
  hideBanner(id);
  saveSchedule(loadSchedule().filter((message) => message.id !== id));
}

function removeAllMessages(): void {
  systemUiStore.setState({ banners: [] });
  saveSchedule([]);
}

// Synchronous, so that the scheduler's tick cannot interleave with another change.
function loadSchedule(): ScheduledMessage[] {
  return JSON.parse(localStorage.getItem(SCHEDULE_KEY) ?? '[]') as ScheduledMessage[];
}

function saveSchedule(messages: ScheduledMessage[]): void {
  localStorage.setItem(SCHEDULE_KEY, JSON.stringify(messages));
}

async function askForPermission(title: string): Promise<PushPermission> {
  const isAllowed = await new Promise<boolean>((answer) => {
    systemUiStore.setState({ dialog: { title, answer } });
  });
  systemUiStore.setState({ dialog: null });
  const permission = isAllowed ? 'granted' : 'denied';
  await AsyncStorage.setItem(PERMISSION_KEY, permission);
  return permission;
}

function subscribeHandler<Handler>(handlers: Set<Handler>, handler: Handler): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}
