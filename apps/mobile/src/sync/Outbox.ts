import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { ApiClient } from '../api/client';
import { calculateRetryDelay } from '../lib/backoff';
import { DAY_MS } from '../lib/dates';
import { createMutex } from '../lib/mutex';
import type { OutboxStorage } from './outboxStorage';
import { redateSupersededWrite } from './redateSupersededWrite';
import { sendWrite } from './sendWrite';
import {
  getWriteKind,
  type Write,
  type WriteDescription,
  type WriteKind,
  type WriteState,
} from './writeKind';

const MAX_RETRY_DELAY_MS = 60_000;
/** A synced write is kept this long, to overlay cached queries that were fetched before it. */
const SYNCED_RETENTION_MS = DAY_MS;

interface OutboxOptions {
  api: ApiClient;
  storage: OutboxStorage;
  kinds: readonly WriteKind[];
  /** Called when the server has stored or rejected `write`. */
  onSettled: (write: Write) => void;
}

/** One user's durable queue of writes, which it sends one at a time, oldest first. */
export class Outbox {
  /** Mirrors the storage: a change appears here only after it is saved. */
  readonly store = createStore<{ writes: Write[] }>(() => ({ writes: [] }));

  private readonly options: OutboxOptions;
  private readonly runExclusively = createMutex();
  private isRunning = false;
  private isSending = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: OutboxOptions) {
    this.options = options;
  }

  /** Loads the stored writes and starts sending them. Await it before any other call. */
  async start(): Promise<void> {
    this.isRunning = true;
    await this.runExclusively(async () => {
      this.store.setState({ writes: await this.options.storage.load() });
    });
    this.flush();
  }

  /** Stops sending. A write that is in flight stays pending, and is replayed after `start`. */
  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once the write is saved on the device, and rejects when it could not be saved. */
  async enqueue<Payload>(
    kind: WriteKind<Payload>,
    teamId: string,
    payload: Payload,
  ): Promise<void> {
    const write: Write = {
      id: randomUUID(),
      kindName: getWriteKind(this.options.kinds, kind.name).name,
      teamId,
      payload,
      capturedAt: Date.now(),
      status: 'pending',
    };
    await this.updateWrites((writes) => [...writes, write]);
    this.flush();
  }

  /** Queues a rejected write again, with its capture time and a new idempotency key. */
  async retry(writeId: string): Promise<void> {
    await this.updateWrites((writes) =>
      writes.map((write) =>
        write.id === writeId ? { ...write, id: randomUUID(), status: 'pending' } : write,
      ),
    );
    this.flush();
  }

  dismiss(writeId: string): Promise<void> {
    return this.updateWrites((writes) => writes.filter(({ id }) => id !== writeId));
  }

  /** Deletes the writes that the server already holds: those of `teamId`, or of every team. */
  deleteSyncedWrites(teamId?: string): Promise<void> {
    return this.updateWrites((writes) =>
      writes.filter(
        (write) => write.status !== 'synced' || write.teamId !== (teamId ?? write.teamId),
      ),
    );
  }

  /** Sends the pending writes now, without waiting for the retry delay. */
  flush(): void {
    if (!this.isSending) {
      clearTimeout(this.retryTimer);
      void this.sendPendingWrites();
    }
  }

  describeWrite({ kindName, payload }: Write): WriteDescription {
    return getWriteKind(this.options.kinds, kindName).describe(payload);
  }

  private async sendPendingWrites(): Promise<void> {
    this.isSending = true;
    try {
      for (let write = this.findNextWrite(); write; write = this.findNextWrite()) {
        await this.settleWrite(write, await sendWrite(this.options.api, this.options.kinds, write));
        this.failureCount = 0;
      }
    } catch {
      this.scheduleRetry();
    } finally {
      this.isSending = false;
    }
  }

  private findNextWrite(): Write | undefined {
    const { writes } = this.store.getState();
    return this.isRunning ? writes.find(({ status }) => status === 'pending') : undefined;
  }

  private async settleWrite(write: Write, state: WriteState): Promise<void> {
    // After `stop`, another instance can own the storage.
    if (!this.isRunning) {
      return;
    }
    const settledWrite = { ...write, ...state };
    const redatedWrite = redateSupersededWrite(settledWrite, this.store.getState().writes);
    await this.updateWrites((writes) =>
      writes
        .filter((other) => !isExpired(other))
        .map((other) => (other.id === write.id ? (redatedWrite ?? settledWrite) : other)),
    );
    if (redatedWrite === undefined) {
      this.options.onSettled(settledWrite);
    }
  }

  private scheduleRetry(): void {
    if (!this.isRunning) {
      return;
    }
    const delayMs = calculateRetryDelay(this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.flush(), delayMs);
  }

  private updateWrites(update: (writes: Write[]) => Write[]): Promise<void> {
    return this.runExclusively(async () => {
      const writes = update(this.store.getState().writes);
      await this.options.storage.save(writes);
      this.store.setState({ writes });
    });
  }
}

function isExpired(write: Write): boolean {
  return write.status === 'synced' && Date.now() - write.syncedAt > SYNCED_RETENTION_MS;
}
