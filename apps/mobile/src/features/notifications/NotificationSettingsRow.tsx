import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../ui';
import { usePushPermission } from './usePushPermission';

export function NotificationSettingsRow(): ReactElement {
  const navigation = useNavigation();
  const { permission } = usePushPermission();

  return (
    <ListRow
      icon="notifications-outline"
      title="Notifications"
      value={permission && (permission === 'granted' ? 'On' : 'Off')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
