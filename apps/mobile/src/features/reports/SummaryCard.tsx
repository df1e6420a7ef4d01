import type { ReactNode } from 'react';

import { formatNumber } from '../../lib/format';
import { Card, Divider, Icon, type IconName, LastSyncedLabel, Stack, Text } from '../../ui';
import type { SeriesProps } from './ReportCard';
import { formatNumberOrDash, type Insight, listInsights } from './reportText';

const INSIGHT_ICONS: Record<Insight['direction'], IconName> = {
  up: 'trending-up',
  down: 'trending-down',
  level: 'arrow-forward',
};

type Props = SeriesProps & {
  /** The query's `dataUpdatedAt`. */
  updatedAt: number;
  children?: ReactNode;
};

/** The period's three main figures, and what changed, in words. `children` follow them. */
export function SummaryCard({ period, series, team, updatedAt, children }: Props): ReactNode {
  const { wellness, weeklyLoad } = series.current;
  const insights = listInsights(period, series);

  return (
    <Card>
      <Stack direction="row" gap="sm" align="flex-start" justify="space-between" wrap>
        <SummaryFigure
          label="Wellness"
          value={formatNumberOrDash(wellness?.score)}
          caption={team ? `team ${formatNumberOrDash(team.current.wellness?.score)}` : 'team mean'}
        />
        <SummaryFigure
          label="AU a week"
          value={formatNumberOrDash(weeklyLoad)}
          caption={team ? `team ${formatNumberOrDash(team.current.weeklyLoad)}` : 'load per player'}
        />
        <SummaryFigure
          label="Alerts"
          value={formatNumber(series.alertCount)}
          caption={team ? `of ${formatNumber(team.alertCount)} in team` : 'in this period'}
        />
      </Stack>
      <Divider />
      <Stack gap="sm">
        {insights.map(({ direction, text }) => (
          <Stack key={text} direction="row" gap="sm" align="flex-start">
            <Icon name={INSIGHT_ICONS[direction]} color="accent" />
            <Text>{text}</Text>
          </Stack>
        ))}
        {insights.length === 0 && <Text color="textMuted">No earlier period to compare with.</Text>}
        <LastSyncedLabel updatedAt={updatedAt} />
      </Stack>
      {children}
    </Card>
  );
}

function SummaryFigure({
  label,
  value,
  caption,
}: Record<'label' | 'value' | 'caption', string>): ReactNode {
  return (
    <Stack gap="none" accessible role="group" aria-label={`${label}: ${value}, ${caption}`}>
      <Text variant="label">{label}</Text>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </Stack>
  );
}
