import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useToday } from '../../sync/useNow';
import { spacing } from '../../theme';
import { ListRow, RowGroup } from '../../ui';
import { ALERT_KINDS } from './AlertBadge';
import { describeCurrentAlert, explainAlert, repeatsLowWellnessAlert } from './alertText';
import { LatestNoteLine } from './LatestNoteLine';

type Props = Pick<Schemas['PlayerProfile'], 'alerts' | 'latestNote'>;

export function PlayerAlertList({ alerts, latestNote }: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  if (alerts.length === 0) return null;

  return (
    <RowGroup>
      {alerts.map((alert) => (
        <ListRow
          key={alert.id}
          title={ALERT_KINDS[alert.kind].label}
          subtitle={
            repeatsLowWellnessAlert(alert, alerts)
              ? explainAlert(alert)
              : describeCurrentAlert(alert, today)
          }
          icon={ALERT_KINDS[alert.kind].icon}
          tone={alert.kind}
          onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id }, { pop: true })}
        />
      ))}
      {latestNote && (
        <View style={{ paddingTop: spacing.sm, paddingBottom: spacing.md }}>
          <LatestNoteLine note={latestNote} />
        </View>
      )}
    </RowGroup>
  );
}
