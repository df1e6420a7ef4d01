import { createApiClient } from './api/client';
import { loadCredentials } from './auth/credentials';
import { checkInbox } from './features/notifications/delivery';
import type { Services } from './platform/services';
import { createOutboxStorage } from './sync/outboxStorage';
import { sendWrite } from './sync/sendWrite';
import { writeKinds } from './writeKinds';

/** The background task. The inbox is checked also when a write fails. */
export function runBackgroundSync(services: Services): Promise<void> {
  return sendPendingWrites(services).finally(() => checkInbox(services));
}

/**
 * Leaves the storage to the app's `Outbox`, which can be running. Its later replay of each write
 * gets the original response.
 */
async function sendPendingWrites({ apiUrl, secureStorage }: Services): Promise<void> {
  const credentials = await loadCredentials(secureStorage);
  if (credentials === null) return;

  const api = createApiClient({ baseUrl: apiUrl, token: credentials.token });
  const writes = await createOutboxStorage(credentials.userId).load();
  for (const write of writes.filter(({ status }) => status === 'pending')) {
    await sendWrite(api, writeKinds, write);
  }
}
