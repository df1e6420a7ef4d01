import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { listDates } from '../../lib/dates';
import { formatDate, formatRelativeDate } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import { applyOpacity, useTheme } from '../../theme';
import { Badge, BadgeRow, Card, CardHeader, Divider, LastSyncedLabel, Stack, Text } from '../../ui';
import { BarChart } from '../../ui/charts';
import { PendingSyncBadge } from '../outbox/PendingSyncBadge';
import { formatLoad } from '../rpe/rpeAnswer';
import type { LocalRpeEntry } from '../rpe/rpeOverlay';
import { LoadFigures } from './LoadFigures';
import {
  ACUTE_DAY_COUNT,
  describeReliability,
  explainRatio,
  formatRatio,
  LOAD_STATUSES,
} from './loadText';
import { RatioGauge } from './RatioGauge';

const CHART_HEIGHT = 132;

type Props = {
  trend: Schemas['LoadTrend'];
  /** The trend's entries with this device's changes, newest first. */
  entries: LocalRpeEntry[];
  updatedAt: number;
};

/** The bars include queued entries. The figures are the server's, and follow once those sync. */
export function LoadCard({ trend, entries, updatedAt }: Props): ReactNode {
  const today = useToday();
  const { ratio, status, isProvisional } = trend.metrics;
  const zone = status && LOAD_STATUSES[status];
  const reliabilityText = describeReliability(trend);

  return (
    <Card>
      <CardHeader
        title="Daily load · AU"
        value={ratio === null ? undefined : formatRatio(ratio)}
        valueColor={status === 'high' ? 'highLoad' : 'text'}
        valueCaption="acute:chronic"
      />
      <DailyLoadChart trend={trend} entries={entries} />
      {ratio !== null && <RatioGauge ratio={ratio} />}
      <Stack gap="xs">
        <BadgeRow>
          {zone && <Badge {...zone} icon={status === 'high' ? 'flash' : undefined} />}
          {isProvisional && <Badge label="Provisional" />}
          {trend.to !== today && <Badge label={`Figures from ${formatDate(trend.to)}`} />}
          {entries.some(({ isPending }) => isPending) && <PendingSyncBadge />}
        </BadgeRow>
        <Text>{explainRatio(trend.metrics)}</Text>
        {reliabilityText ? <Text color="textMuted">{reliabilityText}</Text> : null}
      </Stack>
      <Divider />
      <LoadFigures metrics={trend.metrics} />
      <LastSyncedLabel updatedAt={updatedAt} />
    </Card>
  );
}

function DailyLoadChart({ trend, entries }: Omit<Props, 'updatedAt'>): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  // Offline, today can be later than the cached trend.
  const dates = listDates(trend.from, today > trend.to ? today : trend.to);
  const days = dates.map((date) => ({
    date,
    load: entries.reduce((sum, entry) => sum + (entry.date === date ? (entry.load ?? 0) : 0), 0),
  }));
  const acuteStartIndex = dates.length - ACUTE_DAY_COUNT;
  const acuteColor = trend.metrics.status === 'high' ? colors.highLoad : colors.accent;
  const acuteDayTexts = days
    .slice(acuteStartIndex)
    .filter(({ load }) => load > 0)
    .map(({ date, load }) => `${formatRelativeDate(date, today)} ${formatLoad(load)}`);

  return (
    <BarChart
      labels={dates.map((date) => (date === today ? 'Today' : formatDate(date, 'short')))}
      series={[
        {
          name: 'Load',
          values: days.map(({ load }) => load),
          getColor: (index) =>
            index >= acuteStartIndex ? acuteColor : applyOpacity(colors.accent, 0.55),
        },
      ]}
      unit="AU"
      height={CHART_HEIGHT}
      summary={`Daily load. Last 7 days: ${acuteDayTexts.join(', ') || 'none'}.`}
    />
  );
}
