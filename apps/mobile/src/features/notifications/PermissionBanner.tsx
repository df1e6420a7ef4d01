import type { ReactElement } from 'react';

import { useIsPlayer } from '../../auth/currentTeam';
import { Banner } from '../../ui';
import { usePushPermission } from './usePushPermission';

/** Explains why notifications help before the system asks, and links to settings after a refusal. */
export function PermissionBanner(): ReactElement | null {
  const isPlayer = useIsPlayer();
  const { permission, askForPermission } = usePushPermission();

  if (permission === 'undetermined') {
    return (
      <Banner
        icon="notifications-outline"
        message={
          isPlayer
            ? 'Get a nudge before sessions and when a form is due.'
            : 'Hear about it when a player needs your attention.'
        }
        action={{ label: 'Turn on notifications', onPress: askForPermission }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        tone="neutral"
        icon="notifications-off-outline"
        title="Notifications are off"
        message={isPlayer ? "You'll miss your reminders." : "This phone can't show warnings."}
        action={{ label: 'Open settings', onPress: askForPermission }}
      />
    );
  }
  return null;
}
