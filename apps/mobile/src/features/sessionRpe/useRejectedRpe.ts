import { isOfKind, useRejectedWrites } from '../../sync/useWrites';
import { type RpeChange, rpeWrite } from '../rpe/rpeWrite';

type RejectedRpe = { reason: string; changes: RpeChange[] };

/** Returns the latest RPE write for the session that is under "Not saved". */
export function useRejectedRpe(sessionId: string): RejectedRpe | undefined {
  return useRejectedWrites()
    .flatMap((write) =>
      isOfKind(write, rpeWrite) && write.payload.sessionId === sessionId
        ? [{ reason: write.reason, changes: write.payload.changes }]
        : [],
    )
    .at(-1);
}
