import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatRelativeDate } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import {
  Badge,
  BadgeRow,
  Card,
  Divider,
  FigureRow,
  ListRow,
  ScoreRing,
  Stack,
  Text,
} from '../../ui';
import { formatRatio } from '../load/loadText';
import { PlayerAvatar } from '../photos/PlayerAvatar';
import { AlertBadge } from './AlertBadge';
import { explainAlert } from './alertText';
import { MovedItemTiles } from './MovedItemTiles';

export function AlertSummaryCard({ alert }: { alert: Schemas['Alert'] }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();

  return (
    <Card style={{ paddingTop: 0 }}>
      <Stack gap="none">
        <ListRow
          title={alert.player.name}
          subtitle="Open profile"
          leading={<PlayerAvatar player={alert.player} />}
          onPress={() =>
            navigation.navigate('PlayerProfile', { playerId: alert.playerId }, { pop: true })
          }
        />
        <Divider />
      </Stack>
      <FigureRow
        figure={
          alert.trigger.type === 'load' ? (
            <Stack gap="none" align="center">
              <Text variant="display" color="highLoad">
                {formatRatio(alert.value)}
              </Text>
              <Text variant="caption" color="textMuted">
                acute:chronic
              </Text>
            </Stack>
          ) : (
            <ScoreRing score={alert.value} caption="wellness" tone={alert.kind} />
          )
        }
      >
        <Stack gap="xs">
          <Text variant="label">{formatRelativeDate(alert.date, today)}</Text>
          <Text variant="subheading">{explainAlert(alert)}</Text>
          <BadgeRow>
            <AlertBadge kind={alert.kind} />
            {alert.state === 'resolved' && <Badge label="Resolved" icon="checkmark" />}
          </BadgeRow>
        </Stack>
      </FigureRow>
      <MovedItemTiles trigger={alert.trigger} />
    </Card>
  );
}
