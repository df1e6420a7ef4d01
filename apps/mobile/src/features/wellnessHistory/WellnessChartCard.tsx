import { type ReactNode, useState } from 'react';

import { listDates } from '../../lib/dates';
import { formatDate, formatNumber, formatRelativeDate } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import { useTheme } from '../../theme';
import { Card, CardHeader, Divider, EmptyState, LastSyncedLabel, Stack, Text } from '../../ui';
import { LineChart } from '../../ui/charts';
import { WELLNESS_ITEMS, type WellnessItem } from '../wellness/wellnessItems';
import { usePlayerWellnessEntries } from '../wellness/wellnessOverlay';
import { ITEM_TICKS, listScoreTicks } from './chartTicks';
import { WellnessItemTrend } from './WellnessItemTrend';
import { summarizeValues } from './wellnessText';
import type { WellnessTrendProps } from './wellnessTrendProps';

const ITEM_TREND_DAY_COUNT = 7;

/** The score over 28 days, above the five items. Selecting an item charts it instead. */
export function WellnessChartCard({ playerId, trend, updatedAt }: WellnessTrendProps): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const entries = usePlayerWellnessEntries(playerId, trend.entries, updatedAt);
  const [selectedItem, setSelectedItem] = useState<WellnessItem | null>(null);

  const [latestEntry] = entries;
  if (!latestEntry) {
    return (
      <Card>
        <EmptyState
          icon="pulse-outline"
          title="No wellness yet"
          message="The last 28 days show here once a wellness form is in."
        />
      </Card>
    );
  }

  // Offline, a local entry can be later than the cached trend.
  const dates = listDates(trend.from, latestEntry.date > trend.to ? latestEntry.date : trend.to);
  const dailyEntries = dates.map((date) => entries.find((entry) => entry.date === date));
  const key = selectedItem?.key ?? 'score';
  const name = selectedItem?.label ?? 'Wellness';
  const values = dailyEntries.map((entry) => entry?.[key] ?? null);
  const usualText =
    trend.baseline && `usual ${formatNumber(trend.baseline[key], selectedItem ? 1 : 0)}`;
  const dayText = latestEntry.date !== today && formatRelativeDate(latestEntry.date, today);

  function getMarkerColor(index: number): string | undefined {
    const isLow = selectedItem ? values[index] === 1 : dailyEntries[index]?.isLow;
    return isLow ? colors.lowWellness : undefined;
  }

  return (
    <Card>
      <CardHeader
        title={`${name} · 28 days`}
        value={String(latestEntry[key])}
        valueCaption={[dayText, usualText].filter(Boolean).join(' · ')}
      />
      <LineChart
        labels={dates.map((date) => (date === today ? 'Today' : formatDate(date, 'short')))}
        series={[{ name, values, getColor: getMarkerColor }]}
        ticks={selectedItem ? ITEM_TICKS : listScoreTicks([trend.threshold, ...values])}
        threshold={selectedItem ? undefined : { value: trend.threshold, tone: 'lowWellness' }}
        summary={summarizeValues(name, values)}
      />
      <Divider />
      <Stack direction="row" gap="none" align="stretch">
        {WELLNESS_ITEMS.map((item) => (
          <WellnessItemTrend
            key={item.key}
            label={item.label}
            value={latestEntry[item.key]}
            statistic="latest"
            values={dailyEntries
              .slice(-ITEM_TREND_DAY_COUNT)
              .map((entry) => entry?.[item.key] ?? null)}
            selected={item === selectedItem}
            onPress={() => setSelectedItem(item === selectedItem ? null : item)}
          />
        ))}
      </Stack>
      <Stack direction="row" justify="space-between" gap="xs" wrap>
        <Text variant="caption" color="textMuted">
          {selectedItem ? '5 is best' : 'Tap an item to chart it'}
        </Text>
        <LastSyncedLabel updatedAt={updatedAt} />
      </Stack>
    </Card>
  );
}
