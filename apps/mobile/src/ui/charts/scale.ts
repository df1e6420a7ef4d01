import { clamp } from '../../lib/numbers';

/** Room for a marker at either end of the value axis. */
const VERTICAL_PADDING = 8;
const STEP_MULTIPLIERS = [1, 2, 5, 10];
const MAX_INTERVAL_COUNT = 4;

export type Scale = {
  columnWidth: number;
  /** Returns the centre of column `index`. */
  getX: (index: number) => number;
  getY: (value: number) => number;
  getIndex: (x: number) => number;
};

type ScaleOptions = {
  width: number;
  height: number;
  columnCount: number;
  ticks: readonly number[];
};

/** Divides `width` into equal columns, and maps the range of `ticks` onto `height`. */
export function createScale({ width, height, columnCount, ticks }: ScaleOptions): Scale {
  const min = Math.min(...ticks);
  const max = Math.max(...ticks);
  const columnWidth = width / columnCount;
  const plotHeight = height - 2 * VERTICAL_PADDING;

  return {
    columnWidth,
    getX: (index) => (index + 0.5) * columnWidth,
    getY: (value) => VERTICAL_PADDING + clamp((max - value) / (max - min), 0, 1) * plotHeight,
    getIndex: (x) => clamp(Math.floor(x / columnWidth), 0, columnCount - 1),
  };
}

/** Returns round whole-number ticks from 0 to at least `maxValue`. */
export function calculateTicks(maxValue: number): number[] {
  const minStep = Math.max(maxValue / MAX_INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.min(
    ...STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).filter(
      (candidate) => candidate >= minStep,
    ),
  );
  const intervalCount = Math.max(Math.ceil(maxValue / step), 1);
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}
