import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { usePendingWrites, useRejectedWrites } from '../../sync/useWrites';
import { ListRow } from '../../ui';

export function SyncSettingsRow(): ReactElement {
  const navigation = useNavigation();
  const pendingCount = usePendingWrites().length;
  const rejectedCount = useRejectedWrites().length;
  const counts = [
    rejectedCount > 0 && `${rejectedCount} not saved`,
    pendingCount > 0 && `${pendingCount} pending sync`,
  ].filter(Boolean);

  return (
    <ListRow
      icon={counts.length > 0 ? 'cloud-offline-outline' : 'cloud-done-outline'}
      tone={rejectedCount > 0 ? 'error' : 'accent'}
      title="Sync"
      subtitle={counts.join(' · ') || 'Everything is saved'}
      onPress={() => navigation.navigate('NotSaved')}
    />
  );
}
