import { useRef, useState } from 'react';

import { useEnqueueWrite } from '../../sync/useWrites';
import type { WriteKind } from '../../sync/writeKind';
import { playSuccessHaptic } from '../../ui';
import { useCloseAfterSave } from '../forms/useCloseAfterSave';
import { ENQUEUE_FAILURE_MESSAGE } from './enqueueFailureMessage';

interface QueuedSave<Payload> {
  /** Queues `payload`, closes the form and shows `successMessage`, if any. */
  save: (payload: Payload, successMessage?: string) => Promise<void>;
  isSaving: boolean;
  /** Set when the device could not store the write. The form then stays open. */
  errorMessage: string | undefined;
}

/** Saves a form through the outbox, and asks before the form closes with unsaved changes. */
export function useQueuedSave<Payload>(
  kind: WriteKind<Payload>,
  hasUnsavedChanges: boolean,
): QueuedSave<Payload> {
  const enqueueWrite = useEnqueueWrite(kind);
  const closeForm = useCloseAfterSave(hasUnsavedChanges);
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  // A second tap can arrive before `status` has rendered.
  const isLockedRef = useRef(false);

  async function save(payload: Payload, successMessage?: string): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setStatus('saving');
    try {
      await enqueueWrite(payload);
    } catch {
      isLockedRef.current = false;
      setStatus('failed');
      return;
    }
    playSuccessHaptic();
    closeForm(successMessage);
  }

  return {
    save,
    isSaving: status === 'saving',
    errorMessage: status === 'failed' ? ENQUEUE_FAILURE_MESSAGE : undefined,
  };
}
