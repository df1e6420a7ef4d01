import { useSignOutListener } from '../../auth/AuthProvider';
import { useServices } from '../../platform/services';

/** Deletes exported files at sign-out, because they hold health data. */
export function useSharedFileCleanup(): void {
  useSignOutListener(useServices().fileSharing.deleteSharedFiles);
}
