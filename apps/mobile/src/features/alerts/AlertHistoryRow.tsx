import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatRelativeDate } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import { Badge, BadgeRow, ListRow } from '../../ui';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { AlertBadge } from './AlertBadge';
import { describeAlert, describeAlertState } from './alertText';

export function AlertHistoryRow({ alert }: { alert: Schemas['Alert'] }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();

  return (
    <ListRow
      title={alert.player.name}
      subtitle={`${formatRelativeDate(alert.date, today)} · ${describeAlert(alert)}`}
      leading={<PlayerAvatar player={alert.player} />}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    >
      <BadgeRow>
        <AlertBadge kind={alert.kind} />
        <Badge
          label={describeAlertState(alert)}
          tone={alert.state === 'open' ? 'accent' : 'neutral'}
        />
      </BadgeRow>
    </ListRow>
  );
}
