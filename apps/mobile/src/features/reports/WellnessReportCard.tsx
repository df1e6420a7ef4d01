import { type ReactNode, useState } from 'react';

import type { Schemas } from '../../api/types';
import { useCurrentTeam } from '../../auth/currentTeam';
import { clamp } from '../../lib/numbers';
import { useTheme } from '../../theme';
import { Divider, Stack, Text } from '../../ui';
import { type ChartSeries, LineChart } from '../../ui/charts';
import { WELLNESS_ITEMS, type WellnessItem } from '../wellness/wellnessItems';
import { ITEM_TICKS, listScoreTicks } from '../wellnessHistory/chartTicks';
import { WellnessItemTrend } from '../wellnessHistory/WellnessItemTrend';
import { ReportCard, type SeriesProps } from './ReportCard';
import { formatNumberOrDash, getBucketUnit, listBucketLabels, summarizeSeries } from './reportText';

/** The score axis always includes this score, so that small changes stay small. */
const MID_SCORE = 50;

function listMeans(
  { buckets }: Schemas['ReportSeries'],
  key: keyof Schemas['Baseline'],
): (number | null)[] {
  return buckets.map(({ wellness }) => wellness?.[key] ?? null);
}

/** The mean score above the five items. Selecting an item charts it instead. */
export function WellnessReportCard({ period, series, team }: SeriesProps): ReactNode {
  const { colors } = useTheme();
  const threshold = useCurrentTeam().lowWellnessThreshold;
  const [item, setItem] = useState<WellnessItem | null>(null);
  const { wellness } = series.current;
  const { scoreTrend } = series;

  if (!wellness) {
    return (
      <ReportCard title="Wellness">
        <Text color="textMuted">No wellness forms in this period.</Text>
      </ReportCard>
    );
  }

  const key = item?.key ?? 'score';
  const name = item?.label ?? 'Wellness';
  const fractionDigitCount = item ? 1 : 0;
  const values = listMeans(series, key);
  const reference = { color: colors.textMuted, isReference: true };
  const chartSeries: ChartSeries[] = [{ name, values }];
  if (team) {
    chartSeries.push({ ...reference, name: 'Team mean', values: listMeans(team, key) });
  } else if (scoreTrend && !item) {
    const { intercept, slope } = scoreTrend;
    const trendValues = values.map((_, index) => clamp(intercept + slope * index, 0, 100));
    chartSeries.push({ ...reference, name: 'Trend', values: trendValues });
  }
  const chartValues = chartSeries.flatMap((line) => line.values);

  return (
    <ReportCard
      title={`${name} by ${getBucketUnit(period)}`}
      value={formatNumberOrDash(wellness[key], fractionDigitCount)}
      valueCaption="mean"
    >
      <LineChart
        labels={listBucketLabels(period)}
        series={chartSeries}
        ticks={item ? ITEM_TICKS : listScoreTicks([MID_SCORE, threshold, ...chartValues])}
        threshold={item ? undefined : { value: threshold, tone: 'lowWellness' }}
        fractionDigitCount={fractionDigitCount}
        summary={summarizeSeries(name, period, values, fractionDigitCount)}
      />
      <Divider />
      <Stack direction="row" gap="none" align="stretch">
        {WELLNESS_ITEMS.map((option) => (
          <WellnessItemTrend
            key={option.key}
            label={option.label}
            value={wellness[option.key]}
            statistic="mean"
            values={listMeans(series, option.key)}
            selected={option === item}
            onPress={() => setItem(option === item ? null : option)}
          />
        ))}
      </Stack>
      <Text variant="caption" color="textMuted">
        5 is best. Tap an item to chart it.
      </Text>
    </ReportCard>
  );
}
