import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { isRejection } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import { getErrorMessage } from '../api/errorMessages';
import type { OutboxStorage } from './outboxStorage';
import type { Write, WriteDescription, WriteKind, WriteState } from './writeKind';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
/** A synced write is kept this long, to overlay cached queries that were fetched before it. */
const SYNCED_RETENTION_MS = 24 * 60 * 60 * 1000;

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
  private lastStorageOperation: Promise<unknown> = Promise.resolve();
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
      kindName: this.getKind(kind.name).name,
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

  /** Deletes the writes that the server already holds, and keeps the others. */
  deleteSyncedWrites(): Promise<void> {
    return this.updateWrites((writes) => writes.filter(({ status }) => status !== 'synced'));
  }

  /** Sends the pending writes now, without waiting for the retry delay. */
  flush(): void {
    if (!this.isSending) {
      clearTimeout(this.retryTimer);
      void this.sendPendingWrites();
    }
  }

  describeWrite({ kindName, payload }: Write): WriteDescription {
    return this.getKind(kindName).describe(payload);
  }

  private getKind(name: string): WriteKind {
    const kind = this.options.kinds.find((candidate) => candidate.name === name);
    if (kind === undefined) {
      throw new Error(`Write kind "${name}" is missing from writeKinds`);
    }
    return kind;
  }

  private async sendPendingWrites(): Promise<void> {
    this.isSending = true;
    try {
      for (let write = this.findNextWrite(); write; write = this.findNextWrite()) {
        await this.settleWrite(write, await this.sendWrite(write));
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

  /** Resolves to the write's final state, and rejects when it must be sent again. */
  private async sendWrite(write: Write): Promise<WriteState> {
    try {
      await this.getKind(write.kindName).send(this.options.api, write.payload, {
        'Idempotency-Key': write.id,
        'X-Queue-Age-Ms': Math.max(0, Date.now() - write.capturedAt),
      });
      return { status: 'synced', syncedAt: Date.now() };
    } catch (error) {
      // 401 signs the user out, which stops the outbox until their next sign-in.
      if (isRejection(error) && error.status !== 401) {
        return { status: 'rejected', reason: getErrorMessage(error) };
      }
      throw error;
    }
  }

  private async settleWrite(write: Write, state: WriteState): Promise<void> {
    // After `stop`, another instance can own the storage.
    if (!this.isRunning) {
      return;
    }
    const settledWrite = { ...write, ...state };
    await this.updateWrites((writes) =>
      writes
        .filter((other) => !isExpired(other))
        .map((other) => (other.id === write.id ? settledWrite : other)),
    );
    this.options.onSettled(settledWrite);
  }

  private scheduleRetry(): void {
    if (!this.isRunning) {
      return;
    }
    const maxDelayMs = Math.min(
      INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount,
      MAX_RETRY_DELAY_MS,
    );
    this.failureCount += 1;
    // Jitter keeps a team's devices from retrying together after an outage.
    this.retryTimer = setTimeout(() => this.flush(), maxDelayMs * (0.5 + Math.random() / 2));
  }

  private updateWrites(update: (writes: Write[]) => Write[]): Promise<void> {
    return this.runExclusively(async () => {
      const writes = update(this.store.getState().writes);
      await this.options.storage.save(writes);
      this.store.setState({ writes });
    });
  }

  private runExclusively(operation: () => Promise<void>): Promise<void> {
    const result = this.lastStorageOperation.then(operation);
    this.lastStorageOperation = Promise.allSettled([result]);
    return result;
  }
}

function isExpired(write: Write): boolean {
  return write.status === 'synced' && Date.now() - write.syncedAt > SYNCED_RETENTION_MS;
}
