import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { clamp } from '../lib/numbers';
import { getToneColorName, type Tone, useTheme } from '../theme';
import { splitIntoSegments, toLinePath } from './lineSegments';

const STROKE_WIDTH = 2;
const GAP_OPACITY = 0.25;

type Props = {
  /** `null` is a gap, which a faint line crosses. */
  values: readonly (number | null)[];
  min: number;
  max: number;
  tone?: Tone;
  width?: number;
  height?: number;
};

/** A decorative trend line. It is SVG, because a Skia canvas for each list row is expensive. */
export function Sparkline({
  values,
  min,
  max,
  tone = 'accent',
  width = 56,
  height = 24,
}: Props): ReactNode {
  const { colors } = useTheme();
  const stepWidth = (width - 2 * STROKE_WIDTH) / Math.max(values.length - 1, 1);

  const segments = splitIntoSegments(values, (value, index) => ({
    x: STROKE_WIDTH + index * stepWidth,
    y: STROKE_WIDTH + clamp((max - value) / (max - min), 0, 1) * (height - 2 * STROKE_WIDTH),
  }));

  const line = {
    fill: 'none',
    stroke: colors[getToneColorName(tone)],
    strokeWidth: STROKE_WIDTH,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <Svg width={width} height={height} aria-hidden>
      {segments.length > 1 && (
        <Path {...line} d={toLinePath(segments.flat())} opacity={GAP_OPACITY} />
      )}
      <Path {...line} d={segments.map(toLinePath).join('')} />
    </Svg>
  );
}
