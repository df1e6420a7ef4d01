import { Circle, DashPathEffect, Group, LinearGradient, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import { applyOpacity, useTheme } from '../../theme';
import { type Point, splitIntoSegments, toLinePath } from '../lineSegments';
import { ChartFrame } from './ChartFrame';
import { calculateTicks } from './scale';
import type { ChartProps } from './types';

function toAreaPath(segment: readonly Point[], baselineY: number): string {
  return `${toLinePath(segment)}V${baselineY}H${segment[0]?.x}Z`;
}

/** Marks the last, touched and isolated values, and each for which `getColor` gives a colour. */
export function LineChart(chart: ChartProps): ReactNode {
  const { colors } = useTheme();
  const allValues = chart.series.flatMap(({ values }) => values.map((value) => value ?? 0));
  const ticks = chart.ticks ?? calculateTicks(Math.max(...allValues, chart.threshold?.value ?? 0));

  return (
    <ChartFrame {...chart} ticks={ticks}>
      {({ getX, getY }, selectedIndex) =>
        chart.series.map(({ name, values, color = colors.accent, getColor, isReference }) => {
          const segments = splitIntoSegments(values, (value, index) => ({
            x: getX(index),
            y: getY(value),
          }));
          if (segments.length === 0) return null;
          const baselineY = getY(Math.min(...ticks));
          const lastIndex = values.findLastIndex((value) => value !== null);

          return (
            <Group key={name}>
              {chart.series.length === 1 && (
                <Path path={segments.map((segment) => toAreaPath(segment, baselineY)).join('')}>
                  <LinearGradient
                    start={{ x: 0, y: 0 }}
                    end={{ x: 0, y: baselineY }}
                    colors={[applyOpacity(color, 0.22), applyOpacity(color, 0)]}
                  />
                </Path>
              )}
              <Path
                path={segments.map(toLinePath).join('')}
                color={color}
                style="stroke"
                strokeWidth={isReference ? 1.5 : 2.5}
                strokeCap="round"
                strokeJoin="round"
              >
                {isReference && <DashPathEffect intervals={[4, 5]} />}
              </Path>
              {values.map((value, index) => {
                if (value === null || isReference) return null;
                const markerColor = getColor?.(index);
                const isIsolated = (values[index - 1] ?? values[index + 1] ?? null) === null;
                const isEmphasized = index === lastIndex || index === selectedIndex;
                if (!markerColor && !isIsolated && !isEmphasized) return null;
                const center = { x: getX(index), y: getY(value) };
                return (
                  <Group key={index}>
                    <Circle c={center} r={6} color={colors.surface} />
                    <Circle c={center} r={4} color={markerColor ?? color} />
                  </Group>
                );
              })}
            </Group>
          );
        })
      }
    </ChartFrame>
  );
}
