import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../lib/format';
import { radius, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import type { ChartProps } from './types';

type Props = ChartProps & { index: number; x: number; chartWidth: number };

/** The values of column `index`, on the side of `x` that has more room. */
export function ChartTooltip({
  labels,
  series,
  unit,
  fractionDigitCount,
  index,
  x,
  chartWidth,
}: Props): ReactNode {
  const { colors } = useTheme();
  const position =
    x < chartWidth / 2 ? { left: x + spacing.sm } : { right: chartWidth - x + spacing.sm };

  function formatValue(value: number | null | undefined): string {
    if (value === null || value === undefined) return 'no entry';
    return formatNumber(value, fractionDigitCount) + (unit ? ` ${unit}` : '');
  }

  return (
    <View
      style={[
        styles.tooltip,
        position,
        { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
      ]}
    >
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {labels[index]}
      </Text>
      {series.map(({ name, values }) => (
        <Text key={name} variant="captionStrong" maxFontSizeMultiplier={1.3}>
          {name}: {formatValue(values[index])}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
