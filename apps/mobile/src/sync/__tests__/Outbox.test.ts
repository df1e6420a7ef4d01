import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { buildWellnessEntry } from '../../../testSupport/fixtures';
import { createApiClient } from '../../api/client';
import { wellnessWrite } from '../../features/wellness/wellnessWrite';
import { Outbox } from '../Outbox';
import { createOutboxStorage } from '../outboxStorage';

const ROUTE = 'PUT /players/{id}/wellness/{date}';

async function startOutbox(userId = 'user-1') {
  const outbox = new Outbox({
    api: createApiClient({ baseUrl: 'https://api.squadwell.test', token: `token-of-${userId}` }),
    storage: createOutboxStorage(userId),
    kinds: [wellnessWrite],
    onSettled: jest.fn(),
  });
  await outbox.start();
  await jest.advanceTimersByTimeAsync(0);
  return outbox;
}

async function enqueueEntry(outbox: Outbox, comment = 'first') {
  const body = { sleep: 4, pain: 3, fatigue: 2, stress: 3, mood: 4, painRegions: [], comment };
  await outbox.enqueue(wellnessWrite, 'team-1', { playerId: 'player-1', date: '2027-03-11', body });
  await jest.advanceTimersByTimeAsync(0);
}

function listStatuses(outbox: Outbox) {
  return outbox.store.getState().writes.map(({ status }) => status);
}

function listHeaderValues(name: string) {
  return server.getRequests(ROUTE).map(({ headers }) => headers.get(name));
}

function getComment(body: unknown) {
  return (body as { comment: string }).comment;
}

test('a failed write blocks the writes behind it', async () => {
  server.on(ROUTE, createErrorResponse(500, 'internal'));
  const outbox = await startOutbox();

  await enqueueEntry(outbox, 'first');
  await enqueueEntry(outbox, 'second');

  expect(server.getRequestBodies(ROUTE).map(getComment)).toEqual(['first', 'first']);
});

test('the queue age is the send time minus the capture time', async () => {
  server.isReachable = false;
  const outbox = await startOutbox();
  await enqueueEntry(outbox);
  outbox.stop();

  await jest.advanceTimersByTimeAsync(25_800_000);
  server.isReachable = true;
  await startOutbox();

  expect(listHeaderValues('X-Queue-Age-Ms')).toEqual(['25800000']);
});

