import type { ReactElement } from 'react';

import type { Schemas } from '../../api/types';
import { useCurrentTeam } from '../../auth/currentTeam';
import { listDates } from '../../lib/dates';
import { formatDate, formatNumber } from '../../lib/format';
import { Card, Text } from '../../ui';
import { BarChart, LineChart } from '../../ui/charts';
import { listScoreTicks } from '../wellnessHistory/chartTicks';

export function WeekCharts({ summary }: { summary: Schemas['WeeklySummary'] }): ReactElement {
  const { lowWellnessThreshold } = useCurrentTeam();
  const labels = listDates(summary.period.from, summary.period.to).map((date) =>
    formatDate(date, 'weekday'),
  );
  const scores = summary.team.buckets.map(({ wellness }) => wellness?.score ?? null);
  const loads = summary.team.buckets.map(({ load }) => load);
  const describeDays = (values: (number | null)[]) =>
    values
      .map((value, index) => `${labels[index]} ${value === null ? 'none' : formatNumber(value)}`)
      .join(', ');

  return (
    <>
      <Card>
        <Text variant="label" role="heading">
          Team wellness
        </Text>
        <LineChart
          labels={labels}
          series={[{ name: 'Team average', values: scores }]}
          ticks={listScoreTicks([lowWellnessThreshold, ...scores])}
          threshold={{ value: lowWellnessThreshold, tone: 'lowWellness' }}
          summary={`Team wellness by day: ${describeDays(scores)}`}
        />
      </Card>
      {summary.team.current.load > 0 && (
        <Card>
          <Text variant="label" role="heading">
            Daily load · AU per player
          </Text>
          <BarChart
            labels={labels}
            series={[{ name: 'Load', values: loads }]}
            unit="AU"
            summary={`Load per player by day: ${describeDays(loads)}`}
          />
        </Card>
      )}
    </>
  );
}
