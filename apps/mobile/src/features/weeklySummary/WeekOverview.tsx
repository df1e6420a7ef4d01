import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '../../api/types';
import { useCurrentTeam } from '../../auth/currentTeam';
import { formatCount, formatDate, formatNumber } from '../../lib/format';
import { Card, FigureRow, ScoreRing, Stack, StatTile, Text } from '../../ui';
import { CompletionBar } from '../forms/CompletionBar';
import { describeLoadChange, describeScoreChange } from './summaryText';

export function WeekOverview({ summary }: { summary: Schemas['WeeklySummary'] }): ReactElement {
  const navigation = useNavigation();
  const { name, lowWellnessThreshold } = useCurrentTeam();
  const { current, previous, rpeCompletion, alertCount } = summary.team;
  const score = current.wellness?.score;
  const alertedPlayerCount = summary.players.filter((player) => player.alertCount > 0).length;

  return (
    <>
      <Stack gap="xs">
        <Text color="textMuted">{name}</Text>
        <Text variant="title" role="heading">
          {formatDate(summary.period.from, 'short')} to {formatDate(summary.period.to, 'short')}
        </Text>
      </Stack>
      <Card>
        <FigureRow
          figure={
            <ScoreRing
              score={score ?? null}
              caption="team avg"
              tone={
                score !== undefined && score < lowWellnessThreshold ? 'lowWellness' : 'scoreNormal'
              }
            />
          }
        >
          <Stack gap="lg">
            <CompletionBar label="Wellness" completion={current.wellnessCompletion} />
            <CompletionBar label="RPE" completion={rpeCompletion} />
          </Stack>
        </FigureRow>
        <Text color="textMuted">{describeScoreChange(score, previous?.wellness?.score)}</Text>
      </Card>
      <Stack direction="row" align="stretch">
        <StatTile
          label="Load"
          icon="flash-outline"
          value={formatNumber(current.load)}
          caption={describeLoadChange(current.load, previous?.load)}
        />
        <StatTile
          label="Alerts"
          icon="alert-circle-outline"
          value={formatNumber(alertCount)}
          caption={alertCount > 0 ? `For ${formatCount(alertedPlayerCount, 'player')}` : 'All week'}
          onPress={() => navigation.navigate('AlertHistory')}
        />
      </Stack>
    </>
  );
}
