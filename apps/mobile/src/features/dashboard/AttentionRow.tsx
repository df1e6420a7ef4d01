import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useToday } from '../../sync/useNow';
import { BadgeRow, ListRow } from '../../ui';
import { AlertAvatar } from '../alerts/AlertAvatar';
import { AlertBadge } from '../alerts/AlertBadge';
import { describeCurrentAlert, repeatsLowWellnessAlert } from '../alerts/alertText';
import { LatestNoteLine } from '../alerts/LatestNoteLine';

/** Opens the player's only alert, or the profile, which lists several. */
export function AttentionRow({ attention }: { attention: Schemas['PlayerAttention'] }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { player, alerts } = attention;
  const [firstAlert, ...otherAlerts] = alerts;
  const distinctAlerts = alerts.filter((alert) => !repeatsLowWellnessAlert(alert, alerts));

  return (
    <ListRow
      title={player.name}
      subtitle={distinctAlerts.map((alert) => describeCurrentAlert(alert, today)).join('\n')}
      badge={firstAlert && otherAlerts.length === 0 && <AlertBadge kind={firstAlert.kind} />}
      leading={
        <AlertAvatar player={player} isUnseen={alerts.some(({ state }) => state === 'open')} />
      }
      showChevron={false}
      onPress={() =>
        firstAlert && otherAlerts.length === 0
          ? navigation.navigate('AlertDetail', { alertId: firstAlert.id })
          : navigation.navigate('PlayerProfile', { playerId: player.id })
      }
    >
      {otherAlerts.length > 0 && (
        <BadgeRow>
          {alerts.map(({ id, kind }) => (
            <AlertBadge key={id} kind={kind} />
          ))}
        </BadgeRow>
      )}
      {attention.latestNote && <LatestNoteLine note={attention.latestNote} />}
    </ListRow>
  );
}
