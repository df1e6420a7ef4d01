import { useNavigation } from '@react-navigation/native';

import { useSnackbar, useUnsavedChangesGuard } from '../../ui';

/**
 * Asks before a form closes while `hasUnsavedChanges` is true. Returns the function to call after a
 * save: it closes the form without asking, and shows `successMessage`, if any.
 */
export function useCloseAfterSave(hasUnsavedChanges: boolean): (successMessage?: string) => void {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { allowLeave } = useUnsavedChangesGuard(hasUnsavedChanges);
  return (successMessage) => {
    if (successMessage !== undefined) showSnackbar({ message: successMessage });
    allowLeave();
    navigation.goBack();
  };
}
