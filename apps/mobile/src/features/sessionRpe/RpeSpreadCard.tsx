import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatNumber } from '../../lib/format';
import { radius, spacing, useTheme } from '../../theme';
import { Card, Divider, Stack, Text } from '../../ui';
import { CompletionBar } from '../forms/CompletionBar';
import { calculateLoad, type Effort, formatLoad, RPE_VALUES } from '../rpe/rpeAnswer';

const MAX_BAR_HEIGHT = 64;
const EMPTY_BAR_HEIGHT = 2;

type Props = { efforts: Effort[]; missingCount: number };

export function RpeSpreadCard({ efforts, missingCount }: Props): ReactNode {
  const completed = efforts.length;
  const calculateMean = (getValue: (effort: Effort) => number) =>
    efforts.reduce((sum, effort) => sum + getValue(effort), 0) / completed;

  return (
    <Card>
      <CompletionBar
        label="Answered"
        completion={{ completed, expected: completed + missingCount }}
      />
      {completed > 0 && (
        <>
          <Divider />
          <Stack direction="row">
            <Figure
              label="Mean RPE"
              value={formatNumber(
                calculateMean(({ rpe }) => rpe),
                1,
              )}
            />
            <Figure label="Mean load" value={formatLoad(calculateMean(calculateLoad))} />
          </Stack>
          <RpeHistogram efforts={efforts} />
        </>
      )}
    </Card>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Stack gap="none" flex accessible>
      <Text variant="label">{label}</Text>
      <Text variant="heading">{value}</Text>
    </Stack>
  );
}

function RpeHistogram({ efforts }: { efforts: Effort[] }): ReactNode {
  const { colors } = useTheme();
  const counts = RPE_VALUES.map((rpe) => efforts.filter((effort) => effort.rpe === rpe).length);
  const maxCount = Math.max(...counts);
  const summary = counts
    .flatMap((count, rpe) => (count > 0 ? `${formatCount(count, 'player')} at RPE ${rpe}` : []))
    .join(', ');

  return (
    <Stack gap="xs" accessible role="img" aria-label={summary}>
      <Stack direction="row" gap="xs" align="flex-end">
        {counts.map((count, rpe) => (
          <View key={rpe} style={styles.column}>
            <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.3}>
              {count || ''}
            </Text>
            <View
              style={{
                height: Math.max((count / maxCount) * MAX_BAR_HEIGHT, EMPTY_BAR_HEIGHT),
                borderRadius: radius.sm / 2,
                backgroundColor: count > 0 ? colors.accent : colors.border,
              }}
            />
            <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
              {rpe}
            </Text>
          </View>
        ))}
      </Stack>
      <Text variant="caption" color="textMuted" align="center">
        Players at each RPE
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, gap: spacing.xs } });
