import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HeaderIconButton } from '../../ui';
import { useInboxQuery } from './notificationQueries';

export function InboxButton(): ReactElement {
  const navigation = useNavigation();
  const items = useInboxQuery().data ?? [];

  return (
    <HeaderIconButton
      icon="notifications-outline"
      label="Inbox"
      badgeCount={items.filter(({ isRead, isCurrent }) => isCurrent && !isRead).length}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
