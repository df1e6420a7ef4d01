import { alertNoteWrite } from './features/alerts/alertNoteWrite';
import { externalTrainingWrite } from './features/rpe/externalTrainingWrite';
import { rpeWrite } from './features/rpe/rpeWrite';
import { sessionWrite } from './features/sessions/sessionWrite';
import { wellnessWrite } from './features/wellness/wellnessWrite';
import type { WriteKind } from './sync/writeKind';

/** Every type of write that the outbox can send. Keep a kind while devices can hold its writes. */
export const writeKinds: readonly WriteKind[] = [
  alertNoteWrite,
  externalTrainingWrite,
  rpeWrite,
  sessionWrite,
  wellnessWrite,
];
