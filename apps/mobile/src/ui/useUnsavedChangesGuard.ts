import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { ConfirmOptions } from './ConfirmDialog';
import { useConfirm } from './ConfirmProvider';

export const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Discard your changes?',
  message: "What you entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/**
 * Asks before the screen is removed while `hasUnsavedChanges` is true. After a save, call
 * `allowLeave` before navigating.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { allowLeave: () => void } {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);

  return { allowLeave };
}
