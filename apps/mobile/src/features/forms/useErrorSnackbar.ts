import { getErrorMessage } from '../../api/errorMessages';
import { useSnackbar } from '../../ui';

/** Returns the `onError` of a mutation that has no form to show its error in. */
export function useErrorSnackbar(): (error: unknown) => void {
  const showSnackbar = useSnackbar();
  return (error) => showSnackbar({ message: getErrorMessage(error) });
}
