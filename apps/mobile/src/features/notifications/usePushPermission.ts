import { useQuery } from '@tanstack/react-query';

import type { PushPermission } from '../../platform/push';
import { useServices } from '../../platform/services';

interface PushPermissionState {
  /** Undefined until the device has answered. */
  permission: PushPermission | undefined;
  /** Shows the system's prompt or, after a refusal, its settings. */
  askForPermission: () => Promise<void>;
}

export function usePushPermission(): PushPermissionState {
  const { push } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    // The user can change it in the system's settings while the app is in the background.
    refetchOnWindowFocus: 'always',
  });

  return {
    permission,
    askForPermission: async () => {
      await (permission === 'denied' ? push.openSettings() : push.requestPermission());
      await refetch();
    },
  };
}
