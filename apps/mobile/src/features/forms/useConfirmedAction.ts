import { useConfirm, useSnackbar } from '../../ui';
import type { ConfirmOptions } from '../../ui/ConfirmDialog';
import { useErrorSnackbar } from './useErrorSnackbar';

type ConfirmedAction = ConfirmOptions & { action: () => Promise<unknown>; successMessage?: string };

/** Returns a function that runs `action` once the user confirms, and shows the outcome. */
export function useConfirmedAction(): (options: ConfirmedAction) => void {
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();

  async function confirmAndRun({ action, successMessage, ...options }: ConfirmedAction) {
    if (!(await confirm(options))) return;
    await action();
    if (successMessage !== undefined) showSnackbar({ message: successMessage });
  }

  return (options) => void confirmAndRun(options).catch(showError);
}
