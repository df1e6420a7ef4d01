import { getErrorMessage } from '../../api/errorMessages';
import { useConfirm, useSnackbar } from '../../ui';
import type { ConfirmOptions } from '../../ui/ConfirmDialog';

type ConfirmedAction = ConfirmOptions & {
  action: () => Promise<unknown>;
  successMessage?: string;
  describeError?: (error: unknown) => string;
};

/** Returns a function that runs `action` once the user confirms, and shows the outcome. */
export function useConfirmedAction(): (options: ConfirmedAction) => void {
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  async function confirmAndRun({
    action,
    successMessage,
    describeError = getErrorMessage,
    ...options
  }: ConfirmedAction) {
    if (!(await confirm(options))) return;
    const message = await action().then(() => successMessage, describeError);
    if (message !== undefined) showSnackbar({ message });
  }

  return (options) => void confirmAndRun(options);
}
