import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatRelativeDate } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import { ListRow, Text } from '../../ui';
import { AlertAvatar } from './AlertAvatar';
import { AlertBadge } from './AlertBadge';
import { describeAlert, describeAlertState } from './alertText';

export function AlertHistoryRow({ alert }: { alert: Schemas['Alert'] }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();

  return (
    <ListRow
      title={alert.player.name}
      badge={<AlertBadge kind={alert.kind} />}
      subtitle={describeAlert(alert)}
      leading={<AlertAvatar player={alert.player} isUnseen={alert.state === 'open'} />}
      showChevron={false}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    >
      <Text variant="captionStrong" color={alert.state === 'resolved' ? 'textMuted' : 'accent'}>
        {formatRelativeDate(alert.date, today)} · {describeAlertState(alert)}
      </Text>
    </ListRow>
  );
}
