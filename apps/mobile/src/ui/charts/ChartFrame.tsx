import { Canvas, DashPathEffect, Line } from '@shopify/react-native-skia';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatNumber } from '../../lib/format';
import { getToneColorName, spacing, useTheme } from '../../theme';
import { playSelectionHaptic } from '../haptics';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { ChartLegend } from './ChartLegend';
import { ChartTooltip } from './ChartTooltip';
import { createScale, type Scale } from './scale';
import type { ChartProps } from './types';

const AXIS_LABEL_HEIGHT = 16;
const AXIS_CHARACTER_WIDTH = 8;
const DRAG_THRESHOLD = 6;

type Props = ChartProps & {
  ticks: readonly number[];
  /** Returns the Skia elements of the data. */
  children: (scale: Scale, selectedIndex: number | null) => ReactNode;
};

/** The axes, grid, threshold, legend and touch handling that all charts share. */
export function ChartFrame({ children, ...chart }: Props): ReactNode {
  const { labels, series, summary, ticks, threshold, height = 132 } = chart;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);

  const scale = createScale({ width, height, columnCount: labels.length, ticks });
  const selectedIndex = touchedIndex !== null && touchedIndex < labels.length ? touchedIndex : null;
  const axisWidth = formatNumber(Math.max(...ticks)).length * AXIS_CHARACTER_WIDTH + spacing.xs;
  const axisIndexes = new Set([0, Math.floor((labels.length - 1) / 2), labels.length - 1]);

  const thresholdY = threshold ? scale.getY(threshold.value) : Infinity;
  const gridLines = [
    ...ticks
      .filter((value) => Math.abs(scale.getY(value) - thresholdY) >= AXIS_LABEL_HEIGHT)
      .map((value) => ({ value, tone: undefined })),
    ...(threshold ? [threshold] : []),
  ];

  function selectIndex(index: number | null): void {
    if (index === selectedIndex) return;
    playSelectionHaptic();
    setTouchedIndex(index);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => selectIndex(scale.getIndex(x))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onEnd(({ x }) =>
        selectIndex(scale.getIndex(x) === selectedIndex ? null : scale.getIndex(x)),
      ),
  );

  return (
    <Stack gap="xs" accessible role="img" aria-label={summary}>
      <View style={{ paddingLeft: axisWidth }}>
        {gridLines.map(({ value, tone }) => (
          <Text
            key={value}
            variant="caption"
            color={getToneColorName(tone ?? 'neutral')}
            allowFontScaling={false}
            style={[styles.tickLabel, { top: scale.getY(value) - AXIS_LABEL_HEIGHT / 2 }]}
          >
            {formatNumber(value, Number.isInteger(value) ? 0 : 1)}
          </Text>
        ))}
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            collapsable={false}
            style={{ height }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            {width > 0 && (
              <Canvas style={{ width, height }}>
                {gridLines.map(({ value, tone }) => (
                  <Line
                    key={value}
                    p1={{ x: 0, y: scale.getY(value) }}
                    p2={{ x: width, y: scale.getY(value) }}
                    color={tone ? colors[getToneColorName(tone)] : colors.border}
                    strokeWidth={1}
                  >
                    {tone && <DashPathEffect intervals={[4, 4]} />}
                  </Line>
                ))}
                {selectedIndex !== null && (
                  <Line
                    p1={{ x: scale.getX(selectedIndex), y: 0 }}
                    p2={{ x: scale.getX(selectedIndex), y: height }}
                    color={colors.borderStrong}
                    strokeWidth={1}
                  />
                )}
                {children(scale, selectedIndex)}
              </Canvas>
            )}
            {selectedIndex !== null && (
              <ChartTooltip
                {...chart}
                index={selectedIndex}
                x={scale.getX(selectedIndex)}
                chartWidth={width}
              />
            )}
          </View>
        </GestureDetector>
      </View>
      <Stack direction="row" justify="space-between" style={{ paddingLeft: axisWidth }}>
        {Array.from(axisIndexes, (index) => (
          <Text key={index} variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {labels[index]}
          </Text>
        ))}
      </Stack>
      {series.length > 1 && <ChartLegend series={series} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ tickLabel: { position: 'absolute', left: 0 } });
