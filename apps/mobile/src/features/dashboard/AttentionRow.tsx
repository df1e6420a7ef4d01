import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useToday } from '../../sync/useNow';
import { Badge, BadgeRow, ListRow } from '../../ui';
import { AlertBadge } from '../alerts/AlertBadge';
import { describeCurrentAlert } from '../alerts/alertText';
import { PlayerAvatar } from '../players/PlayerAvatar';

/** Opens the player's only alert, or the profile, which lists several. */
export function AttentionRow({ attention }: { attention: Schemas['PlayerAttention'] }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { player, alerts } = attention;
  const [firstAlert] = alerts;

  // One entry can open both wellness alerts, and one line describes it.
  const distinctAlerts = alerts.filter(
    (alert) =>
      alert.kind !== 'earlyWarning' ||
      !alerts.some(({ kind, date }) => kind === 'lowWellness' && date === alert.date),
  );

  return (
    <ListRow
      title={player.name}
      subtitle={distinctAlerts.map((alert) => describeCurrentAlert(alert, today)).join('\n')}
      leading={<PlayerAvatar player={player} />}
      onPress={() =>
        firstAlert && alerts.length === 1
          ? navigation.navigate('AlertDetail', { alertId: firstAlert.id })
          : navigation.navigate('PlayerProfile', { playerId: player.id })
      }
    >
      <BadgeRow>
        {alerts.map(({ id, kind }) => (
          <AlertBadge key={id} kind={kind} />
        ))}
        {alerts.some(({ state }) => state === 'open') && <Badge label="New" tone="accent" />}
      </BadgeRow>
    </ListRow>
  );
}
