import { RoundedRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import { useTheme } from '../../theme';
import { ChartFrame } from './ChartFrame';
import { calculateTicks } from './scale';
import type { ChartProps, ChartSeries } from './types';

const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_FRACTION = 0.66;
const UNSELECTED_OPACITY = 0.45;

function sumColumn(series: readonly ChartSeries[], index: number): number {
  return series.reduce((sum, { values }) => sum + (values[index] ?? 0), 0);
}

/** Several series are stacked, the first at the bottom. */
export function BarChart(chart: ChartProps): ReactNode {
  const { colors } = useTheme();
  const totals = chart.labels.map((_, index) => sumColumn(chart.series, index));
  const ticks = chart.ticks ?? calculateTicks(Math.max(...totals, chart.threshold?.value ?? 0));

  return (
    <ChartFrame {...chart} ticks={ticks}>
      {({ columnWidth, getX, getY }, selectedIndex) => {
        const barWidth = Math.min(columnWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);

        return chart.series.flatMap(({ name, values, color, getColor }, seriesIndex) =>
          values.map((value, index) => {
            if (!value) return null;
            const base = sumColumn(chart.series.slice(0, seriesIndex), index);
            const top = getY(base + value);
            return (
              <RoundedRect
                key={`${name} ${index}`}
                x={getX(index) - barWidth / 2}
                y={top}
                width={barWidth}
                height={Math.max(getY(base) - top - 1, 1)}
                r={Math.min(barWidth / 2, 3)}
                color={getColor?.(index) ?? color ?? colors.accent}
                opacity={selectedIndex === null || selectedIndex === index ? 1 : UNSELECTED_OPACITY}
              />
            );
          }),
        );
      }}
    </ChartFrame>
  );
}
