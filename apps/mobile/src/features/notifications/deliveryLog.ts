import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Schemas } from '../../api/types';
import { loadCredentials } from '../../auth/credentials';
import { DAY_MS } from '../../lib/dates';
import { createMutex } from '../../lib/mutex';
import type { Services } from '../../platform/services';

const STORAGE_KEY = 'deliveryLog';
/** As long as the server keeps a notification. */
const ENTRY_LIFETIME_MS = 30 * DAY_MS;

export interface DeliveryEntry {
  /** A `scheduled` reminder that the system no longer lists has been shown. */
  status: 'scheduled' | 'shown' | 'skipped';
  formKey: string | null;
  /** When it is or was due, in epoch milliseconds on the device's clock. */
  time: number;
  /** The scheduled title and body, to notice an edit. */
  text?: string;
}

/** What this device did with each notification id, so that it shows each one once. */
export interface DeliveryLog {
  userId: string;
  /** The latest list from the server. The query cache can be older than the background check's. */
  reminders: Schemas['Reminder'][];
  submittedFormKeys: string[];
  /** The first inbox that a device sees is history, and is not shown. */
  hasSeenInbox: boolean;
  entries: Record<string, DeliveryEntry>;
}

const runExclusively = createMutex();

/**
 * Lets `update` change the log of `userId`, one call at a time, and saves it even when `update`
 * rejects. It does nothing once that user has signed out.
 */
export function updateDeliveryLog(
  { secureStorage }: Services,
  userId: string,
  update: (log: DeliveryLog) => Promise<void>,
): Promise<void> {
  return runExclusively(async () => {
    if ((await loadCredentials(secureStorage))?.userId !== userId) {
      return;
    }
    const log = await loadLog(userId);
    try {
      await update(log);
    } finally {
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(log));
    }
  });
}

/** Removes the user's scheduled and shown notifications from the device, and their log. */
export function clearDeliveries({ push }: Services): Promise<void> {
  return runExclusively(async () => {
    await AsyncStorage.removeItem(STORAGE_KEY);
    await push.unregister();
  });
}

async function loadLog(userId: string): Promise<DeliveryLog> {
  const log = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null') as DeliveryLog | null;
  if (log?.userId !== userId) {
    return { userId, reminders: [], submittedFormKeys: [], hasSeenInbox: false, entries: {} };
  }
  const cutoff = Date.now() - ENTRY_LIFETIME_MS;
  const recentEntries = Object.entries(log.entries).filter(([, { time }]) => time > cutoff);
  return { ...log, entries: Object.fromEntries(recentEntries) };
}
