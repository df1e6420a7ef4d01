import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatCount } from '../../lib/format';
import { useIsOnline } from '../../sync/deviceState';
import { usePendingWrites, useRejectedWrites } from '../../sync/useWrites';
import { Banner } from '../../ui';

/** Shows rejected writes, or else that the device is offline, or else nothing. */
export function SyncStatusBanner(): ReactElement | null {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const pendingCount = usePendingWrites().length;
  const rejectedCount = useRejectedWrites().length;

  if (rejectedCount > 0) {
    return (
      <Banner
        tone="error"
        message={`${formatCount(rejectedCount, 'item')} not saved`}
        action={{ label: 'Review', onPress: () => navigation.navigate('NotSaved') }}
      />
    );
  }
  if (isOnline) {
    return null;
  }
  const detail =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'item')} will be sent when you reconnect.`
      : 'Forms still work, and are sent when you reconnect.';
  return (
    <Banner tone="neutral" icon="cloud-offline-outline" message={`You're offline. ${detail}`} />
  );
}