test('the retry delay doubles up to one minute', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  server.on(ROUTE, createErrorResponse(503, 'unavailable'));
  await enqueueEntry(await startOutbox());

  await jest.advanceTimersByTimeAsync(183_000);

  const sendSeconds = listHeaderValues('X-Queue-Age-Ms').map((age) => Number(age) / 1000);
  expect(sendSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test.each([401, 408, 429, 500, 503])('status %i leaves the write pending', async (status) => {
  server.on(ROUTE, new Response('error page', { status }));
  const outbox = await startOutbox();

  await enqueueEntry(outbox);

  expect(listStatuses(outbox)).toEqual(['pending']);
});

test.each([402, 403, 404, 409, 422])('status %i rejects only that write', async (status) => {
  server.on(ROUTE, ({ body }) =>
    getComment(body) === 'first' ? createErrorResponse(status, 'forbidden') : buildWellnessEntry(),
  );
  const outbox = await startOutbox();

  await enqueueEntry(outbox, 'first');
  await enqueueEntry(outbox, 'second');

  expect(listStatuses(outbox)).toEqual(['rejected', 'synced']);
});

test("a captive portal's page does not count as a stored write", async () => {
  server.on(ROUTE, new Response('<html>Accept the terms</html>'));
  const outbox = await startOutbox();

  await enqueueEntry(outbox);

  expect(listStatuses(outbox)).toEqual(['pending']);
});

test('a write is still pending after three 500s and a restart', async () => {
  server.on(ROUTE, createErrorResponse(500, 'internal'));
  const outbox = await startOutbox();
  await enqueueEntry(outbox);
  await jest.advanceTimersToNextTimerAsync(2);
  outbox.stop();
  expect(server.getRequests(ROUTE)).toHaveLength(3);

  expect(listStatuses(await startOutbox())).toEqual(['pending']);
});

test('retrying a rejected write uses a new idempotency key', async () => {
  server.on(ROUTE, createErrorResponse(409, 'playerArchived'));
  const outbox = await startOutbox();
  await enqueueEntry(outbox);

  await outbox.retry(outbox.store.getState().writes[0]?.id ?? '');
  await jest.advanceTimersByTimeAsync(0);

  expect(new Set(listHeaderValues('Idempotency-Key')).size).toBe(2);
});

test("one user's writes are never sent as another user", async () => {
  server.isReachable = false;
  const outbox = await startOutbox('user-a');
  await enqueueEntry(outbox);
  outbox.stop();
  server.isReachable = true;

  await startOutbox('user-b');
  await startOutbox('user-a');

  expect(listHeaderValues('Authorization')).toEqual(['Bearer token-of-user-a']);
});

test('enqueue rejects when the device cannot store the write', async () => {
  const outbox = await startOutbox();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  await expect(enqueueEntry(outbox)).rejects.toThrow('disk full');
  expect(listStatuses(outbox)).toEqual([]);
});

test('every write is stored once and in order, under any faults and restarts', async () => {
  const fault = fc.constantFrom(
    'none',
    'status500',
    'lostResponse',
    'timeout',
    'timeoutAfterCommit',
  );
  const step = fc.constantFrom('enqueue', 'restart', 'wait', 'flush');
  const scenario = fc.asyncProperty(
    fc.array(fault, { maxLength: 20, size: 'max' }),
    fc.array(step, { maxLength: 30, size: 'max' }),
    async (faults, steps) => {
      await AsyncStorage.clear();
      const remainingFaults = [...faults];
      const commentsByKey = new Map<string | null, string>();
      server.on(ROUTE, ({ headers, body }) => {
        const nextFault = remainingFaults.shift() ?? 'none';
        if (nextFault !== 'status500' && nextFault !== 'timeout') {
          commentsByKey.set(headers.get('Idempotency-Key'), getComment(body));
        }
        switch (nextFault) {
          case 'none':
            return buildWellnessEntry();
          case 'status500':
            return createErrorResponse(500, 'internal');
          case 'lostResponse':
            throw new TypeError('Network request failed');
          default:
            return new Promise<never>(jest.fn());
        }
      });

      const expectedComments: string[] = [];
      let outbox = await startOutbox();
      for (const [index, action] of steps.entries()) {
        if (action === 'enqueue') {
          expectedComments.push(`write ${index}`);
          await enqueueEntry(outbox, `write ${index}`);
        } else if (action === 'restart') {
          outbox.stop();
          outbox = await startOutbox();
        } else if (action === 'flush') {
          outbox.flush();
        } else {
          await jest.advanceTimersByTimeAsync(7_000);
        }
      }
      await jest.runAllTimersAsync();

      expect([...commentsByKey.values()]).toEqual(expectedComments);
      expect(listStatuses(outbox)).toEqual(expectedComments.map(() => 'synced'));
    },
  );

  await fc.assert(scenario, { seed: 20270311, numRuns: 50 });
});

test.each([
  ['team-1', []],
  ['team-2', ['synced']],
])('deleting the synced writes of %s leaves %j of team-1', async (teamId, expected) => {
  server.on(ROUTE, buildWellnessEntry());
  const outbox = await startOutbox();
  await enqueueEntry(outbox);

  await outbox.deleteSyncedWrites(teamId);

  expect(listStatuses(outbox)).toEqual(expected);
});

describe('a write that the server refuses as superseded', () => {
  /** Keeps the entry with the latest capture time, which it dates as the server does. */
  function serveLatestEntry(networkDelaysMs: number[]) {
    const storedEntry = { capturedAt: 0, comment: '' };
    server.on(ROUTE, async ({ headers, body }) => {
      await new Promise((resolve) => setTimeout(resolve, networkDelaysMs.shift() ?? 0));
      const capturedAt = Date.now() - Number(headers.get('X-Queue-Age-Ms'));
      if (capturedAt < storedEntry.capturedAt) return createErrorResponse(409, 'entrySuperseded');
      Object.assign(storedEntry, { capturedAt, comment: getComment(body) });
      return buildWellnessEntry();
    });
    return storedEntry;
  }

  test("is stored when only the network delay of the user's previous write caused that", async () => {
    const storedEntry = serveLatestEntry([10_000, 100]);
    const outbox = await startOutbox();
    await enqueueEntry(outbox, 'first');
    await jest.advanceTimersByTimeAsync(3_000);

    await enqueueEntry(outbox, 'second');
    await jest.runAllTimersAsync();

    expect(storedEntry.comment).toBe('second');
    expect(listStatuses(outbox)).toEqual(['synced', 'synced']);
  });

  test('stays refused when a staff entry was captured an hour after it', async () => {
    const staffEntry = { capturedAt: Date.now() + 3_600_000, comment: 'staff' };
    server.isReachable = false;
    const outbox = await startOutbox();
    await enqueueEntry(outbox, 'first');
    await enqueueEntry(outbox, 'second');
    await jest.advanceTimersByTimeAsync(4 * 3_600_000);
    const storedEntry = serveLatestEntry([0, 1_000]);
    server.isReachable = true;

    outbox.flush();
    await jest.advanceTimersByTimeAsync(500);
    Object.assign(storedEntry, staffEntry);
    await jest.runAllTimersAsync();

    expect(storedEntry.comment).toBe('staff');
    expect(listStatuses(outbox)).toEqual(['synced', 'rejected']);
  });
});
