import type { Schemas } from '../src/api/types';
import { server } from './fakeServer';
import { FakeWebSocket } from './FakeWebSocket';
import { NOW, PLAYER_ID, TEAM_ID, TODAY } from './fixtures';
import { advanceTime } from './interactions';

type Message = Schemas['NotificationMessage'];

export const WARNING: Message = {
  id: 'warning-1',
  teamId: TEAM_ID,
  kind: 'lowWellness',
  category: 'lowWellness',
  title: 'U18: a player needs your attention',
  body: 'Open Squadwell to see who and why.',
  sessionId: null,
  playerId: PLAYER_ID,
  date: null,
};

export const WELLNESS_REMINDER: Message = {
  ...WARNING,
  id: 'reminder-1',
  kind: 'wellnessReminder',
  category: 'wellness',
  title: 'U18: how are you today?',
  body: 'Five questions, ten seconds.',
  playerId: null,
  date: TODAY,
};

export function buildInboxItem(
  message: Message,
  overrides: Partial<Schemas['InboxItem']> = {},
): Schemas['InboxItem'] {
  return {
    message,
    createdAt: NOW,
    isCurrent: true,
    isReceived: false,
    isRead: false,
    ...overrides,
  };
}

/** Answers every notification route. */
export function serveNotifications(
  items: Schemas['InboxItem'][] = [],
  reminders: Schemas['Reminder'][] = [],
): void {
  server.on('GET /notifications', { items, nextCursor: null });
  server.on('GET /reminders', { items: reminders, nextCursor: null });
  server.on('POST /device-tokens', null);
  server.on('POST /notifications/received', null);
  server.on('POST /notifications/read', null);
}

/** Replaces the server's inbox, tells the app's socket, and lets the app react. */
export async function deliverInbox(items: Schemas['InboxItem'][]): Promise<void> {
  await advanceTime(0);
  serveNotifications(items);
  FakeWebSocket.getLatest().receiveMessage({ type: 'inboxChanged' });
  await advanceTime(2_000);
}
