import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatDate } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import { Card, FigureRow, LastSyncedLabel, ScoreRing, Stack, Text } from '../../ui';

type Props = {
  dashboard: Schemas['Dashboard'];
  updatedAt: number;
  /** The `CompletionBar`s beside the ring. */
  children: ReactNode;
  /** A button below them. */
  action?: ReactNode;
};

export function TodayCard({ dashboard, updatedAt, children, action }: Props): ReactNode {
  const { date, averageScore, team } = dashboard;
  const isToday = useToday() === date;
  const isLow = averageScore !== null && averageScore < team.lowWellnessThreshold;

  return (
    <Card>
      <Stack direction="row" justify="space-between" gap="xs" wrap>
        <Text variant="label" role="heading">
          {isToday ? `Today · ${formatDate(date)}` : formatDate(date)}
        </Text>
        <LastSyncedLabel updatedAt={updatedAt} />
      </Stack>
      <FigureRow
        figure={
          <ScoreRing
            score={averageScore}
            caption="team avg"
            tone={isLow ? 'lowWellness' : 'scoreNormal'}
          />
        }
      >
        <Stack gap="lg">{children}</Stack>
      </FigureRow>
      {action}
    </Card>
  );
}
