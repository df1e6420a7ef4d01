import type { Schemas } from '../../api/types';
import type { Write } from '../../sync/writeKind';
import { isOfKind } from '../../sync/useWrites';
import { rpeWrite } from '../rpe/rpeWrite';
import { wellnessWrite } from '../wellness/wellnessWrite';

/** Identifies the form that `message` asks for. It is null for any other notification. */
export function getRemindedFormKey(message: Schemas['NotificationMessage']): string | null {
  if (message.kind === 'wellnessReminder') {
    return `wellness/${message.teamId}/${message.date}`;
  }
  return message.kind === 'rpeReminder' ? `rpe/${message.sessionId}` : null;
}

/** Lists the keys of the forms that `writes` submit, whether or not the server has them yet. */
export function listSubmittedFormKeys(writes: Write[]): string[] {
  return writes
    .filter(({ status }) => status !== 'rejected')
    .flatMap((write) => {
      if (isOfKind(write, wellnessWrite)) {
        return [`wellness/${write.teamId}/${write.payload.date}`];
      }
      return isOfKind(write, rpeWrite) ? [`rpe/${write.payload.sessionId}`] : [];
    });
}
