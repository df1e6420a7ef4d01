import type { Write } from '../../sync/writeKind';
import type { ExternalTrainingPayload } from './externalTrainingWrite';
import { calculateLoad } from './rpeAnswer';
import type { LocalRpeEntry } from './rpeOverlay';

/** Returns `entries` with `writes` applied. */
export function applyExternalTrainingWrites(
  entries: readonly LocalRpeEntry[],
  writes: readonly Write<ExternalTrainingPayload>[],
): LocalRpeEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const { payload, status } of writes) {
    const { action, playerId, entryId: id, training } = payload;
    if (action === 'delete') {
      entriesById.delete(id);
      continue;
    }
    const { activity, ...values } = training;
    entriesById.set(id, {
      id,
      playerId,
      sessionId: null,
      sessionTitle: null,
      externalActivity: activity,
      absent: false,
      load: calculateLoad(training),
      isPending: status === 'pending',
      ...values,
    });
  }
  return [...entriesById.values()];
}
