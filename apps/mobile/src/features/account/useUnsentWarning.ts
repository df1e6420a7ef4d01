import { useStore } from 'zustand';

import { formatCount } from '../../lib/format';
import { usePendingWrites, useRejectedWrites } from '../../sync/useWrites';
import { useImageOutbox } from '../photos/ImageOutboxProvider';

/** Returns the warning for a sign-out, or undefined when everything has been sent. */
export function useUnsentWarning(): string | undefined {
  const imageCount = useStore(
    useImageOutbox().store,
    ({ writes }) => writes.filter(({ status }) => status === 'pending').length,
  );
  const unsentCount = usePendingWrites().length + useRejectedWrites().length + imageCount;

  return unsentCount === 0
    ? undefined
    : `${formatCount(unsentCount, 'item')} on this phone ${unsentCount === 1 ? 'has' : 'have'} not been sent. Nobody sees unsent items until you sign in here again.`;
}
