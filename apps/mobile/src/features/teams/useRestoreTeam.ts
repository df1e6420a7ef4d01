import { useCurrentTeam } from '../../auth/currentTeam';
import { useSnackbar } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { useTeamMutation } from './useTeamMutation';

/** Returns a function that restores the current team, and shows the outcome. */
export function useRestoreTeam(): () => void {
  const { name } = useCurrentTeam();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const { mutate } = useTeamMutation((api, params) => api.POST('/teams/{id}/restore', { params }));

  return () =>
    mutate(undefined, {
      onSuccess: () => showSnackbar({ message: `${name} restored` }),
      onError: showError,
    });
}
