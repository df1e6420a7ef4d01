import { isRejection } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import { getErrorMessage } from '../api/errorMessages';
import { getWriteKind, type Write, type WriteKind, type WriteState } from './writeKind';

/** Resolves to the write's final state, and rejects when it must be sent again. */
export async function sendWrite(
  api: ApiClient,
  kinds: readonly WriteKind[],
  write: Write,
): Promise<WriteState> {
  try {
    await getWriteKind(kinds, write.kindName).send(api, write.payload, {
      'Idempotency-Key': write.id,
      'X-Queue-Age-Ms': Math.max(0, Date.now() - write.capturedAt),
    });
    return { status: 'synced', syncedAt: Date.now() };
  } catch (error) {
    // 401 signs the user out, which stops the outbox until their next sign-in.
    if (isRejection(error) && error.status !== 401) {
      return { status: 'rejected', reason: getErrorMessage(error), code: error.code };
    }
    throw error;
  }
}
