import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Schemas } from '../../api/types';
import { formatCount, formatDate } from '../../lib/format';
import { clamp } from '../../lib/numbers';
import { spacing, useTheme } from '../../theme';
import { playSelectionHaptic, Stack, Text } from '../../ui';
import { BaselineGridRow, NAME_WIDTH, ROW_HEIGHT } from './BaselineGridRow';
import { BASELINE_LEVELS, describeCell, getBaselineLevel, sortByDeficit } from './baselineLevels';
import { ReportCard } from './ReportCard';
import { getBucketUnit, listBucketLabels } from './reportText';
import { useRowLimit } from './useRowLimit';

const INITIAL_ROW_COUNT = 10;

type ReportRow = Schemas['ReportRow'];
type Props = { period: Schemas['ReportPeriod']; rows: readonly ReportRow[] };

/** Players by day or week, coloured against each player's own baseline. */
export function BaselineGridCard({ period, rows }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const [selection, setSelection] = useState<{ playerId: string; bucketIndex: number }>();
  const { visibleRows, showAllButton } = useRowLimit(sortByDeficit(rows), INITIAL_ROW_COUNT);

  const unit = getBucketUnit(period);
  const labels = listBucketLabels(period);
  const cellWidth = Math.max(width - NAME_WIDTH, 0) / labels.length;
  const selectedRow = visibleRows.find(({ id }) => id === selection?.playerId);

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(ROW_HEIGHT / 2)
    .onEnd(({ x, y }) => {
      const row = visibleRows[Math.floor(y / ROW_HEIGHT)];
      const bucketIndex = clamp(Math.floor((x - NAME_WIDTH) / cellWidth), 0, labels.length - 1);
      playSelectionHaptic();
      setSelection(row && { playerId: row.id, bucketIndex });
    });

  function summarizeRow(row: ReportRow): string {
    const { farBelow, below } = BASELINE_LEVELS;
    const lowCells = labels.flatMap((label, index) => {
      const level = getBaselineLevel(row, index);
      return level === farBelow || level === below ? `${label}: ${describeCell(row, index)}` : [];
    });
    return [`${row.name}: ${formatCount(lowCells.length, unit)} below usual`, ...lowCells].join(
      '. ',
    );
  }

  return (
    <ReportCard title="Against their own usual">
      <Text color={selectedRow ? 'text' : 'textMuted'} aria-live="polite" style={styles.readout}>
        {selectedRow && selection
          ? `${selectedRow.name}, ${labels[selection.bucketIndex]}\n${describeCell(selectedRow, selection.bucketIndex)}`
          : `Each ${unit} against the 28 days before it, furthest below first. Tap one for its score.`}
      </Text>
      <Stack gap="xs">
        <GridAxis period={period} />
        <GestureDetector gesture={tapGesture} touchAction="pan-y">
          <View
            collapsable={false}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            {visibleRows.map((row) => (
              <BaselineGridRow
                key={row.id}
                row={row}
                cellWidth={cellWidth}
                selectedIndex={row === selectedRow ? selection?.bucketIndex : undefined}
                accessibilityLabel={summarizeRow(row)}
              />
            ))}
          </View>
        </GestureDetector>
      </Stack>
      <GridLegend />
      {showAllButton}
    </ReportCard>
  );
}

/** Names each day of a week, and the first and last bucket of a longer period. */
function GridAxis({ period: { range, buckets } }: Pick<Props, 'period'>): ReactNode {
  const isWeek = range === 'week';
  const namedBuckets = buckets.filter(
    (_, index) => isWeek || index % (buckets.length - 1 || 1) === 0,
  );

  return (
    <Stack direction="row" gap="none" justify="space-between" aria-hidden style={styles.axis}>
      {namedBuckets.map(({ from }) => (
        <Text
          key={from}
          variant="caption"
          color="textMuted"
          align="center"
          allowFontScaling={false}
          style={isWeek && styles.weekday}
        >
          {isWeek ? formatDate(from, 'weekday').slice(0, 2) : formatDate(from, 'short')}
        </Text>
      ))}
    </Stack>
  );
}

function GridLegend(): ReactNode {
  const { colors } = useTheme();

  return (
    <Stack direction="row" gap="none" wrap aria-hidden style={styles.legend}>
      {Object.values(BASELINE_LEVELS).map(({ label, getFill }) => (
        <Stack key={label} direction="row" gap="xs" style={styles.legendItem}>
          <View
            style={[
              styles.swatch,
              { backgroundColor: getFill(colors), borderColor: colors.border },
            ]}
          />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Two lines, so that the grid does not move under the finger when a cell is selected.
  readout: { minHeight: 40 },
  axis: { paddingLeft: NAME_WIDTH },
  weekday: { flex: 1 },
  legend: { rowGap: 4 },
  legendItem: { minWidth: '33%', paddingRight: spacing.sm },
  swatch: { width: 12, height: 12, borderRadius: 3, borderWidth: 1 },
});
