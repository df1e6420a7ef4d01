import { useSignOutListener } from '../../auth/AuthProvider';
import { useLostTeamListener } from '../../auth/useLostTeamListener';
import { useServices } from '../../platform/services';

/** Deletes exported files at sign-out and on losing a team, because they hold health data. */
export function useSharedFileCleanup(): void {
  const { deleteSharedFiles } = useServices().fileSharing;
  useSignOutListener(deleteSharedFiles);
  useLostTeamListener(deleteSharedFiles);
}
