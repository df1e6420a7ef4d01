import type { Tone } from '../../theme';

export type ChartSeries = {
  name: string;
  /** One value for each of the chart's `labels`. `null` is a gap. */
  values: readonly (number | null)[];
  /** `#RRGGBB`. Defaults to the accent. */
  color?: string;
  /** Overrides `color` for one bar or marker. */
  getColor?: (index: number) => string | undefined;
  /** Lines only: draws a dashed line without markers, for a comparison. */
  isReference?: boolean;
};

export type ChartProps = {
  /** One label for each column. The axis shows the first, middle and last. */
  labels: readonly string[];
  series: readonly ChartSeries[];
  /** What the chart shows, in words, for screen readers. */
  summary: string;
  /** Values on the vertical axis, which they also bound. Defaults to round numbers from 0. */
  ticks?: readonly number[];
  threshold?: { value: number; tone: Tone };
  /** Follows the value shown on touch: "AU", for example. */
  unit?: string;
  fractionDigitCount?: number;
  height?: number;
};
