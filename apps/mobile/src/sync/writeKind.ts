import type { ApiErrorCode } from '../api/ApiError';
import type { ApiClient } from '../api/client';

/** The headers that make a write idempotent and date it. */
export interface WriteHeaders {
  'Idempotency-Key': string;
  'X-Queue-Age-Ms': number;
}

export interface WriteDescription {
  title: string;
  /** Everything that the user entered, so that "Not saved" can show it. */
  content: string;
}

/** One type of write that goes through the outbox. `Payload` must be JSON-serializable. */
export interface WriteKind<Payload = unknown> {
  /** Stored with each write. A `Payload` change that breaks stored writes needs a new name. */
  name: string;
  send(api: ApiClient, payload: Payload, headers: WriteHeaders): Promise<unknown>;
  describe(payload: Payload): WriteDescription;
}

interface WriteFields<Payload> {
  /** Also the `Idempotency-Key`. */
  id: string;
  kindName: string;
  teamId: string;
  payload: Payload;
  /** Device time in epoch milliseconds, like `syncedAt`. */
  capturedAt: number;
}

export type WriteState =
  | { status: 'pending' }
  | { status: 'synced'; syncedAt: number }
  | { status: 'rejected'; reason: string; code?: ApiErrorCode };

export type Write<Payload = unknown> = WriteFields<Payload> & WriteState;

export type RejectedWrite = Extract<Write, { status: 'rejected' }>;

export function getWriteKind(kinds: readonly WriteKind[], name: string): WriteKind {
  const kind = kinds.find((candidate) => candidate.name === name);
  if (kind === undefined) {
    throw new Error(`Write kind "${name}" is missing from writeKinds`);
  }
  return kind;
}
