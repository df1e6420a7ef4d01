import { createErrorResponse, server } from '../../testSupport/fakeServer';
import { createFakeServices } from '../../testSupport/fakeServices';
import { buildWellnessEntry } from '../../testSupport/fixtures';
import { saveCredentials } from '../auth/credentials';
import { runBackgroundSync } from '../backgroundSync';
import { createOutboxStorage } from '../sync/outboxStorage';
import type { Write } from '../sync/writeKind';

const ROUTE = 'PUT /players/{id}/wellness/{date}';

function buildPendingWrite(id: string): Write {
  const body = {
    sleep: 1,
    pain: 3,
    fatigue: 2,
    stress: 3,
    mood: 4,
    painRegions: [],
    comment: null,
  };
  const payload = { playerId: 'player-1', date: '2027-03-11', body };
  return { id, kindName: 'wellness', teamId: 'team-1', payload, capturedAt: 0, status: 'pending' };
}

async function signIn(userId: string) {
  const services = createFakeServices();
  await saveCredentials(services.secureStorage, { token: `token-of-${userId}`, userId });
  return services;
}

function listIdempotencyKeys() {
  return server.getRequests(ROUTE).map(({ headers }) => headers.get('Idempotency-Key'));
}

beforeEach(async () => {
  server.on(ROUTE, buildWellnessEntry());
  server.on('GET /notifications', { items: [], nextCursor: null });
  server.on('GET /reminders', { items: [], nextCursor: null });
  await createOutboxStorage('user-1').save(['write-1', 'write-2'].map(buildPendingWrite));
});

test('pending writes are sent oldest first, with their idempotency keys', async () => {
  await runBackgroundSync(await signIn('user-1'));

  expect(listIdempotencyKeys()).toEqual(['write-1', 'write-2']);
});

test('the stored writes stay pending', async () => {
  await runBackgroundSync(await signIn('user-1'));

  const writes = await createOutboxStorage('user-1').load();
  expect(writes.map(({ status }) => status)).toEqual(['pending', 'pending']);
});

test("another user's writes are not sent", async () => {
  await runBackgroundSync(await signIn('user-2'));

  expect(listIdempotencyKeys()).toEqual([]);
});

test('the inbox is checked after a write fails', async () => {
  server.on(ROUTE, createErrorResponse(503, 'unavailable'));

  await expect(runBackgroundSync(await signIn('user-1'))).rejects.toThrow('unavailable');

  expect(server.getRequests('GET /notifications')).toHaveLength(1);
});
